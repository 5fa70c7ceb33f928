import { test } from '../support/fixtures';

test('admin home, coverage and minimums', async ({
  phone,
  backend,
  capture,
  t,
}) => {
  await phone.launchAs(await backend.signInToDemo('Admin'));
  await phone.openAdminHome();
  await phone.getText(t('admin.reviewDrafts')).waitFor();
  await capture('admin-home');

  await phone.tapButton(t('admin.tiles.coverage'));
  await capture('coverage-grid');
  await phone.tapButton(
    new RegExp(`${t('coverage.states.short')}|${t('coverage.states.posted')}`),
  );
  await capture('coverage-gaps');
  await phone.tapButton(t('common.close'));

  await phone.tapButton(t('coverage.requirements.title'));
  await capture('coverage-minimums');
  await phone.tapButton('Dispatcher');
  await capture('coverage-minimum-form');
});

test('team home', async ({ phone, backend, capture, t }) => {
  await phone.launchAs(await backend.signInToDemo('Supervisor'));
  await phone.tapTab(t('common.tabs.more'));
  await phone.tapButton(t('admin.teamTitle'));
  await capture('admin-team');

  await phone.tapButton(t('timeOff.sickCall.title'));
  await capture('admin-sick-call');
  await phone.fillField(t('vacancy.search'), 'zzz');
  await phone.getText(t('common.noResults')).waitFor();
  await capture('admin-sick-call-no-results');
});

test('a new organization', async ({ phone, backend, capture, t }) => {
  await phone.launchAs((await backend.createOrganization()).admin);
  await phone.openAdminHome();
  await phone.getText(t('admin.checklist.title')).waitFor();
  await capture('admin-checklist');

  await phone.tapButton(t('admin.tiles.coverage'));
  await capture('coverage-empty');
  await phone.tapButton(t('coverage.setMinimums'));
  await capture('coverage-minimums-empty');
});

test('a sick call on a day without shifts', async ({
  phone,
  backend,
  capture,
  t,
}) => {
  await phone.setClock('01-08 05:30');
  const { createMember } = await backend.createOrganization();
  await phone.launchAs(
    await createMember('Omar Reyes', { role: 'supervisor' }),
  );
  await phone.tapTab(t('common.tabs.more'));
  await phone.tapButton(t('admin.teamTitle'));
  await phone.tapButton(t('timeOff.sickCall.title'));
  await capture('admin-sick-call-empty');
});
