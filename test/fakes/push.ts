import type { PushService } from '@/services/device/push';
import type { PushGateway } from '@/services/pushGateway';

export class FakePush implements PushService {
  /** The tokens that the gateway has registered and not unregistered. */
  readonly registeredTokens = new Set<string>();
  isTokenRevoked = false;
  private deviceToken = 'device-token';
  private readonly listeners = new Set<(token: string) => void>();

  async getDeviceToken() {
    return this.deviceToken;
  }

  subscribeToToken(listener: (token: string) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  async revokeDeviceToken() {
    this.isTokenRevoked = true;
  }

  createGateway(): PushGateway {
    return {
      register: async (token) => void this.registeredTokens.add(token),
      unregister: async (token) => void this.registeredTokens.delete(token),
    };
  }

  rotateToken(token: string) {
    this.deviceToken = token;
    this.listeners.forEach((listener) => listener(token));
  }
}
