import * as SecureStore from 'expo-secure-store';

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
}

const tokenKey = 'sessionToken';

export const deviceTokenStore: TokenStore = {
  getToken: () => SecureStore.getItemAsync(tokenKey),
  setToken: (token) => SecureStore.setItemAsync(tokenKey, token),
  removeToken: () => SecureStore.deleteItemAsync(tokenKey),
};
