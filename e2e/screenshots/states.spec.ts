import { expect, test } from '../support/fixtures';
import { createScheduledWorker } from '../support/punches';

const isMembersUrl = (url: URL) => url.pathname === '/members';
const respondUnavailable = (route) =>
  route.fulfill({
    status: 503,
    json: { code: 'unavailable', reason: 'unavailable', params: {} },
  });

test.describe('reads', () => {
  test.beforeEach(async ({ backend, phone }) => {
    await phone.launchAs(await backend.signInToDemo('Admin'));
  });

  test('first load', async ({ phone, page, capture }) => {
    await page.route(isMembersUrl, () => undefined);
    await phone.openAdminTile('members');
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture('state-first-load', { isLoading: true });
  });

  test('failure without a cache', async ({ phone, page, capture, t }) => {
    await page.route(isMembersUrl, respondUnavailable);
    await phone.openAdminTile('members');
    await expect(phone.getText(t('common.errors.unavailable'))).toBeVisible();
    await capture('state-failed-read');
  });

  test('render error', async ({ phone, page, capture, t }) => {
    await page.route(isMembersUrl, (route) =>
      route.fulfill({ json: { items: [{ id: 'malformed' }] } }),
    );
    await phone.openAdminTile('members');
    await expect(phone.getText(t('common.crash.title'))).toBeVisible();
    await capture('state-render-error');
  });
});

test.describe('a scheduled worker', () => {
  test.beforeEach(async ({ backend, phone, t }) => {
    await phone.setClock('01-08 06:55');
    const { dana, createShift } = await createScheduledWorker(
      backend,
      '01-08 07:00',
      '01-09 07:00',
    );
    await createShift(dana, '01-11 07:00', '01-12 07:00');
    await createShift(null, '01-11 19:00', '01-12 07:00');
    await phone.launchAs(dana);
    await expect(phone.getText(t('schedule.next.upcoming'))).toBeVisible();
  });

  test('failure with a cache', async ({ phone, page, capture, t }) => {
    // A response is shown before it is stored.
    await page.waitForFunction(() =>
      Object.keys(localStorage).some((key) =>
        /"schedule".*"from":"2027-01-01/.test(key),
      ),
    );
    await page.route('**/shifts?*', respondUnavailable);
    await page.reload();
    await expect(
      phone.getText(new RegExp(t('common.staleSince', { time: '.+' }))),
    ).toBeVisible();
    await capture('state-failed-read-cached');
  });

  test('offline with an unsent punch', async ({
    phone,
    context,
    capture,
    t,
  }) => {
    await phone.tapTab(t('common.tabs.clock'));
    await expect(phone.getControl('button', 'Station 1')).toBeVisible();
    await context.setOffline(true);
    await phone.tapButton(t('clock.clockIn'));
    await phone.tapTab(t('common.tabs.schedule'));
    await expect(
      phone.getText(t('clock.queue.willSync', { count: 1 })),
    ).toBeVisible();
    await capture('state-offline');
  });

  test('disabled', async ({ phone, capture, t }) => {
    await phone.tapTab(t('common.tabs.openShifts'));
    await expect(phone.getControl('button', t('bids.bid'))).toBeDisabled();
    await capture('state-disabled');
  });
});

test.describe('writes', () => {
  async function fillMemberForm(phone, t, email: string) {
    await phone.tapButton(t('members.add'));
    await phone.fillField(t('members.form.name'), 'Theo Marsh');
    await phone.fillField(t('members.form.email'), email);
  }

  test.beforeEach(async ({ backend, phone }) => {
    const { admin, createMember } = await backend.createOrganization();
    await admin.patch(`/members/${admin.member.id}`, {
      displayName: 'Grace Okafor',
    });
    await createMember('Dana Whitlock');
    await phone.launchAs(admin);
    await phone.openAdminTile('members');
  });

  test('submitting', async ({ phone, page, capture, t }) => {
    await fillMemberForm(phone, t, 'theo.marsh@example.org');
    await page.route(isMembersUrl, () => undefined);
    await phone.tapButton(t('members.add'));
    await expect(phone.getControl('button', t('members.add'))).toBeDisabled();
    await capture('state-submitting', { isLoading: true });
  });

  test('refused', async ({ phone, page, capture, t }) => {
    await fillMemberForm(phone, t, 'dana.whitlock@example.org');
    await phone.tapButton(t('members.add'));
    await expect(page.getByRole('alert')).toContainText('Dana Whitlock');
    await capture('state-refused');
  });

  test('done', async ({ phone, capture, t }) => {
    await fillMemberForm(phone, t, 'theo.marsh@example.org');
    await phone.tapButton(t('members.add'));
    await expect(phone.getControl('button', 'Theo Marsh')).toBeVisible();
    await capture('state-done');
  });

  test('discard question', async ({ phone, capture, t }) => {
    await fillMemberForm(phone, t, 'theo.marsh@example.org');
    await phone.tapButton(t('common.close'));
    await expect(phone.getText(t('common.form.discardTitle'))).toBeVisible();
    await capture('state-discard');
  });

  test('destructive', async ({ phone, capture, t }) => {
    await phone.tapButton('Dana Whitlock');
    await phone.tapButton(t('members.deactivation.action'));
    await expect(phone.getText(t('members.deactivation.access'))).toBeVisible();
    await capture('state-destructive');
  });
});
