import {
  type AuthBrowser,
  createAuthBrowser,
} from '@/services/device/authBrowser';

/** Opens the sign-in page in the preview's own tab. The redirect restarts the app, as it can on Android. */
export function createBrowserAuth(): AuthBrowser {
  return {
    ...createAuthBrowser(),
    redirectUri: `${window.location.origin}/`,
    openPage: async (url) => window.location.assign(url),
    subscribeToRedirects(listener) {
      const url = window.location.href;
      window.history.replaceState(null, '', '/');
      listener(url);
      return () => undefined;
    },
  };
}
