import ICAL from 'ical.js';
import { parseTime } from '@test/fakeServer/builders';
import { expect, test } from './support/fixtures';

async function createFeedUrl(phone) {
  await phone.tapTab('More');
  await phone.tapButton('Settings');
  await phone.tapButton('Add to my calendar');
  await phone.tapButton('Create my link');
  return phone.getText(/turnout\.ics$/).textContent();
}

function parseFeed(feed) {
  return new ICAL.Component(ICAL.parse(feed))
    .getAllSubcomponents('vevent')
    .map((component) => {
      const { summary, description, startDate, endDate } = new ICAL.Event(
        component,
      );
      return {
        summary,
        description,
        start: startDate.toString(),
        end: endDate.toString(),
      };
    });
}

test('ical.js reads shifts, time off and events from the link on screen', async ({
  backend,
  phone,
  request,
}) => {
  await phone.setClock('11-01 06:00');
  const { admin, createMember, createShift, createBalance } =
    await backend.createOrganization();
  const dana = await createMember('Dana Whitlock');
  await createShift(dana, '11-06 19:00', '11-07 07:00');
  const ptoTypeId = await createBalance(dana, 'Vacation', 40);
  const timeOff = await dana.post('/timeoff', {
    ptoTypeId,
    startDate: '2027-12-30',
    endDate: '2027-12-31',
    note: 'Family visit',
  });
  await admin.post(`/timeoff/${timeOff.id}/approve`);
  const notes = 'Casco, guantes; señal 🚒 \\ radio\nEND:VEVENT '
    .repeat(6)
    .trim();
  await admin.post('/events', {
    title: 'Drill',
    notes,
    start: parseTime('11-10 13:00'),
    end: parseTime('11-10 16:00'),
  });
  await phone.launchAs(dana);

  const response = await request.get(await createFeedUrl(phone));

  expect(parseFeed(await response.text())).toEqual([
    {
      summary: 'Paramedic shift, Station 1',
      description: null,
      start: '2027-11-07T00:00:00Z',
      end: '2027-11-07T13:00:00Z',
    },
    {
      summary: 'Time off',
      description: null,
      start: '2027-12-30',
      end: '2028-01-01',
    },
    {
      summary: 'Drill',
      description: notes,
      start: '2027-11-10T19:00:00Z',
      end: '2027-11-10T22:00:00Z',
    },
  ]);
});

test('turning the link off stops the feed', async ({
  backend,
  phone,
  request,
}) => {
  await phone.launchAs((await backend.createOrganization()).admin);
  const feedUrl = await createFeedUrl(phone);

  await phone.tapButton('Turn off');
  await phone.tapButton(/^Turn off$/);

  await expect(phone.getControl('button', 'Create my link')).toBeVisible();
  expect((await request.get(feedUrl)).status()).toBe(404);
});
