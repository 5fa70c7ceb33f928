import { createApiClient } from '@/services/api/client';
import { EntryStore } from '@/services/punchQueue/entryStore';
import { PunchQueue } from '@/services/punchQueue/punchQueue';
import { createFakeStorage } from './fakes/storage';
import { buildErrorResponse } from './fakeServer/responses';

const crashFaults = ['crashBefore', 'crashAfter'];
export const storageFaults = ['failedWrite', ...crashFaults];
export const networkFaults = [
  'offline',
  'lostResponse',
  'timeout',
  'serverError',
  'rateLimit',
  'captivePortal',
  'foreignJson',
  'unauthenticated',
  'refusal',
  ...crashFaults,
];

const waitForTimer = (delayMs) =>
  new Promise((resolve) => setTimeout(resolve, delayMs));

/** Runs the real queue and API client on fake timers. Each storage write and each request takes the next listed fault. */
export class PunchSimulation {
  /** The taps that the screen would have confirmed, in order. */
  readonly confirmedPunches = [];
  /** The punches on the server, in the order in which it stored them. */
  readonly serverPunches = [];
  readonly injectedFaults = new Set();
  private readonly storage = createFakeStorage();
  private tapCount = 0;
  private process;

  constructor(
    private readonly pendingFaults: { storage: string[]; network: string[] },
  ) {
    this.restartApp();
  }

  /** The previous process stops wherever it is: none of its pending operations returns. */
  restartApp() {
    this.process?.queue.stopSending();
    const process = {};
    const storage = {
      ...this.storage,
      setItem: (key, value) =>
        this.runWrite(process, () => this.storage.setItem(key, value)),
      multiRemove: (keys) =>
        this.runWrite(process, () => this.storage.multiRemove(keys)),
    };
    const fetch = (request) =>
      this.runOperation(process, 'network', async (fault) =>
        this.respondToPunch(await request.json(), fault),
      );
    // A 401 signs the member out, and their next sign-in starts a new queue.
    const api = createApiClient(
      { apiUrl: 'https://turnout.test', fetch },
      { onUnauthenticated: () => this.restartApp() },
    );
    process.queue = new PunchQueue(
      new EntryStore(storage, 'dana'),
      api,
      () => undefined,
    );
    this.process = process;
    process.queue.startSending();
  }

  tapButton(positionDelayMs) {
    this.tapCount += 1;
    const punch = {
      clientId: `tap-${this.tapCount}`,
      kind: this.tapCount % 2 ? 'in' : 'out',
      deviceTime: new Date().toISOString(),
      isReported: false,
    };
    const position = waitForTimer(positionDelayMs).then(() => ({
      lat: 41.88,
      lng: -87.63,
      accuracyM: 12,
    }));
    this.process.queue.enqueuePunch(punch, position).then(
      () => this.confirmedPunches.push(punch),
      () => undefined,
    );
  }

  stopFaults() {
    this.pendingFaults.storage = [];
    this.pendingFaults.network = [];
  }

  /** Returns the entries in `states` that Clock would show after a restart. */
  async listStoredEntries(...states) {
    const { entries } = await new EntryStore(
      this.storage,
      'dana',
    ).loadContents();
    return entries.filter((entry) => states.includes(entry.state));
  }

  private runWrite(process, write) {
    return this.runOperation(process, 'storage', (fault) =>
      fault === 'failedWrite'
        ? Promise.reject(new Error('storage is full'))
        : write(),
    );
  }

  private async runOperation(process, source, operation) {
    const pendingForever = new Promise(() => undefined);
    if (process !== this.process) return pendingForever;
    const fault = this.pendingFaults[source].shift();
    this.injectedFaults.add(`${source}:${fault}`);
    const result = fault === 'crashBefore' ? undefined : operation(fault);
    await Promise.allSettled([result]);
    if (crashFaults.includes(fault)) this.restartApp();
    return process === this.process ? result : pendingForever;
  }

  private async respondToPunch(body, fault) {
    const isStored = this.serverPunches.some(
      (punch) => punch.clientId === body.clientId,
    );
    if (fault === 'offline') throw new Error('network is offline');
    if (fault === 'serverError') return buildErrorResponse(503, 'unavailable');
    if (fault === 'rateLimit') return buildErrorResponse(429, 'rate_limited');
    if (fault === 'unauthenticated')
      return buildErrorResponse(401, 'unauthenticated');
    if (fault === 'captivePortal')
      return new Response('<html>Accept the terms</html>');
    if (fault === 'foreignJson') return Response.json({ status: 'ok' });
    if (fault === 'refusal' && !isStored)
      return buildErrorResponse(409, 'punch_out_of_order');

    if (!isStored) this.serverPunches.push(body);
    if (fault === 'timeout') await waitForTimer(15_000);
    if (fault === 'timeout' || fault === 'lostResponse')
      throw new Error('connection closed');
    return Response.json(
      { ...body, serverTime: new Date().toISOString() },
      { status: 201 },
    );
  }
}
