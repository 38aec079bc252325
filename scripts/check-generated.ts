/** Regenerates the API code and fails when it differs from the files in the working tree. */
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const filePaths = execSync('git ls-files "*.gen.go" "*.gen.ts"', { encoding: 'utf8' })
  .trim()
  .split('\n');
const contentsBefore = new Map(
  filePaths.map((filePath) => [filePath, readFileSync(filePath, 'utf8')]),
);

execSync('npm run --silent generate', { stdio: 'inherit' });

const outdatedPaths = filePaths.filter(
  (filePath) => readFileSync(filePath, 'utf8') !== contentsBefore.get(filePath),
);
if (outdatedPaths.length > 0) {
  console.error(`Regenerated from openapi.yaml; commit the changes: ${outdatedPaths.join(', ')}`);
  process.exit(1);
}
console.log(`${filePaths.length} generated files match openapi.yaml.`);
