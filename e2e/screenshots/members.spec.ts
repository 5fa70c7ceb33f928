import { expect, test } from '../support/fixtures';

test('members', async ({ backend, phone, capture, t }) => {
  await phone.launchAs(await backend.signInToDemo('Admin'));
  await phone.openAdminTile('members');
  await capture('members-list');
  await phone.fillField(t('members.search'), 'zzz');
  await expect(phone.getText(t('common.noResults'))).toBeVisible();
  await capture('members-no-results');

  await phone.fillField(t('members.search'), 'whitlock');
  await phone.tapButton('Dana Whitlock');
  await capture('members-detail');
  for (const sheet of ['signOut', 'deactivation']) {
    await phone.tapButton(t(`members.${sheet}.action`));
    await capture(`members-${sheet}`);
    await phone.tapButton(t('common.cancel'));
  }
  await phone.tapButton(t('members.deactivation.action'));
  await phone.fillField(t('common.fields.reason'), 'Retired after 22 years.');
  await capture('members-deactivation-reason');
  await phone.tapButton(t('common.cancel'));
  await phone.tapButton(t('members.form.editTitle'));
  await capture('members-edit');
});

test('members of a new organization', async ({
  backend,
  phone,
  capture,
  t,
}) => {
  const displayName = 'María Guadalupe Fernández de la Torre Paz';
  const { admin } = await backend.createOrganization();
  await admin.patch(`/members/${admin.member.id}`, {
    displayName: 'Grace Okafor',
  });
  await admin.post('/members', {
    displayName,
    email: 'maria.guadalupe.fernandez@pineharbor.example.org',
    active: false,
  });
  await phone.launchAs(admin);
  await phone.openAdminTile('members');
  await capture('members-empty');

  await phone.getControl('checkbox', t('members.filters.inactive')).click();
  await phone.tapButton(displayName);
  await capture('members-inactive');
  await phone.tapButton(t('members.reactivation.action'));
  await capture('members-reactivation');
  await phone.tapButton(t('common.cancel'));
  await phone.tapButton(t('common.back'));

  await phone.tapButton(t('members.add'));
  await phone.fillField(t('members.form.email'), 'dana');
  await phone.tapButton(t('members.add'));
  await capture('members-form-errors');
});
