export function useOfflineData(): void {}
