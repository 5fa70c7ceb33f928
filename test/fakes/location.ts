export function createFakeLocation() {
  return { hasPermission: async () => true };
}
