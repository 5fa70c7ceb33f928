import { expect, test } from './support/fixtures';
import {
  createPunch,
  createScheduledWorker,
  stationGeofence,
} from './support/punches';

const listPunches = async (account) =>
  (await account.get('/timecard')).days.flatMap((day) => day.punches);
const getTotalMinutes = async (account) =>
  (await account.get('/timecard')).totalMinutes;

async function openClock(phone, account) {
  await phone.launchAs(account);
  await phone.tapTab('Clock');
  await expect(
    phone.getText(/^(Clocked in|Clocked out|Missing out)$/),
  ).toBeVisible();
}

test('acceptance check 5: a clock-in within the grace has no exception', async ({
  backend,
  phone,
}) => {
  await phone.setClock('02-01 08:55');
  const { dana } = await createScheduledWorker(
    backend,
    '02-01 09:00',
    '02-01 17:00',
  );
  await openClock(phone, dana);

  await phone.tapButton('Clock in');

  await expect(phone.getText('On duty')).toBeVisible();
  await expect
    .poll(() => listPunches(dana))
    .toMatchObject([{ kind: 'in', exception: null }]);
});

test('acceptance check 6: an offline clock-in syncs once after reconnecting', async ({
  backend,
  phone,
  context,
}) => {
  await phone.setClock('02-01 08:55');
  const { dana } = await createScheduledWorker(
    backend,
    '02-01 09:00',
    '02-01 17:00',
  );
  await openClock(phone, dana);
  await context.setOffline(true);
  await phone.tapButton('Clock in');
  await expect(
    phone.getText('1 punch will sync when you reconnect.'),
  ).toBeVisible();

  await phone.setClock('02-01 13:00');
  await context.setOffline(false);

  await phone.tapButton('Timecard');
  await phone.tapButton('Mon, Feb 1');
  await expect(phone.getText('Received Feb 1, 13:00')).toBeVisible();
  expect(await listPunches(dana)).toMatchObject([
    { kind: 'in', exception: null, hasClockMismatch: false },
  ]);
});

test('acceptance check 7: denied location disables the button and says why', async ({
  backend,
  phone,
  context,
}) => {
  await phone.setClock('02-01 08:55');
  const { admin, dana } = await createScheduledWorker(
    backend,
    '02-01 09:00',
    '02-01 17:00',
  );
  await admin.patch('/organization', { requireLocationForClock: true });
  await context.grantPermissions([]); // Chromium denies every permission that is not listed.

  await openClock(phone, dana);

  await expect(
    phone.getText('Your organization needs your location'),
  ).toBeVisible();
  await expect(phone.getControl('button', 'Open settings')).toBeVisible();
  await expect(phone.getControl('button', 'Clock in')).toBeDisabled();
});

test('a punch outside the work area is announced, saved and marked', async ({
  backend,
  phone,
  context,
}) => {
  await phone.setClock('02-01 08:40');
  const { admin, dana } = await createScheduledWorker(
    backend,
    '02-01 09:00',
    '02-01 17:00',
  );
  await admin.patch('/organization', {
    requireLocationForClock: true,
    geofence: stationGeofence,
  });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 41.883, longitude: -87.63 });
  await openClock(phone, dana);
  await expect(
    phone.getText(/You are 184\sm outside the Station 1 work area/),
  ).toBeVisible();

  await phone.tapButton('Clock in');
  await phone.tapButton('Clock in now');

  await expect
    .poll(() => listPunches(dana))
    .toMatchObject([{ exceptions: ['early', 'outside area'] }]);
});

test("a queued punch waits through a colleague's session and syncs for its owner", async ({
  backend,
  phone,
  page,
}) => {
  await phone.setClock('02-01 08:55');
  const { dana, createMember } = await createScheduledWorker(
    backend,
    '02-01 09:00',
    '02-01 17:00',
  );
  const theo = await createMember('Theo Marsh');
  await openClock(phone, dana);
  await page.route('**/punches', (route) => route.abort());
  await phone.tapButton('Clock in');
  await expect(phone.getText('Not sent yet')).toBeVisible();
  await dana.post('/auth/sign-out');
  await page.unroute('**/punches');
  await expect(phone.getControl('button', 'Sign in')).toBeVisible();

  await openClock(phone, theo);
  const renewedDana = await backend.signIn(
    dana.organizationCode,
    dana.member.email,
  );
  await openClock(phone, renewedDana);

  await expect.poll(() => listPunches(renewedDana)).toHaveLength(1);
  expect(await listPunches(theo)).toEqual([]);
});

test('a member who forgot to clock out reports the time and clocks in, offline', async ({
  backend,
  phone,
  context,
}) => {
  await phone.setClock('02-02 06:55');
  const { dana } = await createScheduledWorker(
    backend,
    '02-01 07:00',
    '02-01 15:00',
  );
  await createPunch(dana, 'in', '02-01 06:58');
  await openClock(phone, dana);
  await context.setOffline(true);

  await phone.tapButton('I left earlier');
  await phone.tapButton('Save time');
  await phone.tapButton('Clock in');
  await context.setOffline(false);

  await expect
    .poll(() => listPunches(dana))
    .toMatchObject([{ kind: 'in' }, { exception: 'reported' }, { kind: 'in' }]);
  expect(await getTotalMinutes(dana)).toBe(482);
});

test('a refused punch is sent as a correction and counts once approved', async ({
  backend,
  phone,
  context,
}) => {
  await phone.setClock('02-01 07:00');
  const { admin, dana } = await createScheduledWorker(
    backend,
    '02-01 07:00',
    '02-01 15:00',
  );
  await openClock(phone, dana);
  await context.setOffline(true);
  await phone.tapButton('Clock in');
  await phone.setClock('02-01 18:00');
  await createPunch(dana, 'in', '02-01 07:20');
  await createPunch(dana, 'out', '02-01 15:00');
  await context.setOffline(false);

  await phone.tapButton('Send as correction');
  await phone.fillField('Reason', 'No signal in the bay');
  await phone.tapButton('Send request');
  await expect(phone.getControl('button', 'Clock in')).toBeVisible();
  await expect(phone.getText('Clock-in not accepted')).toBeHidden();
  await phone.launchAs(admin);
  await phone.tapTab('Requests');
  await phone.tapButton('Approve');

  await expect.poll(() => getTotalMinutes(dana)).toBe(480);
});

test('an approver adds a missing clock-out from On duty now', async ({
  backend,
  phone,
}) => {
  await phone.setClock('02-02 06:00');
  const { admin, dana } = await createScheduledWorker(
    backend,
    '02-01 07:00',
    '02-01 15:00',
  );
  await createPunch(dana, 'in', '02-01 07:00');
  await phone.launchAs(admin);
  await phone.openAdminHome();
  await phone.tapButton(/On duty now/);
  await phone.tapButton('Dana Whitlock');

  await phone.tapButton('Correct timecard');
  await phone.pickTime('Clock-out time', '15:05');
  await phone.fillField('Reason', 'Confirmed with the station log');
  await phone.tapButton('Apply correction');

  await expect(phone.getControl('button', 'Mon, Feb 1')).toContainText('8h 5m');
});

test('Clock counts down to the next shift in hours and minutes', async ({
  backend,
  phone,
}) => {
  await phone.setClock('02-01 17:15');
  const { dana } = await createScheduledWorker(
    backend,
    '02-01 19:00',
    '02-02 07:00',
  );

  await openClock(phone, dana);

  await expect(phone.getText(/^Shift starts in 1h 4\dm$/)).toBeVisible();
});

test('a shift without punches opens a correction for its date', async ({
  backend,
  phone,
}) => {
  await phone.setClock('02-03 12:00');
  const { dana } = await createScheduledWorker(
    backend,
    '02-01 19:00',
    '02-02 07:00',
  );
  await openClock(phone, dana);
  await phone.tapButton('Timecard');

  await phone.tapButton(/^Add time for Feb\s1$/);

  await expect(phone.getControl('button', 'Clock-in date:')).toContainText(
    'Feb 1',
  );
});
