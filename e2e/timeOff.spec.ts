import { expect, test } from './support/fixtures';

/** Sets the clock to 01-08 05:30 and gives Dana a Vacation balance. */
async function createStation({ backend, phone }, availableHours) {
  await phone.setClock('01-08 05:30');
  const organization = await backend.createOrganization();
  const dana = await organization.createMember('Dana Whitlock');
  const supervisor = await organization.createMember('Omar Reyes', {
    role: 'supervisor',
  });

  await organization.createBalance(dana, 'Vacation', availableHours);
  return { ...organization, dana, supervisor };
}

async function openTimeOff(phone, account) {
  await phone.launchAs(account);
  await phone.tapTab('More');
  await phone.tapButton('Time Off');
}

async function startRequest(phone, account, startDate, endDate) {
  await openTimeOff(phone, account);
  await phone.tapButton('Request time off');
  await phone.pickDateRange('Dates', startDate, endDate);
}

test('acceptance check 8: 3 days at 8 hours exceed a balance of 16 hours', async ({
  backend,
  phone,
}) => {
  const { dana } = await createStation({ backend, phone }, 16);
  await startRequest(phone, dana, '2027-01-11', '2027-01-13');
  await phone.fillField('Hours per day', '8');

  await phone.tapButton('Submit request');

  await expect(
    phone.getText('This exceeds the available balance.'),
  ).toBeVisible();
  expect((await dana.get('/pto')).requests).toEqual([]);
});

test('acceptance check 9: approval moves 8 hours from pending to used', async ({
  backend,
  phone,
}) => {
  const { dana, supervisor } = await createStation({ backend, phone }, 40);
  await startRequest(phone, dana, '2027-01-11', '2027-01-11');
  await phone.tapButton('Submit request');
  await expect(phone.getText('8 pending · 0 used')).toBeVisible();

  await phone.launchAs(supervisor);
  await phone.tapTab('Requests');
  await phone.tapButton('Approve');
  await expect(phone.getText('Time off approved')).toBeVisible();

  await openTimeOff(phone, dana);
  await expect(phone.getText('0 pending · 8 used')).toBeVisible();
});

test('a week off costs only its shift days', async ({ backend, phone }) => {
  const { dana, createShift } = await createStation({ backend, phone }, 100);
  for (const date of ['03-12', '03-15', '03-16'])
    await createShift(dana, `${date} 07:00`, `${date} 19:00`);
  await startRequest(phone, dana, '2027-03-12', '2027-03-18');
  await expect(phone.getControl('radio', 'All days')).toContainText('84 hours');

  await phone.tapOption('Shift days only');
  await phone.tapButton('Submit request');

  await expect(phone.getText('Mar 12 – 18 · 36 hours')).toBeVisible();
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Auckland']) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('the picked date is the stored date', async ({ backend, phone }) => {
      const { dana } = await createStation({ backend, phone }, 8);
      await startRequest(phone, dana, '2027-06-08', '2027-06-08');

      await phone.tapButton('Submit request');

      await expect(phone.getText('Jun 8 · 8 hours')).toBeVisible();
      expect((await dana.get('/pto')).requests).toMatchObject([
        { startDate: '2027-06-08', endDate: '2027-06-08' },
      ]);
    });
  });
}

test('one tap records a sick call and leads to its vacancy', async ({
  backend,
  phone,
}) => {
  const { dana, supervisor, createShift, createBalance, createMember } =
    await createStation({ backend, phone }, 40);
  const sickTypeId = await createBalance(dana, 'Sick', 48);
  await createMember('Theo Marsh');
  await createShift(dana, '01-08 07:00', '01-09 07:00');
  await phone.launchAs(supervisor);
  await phone.tapTab('Org Schedule');
  await phone.tapButton('Dana Whitlock');
  await phone.tapButton('Record absence');
  await expect(phone.getText('24 hours left after this')).toBeVisible();

  await phone.tapButton('Record absence');

  await expect(phone.getText('Theo Marsh')).toBeVisible();
  expect((await dana.get('/pto')).requests).toMatchObject([
    { ptoTypeId: sickTypeId, totalAmount: 24, status: 'approved' },
  ]);
});

test('a member reads why an admin set their balance', async ({
  backend,
  phone,
}) => {
  const { admin, dana } = await createStation({ backend, phone }, 40);
  await phone.launchAs(admin);
  await phone.openAdminTile('ptoBalances');
  await phone.tapButton('Dana Whitlock');
  await phone.tapButton('Adjust balance');
  await phone.tapOption('Set to');
  await phone.fillField('Hours', '52.5');
  await phone.fillField('Reason', 'Carried over from 2026');
  await phone.tapButton('Save');
  await expect(phone.getText('Balance updated')).toBeVisible();

  await openTimeOff(phone, dana);
  await phone.tapButton('Vacation');

  await expect(phone.getText('Carried over from 2026')).toBeVisible();
  await expect(phone.getText('+12.5')).toBeVisible();
});

test('a member sees the next accrual of the policy that an admin assigns', async ({
  backend,
  phone,
}) => {
  const { admin, dana } = await createStation({ backend, phone }, 40);
  await phone.launchAs(admin);
  await phone.openAdminTile('ptoBalances');
  await phone.tapButton('Accrual policies');
  await phone.tapButton('New policy');
  await phone.fillField('Name', 'Shift vacation');
  await phone.fillField('Hours', '5.538');
  await phone.tapButton('Save');
  await phone.tapButton('Assign members');
  await phone.tapButton(/^Assign$/);
  await expect(phone.getText('Vacation · 3 members')).toBeVisible();

  await openTimeOff(phone, dana);

  await expect(phone.getText('Earns 5.538 hours on Jan 17')).toBeVisible();
});
