import type { TokenStore } from '@/services/device/tokenStore';

export function createBrowserTokenStore(key: string): TokenStore {
  return {
    getToken: async () => localStorage.getItem(key),
    setToken: async (token) => localStorage.setItem(key, token),
    removeToken: async () => localStorage.removeItem(key),
  };
}
