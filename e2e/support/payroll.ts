import type { Account } from './backend';
import { createPunch } from './punches';

/** Gives a member a shift that they punched exactly, and returns its "out". */
export async function createWorkedShift(
  organization,
  member: Account,
  start: string,
  end: string,
) {
  await organization.createShift(member, start, end);
  await createPunch(member, 'in', start);
  return createPunch(member, 'out', end);
}
