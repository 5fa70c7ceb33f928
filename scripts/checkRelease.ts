// Builds the production bundles and server, and fails when they hold dev or test code.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const maxBytecodeBytes = 5_500_000;

function runCommand(command: string): string {
  const env = {
    ...process.env,
    API_URL: 'https://turnout.example.org',
    EXPO_OFFLINE: '1',
  };
  return execSync(command, {
    env,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** `paths` start at the root of the app or server. `entryPath` proves that they have the expected form. */
function assertNoDevCode(
  artifact: string,
  paths: string[],
  entryPath: string,
): void {
  assert.ok(
    paths.includes(entryPath),
    `${artifact} does not list ${entryPath}`,
  );
  const devPaths = paths.filter((path) =>
    /^\/(dev|test|e2e|bench)(\/|$)/.test(path),
  );
  assert.deepEqual(devPaths, [], `${artifact} includes ${devPaths.join(', ')}`);
}

function checkBundle(platform: 'ios' | 'android'): void {
  const { fileMetadata } = readJson<{
    fileMetadata: Record<typeof platform, { bundle: string }>;
  }>('dist/metadata.json');
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  assertNoDevCode(
    `${platform} bundle`,
    readJson<{ sources: string[] }>(`${bundlePath}.map`).sources,
    '/index.ts',
  );

  const sizeBytes = statSync(bundlePath).size;
  assert.ok(
    sizeBytes < maxBytecodeBytes,
    `${platform} bytecode has ${sizeBytes} bytes, maximum is ${maxBytecodeBytes}`,
  );
  console.log(
    `${platform}: ${sizeBytes} bytes of Hermes bytecode, no dev code`,
  );
}

function checkServer(): void {
  runCommand('go -C server build -o ../dist/turnout ./cmd/turnout');
  const packages = runCommand('go -C server list -deps ./cmd/turnout').split(
    '\n',
  );
  assertNoDevCode(
    'server binary',
    packages.map((name) => name.replace('turnout/server', '')),
    '/cmd/turnout',
  );
  console.log('server: no dev code');
}

runCommand('expo export --platform ios --platform android --source-maps');
checkBundle('ios');
checkBundle('android');
checkServer();
