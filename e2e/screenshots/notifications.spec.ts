import { expect, test } from '../support/fixtures';

function setPermission(page, permission: 'requestable' | 'blocked') {
  return page.addInitScript(
    (value) => localStorage.setItem('dev:notificationPermission', value),
    permission,
  );
}

test('notifications and settings', async ({ backend, phone, capture, t }) => {
  await phone.launchAs(await backend.signInToDemo('Worker'));
  await phone.tapButton(t('notifications.title'));
  await expect(phone.getText(t('notifications.markAllRead'))).toBeVisible();
  await capture('notifications-list');

  await phone.tapButton(t('settings.title'));
  await capture('settings-main');
  for (const [name, label] of [
    ['reminder', t('settings.reminder.default')],
    ['language', t('settings.language')],
    ['appearance', t('settings.appearance')],
  ]) {
    await phone.tapButton(label);
    await capture(`settings-${name}-sheet`);
    await phone.tapButton(t('common.close'));
  }
});

test('blocked and empty', async ({ backend, phone, page, capture, t }) => {
  const { admin } = await backend.createOrganization();
  await admin.patch('/organization', {
    allowedNotifyCategories: ['reminder', 'swap'],
  });
  await admin.send('PUT', '/prefs', { categories: { reminder: false } });
  await setPermission(page, 'blocked');
  await phone.launchAs(admin);

  await phone.tapButton(t('notifications.title'));
  await capture('notifications-empty');
  await phone.tapButton(t('settings.title'));
  await capture('settings-blocked');
});

test('permission prompt and shift reminder', async ({
  backend,
  phone,
  page,
  capture,
  t,
}) => {
  await phone.setClock('01-08 05:30');
  const { createMember, createShift } = await backend.createOrganization();
  const dana = await createMember('Dana Whitlock');
  await createShift(dana, '01-08 07:00', '01-08 19:00');
  await setPermission(page, 'requestable');
  await phone.launchAs(dana);

  await expect(phone.getText(t('notifications.setup.title'))).toBeVisible();
  await capture('notifications-prompt');
  await phone.tapButton(t('notifications.setup.dismiss'));
  await expect(phone.getText(t('notifications.setup.title'))).toBeHidden();
  await phone.tapButton(/Station 1/);
  await phone.tapButton(t('settings.reminder.set'));
  await capture('settings-shift-reminder-sheet');
});

test('notification config', async ({ backend, phone, capture, t }) => {
  await phone.launchAs(await backend.signInToDemo('Admin'));
  await phone.openAdminTile('notifications');
  await phone
    .getControl('switch', t('notifications.categories.reminder.title'))
    .click();
  await capture('notifications-config');
});
