import { pickFile } from '../support/files';
import { test } from '../support/fixtures';
import { buildRosterFile, buildShiftsFile } from '../support/importFiles';

test('import members', async ({ backend, phone, capture, t }) => {
  await phone.launchAs((await backend.createOrganization()).admin);
  await phone.openAdminHome();
  await phone.tapButton(t('admin.checklist.importMembers'));
  await capture('imports-start');

  await pickFile(
    phone,
    t('imports.start.chooseFile'),
    'Roster.pdf',
    '%PDF-1.4',
  );
  await phone.getText(t('imports.review.refused')).waitFor();
  await capture('imports-refused');

  await pickFile(
    phone,
    t('imports.review.chooseAnother'),
    'Roster 2027.csv',
    buildRosterFile(60),
  );
  await phone.getText(t('imports.samples.title')).waitFor();
  await capture('imports-members');
  await phone.tapButton('Locker');
  await capture('imports-column');
  await phone.tapOption(t('imports.fields.ignored'));

  await phone.tapButton(t('imports.members.submit', { count: 60, amount: 60 }));
  await phone.getText(t('imports.members.resultTitle')).waitFor();
  await capture('imports-result');
});

test('import shifts', async ({ backend, phone, capture, t }) => {
  await phone.launchAs(await backend.signInToDemo('Admin'));
  await phone.openAdminTile('import');
  await pickFile(
    phone,
    t('imports.start.chooseFile'),
    'Balances.csv',
    Buffer.from('Name,Vacation,Town\nDana Whitlock,1,San José', 'latin1'),
  );
  await phone.getText(t('imports.review.unchanged')).waitFor();
  await capture('imports-unchanged');
  await phone.tapButton(t('common.back'));

  await phone.tapOption(t('imports.shifts.name'));
  await pickFile(
    phone,
    t('imports.start.chooseFile'),
    'July.csv',
    buildShiftsFile(
      '7/14/2040,0700,0700,Station 1,Paramedic,Dana Whitlock,',
      '7/14/2040,1900,0700,Station 2,Paramedic,Dana Whitlock,',
      '7/15/2040,early,1900,Station 1,Paramedic,D. Witlock,',
      '7/20/2040,0700,1900,Station 1,Diver,Omar Reyes,',
    ),
  );
  await phone.getText(t('imports.columns.title')).waitFor();
  await capture('imports-problems');

  await pickFile(
    phone,
    t('imports.review.chooseCorrected'),
    'July.csv',
    buildShiftsFile(
      '7/2/2040,0700,0700,Station 1,Paramedic,Dana Whitlock,Rig check at 07:15',
      '7/3/2040,0700,1900,Station 2,Engineer,,',
    ),
  );
  await phone.getText(t('imports.dateOrder.hint')).waitFor();
  await capture('imports-date-question');
  await phone.tapOption(new RegExp(t('imports.dateOrder.month_first')));
  await phone.getText(t('imports.samples.title')).waitFor();
  await capture('imports-shifts');
});

test('export', async ({ backend, phone, capture, t }) => {
  await phone.launchAs(await backend.signInToDemo('Admin'));
  await phone.openAdminTile('export');
  await capture('imports-export-members');
  await phone.tapOption(t('imports.shifts.name'));
  await capture('imports-export-shifts');
});
