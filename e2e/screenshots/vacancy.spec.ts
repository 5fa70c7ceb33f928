import { expect, test } from '../support/fixtures';

test('candidates', async ({ backend, phone, capture, t }) => {
  await phone.launchAs(await backend.signInToDemo('Admin'));
  await phone.tapTab(t('common.tabs.openShifts'));
  await phone.tapButton(t('vacancy.fill'));
  await capture('vacancy-volunteers');
  await phone.tapButton(t('vacancy.volunteer.action'));
  await capture('vacancy-assign');
  await phone.tapButton(t('common.cancel'));
  await phone.tapOption(t('vacancy.kinds.mandatory'));
  await capture('vacancy-mandatory');
  await phone.tapButton(t('vacancy.split.action'));
  await capture('vacancy-split');
});

test('mandatory assignment', async ({ backend, phone, page, capture, t }) => {
  await phone.setClock('01-08 05:30');
  const organization = await backend.createOrganization();
  const dana = await organization.createMember('Dana Whitlock', {
    hireDate: '2005-03-01',
  });
  await organization.createMember('Theo Marsh', { hireDate: '2020-03-01' });
  await organization.createShift(null, '01-08 07:00', '01-09 07:00');
  await phone.launchAs(organization.admin);
  await phone.tapTab(t('common.tabs.openShifts'));
  await phone.tapButton(t('vacancy.fill'));
  await phone.tapOption(t('vacancy.kinds.mandatory'));
  await page
    .getByRole('button', { name: t('vacancy.mandatory.action') })
    .nth(1)
    .click();
  await phone.fillField(
    t('common.fields.reason'),
    'Theo did not answer twice.',
  );
  await capture('vacancy-order-in');
  await phone.tapButton(t('vacancy.mandatory.action'));
  await expect(phone.getText(t('vacancy.award.title'))).toBeVisible();
  await capture('vacancy-filled');

  await phone.launchAs(dana);
  await phone.tapButton(/Station 1/);
  await expect(
    phone.getText(t('vacancy.acknowledgement.request')),
  ).toBeVisible();
  await capture('vacancy-acknowledge');
});

test('parts with no candidates', async ({ backend, phone, capture, t }) => {
  await phone.setClock('01-08 05:30');
  const organization = await backend.createOrganization();
  await organization.createShift(null, '01-09 07:00', '01-11 07:00');
  await phone.launchAs(organization.admin);
  await phone.tapTab(t('common.tabs.openShifts'));
  await phone.tapButton(t('vacancy.fill'));
  await phone.tapButton(t('vacancy.split.action'));
  await phone.tapOption('4');
  await capture('vacancy-split-multi-day');
  await phone.tapButton(t('vacancy.split.submit', { count: 4 }));
  await expect(phone.getText(t('vacancy.emptyTitle'))).toBeVisible();
  await capture('vacancy-empty');
});
