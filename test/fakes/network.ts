import type { NetworkMonitor } from '@/services/device/network';

export class FakeNetwork implements NetworkMonitor {
  isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  /** While offline, the fake services' `fetch` rejects too. */
  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}
