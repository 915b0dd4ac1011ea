import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fakeApi';

import type { SignedInClient } from './contract/harness';
import { createPlayer, createTeam, HOUR_MS } from './factories/team';
import { createFakeClock } from './fakes/clock';
import { createFaultyBackend } from './fakes/faultyBackend';
import { pressButton, renderApp, type RenderAppOptions } from './renderApp';

/** A fake server with the team Harbour Rovers of Ana, its creator, and Ben. */
export async function setUpTeam() {
  const clock = createFakeClock();
  const api = createFakeApi({ clock });
  const [ana, ben] = [await createPlayer(api, 'Ana'), await createPlayer(api, 'Ben')];
  const team = await createTeam(ana, [ben]);
  /** The phone's connection. Its faults do not affect the API clients. */
  const network = { ...createFaultyBackend(api), openSocket: api.openSocket };

  return {
    clock,
    api,
    network,
    ana,
    ben,
    team,
    getLaterInstant: (hourCount: number) =>
      new Date(clock.now() + hourCount * HOUR_MS).toISOString(),
    /** Mounts the app signed in as `player`, who has answered the sharing prompt. */
    renderAs: (player: SignedInClient, options: RenderAppOptions = {}) =>
      renderApp({
        backend: network,
        clock,
        email: player.email,
        profile: player.account.profile,
        settings: { sharingPromptAnswered: true },
        ...options,
      }),
  };
}

export async function openTab(name: 'Matches' | 'Team' | 'Rankings' | 'Profile') {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${name}(, tab|$)`)));
}

export async function openTeam(subTab: 'Feed' | 'Schedule' | 'Members' | 'Scoreboards') {
  await openTab('Team');
  await pressButton(/Harbour Rovers/);
  await pressButton(subTab, 'tab');
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
