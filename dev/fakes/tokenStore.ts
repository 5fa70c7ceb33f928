import type { TokenStore } from '@/services/device/tokenStore';

const tokenKey = 'dev:sessionToken';

export const browserTokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(tokenKey),
  setToken: async (token) => localStorage.setItem(tokenKey, token),
  removeToken: async () => localStorage.removeItem(tokenKey),
};
