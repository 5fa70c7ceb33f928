import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';

/** Dana works a tour from 07:00 on January 8. */
async function createStation(backend, phone, now) {
  await phone.setClock(now);
  const organization = await backend.createOrganization();
  const supervisor = await organization.createMember('Omar Reyes', {
    role: 'supervisor',
    positionIds: [],
  });
  const dana = await organization.createMember('Dana Whitlock');
  await organization.createShift(dana, '01-08 07:00', '01-09 07:00');
  return { organization, supervisor, dana };
}

async function openTeamHome(phone, supervisor) {
  await phone.launchAs(supervisor);
  await phone.tapTab('More');
  await phone.tapButton('Team');
}

test('a sick call leads from Team to the candidates for the shift', async ({
  backend,
  phone,
}) => {
  const { organization, supervisor, dana } = await createStation(
    backend,
    phone,
    '01-08 05:30',
  );
  await organization.createBalance(dana, 'Sick', 96);
  await organization.createMember('Theo Marsh');
  await openTeamHome(phone, supervisor);

  await phone.tapButton('Sick call');
  await phone.tapButton('Dana Whitlock');
  await expect(phone.getText('Becomes an open shift')).toBeVisible();
  await phone.tapButton('Record absence');

  await expect(phone.getText('Theo Marsh')).toBeVisible();
  expect((await supervisor.get('/shifts/open')).items).toHaveLength(1);
});

test('Team counts a member who needs no punch as on duty', async ({
  backend,
  phone,
}) => {
  const {
    organization: { admin },
    supervisor,
  } = await createStation(backend, phone, '01-08 09:00');
  const [defaultRule] = (await admin.get('/pay-rules')).items;
  await admin.send('PUT', `/pay-rules/${defaultRule.id}`, {
    ...defaultRule,
    hoursSource: 'schedule',
  });

  await openTeamHome(phone, supervisor);

  await expect(phone.getControl('button', /On duty now/)).toContainText('1');
});

test('an absent member’s card leads to Record absence', async ({
  backend,
  phone,
}) => {
  const { supervisor } = await createStation(backend, phone, '01-08 09:00');
  await openTeamHome(phone, supervisor);

  await phone.tapButton(/On duty now/);
  await phone.tapButton('Manage shift');

  await expect(phone.getControl('button', 'Record absence')).toBeVisible();
});

test('a supervisor posts the next gap from its notice', async ({
  backend,
  phone,
}) => {
  const {
    organization: { admin, unit, position },
    supervisor,
  } = await createStation(backend, phone, '01-08 09:00');
  await admin.send('PUT', `/staffing-requirements/${randomUUID()}`, {
    unitId: unit.id,
    positionId: position.id,
    weekdays: [6],
    startTime: '07:00',
    endTime: '19:00',
    minCount: 1,
  });
  await openTeamHome(phone, supervisor);

  await phone.tapButton('Fill the gap');
  await phone.tapButton('Post as open shift');

  await expect(phone.getControl('button', 'Find someone')).toBeVisible();
  expect((await admin.get('/shifts/open')).items).toMatchObject([
    { start: '2027-01-09T13:00:00Z' },
  ]);
});

test("Today's schedule opens on today, whichever day was last viewed", async ({
  backend,
  phone,
}) => {
  const { supervisor } = await createStation(backend, phone, '01-08 09:00');
  await phone.launchAs(supervisor);
  await phone.tapTab('Org Schedule');
  await phone.tapOption(/\b5\b/);
  await expect(phone.getText('Nobody is scheduled')).toBeVisible();
  await phone.tapTab('More');
  await phone.tapButton('Team');

  await phone.tapButton("Today's schedule");

  await expect(phone.getText('Dana Whitlock')).toBeVisible();
});
