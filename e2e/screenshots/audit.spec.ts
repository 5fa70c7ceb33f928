import { createOutOfOrderAward } from '../support/awards';
import { expect, test } from '../support/fixtures';

test('log by kind', async ({ backend, phone, capture, t }) => {
  test.slow();
  await phone.launchAs(await backend.signInToDemo('Admin'));
  await phone.openAdminTile('auditLog');
  let chipLabel = t('audit.filters.kind');
  for (const [kind, label] of Object.entries(
    t('audit.kinds', { returnObjects: true }),
  )) {
    await phone.tapButton(chipLabel);
    await phone.tapOption(label);
    await capture(`audit-kind-${kind}`);
    chipLabel = label;
  }
});

test('filters', async ({ backend, phone, capture, t }) => {
  const { admin } = await createOutOfOrderAward(backend, phone);
  await phone.launchAs(admin);
  await phone.openAdminTile('auditLog');
  await capture('audit-log');
  await phone.tapButton(t('audit.filters.memberId'));
  await phone.tapOption(/Dana Whitlock/);
  await phone.tapButton(t('audit.filters.kind'));
  await capture('audit-filter-kind');
  await phone.tapOption(t('audit.kinds.swap'));
  await phone.tapButton(t('audit.filters.dates'));
  await phone.tapDate('2027-01-04');
  await phone.tapDate('2027-01-07');
  await capture('audit-filter-dates');
  await phone.tapButton(t('common.done'));
  await expect(phone.getText(t('audit.empty.title'))).toBeVisible();
  await capture('audit-empty');
});

test('shift history', async ({ backend, phone, capture, t }) => {
  const { admin } = await createOutOfOrderAward(backend, phone);
  await phone.launchAs(admin);
  await phone.openAdminTile('auditLog');
  await phone.getText(t('vacancy.award.outOfOrder')).click();
  await expect(phone.getText(t('vacancy.award.title'))).toBeVisible();
  await capture('audit-shift-history');
  await phone.tapButton(/Station 1/);
  await phone.tapButton(t('schedule.actions.cancel'));
  await capture('audit-cancel-reason');
});

test('empty history and edit reason', async ({
  backend,
  phone,
  page,
  capture,
  t,
}) => {
  await phone.setClock('01-08 06:00');
  const { admin, createMember, createShift } =
    await backend.createOrganization();
  await createShift(
    await createMember('Dana Whitlock'),
    '01-08 07:00',
    '01-09 07:00',
  );
  await page.route('**/history*', (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await phone.launchAs(admin);
  await phone.tapTab(t('schedule.orgSchedule'));
  await phone.tapButton('Dana Whitlock');
  await phone.tapButton(t('schedule.actions.view_history'));
  await expect(phone.getText(t('audit.history.emptyTitle'))).toBeVisible();
  await capture('audit-shift-history-empty');

  await phone.tapButton(t('common.back'));
  await phone.tapButton(t('schedule.actions.edit'));
  await phone.fillField(t('common.fields.reason'), 'Moved for training.');
  await capture('audit-edit-reason');
});
