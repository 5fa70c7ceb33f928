import { expect, test } from './support/fixtures';
import { Phone } from './support/phone';

const now = '01-08 06:00';

async function createStation(backend, phone) {
  await phone.setClock(now);
  const organization = await backend.createOrganization();
  const dana = await organization.createMember('Dana Whitlock');
  const theo = await organization.createMember('Theo Marsh');
  return {
    organization,
    dana,
    theo,
    supervisor: await organization.createMember('Omar Reyes', {
      role: 'supervisor',
    }),
    danaShift: await organization.createShift(
      dana,
      '01-11 07:00',
      '01-12 07:00',
    ),
    theoShift: await organization.createShift(
      theo,
      '01-16 07:00',
      '01-17 07:00',
    ),
  };
}

async function createAcceptedSwap({ dana, theo, danaShift, theoShift }) {
  const { id } = await dana.post('/swaps', {
    type: 'swap',
    requesterShiftId: danaShift.id,
    counterpartId: theo.member.id,
    counterpartShiftId: theoShift.id,
  });
  await theo.post(`/swaps/${id}/accept`);
}

async function sendSwapToTheo(phone) {
  await phone.tapButton('Choose a colleague');
  await phone.tapOption('Theo Marsh');
  await phone.tapOption('SAT 16');
  await phone.tapButton('Send to Theo');
}

test('acceptance check 3: an offered, accepted and approved swap updates both schedules', async ({
  backend,
  phone,
}) => {
  const { dana, theo, supervisor } = await createStation(backend, phone);

  await phone.launchAs(dana);
  await phone.tapButton('Next shift');
  await phone.tapButton('Offer swap');
  await sendSwapToTheo(phone);
  await expect(phone.getText('Sent to Theo Marsh')).toBeVisible();

  await phone.launchAs(theo);
  await phone.tapTab('Requests');
  await phone.tapButton('Accept');
  await expect(phone.getText('It now needs approval.')).toBeVisible();

  await phone.launchAs(supervisor);
  await phone.tapTab('Requests');
  await phone.tapButton('Approve');
  await expect(phone.getText('The schedule is updated.')).toBeVisible();

  await phone.launchAs(dana);
  await expect(phone.getControl('button', 'Next shift')).toContainText(
    'Sat, Jan 16',
  );
  await phone.launchAs(theo);
  await expect(phone.getControl('button', 'Next shift')).toContainText(
    'Mon, Jan 11',
  );
});

test("acceptance check 4: a swap that overlaps the colleague's shift is blocked and names it", async ({
  backend,
  phone,
  page,
}) => {
  const { organization, dana, theo } = await createStation(backend, phone);
  await organization.createShift(theo, '01-11 19:00', '01-12 07:00');
  await phone.launchAs(dana);

  await phone.tapTab('Requests');
  await phone.tapButton('New request');
  await phone.tapButton('Offer swap');
  await phone.tapButton('Choose a shift');
  await phone.tapOption('MON 11');
  await sendSwapToTheo(phone);

  await expect(page.getByRole('alert')).toContainText(
    'Theo Marsh already works Station 1 on Mon, Jan 11, 19:00 – 07:00⁺¹.',
  );
  expect((await dana.get('/requests?tab=mine')).items).toEqual([]);
});

test('a shift is offered to anyone within four taps', async ({
  backend,
  phone,
}) => {
  const { dana, theo } = await createStation(backend, phone);
  await phone.launchAs(dana);

  await phone.tapButton('Next shift');
  await phone.tapButton('Request cover');
  await phone.tapButton('Send to anyone eligible');

  await expect(phone.getText('Sent to everyone who can work it')).toBeVisible();
  expect((await theo.get('/requests/counts')).toMe).toBe(1);
});

test("the requester reads a denial's reason in the history", async ({
  backend,
  phone,
}) => {
  const station = await createStation(backend, phone);
  await createAcceptedSwap(station);
  await phone.launchAs(station.supervisor);
  await phone.tapTab('Requests');
  await phone.tapButton('Deny');
  await phone.fillField('Reason', 'Training day');
  await phone.tapButton('Deny');
  await expect(phone.getText('Request denied')).toBeVisible();

  await phone.launchAs(station.dana);
  await phone.tapTab('Requests');
  await phone.tapButton('Shift swap');

  await expect(phone.getText('Training day')).toBeVisible();
});

test("a second browser shows a swap's approval without a reload", async ({
  backend,
  phone,
  browser,
  t,
}) => {
  const station = await createStation(backend, phone);
  await createAcceptedSwap(station);
  await phone.launchAs(station.dana);
  await expect(phone.getControl('button', 'Next shift')).toContainText(
    'Mon, Jan 11',
  );
  const supervisorPhone = new Phone(await browser.newPage(), t);
  await supervisorPhone.setClock(now);
  await supervisorPhone.launchAs(station.supervisor);

  await supervisorPhone.tapTab('Requests');
  await supervisorPhone.tapButton('Approve');

  await expect(phone.getControl('button', 'Next shift')).toContainText(
    'Sat, Jan 16',
  );
  await supervisorPhone.page.close();
});

test('a request that arrived while the app was closed is approved in two taps', async ({
  backend,
  phone,
  page,
}) => {
  const station = await createStation(backend, phone);
  await phone.launchAs(station.supervisor);
  await phone.tapTab('Requests');
  await expect(phone.getText('Nothing is waiting for you')).toBeVisible();
  await page.goto('/healthz');
  await createAcceptedSwap(station);

  await phone.launchAs(station.supervisor);
  await phone.tapTab('Requests');
  await phone.tapButton('Approve');

  await expect(phone.getText('The schedule is updated.')).toBeVisible();
});

test('the notification of a cover that a colleague took says that the offer is closed', async ({
  backend,
  phone,
}) => {
  const { organization, dana, theo, supervisor, danaShift } =
    await createStation(backend, phone);
  const priya = await organization.createMember('Priya Lund');
  const { id } = await dana.post('/swaps', {
    type: 'cover',
    requesterShiftId: danaShift.id,
  });
  await theo.post(`/swaps/${id}/accept`);
  await supervisor.post(`/swaps/${id}/approve`);
  await phone.launchAs(priya);

  await phone.tapButton('Notifications');
  await phone.tapButton(/Can you cover a shift/);

  await expect(phone.getText('This offer is closed')).toBeVisible();
});

test("time off requested from a shift starts with that shift's date and hours", async ({
  backend,
  phone,
}) => {
  const { organization, dana } = await createStation(backend, phone);
  await organization.createBalance(dana, 'Vacation', 48);
  await phone.launchAs(dana);

  await phone.tapButton('Next shift');
  await phone.tapButton('Request time off');
  await phone.tapButton(/^Submit request.*24\shours/);

  await expect(phone.getText('Request sent for approval')).toBeVisible();
  expect((await dana.get('/pto')).requests).toMatchObject([
    { startDate: '2027-01-11', endDate: '2027-01-11', totalAmount: 24 },
  ]);
});

test('a hidden offer can still be accepted', async ({ backend, phone }) => {
  const { dana, theo, danaShift } = await createStation(backend, phone);
  await dana.post('/swaps', { type: 'cover', requesterShiftId: danaShift.id });
  await phone.launchAs(theo);
  await phone.tapTab('Requests');
  await phone.tapButton('Not for me');
  await expect(phone.getText('No offers need your answer.')).toBeVisible();

  await phone.tapButton('Accept');

  await expect(phone.getText('It now needs approval.')).toBeVisible();
});
