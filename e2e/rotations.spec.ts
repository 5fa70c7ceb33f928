import { expect, test } from './support/fixtures';
import {
  addAllMembers,
  createPresetRotation,
  enrollMembers,
  interruptSecondBatch,
  publishRotationYear,
  startPublishing,
} from './support/rotation';

async function openRotations(phone, backend, memberCount) {
  await phone.setClock('01-08 06:00');
  const organization = await backend.createOrganization();
  await enrollMembers(organization, memberCount);
  await phone.launchAs(organization.admin);
  await phone.openAdminTile('rotations');
  return organization.admin;
}

test('an admin publishes a year of 24/48 for 60 members', async ({
  phone,
  backend,
  t,
}) => {
  const admin = await openRotations(phone, backend, 60);

  await publishRotationYear(phone, t);

  await expect(phone.getText('Published through Jan 7, 2028')).toBeVisible();
  await expect(phone.getControl('radio', 'Crew C · 20')).toBeVisible();
  const lastDayShifts = await admin.get(
    '/shifts?from=2028-01-07T18:00:00Z&to=2028-01-09T00:00:00Z',
  );
  expect(lastDayShifts.items).toHaveLength(20);
});

test('an interrupted generation resumes after a restart', async ({
  phone,
  backend,
  t,
}) => {
  await openRotations(phone, backend, 30);
  await createPresetRotation(phone, t);
  await addAllMembers(phone, t);
  await interruptSecondBatch(phone);
  await startPublishing(phone, t);
  await phone.getText('Publishing stopped').waitFor();

  await phone.page.reload();
  await phone.openAdminTile('rotations');
  await phone.tapButton('24/48');
  await phone.tapButton('Resume');
  await phone.getText('25 of 30 members').waitFor();
  await phone.tapButton('Resume');

  await expect(phone.getText('30 of 30 members')).toBeVisible();
  await expect(phone.getText('3,650')).toBeVisible();
});

test('an admin moves a member to another crew', async ({
  phone,
  backend,
  t,
}) => {
  const admin = await openRotations(phone, backend, 1);
  await publishRotationYear(phone, t);

  await phone.tapButton('Member 01');
  await phone.pickDate('First day on the new crew', '2027-01-11');
  await phone.pickOption('Crew', 'Crew B');
  await phone.tapButton('Move member');

  await expect(phone.getText('Until Jan 10')).toBeVisible();
  const shifts = await admin.get(
    '/shifts?from=2027-01-08T00:00:00Z&to=2027-01-16T00:00:00Z&status=published',
  );
  expect(shifts.items.map(({ start }) => start.slice(0, 10))).toEqual([
    '2027-01-08',
    '2027-01-12',
    '2027-01-15',
  ]);
});

test('an admin taps out a custom cycle', async ({ phone, backend }) => {
  const admin = await openRotations(phone, backend, 0);
  await phone.tapButton('New rotation');
  await phone.tapButton('Custom cycle');

  await phone.fillField('Name', 'Medic 7');
  await phone.tapButton('Add a shift time');
  for (const dayNumber of [1, 2, 3, 3])
    await phone.tapButton(`Day ${dayNumber}:`);
  await phone.tapButton('Add a crew');
  await phone.tapButton('Increase Starts later by');
  await expect(phone.getText('36h a week')).toBeVisible();
  await phone.tapButton('Create rotation');

  await expect(phone.getControl('button', 'Add members')).toBeVisible();
  expect((await admin.get('/rotations')).items[0].cycle.crews).toMatchObject([
    { name: 'A', pattern: 'DDNOOOO', offsetDays: 0 },
    { name: 'B', pattern: 'DDNOOOO', offsetDays: 1 },
  ]);
});
