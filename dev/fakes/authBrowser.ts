import type { AuthBrowser } from '@/services/device/authBrowser';

export function createBrowserAuth(): AuthBrowser {
  return { redirectUri: `${window.location.origin}/` };
}
