import { expect, type Page } from '@playwright/test';

import type { PushMessage } from '@data/gateways/push';
import type { ProfileFields, Settings } from '@data/preferences/preferencesSlice';
import { signInByEmail, type TestLoginRole } from '@dev/devRoutes';
import type { PreviewDevice } from '@dev/preview/phone/previewDevice';
import type { DeviceSeed } from '@dev/seedDevice';
import type { SwitchState } from '@dev/standIns/switches';
import type { Recording } from '@domain/types';

import { backend, createEmail } from './accounts';
import { captureScreen } from './screenshots';

/** Exists in the phone page, where the callbacks of `page.evaluate` run. */
declare const device: PreviewDevice;

export interface TestFile {
  name: string;
  buffer: Buffer;
}

export const DEFAULT_PROFILE: ProfileFields = { displayName: 'Alex Moreno', gender: 'male' };

async function waitUntilStarted(page: Page): Promise<void> {
  await page.waitForFunction(() => 'device' in window, null, { timeout: 60_000 });
}

/** One phone, with its own storage and watch. Drive its screens through `page`. */
export class Device {
  constructor(readonly page: Page) {}

  static async open(page: Page, name: string): Promise<Device> {
    await page.goto(`/phone.html?device=${name}`);
    await waitUntilStarted(page);
    return new Device(page);
  }

  /** Kills the app and launches it again. */
  async restartApp(): Promise<void> {
    await this.page.evaluate(() => device.flushChanges());
    await this.page.reload();
    await waitUntilStarted(this.page);
  }

  /** Skips onboarding and opens the Matches tab. */
  async onboard(profile = DEFAULT_PROFILE, settings?: Partial<Settings>): Promise<void> {
    await this.restartWithSeed({ profile, settings });
  }

  /** Skips onboarding and the sign-in screens. The default is a new account. */
  async signIn(
    options: { email?: string; profile?: ProfileFields; settings?: Partial<Settings> } = {},
  ): Promise<{ accountId: string; email: string; token: string }> {
    const { email = createEmail(), profile = DEFAULT_PROFILE, settings } = options;
    const session = await signInByEmail(backend, email, profile);
    await this.restartWithSeed({ profile, settings, session });
    return { accountId: session.account.id, email, token: session.token };
  }

  /** Joins the demo team with its history. Every flow shares these two accounts. */
  async signInAsTestLogin(role: TestLoginRole): Promise<void> {
    await this.page.evaluate(value => device.signInAsTestLogin(value), role);
    await this.waitForAcknowledgement();
  }

  /** Resolves when the phone has stored and acknowledged each recording. */
  async deliverRecordings(...recordings: Recording[]): Promise<void> {
    // Playwright serializes one string far faster than thousands of objects.
    await this.page.evaluate(
      json => (JSON.parse(json) as Recording[]).forEach(device.gateways.watch.deliverRecording),
      JSON.stringify(recordings),
    );
    await this.waitForAcknowledgement();
  }

  /** Writes arbitrary `text` into the inbox, without waiting for the result. */
  async deliverFile(fileName: string, text: string): Promise<void> {
    await this.page.evaluate(file => device.gateways.watch.deliverFile(file.fileName, file.text), {
      fileName,
      text,
    });
  }

  async loadDemoSeason(): Promise<void> {
    await this.page.evaluate(() => device.loadDemoSeason());
    await this.waitForAcknowledgement();
  }

  async setSwitches(changes: Partial<SwitchState>): Promise<void> {
    await this.page.evaluate(state => device.gateways.switches.updateState(state), changes);
  }

  /** Makes each later read of matches stay pending or fail, until the page reloads. */
  async interruptMatchReads(outcome: 'pending' | 'failure'): Promise<void> {
    await this.page.evaluate(isFailure => {
      const { database } = device.gateways;
      const { execute } = database;
      database.execute = (sql, parameters) => {
        if (!sql.includes('visible_matches')) return execute(sql, parameters);
        return isFailure ? Promise.reject(new Error('disk I/O error')) : new Promise(() => {});
      };
    }, outcome === 'failure');
  }

  /** Sets the address that social sign-in returns. Null simulates a cancelled dialog. */
  async setSocialEmail(email: string | null): Promise<void> {
    await this.page.evaluate(value => void (device.gateways.identity.email = value), email);
  }

  /** Answers the file picker that `openPicker` opens. */
  async pickFiles(files: TestFile[], openPicker: () => Promise<void>): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await chooser.setFiles(files.map(file => ({ ...file, mimeType: 'application/octet-stream' })));
  }

  /** Simulates "Open with". */
  async openFile({ name, buffer }: TestFile): Promise<void> {
    await this.page.evaluate(
      file => {
        const bytes = Uint8Array.from(atob(file.base64), character => character.charCodeAt(0));
        const inputFile = {
          name: file.name,
          sizeBytes: bytes.length,
          readBytes: async () => bytes,
        };
        device.gateways.files.openFiles([inputFile]);
      },
      { name, base64: buffer.toString('base64') },
    );
  }

  /** Waits for the file at `index` among those that the app has shared since the page loaded. */
  async readSharedFile(index = 0): Promise<TestFile & { mimeType: string }> {
    const handle = await this.page.waitForFunction(
      fileIndex => device.gateways.share.shared.getState().files[fileIndex],
      index,
    );
    const { name, mimeType, bytes } = await handle.jsonValue();
    return { name, mimeType, buffer: Buffer.from(bytes) };
  }

  listSharedTexts(): Promise<string[]> {
    return this.page.evaluate(() => device.gateways.share.shared.getState().texts);
  }

  getNotifications(): Promise<{ shownMessages: PushMessage[]; scheduledMessages: PushMessage[] }> {
    return this.page.evaluate(() => device.gateways.push.notifications.getState());
  }

  async openNotification(message: PushMessage): Promise<void> {
    await this.page.evaluate(value => device.gateways.push.openMessage(value), message);
  }

  /** Saves the current screen in every appearance and checks its accessibility. */
  captureScreen(name: string): Promise<void> {
    return captureScreen(this.page, name);
  }

  private async restartWithSeed(seed: DeviceSeed): Promise<void> {
    await this.page.evaluate(value => device.restartWithSeed(value), seed);
  }

  private async waitForAcknowledgement(): Promise<void> {
    const listQueuedIds = () =>
      this.page.evaluate(() => Object.keys(device.gateways.watch.link.getState().outbox));
    await expect.poll(listQueuedIds, { timeout: 90_000 }).toEqual([]);
  }
}
