import { parseTime } from '@test/fakeServer/builders';
import { expect, test } from './support/fixtures';

const drill = {
  title: 'Ladder drill',
  start: parseTime('01-13 13:00'),
  end: parseTime('01-13 16:00'),
  notes: 'Bring gloves.',
};

async function launchWithDrill(backend, phone) {
  await phone.setClock('01-08 06:00');
  const { admin, createMember, createShift } =
    await backend.createOrganization();
  const dana = await createMember('Dana Whitlock', { role: 'admin' });
  await createShift(dana, '01-11 07:00', '01-11 15:00');
  const event = await admin.post('/events', drill);
  await phone.launchAs(dana);
  await expect(phone.getText(drill.title)).toBeVisible();
  return { admin, event };
}

test("a new event shows on a member's schedule", async ({ backend, phone }) => {
  await phone.setClock('01-08 06:00');
  const { admin, createMember } = await backend.createOrganization();
  const dana = await createMember('Dana Whitlock');
  await phone.launchAs(admin);
  await phone.openAdminTile('createEvent');
  await phone.fillField('Title', 'Night drill');
  await phone.pickDate('Date', '2027-01-13');
  await phone.pickTime('Start', '22:00');
  await phone.pickTime('End', '02:00');
  await phone.tapButton('Create event');
  await expect(phone.getText('Event created')).toBeVisible();

  await phone.launchAs(dana);

  await expect(phone.getControl('button', /Night drill/)).toHaveAccessibleName(
    /WED 13.*22:00 – 02:00⁺¹/,
  );
});

test('an admin changes the time of an event', async ({ backend, phone }) => {
  const { admin, event } = await launchWithDrill(backend, phone);
  await phone.tapButton(/Ladder drill/);

  await phone.tapButton('Edit event');
  await phone.pickTime('Start', '14:30');
  await phone.tapButton('Save');

  await expect(phone.getText('Event saved')).toBeVisible();
  expect(await admin.get(`/events/${event.id}`)).toEqual({
    ...event,
    start: '2027-01-13T20:30:00Z',
  });
});

test('a cancelled event leaves the schedule', async ({ backend, phone }) => {
  await launchWithDrill(backend, phone);
  await phone.tapButton(/Ladder drill/);

  await phone.tapButton('Cancel event');
  await phone.tapButton(/^Cancel event$/);
  await expect(phone.getText('This event was cancelled.')).toBeVisible();
  await phone.tapButton('Back');

  await expect(phone.getText(drill.title)).toBeHidden();
});

test('an event on the schedule opens offline', async ({
  backend,
  phone,
  context,
}) => {
  await launchWithDrill(backend, phone);
  await context.setOffline(true);

  await phone.tapButton(/Ladder drill/);

  await expect(phone.getText(drill.notes)).toBeVisible();
});
