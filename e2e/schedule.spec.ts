import { parseTime } from '@test/fakeServer/builders';
import { expect, test } from './support/fixtures';

const yearShiftsPath =
  '/shifts?from=2027-01-01T00:00:00Z&to=2028-01-01T00:00:00Z';

let organization;
let dana;

test.beforeEach(async ({ backend, phone }) => {
  await phone.setClock('01-08 06:00');
  organization = await backend.createOrganization();
  dana = await organization.createMember('Dana Whitlock');
});

async function listStarts() {
  const { items } = await organization.admin.get(yearShiftsPath);
  return items.map((shift) => new Date(shift.start).toISOString());
}

async function openOrgSchedule(phone) {
  await phone.launchAs(organization.admin);
  await phone.tapTab('Org Schedule');
}

test.describe('with the phone in Auckland', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('a worker sees the night shift that an admin publishes', async ({
    phone,
  }) => {
    await openOrgSchedule(phone);
    await phone.tapButton('Add shift on Jan 8');
    await phone.pickTime('Start', '19:00');
    await phone.pickTime('End', '09:00');
    await phone.pickOption('Who works it', 'Dana Whitlock');
    await phone.tapButton('Publish shift');
    await expect(phone.getText('19:00 – 09:00⁺¹')).toBeVisible();

    await phone.launchAs(dana);

    await expect(phone.getControl('button', 'Next shift')).toContainText(
      /Starts in 1[23]h.*Fri, Jan 8 · 19:00.*14h/,
    );
  });
});

test('a repeated shift skips the date that conflicts', async ({ phone }) => {
  await organization.createShift(dana, '01-15 09:00', '01-15 17:00');
  await openOrgSchedule(phone);
  await phone.tapButton('Add shift on Jan 8');
  await phone.pickOption('Who works it', 'Dana Whitlock');
  await phone.getControl('switch', 'Repeat').click();
  await expect(phone.getText('1 date will be skipped')).toBeVisible();

  await phone.tapButton('Publish 3 shifts');

  await expect(phone.getText('3 shifts published')).toBeVisible();
  expect(await listStarts()).toEqual(
    ['01-08 07:00', '01-15 09:00', '01-22 07:00', '01-29 07:00'].map(parseTime),
  );
});

test('an admin reassigns a shift', async ({ phone }) => {
  await organization.createMember('Theo Marsh');
  await organization.createShift(dana, '01-08 07:00', '01-08 15:00');
  await openOrgSchedule(phone);
  await phone.tapButton('Dana Whitlock');
  await phone.tapButton('Edit shift');

  await phone.pickOption('Who works it', 'Theo Marsh');
  await phone.tapButton('Save changes');
  await phone.tapButton('Back');

  await expect(phone.getControl('button', 'Theo Marsh')).toBeVisible();
});

test('a cancelled shift leaves Org Schedule', async ({ phone }) => {
  await organization.createShift(dana, '01-08 07:00', '01-08 15:00');
  await openOrgSchedule(phone);
  await phone.tapButton('Dana Whitlock');
  await phone.tapButton('Cancel shift');
  await expect(phone.getText('Dana Whitlock will be told')).toBeVisible();

  await phone.tapButton('Cancel shift');
  await phone.tapButton('Back');

  await expect(phone.getText('Nobody is scheduled')).toBeVisible();
});

test('an admin copies a week and publishes its drafts', async ({ phone }) => {
  await organization.createShift(dana, '01-04 07:00', '01-04 15:00');
  await organization.createShift(dana, '01-06 07:00', '01-06 15:00');
  await phone.launchAs(organization.admin);
  await phone.openAdminTile('copyWeek');

  await phone.tapButton('Copy to drafts');
  await phone.getControl('checkbox', 'Select all').click();
  await phone.tapButton('Publish');
  await expect(phone.getText('Publish 2 drafts?')).toBeVisible();
  await phone.tapButton('Publish');

  await expect(phone.getText('No drafts')).toBeVisible();
  expect(await listStarts()).toEqual(
    ['01-04 07:00', '01-06 07:00', '01-11 07:00', '01-13 07:00'].map(parseTime),
  );
});

test('the agenda reaches later months when it is scrolled', async ({
  phone,
  page,
}) => {
  await organization.admin.post('/shifts/series', {
    shift: {
      unitId: organization.unit.id,
      positionId: organization.position.id,
      assigneeId: dana.member.id,
      start: parseTime('01-11 07:00'),
      end: parseTime('01-11 15:00'),
    },
    repetition: { weekdays: [1], endDate: '2027-05-10' },
  });
  await phone.launchAs(dana);
  await phone.getControl('button', 'Next shift').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(phone.getText('May 9 – 15')).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 20_000 });
});

test('Org Schedule mounts only nearby rows of 1,000 shifts', async ({
  phone,
  page,
}) => {
  const shift = await organization.createShift(
    dana,
    '01-08 07:00',
    '01-08 15:00',
  );
  const items = Array.from({ length: 1000 }, (_, index) => ({
    ...shift,
    id: `shift-${index}`,
    assigneeName: `Member ${index}`,
  }));
  await page.route(
    (url) => url.pathname === '/shifts' && !url.searchParams.has('assigneeId'),
    (route) => route.fulfill({ json: { items, nextCursor: null } }),
  );

  await openOrgSchedule(phone);

  await expect(phone.getText('Member 5')).toBeVisible();
  expect(await page.getByText(/^Member \d+$/).count()).toBeLessThan(50);
});

test('publishing all drafts leaves the one with a conflict', async ({
  phone,
}) => {
  const draft = { status: 'draft' };
  await organization.createShift(dana, '01-11 07:00', '01-11 15:00', draft);
  await organization.createShift(dana, '01-12 07:00', '01-12 15:00', draft);
  await organization.createShift(dana, '01-12 09:00', '01-12 17:00');
  await phone.launchAs(organization.admin);
  await phone.openAdminTile('drafts');

  await phone.getControl('checkbox', 'Select all').click();
  await phone.tapButton('Publish');
  await expect(
    phone.getText('1 shift with a conflict stays in Drafts'),
  ).toBeVisible();
  await phone.tapButton('Publish');

  await expect(phone.getText('Draft published')).toBeVisible();
  expect(await listStarts()).toEqual(
    ['01-11 07:00', '01-12 09:00'].map(parseTime),
  );
});
