import type { KeyValueStorage } from './device/storage';

type Row = [key: string, length: number];

type CacheStorage = Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>;

// Android's AsyncStorage holds 6 MB and reads about 2 MB a row. The rest is kept for the punch queue.
const maxTotalLength = 3_000_000;
const maxRowLength = 1_000_000;

/**
 * Wraps `storage` so that its rows stay within a budget, dropping the least recently written first.
 * `indexKey` stores the rows' lengths. A failed write is ignored, because the server still has the data.
 */
export function createBoundedStorage(
  storage: KeyValueStorage,
  indexKey: string,
): CacheStorage {
  let previousWrite: Promise<void> = Promise.resolve();

  async function loadRows(): Promise<Row[]> {
    try {
      return [
        ...new Map<string, number>(
          JSON.parse((await storage.getItem(indexKey)) ?? '[]'),
        ),
      ];
    } catch {
      return [];
    }
  }

  async function writeRow(key: string, value: string): Promise<void> {
    if (value.length > maxRowLength) return storage.removeItem(key);
    const newestRows: Row[] = [
      [key, value.length],
      ...(await loadRows()).filter(([otherKey]) => otherKey !== key),
    ];
    let totalLength = 0;
    const keptRows = newestRows.filter(([, length]) => {
      totalLength += length;
      return totalLength <= maxTotalLength;
    });
    for (const [evictedKey] of newestRows.slice(keptRows.length))
      await storage.removeItem(evictedKey);
    await storage.setItem(indexKey, JSON.stringify(keptRows));
    await storage.setItem(key, value);
  }

  return {
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    setItem(key, value) {
      previousWrite = previousWrite
        .then(() => writeRow(key, value))
        .catch(() => undefined);
      return previousWrite;
    },
  };
}
