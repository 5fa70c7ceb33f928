import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import type { Services } from '../types';
import { setNativeAppearance } from './appearance';
import { createAuthBrowser } from './authBrowser';
import { deviceFiles } from './files';
import { deviceHaptics } from './haptics';
import { deviceLinks } from './links';
import { getDeviceLocale } from './locale';
import { deviceLocation } from './location';
import { createNetworkMonitor } from './network';
import { devicePush } from './push';
import { deviceReminders } from './reminders';
import { createDeviceSocket } from './socket';
import { deviceStorage } from './storage';
import { deviceText } from './text';
import { createDeviceTokenStore } from './tokenStore';

export function createDeviceServices(): Services {
  const configuredUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof configuredUrl !== 'string') {
    throw new Error(
      'extra.apiUrl is missing; set API_URL when building the app',
    );
  }
  const apiUrl = configuredUrl.replace(/\/$/, '');
  return {
    apiUrl,
    appVersion: Constants.expoConfig?.version ?? '',
    fetch: (request, init) => fetch(request, init),
    createId: randomUUID,
    createSocket: createDeviceSocket,
    getLocale: getDeviceLocale,
    setNativeAppearance,
    authBrowser: createAuthBrowser(),
    files: deviceFiles,
    haptics: deviceHaptics,
    links: deviceLinks,
    location: deviceLocation,
    network: createNetworkMonitor(apiUrl),
    push: devicePush,
    reminders: deviceReminders,
    storage: deviceStorage,
    text: deviceText,
    tokenStore: createDeviceTokenStore('sessionToken'),
    signedOutTokenStore: createDeviceTokenStore('signedOutToken'),
  };
}
