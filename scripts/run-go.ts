/**
 * Runs `go` in server/ with the given arguments. Unless ONNXRUNTIME_LIBRARY_PATH is set, it names
 * the library in the onnxruntime-node package.
 */
import { spawnSync } from 'node:child_process';
import path from 'node:path';

const LIBRARY_FILE_NAMES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'libonnxruntime.1.dylib',
  win32: 'onnxruntime.dll',
};

const rootDirectory = path.resolve(__dirname, '..');
const libraryPath = path.join(
  rootDirectory,
  'node_modules/onnxruntime-node/bin/napi-v6',
  process.platform,
  process.arch,
  LIBRARY_FILE_NAMES[process.platform] ?? 'libonnxruntime.so.1',
);

const { status, error } = spawnSync('go', process.argv.slice(2), {
  cwd: path.join(rootDirectory, 'server'),
  env: { ONNXRUNTIME_LIBRARY_PATH: libraryPath, ...process.env },
  stdio: 'inherit',
});
if (error) {
  console.error(`Go is required, and "go" could not be started: ${error.message}`);
}
process.exit(status ?? 1);
