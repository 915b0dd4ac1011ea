import { generateSeason, generateTeamRecordings } from '@dev/demo/season';
import { fetchTestLogins, type TestLoginRole } from '@dev/devRoutes';
import { DEMO_PROFILE, seedDevice, type DeviceSeed } from '@dev/seedDevice';
import { createObservable, type Observable } from '@dev/standIns/observable';

import { createPreviewGateways, type PreviewGateways } from './createPreviewGateways';
import { createDeviceStorage } from './deviceStorage';

/** What the panel and the browser flows can do to a phone. */
export interface PreviewDevice {
  name: string;
  gateways: PreviewGateways;
  /** The app is mounted while `isRunning` is true. Each launch creates a new store. */
  process: Observable<{ isRunning: boolean }>;
  /** Stops the app, stores `seed` and launches the app again. */
  restartWithSeed(seed: DeviceSeed): Promise<void>;
  /** Completes onboarding if there is no profile, then delivers a season from the watch. */
  loadDemoSeason(): Promise<void>;
  /** Signs in to the demo team, then delivers that player's recordings of its games. */
  signInAsTestLogin(role: TestLoginRole): Promise<void>;
  /** Resolves when the watch link and the switches would survive a reload. */
  flushChanges(): Promise<void>;
  /** Deletes everything that the device stores and reloads its page. */
  resetDevice(): Promise<void>;
}

declare global {
  interface Window {
    /** Set by the phone page, which then dispatches `deviceready` on its frame element. */
    device?: PreviewDevice;
  }
}

export async function createPreviewDevice(name: string): Promise<PreviewDevice> {
  const storage = createDeviceStorage(name);
  const gateways = await createPreviewGateways(storage);
  const process = createObservable({ isRunning: true });

  async function restartWithSeed(seed: DeviceSeed): Promise<void> {
    process.updateState({ isRunning: false });
    try {
      await seedDevice(gateways, seed);
    } finally {
      process.updateState({ isRunning: true });
    }
  }

  async function loadDemoSeason(): Promise<void> {
    const profile = gateways.watch.link.getState().profile ?? DEMO_PROFILE;
    await restartWithSeed({ profile });
    generateSeason({ nowMs: Date.now(), gender: profile.gender }).forEach(
      gateways.watch.deliverRecording,
    );
  }

  async function signInAsTestLogin(role: TestLoginRole): Promise<void> {
    const login = (await fetchTestLogins(gateways.network))[role];
    const profile = { displayName: login.displayName, gender: login.gender };
    await restartWithSeed({
      profile,
      settings: { defaultVisibility: 'team', sharingPromptAnswered: true },
      session: {
        token: login.token,
        account: { id: login.accountId, email: login.email, profile },
      },
    });
    generateTeamRecordings(login).forEach(gateways.watch.deliverRecording);
  }

  async function resetDevice(): Promise<void> {
    process.updateState({ isRunning: false });
    await storage.flushChanges();
    await gateways.database.execute('SELECT 1');
    await storage.clearStorage();
    location.reload();
  }

  const { flushChanges } = storage;
  return {
    name,
    gateways,
    process,
    restartWithSeed,
    loadDemoSeason,
    signInAsTestLogin,
    flushChanges,
    resetDevice,
  };
}
