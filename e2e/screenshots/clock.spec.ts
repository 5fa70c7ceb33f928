import { expect, test } from '../support/fixtures';
import {
  createPunch,
  createScheduledWorker,
  stationGeofence,
} from '../support/punches';

test('clock with location', async ({
  backend,
  phone,
  context,
  page,
  capture,
  t,
}) => {
  await phone.setClock('01-08 06:42');
  const { admin, dana } = await createScheduledWorker(
    backend,
    '01-08 07:00',
    '01-09 07:00',
  );
  await admin.patch('/organization', {
    requireLocationForClock: true,
    geofence: stationGeofence,
  });
  async function restartOnClock() {
    await phone.launchAs(dana);
    await phone.tapTab(t('common.tabs.clock'));
    await expect(phone.getControl('button', 'Station 1')).toBeVisible();
  }

  await restartOnClock();
  await capture('clock-location-prompt');

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 41.883, longitude: -87.63 });
  await restartOnClock();
  await capture('clock-outside-area');
  await phone.tapButton(t('clock.clockIn'));
  await capture('clock-early-sheet');

  await phone.setClock('01-08 16:19');
  await createPunch(dana, 'in', '01-08 06:55');
  await context.setGeolocation({ latitude: 41.88, longitude: -87.63 });
  await restartOnClock();
  await capture('clock-on-duty');

  await page.route('**/punches', (route) => route.abort());
  await phone.tapButton(t('clock.clockOut'));
  await context.clearPermissions();
  await context.grantPermissions([]);
  await restartOnClock();
  await context.setOffline(true);
  await capture('clock-offline-denied');
});

test('clock with a missing out and a refused punch', async ({
  backend,
  phone,
  context,
  capture,
  t,
}) => {
  await phone.setClock('02-02 06:30');
  const { dana } = await createScheduledWorker(
    backend,
    '02-01 07:00',
    '02-01 15:00',
  );
  await createPunch(dana, 'in', '02-01 06:58');
  await phone.launchAs(dana);
  await phone.tapTab(t('common.tabs.clock'));
  await expect(phone.getText(t('clock.missingOutNotice'))).toBeVisible();
  await capture('clock-missing-out');
  await phone.tapButton(t('clock.report.open'));
  await capture('clock-report-sheet');

  await context.setOffline(true);
  await phone.tapButton(t('clock.report.confirm'));
  await createPunch(dana, 'out', '02-01 14:30');
  await context.setOffline(false);
  await expect(phone.getText(t('clock.queue.refused.out'))).toBeVisible();
  await capture('clock-refused');
  await phone.tapButton(t('common.form.discard'));
  await capture('clock-discard-sheet');
});

test('timecard', async ({ backend, phone, capture, t }) => {
  await phone.setClock('01-15 10:00');
  const { admin, dana, createShift } = await createScheduledWorker(
    backend,
    '01-05 07:00',
    '01-06 07:00',
  );
  await createShift(dana, '01-08 07:00', '01-09 07:00');
  await createShift(dana, '01-12 19:00', '01-13 07:00');
  await createShift(dana, '01-14 07:00', '01-14 19:00');
  const lateIn = await createPunch(dana, 'in', '01-05 07:31');
  await createPunch(dana, 'out', '01-06 07:02');
  await createPunch(dana, 'in', '01-08 06:55');
  await createPunch(dana, 'out', '01-09 07:04');
  await createPunch(dana, 'in', '01-12 19:14');
  await createPunch(dana, 'out', '01-13 07:08');
  await createPunch(dana, 'in', '01-14 06:57');
  await admin.post('/corrections', {
    type: 'change',
    memberId: dana.member.id,
    punchId: lateIn.id,
    inTime: '2027-01-05T13:00:00Z',
    reason: 'On a call at shift change.',
  });

  await phone.launchAs(dana);
  await phone.tapTab(t('common.tabs.clock'));
  await phone.tapButton(t('clock.timecard.title'));
  await expect(phone.getText(t('clock.timecard.corrections'))).toBeVisible();
  await capture('timecard');
  await phone.tapButton(new RegExp(t('clock.timecard.corrected')));
  await capture('timecard-day-sheet');
  await phone.tapButton(t('clock.correction.requestTitle'));
  await phone.tapButton(t('clock.correction.send'));
  await capture('timecard-correction-form');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('common.previous'));
  await capture('timecard-empty');
  await phone.tapButton(t('clock.timecard.addPunch'));
  await capture('timecard-add-form');
});

test('on duty', async ({ backend, phone, capture, t }) => {
  await phone.setClock('01-12 08:30');
  const { admin, dana, createMember, createShift } =
    await createScheduledWorker(backend, '01-12 07:00', '01-13 07:00');
  await admin.patch('/organization', { geofence: stationGeofence });
  await admin.post('/units', { name: 'Station 2' });
  await createShift(dana, '01-09 07:00', '01-10 07:00');
  await createShift(
    await createMember('Theo Marsh', { phone: '555-0131' }),
    '01-12 07:00',
    '01-13 07:00',
  );
  await createShift(
    await createMember('Priya Lund'),
    '01-12 08:00',
    '01-12 20:00',
  );
  await createPunch(await createMember('Beth Calloway'), 'in', '01-10 06:56');
  await createPunch(dana, 'in', '01-09 06:56');
  await createPunch(dana, 'out', '01-10 07:00', { isReported: true });
  await createPunch(dana, 'in', '01-12 07:18', {
    lat: 41.883,
    lng: -87.63,
    accuracyM: 14,
    sentAt: '2027-01-12T13:18:00Z',
  });

  await phone.launchAs(admin);
  await phone.openAdminHome();
  await phone.tapButton(new RegExp(t('admin.stats.onDuty')));
  await capture('on-duty');
  await phone.tapOption('Station 2');
  await capture('on-duty-empty');
  await phone.tapOption('Station 1');
  await phone.tapButton('Dana Whitlock');
  await capture('timecard-of-member');
  await phone.tapButton(new RegExp(t('clock.exceptions.outside area')));
  await capture('timecard-of-member-day-sheet');
});

test('work areas', async ({ backend, phone, capture, t }) => {
  await phone.launchAs(await backend.signInToDemo('Admin'));
  await phone.openAdminTile('setup');
  await phone.tapButton(t('organization.settings.links.WorkAreas.title'));
  await capture('work-areas');
  await phone.tapButton('Station 1');
  await capture('work-area-form');
});
