import type { Services } from '@/services/types';
import { createBrowserAuth } from './fakes/authBrowser';
import { browserFiles } from './fakes/files';
import { browserLocation } from './fakes/location';
import { browserNetwork } from './fakes/network';
import { browserReminders } from './fakes/reminders';
import { createBrowserText } from './fakes/text';
import { createBrowserTokenStore } from './fakes/tokenStore';

/** Replaces the services that a browser lacks. */
export function addBrowserFakes(services: Services): Services {
  return {
    ...services,
    // The exported preview has API_URL=/, because the dev server serves it.
    apiUrl: new URL(services.apiUrl, window.location.href).origin,
    getLocale: () => ({
      ...services.getLocale(),
      uses24HourClock: !new Intl.DateTimeFormat(undefined, {
        hour: 'numeric',
      }).resolvedOptions().hour12,
    }),
    setNativeAppearance: () => undefined,
    authBrowser: createBrowserAuth(),
    files: browserFiles,
    haptics: { signalSuccess: () => undefined },
    links: {
      ...services.links,
      openSettings: async () =>
        window.alert('On a phone, this opens the settings of Turnout.'),
    },
    location: browserLocation,
    network: browserNetwork,
    reminders: browserReminders,
    text: createBrowserText(),
    tokenStore: createBrowserTokenStore('dev:sessionToken'),
    signedOutTokenStore: createBrowserTokenStore('dev:signedOutToken'),
  };
}
