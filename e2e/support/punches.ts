import { randomUUID } from 'node:crypto';
import { parseTime } from '@test/fakeServer/builders';
import type { Account, Backend } from './backend';

export const stationGeofence = { lat: 41.88, lng: -87.63, radiusM: 150 };

/** Sends a punch as another device would. `deviceTime` is a `parseTime` time. */
export function createPunch(
  account: Account,
  kind: 'in' | 'out',
  deviceTime: string,
  overrides = {},
) {
  return account.post('/punches', {
    clientId: randomUUID(),
    kind,
    deviceTime: parseTime(deviceTime),
    ...overrides,
  });
}

/** Returns a new organization with `dana`, who has one shift. */
export async function createScheduledWorker(
  backend: Backend,
  start: string,
  end: string,
) {
  const organization = await backend.createOrganization();
  const dana = await organization.createMember('Dana Whitlock');
  await organization.createShift(dana, start, end);
  return { ...organization, dana };
}
