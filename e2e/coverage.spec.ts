import { expect, test } from './support/fixtures';

test('an admin posts the gap of a new minimum as an open shift', async ({
  phone,
  backend,
}) => {
  await phone.setClock('01-08 06:00');
  const { admin } = await backend.createOrganization();
  await phone.launchAs(admin);
  await phone.openAdminTile('coverage');
  await phone.tapButton('Set minimums');
  await phone.tapButton('Add a minimum');
  await phone.pickOption('Unit', 'Station 1');
  await phone.pickOption('Position', 'Paramedic');
  await phone.tapButton('Save');
  await phone.tapButton('Back');

  await phone.tapButton('Station 1 · Sat, Jan 9 · Short');
  await phone.tapButton('Post as open shift');

  await expect(phone.getControl('button', 'Find someone')).toBeVisible();
  expect((await admin.get('/shifts/open')).items).toMatchObject([
    { start: '2027-01-09T13:00:00Z', end: '2027-01-10T13:00:00Z' },
  ]);
});
