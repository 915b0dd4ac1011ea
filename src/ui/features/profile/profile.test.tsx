import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_BANNER } from '@dev/standIns/adSlot';
import { createTestGateways } from '@test/createTestGateways';
import { createRecording, createRecordingId } from '@test/factories/recording';
import { pressButton, renderApp, type RenderAppOptions } from '@test/renderApp';

async function openProfile(options?: RenderAppOptions) {
  const app = await renderApp(options);
  fireEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
  await screen.findByText('Lifetime');
  return app;
}

async function saveGender(gender: string) {
  await pressButton('Edit profile');
  fireEvent.press(await screen.findByRole('radio', { name: gender }));
  await pressButton('Save');
}

describe('Profile', () => {
  it('sums the time played over all matches', async () => {
    const earlier = createRecording({
      id: createRecordingId(2),
      elapsedSec: 600,
      trackPoints: [],
      startedAt: '2026-10-03T13:00:00Z',
    });
    await openProfile({ recordings: [createRecording(), earlier] });
    expect(screen.getByText('30')).toBeOnTheScreen();
  });

  it('invites a player without matches to set personal bests', async () => {
    await openProfile();
    expect(screen.getByText('Every record is up for grabs')).toBeOnTheScreen();
  });

  it('opens the match of a personal best', async () => {
    await openProfile({ recordings: [createRecording()] });
    await pressButton(/^Top speed/);
    expect(await screen.findByText('First match')).toBeOnTheScreen();
  });
});

describe('the ad slot', () => {
  it('shows a loaded banner', async () => {
    await openProfile({ switches: { isAdAvailable: true } });
    expect(await screen.findByText(SAMPLE_BANNER.headline)).toBeOnTheScreen();
  });

  it('collapses when loading fails', async () => {
    const gateways = createTestGateways();
    gateways.adSlot.loadBanner = () => Promise.reject(new Error('No fill'));
    await openProfile({ gateways });
    expect(screen.queryByText('Ad')).toBeNull();
  });

  it('sends a request without user data', async () => {
    const { gateways } = await openProfile({ recordings: [createRecording()] });
    expect(gateways.adSlot.requests).toEqual([{ placement: 'profileBanner', personalized: false }]);
  });
});

describe('editing the profile', () => {
  it('shows the new name', async () => {
    await openProfile();
    await pressButton('Edit profile');
    fireEvent.changeText(await screen.findByLabelText('Your name'), 'Sam K');
    await pressButton('Save');
    await screen.findByText('Profile saved');
    expect(await screen.findByText('Sam K')).toBeOnTheScreen();
  });

  it('asks before discarding a change', async () => {
    await openProfile();
    await pressButton('Edit profile');
    fireEvent.changeText(await screen.findByLabelText('Your name'), 'Sam K');
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('recalculates earlier matches for a new gender on request', async () => {
    await openProfile({ recordings: [createRecording()] });
    await saveGender('Female');
    await pressButton('Update matches');
    await screen.findByText('Your matches are up to date');
    await pressButton('Edit profile');
    await screen.findByLabelText('Your name');
    expect(screen.queryByText('1 match uses the other thresholds')).toBeNull();
  });

  it('keeps a declined recalculation available', async () => {
    await openProfile({ recordings: [createRecording()] });
    await saveGender('Female');
    await pressButton('Keep them as they are');
    await pressButton('Edit profile');
    expect(await screen.findByText('1 match uses the other thresholds')).toBeOnTheScreen();
  });
});
