import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fakeApi';
import type { Backend } from '@dev/standIns/network';
import { signIn } from '@test/contract/harness';
import { uploadMatch } from '@test/contract/uploadMatch';
import { createRecording } from '@test/factories/recording';
import { createFakeClock } from '@test/fakes/clock';
import { MATCH_ROW, openMatch, renderMatchDetail } from '@test/matchScreens';
import { pressButton, renderApp } from '@test/renderApp';

const EMAIL = 'sam@example.com';

function createBackend() {
  return createFakeApi({ clock: createFakeClock() });
}

describe('visibility', () => {
  test('starts as private and can be changed', async () => {
    await renderMatchDetail([createRecording()]);
    expect(screen.getByRole('button', { name: /Who can see it/ })).toHaveTextContent(/Only me/);
    await pressButton(/Who can see it/);

    await pressButton(/My teams/, 'radio');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: /Who can see it/ })).toHaveTextContent(/My teams/),
    );
  });

  test('an unsent change to private says that teammates can still see the match', async () => {
    const { gateways } = await renderMatchDetail([createRecording()], {
      backend: createBackend(),
      email: EMAIL,
      settings: { defaultVisibility: 'team' },
    });
    await screen.findByText('Backed up');
    act(() => gateways.switches.updateState({ isOffline: true }));

    await pressButton(/Who can see it/);
    await pressButton(/Only me/, 'radio');

    await screen.findByText('Teammates can still see this match');
    act(() => gateways.switches.updateState({ isOffline: false }));
    await waitFor(() => expect(screen.queryByText(/can still see/)).toBeNull());
  });

  test('a setting that cannot be stored reports the cause and keeps its value', async () => {
    const { gateways } = await renderMatchDetail([createRecording()]);
    gateways.switches.updateState({ isDiskFull: true });

    await pressButton(/Played indoors/, 'switch');

    await screen.findByText(/storage is full/);
    expect(screen.getByRole('switch', { name: /Played indoors/ })).not.toBeChecked();
  });
});

describe('deleting', () => {
  test('Cancel keeps the match', async () => {
    await renderMatchDetail([createRecording()]);
    await pressButton(/Delete match/);

    await pressButton('Cancel');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: MATCH_ROW })).toBeVisible();
  });

  test('confirming removes the match from the list', async () => {
    await renderMatchDetail([createRecording()]);
    await pressButton(/Delete match/);

    await pressButton('Delete');

    expect(await screen.findByText('Start a session from your watch')).toBeVisible();
  });

  test('a failure is shown in the confirmation', async () => {
    const { gateways } = await renderMatchDetail([createRecording()]);
    gateways.switches.updateState({ isDiskFull: true });
    await pressButton(/Delete match/);

    await pressButton('Delete');

    expect(await screen.findByText(/storage is full/)).toBeVisible();
    expect(screen.getByText('Delete this match?')).toBeVisible();
  });

  test('an open match that another phone deletes says so', async () => {
    const backend = createBackend();
    const recording = createRecording();
    const otherPhone = await signIn(backend, { email: EMAIL });
    await renderMatchDetail([recording], { backend, email: EMAIL });
    await screen.findByText('Backed up');

    await act(() => otherPhone.send('DELETE', `/matches/${recording.id}`));

    await screen.findByText('This match was deleted');
    await pressButton('Back to Matches');
    expect(await screen.findByText('Start a session from your watch')).toBeVisible();
  });
});

test('a restored match shows its figures without its recording, and Retry fetches that', async () => {
  const server = createBackend();
  await uploadMatch(await signIn(server, { email: EMAIL }), createRecording());
  let canDownload = false;
  const backend: Backend = {
    ...server,
    fetch: (url, init) =>
      url.endsWith('/recording') && !canDownload
        ? Promise.reject(new TypeError('Network request failed'))
        : server.fetch(url, init),
  };
  await renderApp({ backend, email: EMAIL });
  await openMatch();
  expect(screen.getByText('Top speed')).toBeVisible();
  expect(screen.getByText('The recording isn’t on this phone yet')).toBeVisible();

  canDownload = true;
  await pressButton('Retry');

  expect(await screen.findByLabelText(/^Heatmap\./)).toBeVisible();
});

describe('title and sport', () => {
  async function openForm() {
    await renderMatchDetail([createRecording()]);
    await pressButton(/Title and sport/);
    return screen.findByLabelText('Title');
  }

  test('a saved title and sport show in the report and in the list', async () => {
    fireEvent.changeText(await openForm(), '  Cup <final> & 🏆 ');
    await pressButton('Futsal', 'radio');

    await pressButton('Save');

    await screen.findByRole('heading', { name: 'Cup <final> & 🏆' });
    await pressButton('Back');
    expect(
      await screen.findByRole('button', { name: /^Cup <final> & 🏆, Sat 10 Oct, Futsal/ }),
    ).toBeVisible();
  });

  test('a title over 80 characters is refused beside its field', async () => {
    fireEvent.changeText(await openForm(), 'x'.repeat(81));

    expect(await screen.findByText('Use at most 80 characters.')).toBeVisible();
  });

  test('leaving with unsaved text asks first', async () => {
    fireEvent.changeText(await openForm(), 'Derby');
    await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Derby');
  });
});
