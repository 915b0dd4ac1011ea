import { defineConfig } from '@playwright/test';
import path from 'node:path';

import {
  API_PORT,
  API_URL,
  findChromium,
  HAS_SERVER,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/settings';
import { getDatabaseUrl, PYTHON_PATH, SERVER_DIRECTORY } from './scripts/support/python';

// Everything that a run creates is named after its port, so that runs can be concurrent.
const runDirectory = path.join(__dirname, 'output', `e2e-${PREVIEW_PORT}`);

const previewServer = {
  command: `npx tsx e2e/support/servePreviewBuild.mts ${PREVIEW_PORT} "${path.join(runDirectory, 'preview')}"`,
  env: { VITE_API_URL: HAS_SERVER ? API_URL : '' },
  url: PREVIEW_URL,
  timeout: 180_000,
};

const apiServer = {
  command: `"${PYTHON_PATH}" -m dev.serve --port ${API_PORT} --reset`,
  cwd: SERVER_DIRECTORY,
  env: { DATABASE_URL: getDatabaseUrl(`_e2e_${PREVIEW_PORT}`) },
  url: `${API_URL}/ready`,
  timeout: 180_000,
};

export default defineConfig({
  outputDir: path.join(runDirectory, 'results'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: 'reduce' },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 600_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: HAS_SERVER ? [apiServer, previewServer] : [previewServer],
});
