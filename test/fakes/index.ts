import { randomUUID } from 'node:crypto';
import type { DeviceLocale } from '@/services/device/locale';
import { deviceText } from '@/services/device/text';
import type { Services } from '@/services/types';
import type { FakeServer } from '../fakeServer';
import { createFakeAuthBrowser } from './authBrowser';
import { createFakeLocation } from './location';
import { FakeNetwork } from './network';
import { FakePush } from './push';
import { FakeReminders } from './reminders';
import { createFakeSocketFactory } from './socket';
import { createFakeStorage, createFakeTokenStore } from './storage';

export function createFakeServices(server: FakeServer) {
  const network = new FakeNetwork();
  return {
    apiUrl: 'https://turnout.test',
    appVersion: '1.0.0',
    fetch: (request: Request) =>
      network.isOnline
        ? server.handleRequest(request)
        : Promise.reject(new Error('network is offline')),
    createId: () => randomUUID(),
    createSocket: createFakeSocketFactory(),
    getLocale: (): DeviceLocale => ({
      language: 'en',
      timeZone: 'America/Chicago',
      uses24HourClock: true,
    }),
    setNativeAppearance: jest.fn(),
    authBrowser: createFakeAuthBrowser(),
    files: {
      pickFile: jest.fn().mockResolvedValue(null),
      shareFile: jest.fn().mockResolvedValue(undefined),
    },
    haptics: { signalSuccess: jest.fn() },
    links: {
      openUrl: jest.fn().mockResolvedValue(true),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    location: createFakeLocation(),
    network,
    push: new FakePush(),
    reminders: new FakeReminders(),
    storage: createFakeStorage(),
    text: deviceText,
    tokenStore: createFakeTokenStore(),
    signedOutTokenStore: createFakeTokenStore(),
  } satisfies Services;
}
