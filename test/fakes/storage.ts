import type { KeyValueStorage } from '@/services/device/storage';
import type { TokenStore } from '@/services/device/tokenStore';

export function createFakeStorage(
  values = new Map<string, string>(),
): KeyValueStorage {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

export function createFakeTokenStore(): TokenStore {
  const storage = createFakeStorage();
  return {
    getToken: () => storage.getItem('token'),
    setToken: (token) => storage.setItem('token', token),
    removeToken: () => storage.removeItem('token'),
  };
}
