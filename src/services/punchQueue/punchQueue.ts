import { type ApiClient, unwrapResponse } from '@/services/api/client';
import { ApiError, NetworkError } from '@/services/api/errors';
import type { DevicePosition } from '@/services/device/location';
import {
  type EntryStore,
  isWaiting,
  type PunchDraft,
  type QueueContents,
  type QueueEntry,
} from './entryStore';

const firstRetryDelayMs = 2000;
const maxRetryDelayMs = 60_000;
/** These are about the punch itself. Any other failure says nothing about it, so it is sent again. */
const refusalStatuses = [400, 409];

/** Stores one member's punches on the phone and sends them one at a time, oldest first. */
export class PunchQueue {
  private contents: QueueContents | undefined;
  private readonly listeners = new Set<() => void>();
  private readonly positionUpdates = new Map<string, Promise<void>>();
  private isStarted = false;
  private isSending = false;
  private retryDelayMs = firstRetryDelayMs;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly store: EntryStore,
    private readonly api: ApiClient,
    /** Called after the server has stored or refused a punch. */
    private readonly onResponse: () => void,
  ) {}

  /** Returns undefined until the stored queue has been read. */
  getContents = (): QueueContents | undefined => this.contents;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  startSending(): void {
    this.isStarted = true;
    this.retryNow();
  }

  stopSending(): void {
    this.isStarted = false;
    clearTimeout(this.retryTimer);
  }

  retryNow(): void {
    this.retryDelayMs = firstRetryDelayMs;
    void this.sendWaitingEntries();
  }

  /**
   * Resolves once the punch is stored, without waiting for `position` or the network.
   * Rejects when the storage write fails, and then the punch is not in the queue.
   */
  async enqueuePunch(
    draft: PunchDraft,
    position?: Promise<DevicePosition | null>,
  ): Promise<void> {
    const { entries } = await this.loadContents();
    const entry: QueueEntry = {
      ...draft,
      state: 'waiting',
      sequence: (entries.at(-1)?.sequence ?? 0) + 1,
      position: null,
    };
    await this.store.saveEntry(entry);
    if (position)
      this.positionUpdates.set(
        entry.clientId,
        this.attachPosition(entry, position),
      );
    this.updateEntries((current) => [...current, entry]);
    this.retryNow();
  }

  /** Removes refused or unreadable punches that the member has dealt with. */
  async removeEntries(clientIds: string[]): Promise<void> {
    if (clientIds.length === 0) return;
    await this.store.removeEntries(clientIds);
    this.updateContents(({ entries, unreadableClientIds }) => ({
      entries: entries.filter((entry) => !clientIds.includes(entry.clientId)),
      unreadableClientIds: unreadableClientIds.filter(
        (clientId) => !clientIds.includes(clientId),
      ),
    }));
  }

  private async loadContents(): Promise<QueueContents> {
    const storedContents = this.contents ?? (await this.store.loadContents());
    // A concurrent call may have loaded and changed the contents during the read.
    if (!this.contents) this.setContents(storedContents);
    return this.contents ?? storedContents;
  }

  private async attachPosition(
    entry: QueueEntry,
    pendingPosition: Promise<DevicePosition | null>,
  ): Promise<void> {
    const position = await pendingPosition;
    if (position) await this.replaceEntry({ ...entry, position });
    this.positionUpdates.delete(entry.clientId);
  }

  private async sendWaitingEntries(): Promise<void> {
    if (this.isSending) return;
    this.isSending = true;
    clearTimeout(this.retryTimer);
    try {
      await this.loadContents();
      while (this.isStarted) {
        const entry = this.contents?.entries.find(isWaiting);
        if (!entry) break;
        await (this.positionUpdates.get(entry.clientId) ??
          this.deliverEntry(entry));
      }
    } catch {
      if (this.isStarted) this.scheduleRetry();
    } finally {
      this.isSending = false;
    }
  }

  private scheduleRetry(): void {
    this.retryTimer = setTimeout(
      () => this.sendWaitingEntries(),
      this.retryDelayMs,
    );
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, maxRetryDelayMs);
  }

  private async deliverEntry(entry: QueueEntry): Promise<void> {
    await this.replaceEntry(await sendEntry(this.api, entry));
    this.retryDelayMs = firstRetryDelayMs;
    this.onResponse();

    const { entries } = await this.loadContents();
    const outdatedEntries = entries.filter(
      (other) => other.state === 'sent' && other.sequence < entry.sequence,
    );
    await this.removeEntries(outdatedEntries.map((other) => other.clientId));
  }

  private async replaceEntry(entry: QueueEntry): Promise<void> {
    try {
      await this.store.saveEntry(entry);
    } catch (error) {
      // The stored row still says "waiting", so a restart sends it again. That is harmless for a stored punch,
      // but a refused one could then be accepted after later punches.
      if (entry.state === 'refused') throw error;
    }
    this.updateEntries((entries) =>
      entries.map((other) =>
        other.clientId === entry.clientId ? entry : other,
      ),
    );
  }

  private updateEntries(update: (entries: QueueEntry[]) => QueueEntry[]): void {
    this.updateContents((contents) => ({
      ...contents,
      entries: update(contents.entries),
    }));
  }

  private updateContents(
    update: (contents: QueueContents) => QueueContents,
  ): void {
    if (this.contents) this.setContents(update(this.contents));
  }

  private setContents(contents: QueueContents): void {
    this.contents = contents;
    this.listeners.forEach((listener) => listener());
  }
}

/** Returns `entry` as sent or refused. Rejects when the outcome is unknown. */
async function sendEntry(
  api: ApiClient,
  entry: QueueEntry,
): Promise<QueueEntry> {
  const { clientId, kind, deviceTime, isReported, position } = entry;
  const body = {
    clientId,
    kind,
    deviceTime,
    isReported,
    ...position,
    sentAt: new Date().toISOString(),
  };
  try {
    const punch = await unwrapResponse(api.POST('/punches', { body }));
    // A captive portal can answer 200 too.
    if (punch?.clientId !== clientId) throw new NetworkError('unreachable');
    return {
      ...entry,
      state: 'sent',
      serverTime: punch.serverTime,
      position: null,
    };
  } catch (error) {
    if (!(error instanceof ApiError && refusalStatuses.includes(error.status)))
      throw error;
    return {
      ...entry,
      state: 'refused',
      refusalCode: error.code,
      position: null,
    };
  }
}
