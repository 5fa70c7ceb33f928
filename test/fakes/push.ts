export function createFakePush() {
  return { getDeviceToken: async () => 'device-token' };
}
