// Starts the dev server, then Expo, and stops both together. With --phone they serve the local network.
import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const servesPhone = process.argv.includes('--phone');
const listenAddress = process.env.LISTEN_ADDRESS ?? '127.0.0.1:8080';
const apiPort = listenAddress.split(':').at(-1);
const expoPort = process.env.EXPO_PORT ?? '8081';
const serverBinary = path.resolve('.cache/dev-server');
const children: ChildProcess[] = [];

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function findLocalNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    process.env.DEV_HOST ??
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)
      ?.address ??
    exitWithMessage(
      'This computer has no local network address; connect it or set DEV_HOST.',
    )
  );
}

function buildServer(): void {
  const build = spawnSync(
    'go',
    ['-C', 'server', 'build', '-o', serverBinary, './dev'],
    { stdio: 'inherit' },
  );
  if (build.error)
    exitWithMessage('Go was not found; install Go 1.26 and add it to PATH.');
  if (build.status !== 0) process.exit(1);
}

function stopChildren(): void {
  children.forEach((child) => child.kill('SIGTERM'));
}

function startChild(
  command: string,
  args: string[],
  directory: string,
  settings: Record<string, string>,
): ChildProcess {
  const child = spawn(command, args, {
    cwd: directory,
    stdio: 'inherit',
    env: { ...process.env, ...settings },
  });
  children.push(child);
  return child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
}

/** Resolves to false when the server exits first, having printed why. */
async function waitUntilReady(server: ChildProcess): Promise<boolean> {
  while (server.exitCode === null && server.signalCode === null) {
    const response = await fetch(`http://127.0.0.1:${apiPort}/readyz`).catch(
      () => undefined,
    );
    if (response?.ok) return true;
    await sleep(200);
  }
  return false;
}

async function startServerAndExpo(): Promise<void> {
  const host = servesPhone ? findLocalNetworkAddress() : 'localhost';
  const apiUrl = `http://${host}:${apiPort}`;
  const previewUrl = `http://localhost:${expoPort}/`;
  const expoGoUrl = `exp://${servesPhone ? host : '127.0.0.1'}:${expoPort}`;

  buildServer();
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);
  const server = startChild(
    serverBinary,
    process.argv.includes('--reset') ? ['-reset'] : [],
    'server',
    {
      LISTEN_ADDRESS: servesPhone ? `0.0.0.0:${apiPort}` : listenAddress,
      PUBLIC_URL: apiUrl,
      REDIRECT_URIS: [
        'turnout://auth',
        `${expoGoUrl}/--/auth`,
        previewUrl,
      ].join(','),
    },
  );
  if (!(await waitUntilReady(server))) return;

  console.log(`Browser preview: ${previewUrl}`);
  if (servesPhone)
    console.log(
      `Phone: open ${expoGoUrl} in Expo Go, or scan the QR code below.`,
    );
  startChild(
    'expo',
    ['start', 'dev', '--port', expoPort, servesPhone ? '--lan' : '--localhost'],
    '.',
    {
      API_URL: apiUrl,
      EXPO_OFFLINE: '1',
      ...(servesPhone && { REACT_NATIVE_PACKAGER_HOSTNAME: host }),
    },
  );
}

void startServerAndExpo();
