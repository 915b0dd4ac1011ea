import { test as base, expect } from '@playwright/test';

import { Device } from './device';

export { expect } from '@playwright/test';
export { generateRecording } from '@dev/demo/generateRecording';
export { backend, createEmail, readSignInCode } from './accounts';
export { DEFAULT_PROFILE, type Device, type TestFile } from './device';

// Chromium itself logs each 4xx or 5xx response, which a flow may provoke. A phone logs nothing.
const BROWSER_NETWORK_MESSAGE = /^Failed to load resource: the server responded with a status of/;

interface Fixtures {
  /** A freshly installed phone, shown in `page`. */
  device: Device;
  /** Opens a further freshly installed phone. */
  openDevice(): Promise<Device>;
  checkConsole: void;
}

export const test = base.extend<Fixtures>({
  checkConsole: [
    async ({ context }, use) => {
      const messages: string[] = [];
      context.on('console', message => {
        const isProblem = message.type() === 'error' || message.type() === 'warning';
        if (isProblem && !BROWSER_NETWORK_MESSAGE.test(message.text())) {
          messages.push(message.text());
        }
      });
      context.on('weberror', webError => messages.push(String(webError.error().stack)));
      await use();
      expect(messages, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],

  async device({ page }, use) {
    await use(await Device.open(page, 'first'));
  },

  async openDevice({ context }, use) {
    let deviceCount = 0;
    await use(async () => {
      deviceCount += 1;
      return Device.open(await context.newPage(), `additional-${deviceCount}`);
    });
  },
});
