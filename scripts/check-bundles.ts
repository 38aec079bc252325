/** Exports the production bundles and fails when one includes a dev or test module. */
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const ENTRY_PATTERN = /mobile\/index\.tsx?$/;
const FORBIDDEN_PATTERN = /mobile\/(dev|e2e|testing)\//;

const mobileDirectory = path.resolve(__dirname, '../mobile');

function readBundleSources(platform: string): string[] {
  const bundleDirectory = path.join(mobileDirectory, 'dist/_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap = readFileSync(path.join(bundleDirectory, fileName), 'utf8');
      return (JSON.parse(sourceMap) as { sources: string[] }).sources;
    });
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlag =
  process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
execSync(`npx expo export --platform ios --platform android --source-maps ${bytecodeFlag}`, {
  cwd: mobileDirectory,
  env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
  stdio: ['ignore', 'ignore', 'inherit'],
});

for (const platform of PLATFORMS) {
  const sources = readBundleSources(platform);
  if (!sources.some((source) => ENTRY_PATTERN.test(source))) {
    throw new Error(`The ${platform} source map does not list the production entry point.`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle includes ${forbiddenSources.join(', ')}.`);
  }
  console.log(`The ${platform} bundle has ${sources.length} modules and none from dev/.`);
}
