import type { Page } from '@playwright/test';

import type { Settings } from '@data/preferences/preferencesSlice';
import type { SignedInClient } from '@test/contract/harness';
import {
  answerSession,
  cancelSession,
  createPlayer,
  createTeam,
  DAY_MS,
  HOUR_MS,
  postAnnouncement,
  scheduleSession,
  shareMatch,
} from '@test/factories/team';

import { backend } from './accounts';
import type { Device } from './device';

type SubTabName = 'Feed' | 'Schedule' | 'Members' | 'Scoreboards';

/** Signs in to the account of `player`, who has chosen to share new matches. */
export async function signInAs(
  device: Device,
  player: SignedInClient,
  settings?: Partial<Settings>,
) {
  await device.signIn({
    email: player.email,
    profile: player.account.profile ?? undefined,
    settings: { sharingPromptAnswered: true, defaultVisibility: 'team', ...settings },
  });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function openSubTab(page: Page, name: SubTabName) {
  await page.getByRole('tab', { name }).click();
}

export async function openTeam(page: Page, teamName: string, subTab: SubTabName) {
  await page.getByRole('tab', { name: 'Team' }).click();
  await page.getByRole('button', { name: teamName }).click();
  await openSubTab(page, subTab);
}

/** 19:00 UTC, `dayCount` days from today. */
export function getEveningStart(dayCount: number) {
  return new Date(
    (Math.floor(Date.now() / DAY_MS) + dayCount) * DAY_MS + 19 * HOUR_MS,
  ).toISOString();
}

const PLAYER_NAMES = [
  'Kofi Mensah',
  'Maximiliane Vanderbroeck-Smith',
  'Priya Nair',
  'Jo Lind',
  'Tomás Reyes',
  'Hana Sato',
  'Oli Burke',
];

/** A team of eight with announcements, a full weekly session, a cancellation and four games. */
export async function createPopulatedTeam() {
  const [admin, ...players] = await Promise.all(
    ['Ana Duarte', ...PLAYER_NAMES].map(name => createPlayer(backend, name)),
  );
  const team = await createTeam(admin, players);
  await createTeam(players[1], [admin, players[2]], 'Old Gasworks Veterans and Friends FC');

  await postAnnouncement(
    admin,
    team,
    'Welcome! Answer each session by the evening before, please.',
  );
  const weekly = await scheduleSession(admin, team, {
    startsAt: getEveningStart(1),
    location: 'Canal Street, pitch 2',
    playerLimit: 5,
    occurrenceCount: 2,
  });
  for (const player of [admin, ...players.slice(0, 4), players[5]])
    await answerSession(player, weekly, 'going');
  await answerSession(players[4], weekly, 'maybe');
  const league = await scheduleSession(admin, team, {
    title: 'League match',
    startsAt: getEveningStart(4),
    location: 'Harbour Park',
  });
  for (const player of players.slice(2, 5)) await answerSession(player, league, 'going');
  await cancelSession(
    admin,
    await scheduleSession(admin, team, { title: 'Training', startsAt: getEveningStart(6) }),
  );
  await postAnnouncement(
    admin,
    team,
    'The car park is closed this week, so allow ten more minutes.\n\nWe play in dark shirts.',
  );

  await Promise.all(
    [admin, ...players].map(async (player, index) => {
      for (let game = 0; game < 4; game++) {
        const score = 84 - index * 3 - ((index * 7 + game * 5) % 6);
        await shareMatch(player, {
          startMs: Date.parse(getEveningStart(-1 - game * 5)),
          score,
          indoor: index === 7 && game === 0,
          figures: {
            durationSec: 5400,
            distanceM: 131 * score + 17 * game,
            topSpeedKmh: 26 + ((index * 13 + game * 7) % 64) / 10,
            sprintCount: Math.round(score / 3) - 9 - index,
          },
        });
      }
    }),
  );
  return { admin, players, team };
}
