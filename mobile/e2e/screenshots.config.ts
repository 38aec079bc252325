import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };

export default defineConfig({
  ...baseConfig,
  testMatch: '*.screenshots.ts',
  use: { ...baseConfig.use, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'fi-390', use: { locale: 'fi-FI', viewport: LARGE_PHONE } },
    { name: 'fi-360', use: { locale: 'fi-FI', viewport: SMALL_PHONE } },
    { name: 'en-390', use: { locale: 'en-GB', viewport: LARGE_PHONE } },
    { name: 'en-360', use: { locale: 'en-GB', viewport: SMALL_PHONE } },
    { name: 'dark', use: { locale: 'fi-FI', viewport: LARGE_PHONE, colorScheme: 'dark' } },
    {
      name: 'large-text',
      metadata: { fontScale: 1.3 },
      use: { locale: 'fi-FI', viewport: SMALL_PHONE },
    },
  ],
});
