import { defineConfig } from '@playwright/test';
import path from 'node:path';

import { findChromium } from './support/chromium';
import { instance } from './support/instance';

const START_TIMEOUT_MS = 15 * 60_000;
const exportCommand = `expo export --platform web --no-minify --output-dir ${instance.bundleDirectory}`;
const serveCommand = `expo serve ${instance.bundleDirectory} --port ${instance.appPort}`;

export default defineConfig({
  testMatch: '*.e2e.ts',
  tsconfig: '../tsconfig.json',
  outputDir: path.join(instance.outputDirectory, 'tests'),
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  reporter: 'list',
  // A test can wait for the analysis of a video.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${instance.appPort}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Helsinki',
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-background-networking'] },
  },
  webServer: [
    {
      name: 'app',
      cwd: '../dev',
      command: process.env.HAHLO_REUSE_BUILD ? serveCommand : `${exportCommand} && ${serveCommand}`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      port: instance.appPort,
      timeout: START_TIMEOUT_MS,
    },
    {
      name: 'api',
      cwd: '../..',
      command: 'tsx scripts/run-go.ts run ./dev',
      env: {
        HTTP_ADDRESS: `localhost:${instance.apiPort}`,
        DATABASE_URL: instance.databaseUrl,
        REDIS_URL: instance.redisUrl,
        DATA_DIRECTORY: path.join(instance.outputDirectory, 'server'),
      },
      url: `${instance.apiUrl}/ready`,
      reuseExistingServer: !process.env.CI,
      timeout: START_TIMEOUT_MS,
    },
  ],
});
