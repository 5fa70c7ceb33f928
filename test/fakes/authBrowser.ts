type UrlListener = (url: string) => void;

export function createFakeAuthBrowser() {
  const listeners = new Set<UrlListener>();
  const openedUrls: URL[] = [];
  return {
    redirectUri: 'turnout://auth',
    openedUrls,
    computeChallenge: async (codeVerifier: string) =>
      `challenge-of-${codeVerifier}`,
    openPage: async (url: string) => void openedUrls.push(new URL(url)),
    subscribeToRedirects(listener: UrlListener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitRedirect: (url: string) =>
      listeners.forEach((listener) => listener(url)),
  };
}
