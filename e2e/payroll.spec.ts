import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import {
  createCorrectionAfterExport,
  createWorkedShift,
} from './support/payroll';
import { createPunch } from './support/punches';

test('an admin approves the clean timecards and downloads the export', async ({
  backend,
  phone,
}) => {
  await phone.setClock('01-18 09:00');
  const organization = await backend.createOrganization();
  const jose = await organization.createMember('José Muñoz', {
    employeeNumber: '00042',
  });
  await createWorkedShift(organization, jose, '01-04 07:00', '01-06 07:00');
  await createPunch(
    await organization.createMember('Theo Marsh'),
    'in',
    '01-05 07:00',
  );
  await phone.launchAs(organization.admin);

  await phone.openAdminTile('timecards');
  await phone.tapButton('Approve 1 clean timecard');
  await phone.tapButton('Approve');
  await expect(phone.getText('1 timecard approved')).toBeVisible();
  await phone.tapButton('Payroll export');
  await expect(
    phone.getText('Not approved, so left out: Theo Marsh.'),
  ).toBeVisible();
  await phone.tapButton('Create export');
  await phone.tapButton('Export');
  const downloading = phone.page.waitForEvent('download');
  await phone.tapButton('Share CSV file');

  const content = await readFile(await (await downloading).path(), 'utf8');
  expect(content.trim().split('\r\n').slice(1)).toEqual([
    '00042,José Muñoz,2027-01-03,2027-01-16,2027-01-04,REG,2400,40,Station 1,Paramedic',
    '00042,José Muñoz,2027-01-03,2027-01-16,2027-01-04,OT,480,8,Station 1,Paramedic',
  ]);
});

test('an admin creates a 7(k) rule and assigns it to everyone', async ({
  backend,
  phone,
}) => {
  await phone.setClock('01-08 09:00');
  const organization = await backend.createOrganization();
  const dana = await organization.createMember('Dana Whitlock');
  await createWorkedShift(organization, dana, '01-04 07:00', '01-06 07:00');
  await phone.launchAs(organization.admin);

  await phone.openAdminTile('payRules');
  await phone.tapButton('New pay rule');
  await phone.fillField('Name', 'Fire crews');
  await phone.pickOption('Overtime rule', 'Fire');
  await expect(
    phone.getText('Overtime after 212 hours in 28 days'),
  ).toBeVisible();
  await phone.tapButton('Save');
  await phone.tapButton('Assign members');
  await phone.tapOption('Everyone');
  await phone.tapButton('Assign rule');

  await expect(phone.getText('From Jan 3, 2027')).toBeVisible();
  expect(await dana.get('/overtime')).toMatchObject({
    regularMinutes: 2880,
    overtimeMinutes: 0,
  });
});

test('Timecards links to a timecard that changed after the previous export', async ({
  backend,
  phone,
}) => {
  const { admin } = await createCorrectionAfterExport(backend, phone);
  await phone.launchAs(admin);
  await phone.openAdminTile('timecards');

  await phone.tapButton('Open Jan');

  await expect(phone.getControl('button', 'Dana Whitlock')).toContainText(
    'Changed',
  );
});

test("Payroll export links to the previous period's unexported changes", async ({
  backend,
  phone,
}) => {
  const { admin, timecard } = await createCorrectionAfterExport(backend, phone);
  await admin.post('/timecards/approve', timecard);
  await phone.launchAs(admin);
  await phone.openAdminTile('payrollExports');

  await phone.tapButton('Open Jan');

  await expect(phone.getText('Revision 2')).toBeVisible();
});

test("a correction links to its pay period's timecard", async ({
  backend,
  phone,
}) => {
  const { admin } = await createCorrectionAfterExport(backend, phone);
  await phone.launchAs(admin);
  await phone.tapTab('Requests');
  await phone.tapTab('To approve');
  await phone.tapButton('Dana Whitlock');

  await phone.tapButton('View timecard');

  await expect(phone.getText(/^Jan\s3\s–\s16$/)).toBeVisible();
});
