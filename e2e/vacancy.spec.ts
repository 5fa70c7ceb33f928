import { expect, test } from './support/fixtures';

async function createCrew(backend, phone) {
  await phone.setClock('01-08 05:30');
  const organization = await backend.createOrganization();
  const supervisor = await organization.createMember('Omar Reyes', {
    role: 'supervisor',
    positionIds: [],
  });
  const theo = await organization.createMember('Theo Marsh', {
    phone: '555-0131',
  });
  return { organization, supervisor, theo };
}

async function openVacancy(backend, phone) {
  const { organization, supervisor, theo } = await createCrew(backend, phone);
  const shift = await organization.createShift(
    null,
    '01-08 07:00',
    '01-09 07:00',
  );
  await phone.launchAs(supervisor);
  await phone.tapTab('Open Shifts');
  await phone.tapButton('Fill vacancy');
  return { supervisor, theo, shift };
}

test('a supervisor goes from a crew member’s shift to an assigned replacement in at most 6 taps', async ({
  backend,
  phone,
  page,
}) => {
  const { organization, supervisor, theo } = await createCrew(backend, phone);
  const dana = await organization.createMember('Dana Whitlock');
  await organization.createBalance(dana, 'Sick', 96);
  await organization.admin.post('/pto-types', {
    name: 'Annual',
    unit: 'hours',
  });
  const shift = await organization.createShift(
    dana,
    '01-08 07:00',
    '01-09 07:00',
  );
  await phone.launchAs(supervisor);
  await phone.tapTab('Org Schedule');
  await phone.tapButton(/Dana Whitlock/);
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerdown', () => window.tapCount++, true);
  });

  await phone.tapButton('Record absence');
  await expect(phone.getText('Becomes an open shift')).toBeVisible();
  await phone.tapButton('Record absence');
  await phone.tapButton('Assign');
  await expect(phone.getText('Assign Theo Marsh?')).toBeVisible();
  await phone.tapButton('Assign');

  await expect(phone.getText('Theo Marsh works this shift.')).toBeVisible();
  expect(await page.evaluate(() => window.tapCount)).toBe(4);
  expect((await supervisor.get(`/shifts/${shift.id}`)).assigneeId).toBe(
    theo.member.id,
  );
});

test('a member acknowledges a mandatory assignment', async ({
  backend,
  phone,
}) => {
  const { supervisor, theo, shift } = await openVacancy(backend, phone);
  await phone.tapOption('Mandatory');
  await phone.tapButton('Order in');
  await expect(phone.getText('Order Theo Marsh in?')).toBeVisible();
  await phone.tapButton('Order in');
  await expect(phone.getText('has not acknowledged it yet')).toBeVisible();

  await phone.launchAs(theo);
  await phone.tapButton(/Next shift/i);
  await phone.tapButton('Acknowledge');

  await expect(phone.getText('Ordered in. Acknowledged')).toBeVisible();
  expect(await supervisor.get(`/shifts/${shift.id}`)).toHaveProperty(
    'acknowledgedAt',
  );
});

test('a supervisor splits a vacancy and fills one part', async ({
  backend,
  phone,
}) => {
  await openVacancy(backend, phone);

  await phone.tapButton('Split');
  await phone.pickTime('Part 2 starts', '15:00');
  await phone.tapButton('Split into 2 parts');
  await expect(phone.getControl('tab', 'Part 1')).toBeVisible();
  await phone.tapButton('Assign');
  await expect(phone.getText('Assign Theo Marsh?')).toBeVisible();
  await phone.tapButton('Assign');
  await phone.tapButton('Fill the next part');

  await expect(phone.getText('15:00 – 07:00')).toBeVisible();
  await expect(phone.getText('Posted for bids')).toBeVisible();
});
