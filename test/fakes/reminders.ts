export function createFakeReminders() {
  return { cancelAll: async () => undefined };
}
