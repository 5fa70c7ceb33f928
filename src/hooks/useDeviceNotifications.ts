export function useDeviceNotifications(): void {}
