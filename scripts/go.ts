import { spawnSync } from 'node:child_process';
import path from 'node:path';

const LIBRARY_FILE_NAMES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'libonnxruntime.1.dylib',
  win32: 'onnxruntime.dll',
};

export const SERVER_DIRECTORY = path.resolve(__dirname, '../server');

const libraryPath = path.resolve(
  __dirname,
  '../node_modules/onnxruntime-node/bin/napi-v6',
  process.platform,
  process.arch,
  LIBRARY_FILE_NAMES[process.platform] ?? 'libonnxruntime.so.1',
);

function describeMissingPrerequisite(): string | null {
  const { stdout, error } = spawnSync('go', ['env', 'CGO_ENABLED'], { encoding: 'utf8' });
  if (error) {
    return `Go is missing: install it and put it on PATH (${error.message})`;
  }
  // Go switches cgo off when it finds no C compiler.
  return stdout.trim() === '0'
    ? 'A C compiler is missing: put gcc or clang on PATH (CGO_ENABLED is 0)'
    : null;
}

/**
 * Runs `go` in server/ and returns its exit status. Unless ONNXRUNTIME_LIBRARY_PATH is set, it
 * names the library in the onnxruntime-node package.
 */
export function runGo(args: string[]): number {
  const missingPrerequisite = describeMissingPrerequisite();
  if (missingPrerequisite) {
    console.error(missingPrerequisite);
    return 1;
  }
  const { status } = spawnSync('go', args, {
    cwd: SERVER_DIRECTORY,
    env: { ONNXRUNTIME_LIBRARY_PATH: libraryPath, ...process.env },
    stdio: 'inherit',
  });
  return status ?? 1;
}
