import * as Linking from 'expo-linking';

export interface AuthBrowser {
  redirectUri: string;
}

export function createAuthBrowser(): AuthBrowser {
  return { redirectUri: Linking.createURL('auth') };
}
