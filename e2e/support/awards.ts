import { parseTime } from '@test/fakeServer/builders';
import type { Backend } from './backend';
import type { Phone } from './phone';

/** An admin posts and shortens a shift, and a day later Omar awards it to Theo over the more senior Dana. */
export async function createOutOfOrderAward(backend: Backend, phone: Phone) {
  await phone.setClock('01-07 09:00');
  const organization = await backend.createOrganization();
  await organization.admin.patch(`/members/${organization.admin.member.id}`, {
    displayName: 'Grace Okafor',
  });
  const omar = await organization.createMember('Omar Reyes', {
    role: 'supervisor',
  });
  const dana = await organization.createMember('Dana Whitlock', {
    hireDate: '2005-03-01',
  });
  const theo = await organization.createMember('Theo Marsh', {
    hireDate: '2020-03-01',
  });
  const shift = await organization.createShift(
    null,
    '01-08 07:00',
    '01-09 07:00',
  );
  await organization.admin.patch(`/shifts/${shift.id}`, {
    end: parseTime('01-08 19:00'),
    reason: 'The night half is covered.',
  });
  await dana.post('/bids', { shiftId: shift.id });
  const bid = await theo.post('/bids', { shiftId: shift.id });
  await phone.setClock('01-08 05:30');
  await omar.post(`/bids/${bid.id}/award`, {
    reason: 'Dana did not answer twice.',
  });
  return { admin: organization.admin, omar };
}
