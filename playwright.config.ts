import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const port = process.env.E2E_PORT ?? '8090';
const baseURL = `http://localhost:${port}`;

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory: string) =>
        ['chromium', 'chromium-browser'].map((name) =>
          path.join(directory, name),
        ),
      )
      .find((candidate: string) => existsSync(candidate));
  if (!executablePath)
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

const launchOptions = {
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
};

export default defineConfig({
  testDir: 'e2e',
  // The tests share the dev server's clock.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB', // English with a 24-hour clock.
    timezoneId: 'America/Chicago',
    screenshot: 'only-on-failure',
    launchOptions,
  },
  projects: [
    { name: 'e2e', testIgnore: ['screenshots/**', 'bench/**'] },
    { name: 'light-en', testDir: 'e2e/screenshots' },
    {
      name: 'dark-es',
      testDir: 'e2e/screenshots',
      use: {
        colorScheme: 'dark',
        locale: 'es-US',
        viewport: { width: 320, height: 693 },
      },
    },
    {
      name: 'large-text',
      testDir: 'e2e/screenshots',
      use: {
        launchOptions: {
          ...launchOptions,
          // Twice the default, which the preview reads as a font scale of 2.
          args: [...launchOptions.args, '--blink-settings=defaultFontSize=32'],
        },
      },
    },
  ],
  webServer: {
    // A recurring job would expire the demo's requests while a test has moved the clock ahead.
    command: `go -C server run ./dev -reset -jobs=false -database turnout_e2e_${port} -preview ../dev/dist`,
    url: `${baseURL}/readyz`,
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 3000 },
    env: {
      LISTEN_ADDRESS: `127.0.0.1:${port}`,
      PUBLIC_URL: baseURL,
      REDIRECT_URIS: `${baseURL}/`,
    },
  },
});
