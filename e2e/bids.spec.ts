import { parseTime } from '@test/fakeServer/builders';
import { expect, test } from './support/fixtures';

async function createOpenShift(backend, phone) {
  await phone.setClock('01-08 06:00');
  const organization = await backend.createOrganization();
  const dana = await organization.createMember('Dana Whitlock', {
    hireDate: '2005-03-01',
  });
  const theo = await organization.createMember('Theo Marsh', {
    hireDate: '2020-03-01',
  });
  const shift = await organization.createShift(
    null,
    '01-11 07:00',
    '01-11 19:00',
    { bidCloseAt: parseTime('01-10 17:00') },
  );
  return { admin: organization.admin, dana, theo, shiftId: shift.id };
}

test('acceptance check 1: a bid takes 3 taps and shows as pending, and a second bid is refused', async ({
  backend,
  phone,
}) => {
  const { dana } = await createOpenShift(backend, phone);
  await phone.launchAs(dana);

  await phone.tapTab('Open Shifts');
  await phone.tapButton('Bid');
  await phone.tapButton('Place bid');

  await expect(phone.getText('Pending')).toBeVisible();
  await phone.tapButton(/07:00 – 19:00/);
  await expect(phone.getText('You already bid')).toBeVisible();
  await expect(phone.getControl('button', /^Bid$/)).toBeDisabled();
});

test('acceptance check 2: Bid is disabled after bidCloseAt', async ({
  backend,
  phone,
}) => {
  const { dana } = await createOpenShift(backend, phone);
  await phone.setClock('01-10 17:01');
  await phone.launchAs(dana);

  await phone.tapTab('Open Shifts');
  await expect(phone.getControl('button', 'Bid')).toBeDisabled();
  await phone.tapButton(/07:00 – 19:00/);

  await expect(phone.getControl('button', 'Back')).toBeVisible();
  await expect(phone.getText('Bidding has closed.')).toBeVisible();
  await expect(phone.getControl('button', /^Bid$/)).toBeDisabled();
});

test('a bidder withdraws and can bid again', async ({ backend, phone }) => {
  const { dana, shiftId } = await createOpenShift(backend, phone);
  await dana.post('/bids', { shiftId });
  await phone.launchAs(dana);
  await phone.tapTab('Open Shifts');

  await phone.tapButton('Withdraw bid');
  await expect(phone.getText('Withdraw your bid?')).toBeVisible();
  await phone.tapButton('Withdraw bid');

  await expect(phone.getText('No bids yet')).toBeVisible();
  await expect(phone.getControl('button', 'Bid')).toBeEnabled();
});

test('passing over a higher-ranked bidder needs a reason, which is stored with the ranking', async ({
  backend,
  phone,
  page,
}) => {
  const { admin, dana, theo, shiftId } = await createOpenShift(backend, phone);
  await theo.post('/bids', { shiftId });
  await dana.post('/bids', { shiftId });
  await phone.launchAs(admin);
  await phone.tapTab('Open Shifts');
  await phone.tapButton('Review bids');

  await page.getByRole('button', { name: 'Award' }).nth(1).click();
  await expect(phone.getText('Award to Theo Marsh?')).toBeVisible();
  await phone.tapButton('Award');
  await expect(phone.getText('This is required.')).toBeVisible();
  await phone.fillField('Reason', 'Dana is in training');
  await phone.tapButton('Award');

  await expect(phone.getText('Theo Marsh works this shift.')).toBeVisible();
  await expect(phone.getText('Out of order')).toBeVisible();
  await expect(phone.getText('Dana is in training')).toBeVisible();
});

test('an admin changes the ranking policy', async ({ backend, phone }) => {
  const { admin, dana, shiftId } = await createOpenShift(backend, phone);
  await dana.post('/bids', { shiftId });
  await phone.launchAs(admin);
  await phone.tapTab('Open Shifts');
  await phone.tapButton('Review bids');

  await phone.tapButton('Bid ranking');
  await phone.tapOption('Fewest extra hours');
  await phone.tapButton('Save');

  await expect(phone.getText('0h extra this year')).toBeVisible();
});
