// Fails when the committed API code differs from what the contract generates.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const generatedPaths = [
  'server/openapi.yaml',
  'server/internal/api/api.gen.go',
  'src/services/api/schema.ts',
];

const previousContents = generatedPaths.map((path) =>
  readFileSync(path, 'utf8'),
);
execSync('npm run generate', { stdio: 'inherit' });
const stalePaths = generatedPaths.filter(
  (path, index) => readFileSync(path, 'utf8') !== previousContents[index],
);

assert.deepEqual(
  stalePaths,
  [],
  `stale generated code was regenerated; commit ${stalePaths.join(', ')}`,
);
