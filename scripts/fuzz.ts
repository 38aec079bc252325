/** Runs the server's fuzz tests in turn. Arguments: the time for each, and a pattern of their names. */
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { runGo, SERVER_DIRECTORY } from './go';

const CORPUS_DIRECTORY = path.resolve(__dirname, '../node_modules/.cache/fuzz');

const [duration = '15s', namePattern = ''] = process.argv.slice(2);

/**
 * `go test -fuzz` instruments every dependency, Gin included, and then spends its time on their
 * coverage counters. This instruments only the server's packages, and gives the fuzzing flags to
 * the test binary.
 */
function runFuzzTest(directory: string, name: string): number {
  return runGo([
    'test',
    `-C=${directory}`,
    '-gcflags=hahlo/server/...=-d=libfuzzer',
    '-run=^$',
    '-timeout=0',
    '-args',
    `-test.fuzz=^${name}$`,
    `-test.fuzztime=${duration}`,
    '-test.fuzzminimizetime=0',
    `-test.fuzzcachedir=${path.join(CORPUS_DIRECTORY, directory)}`,
  ]);
}

const declarations = execFileSync('git', ['grep', '--untracked', '^func Fuzz', '*_test.go'], {
  cwd: SERVER_DIRECTORY,
  encoding: 'utf8',
});
const targets = [...declarations.matchAll(/^(.+)\/\w+\.go:.*func (Fuzz\w+)/gm)]
  .map(([, directory = '', name = '']) => ({ directory, name }))
  .filter(({ name }) => new RegExp(namePattern, 'i').test(name));
if (targets.length === 0) {
  console.error(`No fuzz test's name matches "${namePattern}".`);
  process.exit(1);
}

for (const { directory, name } of targets) {
  console.log(`${name} in ${directory}`);
  if (runFuzzTest(directory, name) !== 0) {
    process.exitCode = 1;
  }
}
