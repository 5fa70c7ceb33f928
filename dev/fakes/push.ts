import type { PushService } from '@/services/device/push';

export const fakePush: PushService = {
  getDeviceToken: async () => 'dev-token',
};
