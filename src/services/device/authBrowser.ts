import * as Crypto from 'expo-crypto';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

type UrlListener = (url: string) => void;

export interface AuthBrowser {
  redirectUri: string;
  /** Returns the PKCE challenge, method S256. */
  computeChallenge(codeVerifier: string): Promise<string>;
  /** Resolves when the browser closes. The page's redirect goes to the subscribers. */
  openPage(url: string): Promise<void>;
  /** Reports each link that opened the app, possibly more than once. Returns the unsubscribe function. */
  subscribeToRedirects(listener: UrlListener): () => void;
}

export function createAuthBrowser(): AuthBrowser {
  const redirectUri = Linking.createURL('auth');
  const listeners = new Set<UrlListener>();

  function publishUrl(url: string | null): void {
    if (url) listeners.forEach((listener) => listener(url));
  }

  return {
    redirectUri,
    async computeChallenge(codeVerifier) {
      const digest = await Crypto.digestStringAsync(
        Crypto.CryptoDigestAlgorithm.SHA256,
        codeVerifier,
        { encoding: Crypto.CryptoEncoding.BASE64 },
      );
      return digest
        .replaceAll('+', '-')
        .replaceAll('/', '_')
        .replaceAll('=', '');
    },
    async openPage(url) {
      // The page needs no cookies, and an ephemeral session skips the consent prompt of iOS.
      const result = await WebBrowser.openAuthSessionAsync(url, redirectUri, {
        preferEphemeralSession: true,
      });
      if (result.type === 'success') publishUrl(result.url);
    },
    subscribeToRedirects(listener) {
      listeners.add(listener);
      // Android can report `dismiss` after a redirect, and can kill the app while the user reads mail.
      const subscription = Linking.addEventListener('url', ({ url }) =>
        listener(url),
      );
      void Linking.getInitialURL().then(publishUrl);
      return () => {
        listeners.delete(listener);
        subscription.remove();
      };
    },
  };
}
