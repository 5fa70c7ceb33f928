import { parseTime } from '@test/fakeServer/builders';
import { expect, test as base } from './support/fixtures';
import { Phone } from './support/phone';

const startTime = '01-08 12:00';

const test = base.extend({
  async launchOtherPhone({ browser, t }, provide) {
    const pages = [];
    await provide(async (account) => {
      const phone = new Phone(await browser.newPage(), t);
      pages.push(phone.page);
      await phone.setClock(startTime);
      await phone.launchAs(account);
      return phone;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});

function getNextShift(phone) {
  return phone.getControl('button', 'Next shift');
}

function getReminderBanner(phone) {
  return phone.page.locator('#reminder-banner');
}

async function createWorker({ backend, phone }) {
  await phone.setClock(startTime);
  const organization = await backend.createOrganization();
  return {
    ...organization,
    dana: await organization.createMember('Dana Whitlock'),
  };
}

async function openSettings(phone) {
  await phone.tapTab('More');
  await phone.tapButton('Settings');
}

async function listPushes(backend, account) {
  const pushes = await backend.listRecords('pushes');
  return pushes.filter(({ memberId }) => memberId === account.member.id);
}

test('acceptance check 10: a disallowed event category has no toggle and sends no push', async ({
  backend,
  phone,
}) => {
  const { admin, dana, createShift } = await createWorker({ backend, phone });
  await phone.launchAs(admin);
  await phone.openAdminTile('notifications');
  await phone.getControl('switch', 'Events').click();
  await phone.tapButton('Save');
  await expect(phone.getText('Settings saved')).toBeVisible();

  await phone.launchAs(dana);
  await openSettings(phone);
  await admin.post('/events', {
    title: 'Hazmat refresher',
    start: parseTime('01-13 13:00'),
    end: parseTime('01-13 16:00'),
  });
  // The push of this later shift shows that the outbox has passed the event.
  await createShift(dana, '01-11 07:00', '01-11 19:00');

  await expect(phone.getControl('switch', 'Open shifts')).toBeChecked();
  await expect(phone.getControl('switch', 'Events')).toBeHidden();
  await expect
    .poll(() => listPushes(backend, dana))
    .toMatchObject([{ category: 'reminder' }]);
});

test('acceptance check 11: with an offset of 30, a 07:00 shift reminds at 06:30', async ({
  backend,
  phone,
}) => {
  const { dana, createShift } = await createWorker({ backend, phone });
  await createShift(dana, '01-09 07:00', '01-09 19:00');
  await phone.launchAs(dana);
  await openSettings(phone);
  await phone.tapButton('Default reminder');
  await phone.tapOption('30 minutes before');
  await phone.tapButton('Back');
  await phone.tapTab('Schedule');
  await phone.tapButton('Next shift');
  await expect(phone.getText('30 minutes before, at 06:30')).toBeVisible();

  await phone.setClock('01-09 06:29:57');

  const banner = getReminderBanner(phone);
  await expect(banner).toContainText('Your shift starts at 07:00');
  await expect(banner).toHaveAttribute('data-fired-at', /^2027-01-09T12:30/);
});

test('two phones show an approved swap without a reload', async ({
  backend,
  phone,
  launchOtherPhone,
}) => {
  const { admin, dana, createMember, createShift } = await createWorker({
    backend,
    phone,
  });
  const theo = await createMember('Theo Marsh');
  const swap = await dana.post('/swaps', {
    type: 'swap',
    requesterShiftId: (await createShift(dana, '01-11 07:00', '01-11 19:00'))
      .id,
    counterpartId: theo.member.id,
    counterpartShiftId: (await createShift(theo, '01-09 09:00', '01-09 19:00'))
      .id,
  });
  await theo.post(`/swaps/${swap.id}/accept`);
  await phone.launchAs(dana);
  const theoPhone = await launchOtherPhone(theo);
  await expect(getNextShift(phone)).toContainText('07:00');
  await expect(getNextShift(theoPhone)).toContainText('09:00');

  await admin.post(`/swaps/${swap.id}/approve`);

  await expect(getNextShift(phone)).toContainText('09:00');
  await expect(getNextShift(theoPhone)).toContainText('07:00');
});

test('a shift covered twice reminds only its last assignee', async ({
  backend,
  phone,
  launchOtherPhone,
}) => {
  const { admin, dana, createMember, createShift } = await createWorker({
    backend,
    phone,
  });
  const theo = await createMember('Theo Marsh');
  const priya = await createMember('Priya Lund');
  const shift = await createShift(dana, '01-09 07:00', '01-09 19:00');
  async function coverShift(requester, counterpart) {
    const cover = await requester.post('/swaps', {
      type: 'cover',
      requesterShiftId: shift.id,
      counterpartId: counterpart.member.id,
    });
    await counterpart.post(`/swaps/${cover.id}/accept`);
    await admin.post(`/swaps/${cover.id}/approve`);
  }
  await phone.launchAs(dana);
  const theoPhone = await launchOtherPhone(theo);
  const priyaPhone = await launchOtherPhone(priya);
  await expect(getNextShift(phone)).toBeVisible();

  await coverShift(dana, theo);
  await expect(getNextShift(theoPhone)).toBeVisible();
  await coverShift(theo, priya);
  await expect(getNextShift(theoPhone)).toBeHidden();
  await expect(getNextShift(priyaPhone)).toBeVisible();
  for (const openPhone of [phone, theoPhone, priyaPhone])
    await openPhone.setClock('01-09 05:59:57');

  await getReminderBanner(priyaPhone).click();
  await expect(priyaPhone.getText('Was due at 06:00')).toBeVisible();
  await expect(getReminderBanner(phone)).toBeHidden();
  await expect(getReminderBanner(theoPhone)).toBeHidden();
});

test('a notification opens its shift and becomes read', async ({
  backend,
  phone,
}) => {
  const { dana, createShift } = await createWorker({ backend, phone });
  await createShift(dana, '01-11 07:00', '01-11 19:00', {
    notes: 'Rig check at 07:15.',
  });
  await createShift(null, '01-12 07:00', '01-12 19:00');
  await phone.launchAs(dana);

  await phone.tapButton('Notifications, 2 new');
  await phone.tapButton('New shift');

  await expect(phone.getText('Rig check at 07:15.')).toBeVisible();
  await phone.tapButton('Back');
  await expect(phone.getText('1 unread')).toBeVisible();
});

test('marking all as read clears the count', async ({ backend, phone }) => {
  const { dana, createShift } = await createWorker({ backend, phone });
  await createShift(dana, '01-11 07:00', '01-11 19:00');
  await phone.launchAs(dana);
  await phone.tapButton('Notifications, 1 new');

  await phone.tapButton('Mark all as read');
  await phone.tapButton('Back');

  await expect(phone.getControl('button', /^Notifications$/)).toBeVisible();
});

test('choosing Spanish changes the app and later pushes', async ({
  backend,
  phone,
}) => {
  const { dana, createShift } = await createWorker({ backend, phone });
  await phone.launchAs(dana);
  await openSettings(phone);

  await phone.tapButton('Language');
  await phone.tapOption('Español');

  await expect(phone.getText('Apariencia')).toBeVisible();
  await expect.poll(() => dana.get('/prefs')).toMatchObject({ language: 'es' });
  await createShift(dana, '01-11 07:00', '01-11 19:00');
  await expect
    .poll(() => listPushes(backend, dana))
    .toMatchObject([{ body: expect.stringContaining('11 ene') }]);
});
