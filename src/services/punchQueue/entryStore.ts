import type { PunchKind } from '@/services/api/schema';
import type { DevicePosition } from '@/services/device/location';
import type { KeyValueStorage } from '@/services/device/storage';

export interface PunchDraft {
  clientId: string;
  kind: PunchKind;
  deviceTime: string;
  isReported: boolean;
}

type Delivery =
  | { state: 'waiting' }
  | { state: 'refused'; refusalCode: string }
  /** The latest sent punch is kept, so that Clock is right until its cached status catches up. */
  | { state: 'sent'; serverTime: string };

export type QueueEntry = PunchDraft &
  Delivery & {
    /** The order of the taps, which the phone's clock cannot change. */
    sequence: number;
    position: DevicePosition | null;
  };

export type RefusedEntry = Extract<QueueEntry, { state: 'refused' }>;

export interface QueueContents {
  /** Oldest first. */
  entries: QueueEntry[];
  /** The rows that are corrupt or of an unknown version. They stay stored until the member discards them. */
  unreadableClientIds: string[];
}

const keyPrefix = 'punchQueue:';
const formatVersion = 1;

/** One member's stored queue. Each punch has its own row, so no write can damage another punch. */
export class EntryStore {
  private readonly memberKeyPrefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    memberId: string,
  ) {
    this.memberKeyPrefix = `${keyPrefix}${memberId}:`;
  }

  loadContents(): Promise<QueueContents> {
    return loadRows(this.storage, this.memberKeyPrefix);
  }

  saveEntry(entry: QueueEntry): Promise<void> {
    return this.storage.setItem(
      this.memberKeyPrefix + entry.clientId,
      JSON.stringify({ version: formatVersion, entry }),
    );
  }

  removeEntries(clientIds: string[]): Promise<void> {
    return this.storage.multiRemove(
      clientIds.map((clientId) => this.memberKeyPrefix + clientId),
    );
  }
}

export function isWaiting(entry: QueueEntry): boolean {
  return entry.state === 'waiting';
}

/** Counts the waiting punches of every member who has used this phone. */
export async function countAllWaitingPunches(
  storage: KeyValueStorage,
): Promise<number> {
  return (await loadRows(storage, keyPrefix)).entries.filter(isWaiting).length;
}

async function loadRows(
  storage: KeyValueStorage,
  prefix: string,
): Promise<QueueContents> {
  const keys = (await storage.getAllKeys()).filter((key) =>
    key.startsWith(prefix),
  );
  const rows = await Promise.all(
    keys.map((key) =>
      storage
        .getItem(key)
        .then(parseRow)
        .catch(() => null),
    ),
  );
  return {
    entries: rows
      .filter((entry) => entry !== null)
      .sort((first, second) => first.sequence - second.sequence),
    unreadableClientIds: keys
      .filter((_, index) => !rows[index])
      .map((key) => key.slice(prefix.length)),
  };
}

function parseRow(text: string | null): QueueEntry | null {
  const { version, entry } = JSON.parse(text ?? '') as {
    version: number;
    entry: QueueEntry;
  };
  const isValid =
    version === formatVersion &&
    typeof entry.clientId === 'string' &&
    ['in', 'out'].includes(entry.kind) &&
    ['waiting', 'refused', 'sent'].includes(entry.state) &&
    Number.isInteger(entry.sequence) &&
    !Number.isNaN(Date.parse(entry.deviceTime));
  return isValid ? entry : null;
}
