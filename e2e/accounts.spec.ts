import { expect, test } from './support/fixtures';
import { SignInPage } from './support/signInPage';

test('the sign-in page recovers from a mistyped address, a reload and a wrong code', async ({
  backend,
  phone,
  page,
}) => {
  const { organizationCode, member } = await (
    await backend.createOrganization()
  ).createMember('Theo Marsh');
  const signInPage = new SignInPage(page, backend);
  await page.goto('/');
  await phone.fillField('Organization code', organizationCode);
  await phone.tapButton('Sign in');

  await signInPage.requestCode('mistyped@example.org');
  await page.getByRole('button', { name: 'Change email' }).click();
  await signInPage.requestCode(member.email);
  await page.reload();
  await signInPage.enterCode('00000000');
  await expect(page.getByRole('alert')).toContainText('That code is not right');
  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByRole('status')).toContainText('We sent a new code');
  await signInPage.enterMailedCode();

  await expect(phone.getText('No shifts scheduled')).toBeVisible();
});

test('deactivation names its consequences and opens the shifts', async ({
  backend,
  phone,
}) => {
  await phone.setClock('01-08 06:00');
  const { admin, createMember, createShift } =
    await backend.createOrganization();
  const shift = await createShift(
    await createMember('Dana Whitlock'),
    '01-11 07:00',
    '01-11 19:00',
  );
  await phone.launchAs(admin);
  await phone.openAdminTile('members');
  await phone.tapButton('Dana Whitlock');

  await phone.tapButton('Deactivate');
  await expect(phone.getText('1 future shift opens for bids.')).toBeVisible();
  await phone.tapButton('Deactivate');

  await expect(phone.getControl('button', 'Reactivate')).toBeVisible();
  expect((await admin.get(`/shifts/${shift.id}`)).status).toBe('open');
});

test('an open app returns to Sign-in when an admin signs its member out', async ({
  backend,
  phone,
}) => {
  const { admin, createMember } = await backend.createOrganization();
  const dana = await createMember('Dana Whitlock');
  await phone.launchAs(dana);
  await expect(phone.getText('No shifts scheduled')).toBeVisible();

  await admin.post(`/members/${dana.member.id}/sign-out`);

  await expect(phone.getText('Your session has ended')).toBeVisible();
});

test('saving a member keeps a change that another admin made meanwhile', async ({
  backend,
  phone,
}) => {
  const { admin, createMember } = await backend.createOrganization();
  const dana = await createMember('Dana Whitlock');
  await phone.launchAs(admin);
  await phone.openAdminTile('members');
  await phone.tapButton('Dana Whitlock');
  await phone.tapButton('Edit member');
  await phone.fillField('Phone', '555-0199');

  await admin.patch(`/members/${dana.member.id}`, { role: 'supervisor' });
  await expect(phone.getControl('button', 'Role: Supervisor')).toBeVisible();
  await phone.tapButton('Save');

  await expect(phone.getControl('button', 'Phone 555-0199')).toBeVisible();
  expect((await dana.get('/me')).role).toBe('supervisor');
});
