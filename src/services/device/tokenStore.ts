import * as SecureStore from 'expo-secure-store';

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
}

export function createDeviceTokenStore(key: string): TokenStore {
  return {
    getToken: () => SecureStore.getItemAsync(key),
    setToken: (token) => SecureStore.setItemAsync(key, token),
    removeToken: () => SecureStore.deleteItemAsync(key),
  };
}
