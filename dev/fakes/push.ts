import { randomUUID } from 'expo-crypto';
import type { PushService } from '@/services/device/push';
import { createPushGateway } from '@/services/pushGateway';

const deviceToken = `dev-${randomUUID()}`;

/** Registers an invented token with the dev server, which records pushes at /dev/pushes. */
export const fakePush: PushService = {
  getDeviceToken: async () => deviceToken,
  subscribeToToken: () => () => undefined,
  revokeDeviceToken: async () => undefined,
  createGateway: createPushGateway,
};
