import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import type { ProfileFields, Settings } from '@data/preferences/preferencesSlice';
import { signInByEmail } from '@dev/devRoutes';
import { DEMO_PROFILE, seedDevice } from '@dev/seedDevice';
import type { Recording } from '@domain/types';
import { AppRoot } from '@ui/app/AppRoot';

import {
  createTestGateways,
  type TestGatewayOptions,
  type TestGateways,
} from './createTestGateways';

export interface RenderAppOptions extends TestGatewayOptions {
  /** Existing gateways, for a restart or for data that the test stored beforehand. */
  gateways?: TestGateways;
  /** The onboarded profile. Null stores nothing, so new gateways start at onboarding. */
  profile?: ProfileFields | null;
  settings?: Partial<Settings>;
  /** Signs in to `backend` with this address before the app starts. */
  email?: string;
  /** Delivered by the watch and stored by the time that `renderApp` resolves. */
  recordings?: Recording[];
}

/** Mounts the whole app. Query it through `screen` of React Native Testing Library. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { gateways = createTestGateways(options), profile = DEMO_PROFILE, settings } = options;
  let session;
  if (profile) {
    session = options.email
      ? await signInByEmail(gateways.network, options.email, profile)
      : undefined;
    await seedDevice(gateways, { profile, settings, session });
  }
  options.recordings?.forEach(gateways.watch.deliverRecording);

  const { unmount } = render(<AppRoot gateways={gateways} />);
  await waitForAcknowledgement(gateways);
  return { gateways, session, unmount };
}

/** Delivers `recording` to a mounted app and resolves when the app has stored it. */
export async function deliverRecording(gateways: TestGateways, recording: Recording) {
  act(() => gateways.watch.deliverRecording(recording));
  await waitForAcknowledgement(gateways);
}

async function waitForAcknowledgement(gateways: TestGateways) {
  await waitFor(() => expect(Object.keys(gateways.watch.link.getState().outbox)).toEqual([]));
}

/** Waits until exactly one enabled control has `role` and `name`, and presses it. */
export async function pressButton(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
