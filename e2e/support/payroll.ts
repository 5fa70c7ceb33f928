import { parseTime } from '@test/fakeServer/builders';
import type { Account, Backend } from './backend';
import type { Phone } from './phone';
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

/** Exports January 3 to 16, and corrects Dana's timecard of that period once the next period has ended. */
export async function createCorrectionAfterExport(
  backend: Backend,
  phone: Phone,
) {
  await phone.setClock('01-18 09:00');
  const organization = await backend.createOrganization();
  const { admin } = organization;
  const dana = await organization.createMember('Dana Whitlock');
  const outPunch = await createWorkedShift(
    organization,
    dana,
    '01-04 07:00',
    '01-05 07:00',
  );
  const timecard = { period: '2027-01-03', memberId: dana.member.id };
  await admin.post('/timecards/approve', timecard);
  await admin.post('/payroll-exports', { period: timecard.period });

  await phone.setClock('02-01 09:00');
  await admin.post('/corrections', {
    memberId: dana.member.id,
    type: 'change',
    punchId: outPunch.id,
    outTime: parseTime('01-05 09:00'),
    reason: 'Held over on a call',
  });
  return { admin, timecard };
}
