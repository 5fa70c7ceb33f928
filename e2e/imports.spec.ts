import { readFile } from 'node:fs/promises';
import { pickFile } from './support/files';
import { expect, test } from './support/fixtures';
import { buildRosterFile, buildShiftsFile } from './support/importFiles';
import { publishRotationYear } from './support/rotation';
import { setUpOrganization } from './support/setup';

async function launchAsAdmin(backend, phone, tileName) {
  const organization = await backend.createOrganization();
  await phone.setClock('01-11 08:00');
  await phone.launchAs(organization.admin);
  await phone.openAdminTile(tileName);
  return organization;
}

async function shareFile(phone, buttonName) {
  const sharing = phone.page.waitForEvent('download');
  await phone.tapButton(buttonName);
  const download = await sharing;
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path()),
  };
}

test('a new admin goes from Org setup through a 60-person file to a published 24/48 year', async ({
  backend,
  phone,
  t,
}) => {
  test.slow();
  await phone.setClock('01-11 06:00');
  const admin = await backend.createEmptyOrganization();
  await phone.launchAs(admin);
  await setUpOrganization(phone);

  await phone.tapButton(t('admin.checklist.importMembers'));
  await pickFile(phone, 'Choose a file', 'Roster.csv', buildRosterFile(60));
  await phone.getControl('switch', 'Send invitations').click();
  await phone.tapButton('Import 60 members');
  await expect(phone.getText(/Invitations .* are on their way/)).toBeVisible();
  await phone.tapButton('Set up a rotation');
  await publishRotationYear(phone, t);

  const { items } = await admin.get(
    '/shifts?from=2028-01-05T18:00:00Z&to=2028-01-05T19:00:00Z',
  );
  expect(items.map(({ status }) => status)).toEqual(
    Array(20).fill('published'),
  );
});

test('an admin maps a column, answers the date question and finds the shift on the schedule', async ({
  backend,
  phone,
}) => {
  const { admin, position } = await launchAsAdmin(backend, phone, 'import');
  await admin.post('/members', {
    displayName: 'Dana Whitlock',
    email: 'dana@example.org',
    positionIds: [position.id],
  });
  const content = buildShiftsFile(
    '02/03/2027,0700,1900,Station 1,Paramedic,Dana Whitlock,',
  );

  await phone.tapOption('Shifts');
  await pickFile(
    phone,
    'Choose a file',
    'March.csv',
    content.replace('Employee', 'On duty'),
  );
  await phone.tapButton('On duty');
  await phone.tapOption('Person');
  await phone.tapOption('Mar 2, 2027');
  await phone.tapButton('Import 1 shift');
  await phone.tapButton('See the schedule');

  await expect(phone.getControl('button', 'Dana Whitlock')).toContainText(
    /07:00\s–\s19:00/,
  );
});

test('an exported workbook imports with nothing to change', async ({
  backend,
  phone,
}) => {
  await launchAsAdmin(backend, phone, 'export');

  const { name, content } = await shareFile(phone, 'Export members');
  await phone.tapButton('Back');
  await phone.tapButton(/^Import$/);
  await pickFile(phone, 'Choose a file', name, content);

  await expect(phone.getText('members-2027-01-11.xlsx')).toBeVisible();
  await expect(phone.getText('There is nothing new to import')).toBeVisible();
});

test('the shifts template has the standard columns', async ({
  backend,
  phone,
}) => {
  await launchAsAdmin(backend, phone, 'import');
  await phone.tapOption('Shifts');

  const { content } = await shareFile(phone, 'CSV');

  expect(content.toString()).toContain(buildShiftsFile());
});
