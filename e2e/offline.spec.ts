import { expect, test } from './support/fixtures';
import { createPunch } from './support/punches';

async function createMemberWithRecords(backend) {
  const organization = await backend.createOrganization();
  const { admin } = organization;
  const dana = await organization.createMember('Dana Whitlock');
  const theo = await organization.createMember('Theo Marsh');
  await organization.createShift(dana, '03-01 07:00', '03-02 07:00', {
    notes: 'Rig check at 07:15',
  });
  await organization.createShift(theo, '01-09 07:00', '01-09 19:00');
  const ptoTypeId = await organization.createBalance(dana, 'Vacation', 120);
  await dana.post('/timeoff', {
    ptoTypeId,
    startDate: '2027-02-04',
    endDate: '2027-02-04',
    hoursPerDay: 8,
  });
  await admin.post('/messages', {
    audience: { all: true },
    subject: 'Hydrant testing',
    body: 'Starts on Monday.',
  });
  await createPunch(dana, 'in', '01-02 07:00');
  await createPunch(dana, 'out', '01-02 15:30');
  return { dana, theo };
}

function waitForPersistedQueries(page) {
  const expectedKeyPatterns = [
    /"schedule",.*"from":"2027-03-01T/,
    /"schedule","organization",{"from":"2027-01-09T/,
    /"inbox","mine"/,
    /"pto"/,
    /"messages","received"/,
    /"timecard","2026-12-20"/,
  ];
  return expect
    .poll(() => page.evaluate(() => Object.keys(localStorage)))
    .toEqual(
      expect.arrayContaining(
        expectedKeyPatterns.map((pattern) => expect.stringMatching(pattern)),
      ),
    );
}

async function restartWithoutNetwork(page) {
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { value: false }),
  );
  await page.route('**/*', (route) =>
    route.request().resourceType() === 'fetch'
      ? route.abort()
      : route.continue(),
  );
  await page.routeWebSocket(/./, (socket) => socket.close());
  await page.reload();
}

/** Starts online and opens no screen, then starts again the next day with no network. */
async function launchOfflineNextDay(phone, backend) {
  await phone.setClock('01-08 06:00');
  const accounts = await createMemberWithRecords(backend);
  await phone.launchAs(accounts.dana);
  await phone.getControl('button', /^Next shift/).waitFor();
  await waitForPersistedQueries(phone.page);
  await phone.setClock('01-09 05:00');
  await restartWithoutNetwork(phone.page);
  return accounts;
}

test('screens that were never opened show their data after an offline cold start', async ({
  phone,
  backend,
}) => {
  await launchOfflineNextDay(phone, backend);

  await expect(
    phone.getText('Offline. Last updated Fri, Jan 8, 06:00.'),
  ).toBeVisible();
  await phone.tapButton(/^Next shift/);
  await expect(phone.getText('Rig check at 07:15')).toBeVisible();
  await phone.tapButton('Back');
  await phone.tapTab('Org Schedule');
  await expect(phone.getText('Theo Marsh')).toBeVisible();
  await phone.tapTab('Requests');
  await expect(phone.getText(/Feb 4/)).toBeVisible();
  await phone.tapTab('More');
  for (const [rowName, expectedText] of [
    ['Time Off', /8 pending/],
    ['Messages', 'Hydrant testing'],
  ]) {
    await phone.tapButton(rowName);
    await expect(phone.getText(expectedText)).toBeVisible();
    await phone.tapButton('Back');
  }
  await phone.tapButton('Timecard');
  await phone.tapButton('Previous');
  await expect(phone.getText('8h 30m')).toBeVisible();
});

test('an offline write gives a toast and keeps the form', async ({
  phone,
  backend,
}) => {
  await launchOfflineNextDay(phone, backend);
  await phone.tapTab('Requests');
  await phone.tapButton('Cancel request');
  await phone.fillField('Reason', 'Plans changed');

  await phone.tapButton('Cancel request');

  await expect(
    phone.getText("You're offline. Reconnect and try again."),
  ).toBeVisible();
  await expect(phone.getControl('textbox', 'Reason')).toHaveValue(
    'Plans changed',
  );
});

test("a member's cache is not shown to the next member on the phone", async ({
  phone,
  backend,
}) => {
  const { theo } = await launchOfflineNextDay(phone, backend);

  await phone.launchAs(theo);

  await expect(phone.getText("Couldn't load this")).toBeVisible();
});
