import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';

import { generateRecording } from '@dev/demo/generateRecording';
import { createRecording } from '@test/factories/recording';
import { createPlayer, DAY_MS, joinTeam, shareMatch } from '@test/factories/team';
import { renderMatchDetail } from '@test/matchScreens';
import { pressButton } from '@test/renderApp';
import { openTeam, setUpTeam } from '@test/teamScreens';

async function findCard() {
  return within(await screen.findByTestId('share-card'));
}

async function listCardTexts() {
  return (await findCard()).getAllByText(/./).map(node => node.children.join(''));
}

describe('a match', () => {
  async function openShareScreen(recording = createRecording()) {
    const { gateways } = await renderMatchDetail([recording]);
    await pressButton(/^Share/);
    return gateways;
  }

  test('is shared as an image of the card', async () => {
    const { share } = await openShareScreen();

    await pressButton('Share image');

    await waitFor(() =>
      expect(share.shared.getState().files).toMatchObject([
        { name: 'mezzala-match.png', mimeType: 'image/png' },
      ]),
    );
  });

  test('shows its heatmap only after the player adds it', async () => {
    await openShareScreen(generateRecording({ durationSec: 600 }));
    await screen.findByRole('switch', { name: /Add my heatmap/, disabled: false });
    const card = await findCard();
    expect(card.queryByLabelText('Your heatmap')).toBeNull();

    await pressButton(/Add my heatmap/, 'switch');

    expect(await card.findByLabelText('Your heatmap')).toBeOnTheScreen();
  });

  test('leaves its title off the card on request', async () => {
    await renderMatchDetail([createRecording()]);
    await pressButton('Title and sport');
    fireEvent.changeText(await screen.findByLabelText('Title'), 'At the club');
    await pressButton('Save');
    await pressButton(/^Share/);
    await (await findCard()).findByText('At the club');

    await pressButton('Show the title', 'switch');

    expect(await listCardTexts()).not.toContain('At the club');
  });

  test('that was played indoors has no GPS figure, heatmap or route export', async () => {
    await renderMatchDetail([createRecording()]);
    await pressButton(/Played indoors/, 'switch');
    await screen.findByRole('switch', { name: /Played indoors/, checked: true });

    await pressButton(/^Share/);

    expect(await listCardTexts()).toContain('Indoor estimate');
    expect(
      screen.queryByText(/^(Distance|Top speed|Sprints|Add my heatmap|Export as GPX)$/),
    ).toBeNull();
  });

  test('is exported as GPX by a row that mentions the route', async () => {
    const { share } = await openShareScreen();

    await pressButton(/This file contains your route/);

    await waitFor(() => expect(share.shared.getState().files).toHaveLength(1));
    expect(strFromU8(share.shared.getState().files[0].bytes)).toContain('<trkpt lat="45.0000000"');
  });

  test('reports a share that fails', async () => {
    const { share } = await openShareScreen();
    jest.spyOn(share, 'shareViewImage').mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Share image');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  });
});

describe('a scoreboard', () => {
  async function setUpScoreboard() {
    const context = await setUpTeam();
    const startMs = context.clock.now() - DAY_MS;
    await shareMatch(context.ana, {
      startMs,
      score: 70,
      figures: { distanceM: 4321, topSpeedKmh: 28.44, sprintCount: 6 },
    });
    await shareMatch(context.ben, { startMs, score: 80 });
    return context;
  }

  async function openShareScreen() {
    await openTeam('Scoreboards');
    await pressButton(/Wednesday game/);
    await pressButton(/^Share/);
  }

  test('gives a card with only the sharer’s row, rank and the player count', async () => {
    const { ana, renderAs } = await setUpScoreboard();
    await renderAs(ana);

    await openShareScreen();

    expect((await listCardTexts()).join('|')).toBe(
      'On the scoreboard|Wed 14 Oct 2026 · Football|70|2nd|of 2 players|4.32|km|Distance|28.4|km/h|Top speed|6|Sprints|Ana|Mezzala',
    );
  });

  test('gives no card to a member who did not play', async () => {
    const { api, team, renderAs } = await setUpScoreboard();
    const cleo = await createPlayer(api, 'Cleo');
    await joinTeam(cleo, team);
    await renderAs(cleo);

    await openShareScreen();

    expect(await screen.findByText('You’re not on this scoreboard')).toBeOnTheScreen();
  });
});
