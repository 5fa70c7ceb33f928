import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { setUpOrganization } from './support/setup';
import { SignInPage } from './support/signInPage';

async function checkOption(phone, fieldLabel, optionName) {
  await phone.tapButton(`${fieldLabel}:`);
  await phone.getControl('checkbox', optionName).click();
  await phone.tapButton('Done');
}

async function enrollWorker(phone, email) {
  await phone.tapButton('Members');
  await phone.tapButton('Add member');
  await phone.fillField('Full name', 'Dana Whitlock');
  await phone.fillField('Email', email);
  await checkOption(phone, 'Units', 'Station 1');
  await checkOption(phone, 'Positions', 'Paramedic');
  await phone.tapButton('Add member');
  await expect(phone.getControl('button', 'Dana Whitlock')).toBeVisible();
  await phone.tapButton('Back');
}

async function publishShift(phone) {
  await phone.tapButton('Create shift');
  await phone.pickOption('Unit', 'Station 1');
  await phone.pickOption('Position', 'Paramedic');
  await phone.pickDate('Date', '2027-01-11');
  await phone.pickTime('Start', '09:00');
  await phone.pickTime('End', '17:00');
  await phone.pickOption('Who works it', 'Dana Whitlock');
  await phone.tapButton('Publish shift');
  await phone.tapButton('Back');
}

async function signOut(phone) {
  await phone.tapTab('More');
  await phone.tapButton('Sign out');
  await expect(phone.getText('Sign out?')).toBeVisible();
  await phone.tapButton('Sign out');
}

test('a new organization goes from the mailed code to a worked shift', async ({
  backend,
  phone,
  page,
}) => {
  test.slow();
  const suffix = randomUUID().slice(0, 8);
  const organizationCode = `maple-${suffix}`;
  const workerEmail = `dana.${suffix}@example.org`;
  const signInPage = new SignInPage(page, backend);
  await phone.setClock('01-11 08:00');

  await test.step('the admin sets it up and publishes a shift', async () => {
    await page.goto('/');
    await phone.tapButton('Set up a new organization');
    await signInPage.chooseOrganizationCode(organizationCode);
    await signInPage.verifyEmail(`sam.${suffix}@example.org`);
    await setUpOrganization(phone);
    await enrollWorker(phone, workerEmail);
    await publishShift(phone);
    await signOut(phone);
  });

  await test.step('the worker sees it on both schedules', async () => {
    await phone.fillField('Organization code', organizationCode);
    await phone.tapButton('Sign in');
    await signInPage.verifyEmail(workerEmail);
    await expect(phone.getControl('button', 'Next shift')).toContainText(
      '09:00',
    );
    await phone.tapTab('Org Schedule');
    await expect(phone.getControl('button', 'You')).toContainText(
      /09:00\s–\s17:00/,
    );
  });

  await test.step('the worker clocks it and reads the minutes', async () => {
    await phone.tapTab('Clock');
    await phone.setClock('01-11 08:55');
    await expect(phone.getText('08:55')).toBeVisible();
    await phone.tapButton('Clock in');
    await expect(phone.getControl('button', 'Clock out')).toBeEnabled();
    await phone.setClock('01-11 16:58');
    await expect(phone.getText(/^8:0\d:\d\d$/)).toBeVisible();
    await phone.tapButton('Clock out');
    await expect(phone.getControl('button', 'Clock in')).toBeVisible();
    await phone.tapTab('More');
    await phone.tapButton('Timecard');
    await expect(phone.getText('8h 3m')).toBeVisible();
  });
});
