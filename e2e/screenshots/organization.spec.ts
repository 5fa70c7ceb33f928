import { expect, test } from '../support/fixtures';

test('setup', async ({ backend, phone, capture, t }) => {
  await phone.launchAs(await backend.createEmptyOrganization());
  await phone.fillField(t('organization.setup.adminName'), 'Sam Rivera');
  await phone.fillField(t('organization.name'), 'Cedar Falls Fire');
  await capture('organization-setup-1');
  await phone.tapButton(t('organization.timeZone.label'));
  await capture('organization-time-zones');
  await phone.tapButton(t('common.close'));

  for (const stepNumber of [2, 3, 4, 5, 6]) {
    await phone.tapButton(t('common.next'));
    await capture(`organization-setup-${stepNumber}`);
  }
  await phone.tapButton(t('common.next'));
  await phone
    .getControl('switch', t('organization.swapCredit.publicAgency'))
    .click();
  await capture('organization-setup-7');
});

test('settings', async ({ backend, phone, capture, t }) => {
  await phone.launchAs(await backend.signInToDemo('Admin'));
  await phone.openAdminTile('setup');
  await capture('organization-settings');
  for (const section of ['general', 'payPeriod', 'grace', 'swapCredit']) {
    await phone.tapButton(t(`organization.settings.sections.${section}`));
    await capture(`organization-form-${section}`);
    await phone.tapButton(t('common.close'));
  }

  await phone.tapButton(t('organization.positions.title'));
  await capture('organization-positions');
  await phone.tapButton('Paramedic');
  await phone.tapButton(t('organization.catalog.delete.action'));
  await capture('organization-position-delete');
  await phone.tapButton(t('organization.catalog.delete.action'));
  await expect(
    phone.getText(
      t('organization.errors.record_in_use', { name: 'Paramedic' }),
    ),
  ).toBeVisible();
  await capture('organization-position-in-use');
});

test('empty and archived catalogs', async ({ backend, phone, capture, t }) => {
  const { admin, unit } = await backend.createOrganization();
  await admin.post('/units', {
    name: 'Northern Wildland and Technical Rescue 12',
  });
  await admin.patch(`/units/${unit.id}`, { archived: true });
  await phone.launchAs(admin);
  await phone.openAdminTile('setup');
  await phone.tapButton(t('organization.units.title'));
  await capture('organization-units');
  await phone.tapButton(unit.name);
  await capture('organization-unit-archived');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('common.back'));

  await phone.tapButton(t('organization.ptoTypes.title'));
  await capture('organization-pto-types-empty');
  await phone.tapButton(t('organization.ptoTypes.add'));
  await capture('organization-pto-type-form');
});
