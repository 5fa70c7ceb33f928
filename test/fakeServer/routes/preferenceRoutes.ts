import type { Preferences } from '@/services/api/schema';
import type { FakeServer } from '..';

export function addPreferenceRoutes(server: FakeServer): void {
  let preferences: Preferences = {
    memberId: server.member.id,
    categories: Object.fromEntries(
      server.organization.allowedNotifyCategories.map((category) => [
        category,
        true,
      ]),
    ),
    reminderOffsetMin: 60,
    uses24HourClock: true,
    pushTokens: [],
    language: 'en',
  };
  server.setHandler('get', '/prefs', () => preferences);
  server.setHandler('put', '/prefs', ({ body }) => {
    preferences = {
      ...preferences,
      ...body,
      categories: { ...preferences.categories, ...body.categories },
    };
    return preferences;
  });
}
