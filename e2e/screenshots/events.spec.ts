import { expect, test } from '../support/fixtures';

test('events', async ({ backend, phone, capture, t }) => {
  await phone.launchAs(await backend.signInToDemo('Admin'));
  await phone.openAdminTile('events');
  await capture('events-list');
  await phone.tapButton(/Hazmat refresher/);
  await capture('events-detail');
  await phone.tapButton(t('events.edit'));
  await capture('events-form');
});

test('first event', async ({ backend, phone, capture, t }) => {
  await phone.launchAs((await backend.createOrganization()).admin);
  await phone.openAdminTile('events');
  await capture('events-empty');
  await phone.tapButton(t('events.create'));
  await phone.fillField(t('events.form.title'), 'Ladder drill');
  await phone.tapButton(t('events.create'));
  await phone.tapButton(/Ladder drill/);
  await phone.tapButton(t('events.cancellation.action'));
  await capture('events-cancel');
  await phone.tapButton(t('events.cancellation.action'));
  await expect(phone.getText(t('events.cancellation.notice'))).toBeVisible();
  await capture('events-cancelled');
});

test('calendar subscription', async ({ backend, phone, capture, t }) => {
  await phone.launchAs((await backend.createOrganization()).admin);
  await phone.tapTab(t('common.tabs.more'));
  await phone.tapButton(t('settings.title'));
  await phone.tapButton(t('events.calendar.title'));
  await capture('calendar-off');
  await phone.tapButton(t('events.calendar.create'));
  await expect(phone.getText(/turnout\.ics$/)).toBeVisible();
  await expect(phone.getText(t('events.calendar.created'))).toBeHidden();
  await capture('calendar-link');
  await phone.tapButton(t('events.calendar.replace.action'));
  await capture('calendar-replace');
});
