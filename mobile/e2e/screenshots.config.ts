import { defineConfig, type Project } from '@playwright/test';

import baseConfig from './playwright.config';

const LARGE_PHONE = {
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
  keyboardHeight: 336,
};
const SMALL_PHONE = {
  width: 360,
  height: 640,
  insets: { top: 24, bottom: 16 },
  keyboardHeight: 280,
};

function createProject(
  name: string,
  { width, height, ...metadata }: typeof SMALL_PHONE & { fontScale?: number },
  options: Project['use'],
): Project {
  return { name, metadata, use: { ...options, viewport: { width, height } } };
}

export default defineConfig({
  ...baseConfig,
  testMatch: '*.screenshots.ts',
  use: { ...baseConfig.use, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    createProject('fi-390', LARGE_PHONE, { locale: 'fi-FI' }),
    createProject('fi-360', SMALL_PHONE, { locale: 'fi-FI' }),
    createProject('en-390', LARGE_PHONE, { locale: 'en-GB' }),
    createProject('en-360', SMALL_PHONE, { locale: 'en-GB' }),
    createProject('dark', LARGE_PHONE, { locale: 'fi-FI', colorScheme: 'dark' }),
    createProject('large-text', { ...SMALL_PHONE, fontScale: 1.3 }, { locale: 'fi-FI' }),
  ],
});
