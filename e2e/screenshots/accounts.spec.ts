import { expect, test } from '../support/fixtures';
import { SignInPage } from '../support/signInPage';

test('sign-in', async ({ backend, phone, page, capture, t }) => {
  const signInPage = new SignInPage(page, backend);
  await page.route('**/dev/accounts', (route) => route.abort());
  await page.goto('/');
  await phone.fillField(t('account.signIn.organizationCode'), 'PINE-HARBOR');
  await capture('account-sign-in');

  await page.route('**/auth/organization?*', (route) => route.abort(), {
    times: 1,
  });
  await phone.tapButton(t('account.signIn.submit'));
  await expect(phone.getText(t('account.signIn.interrupted'))).toBeVisible();
  await capture('account-sign-in-unreachable');

  await phone.tapButton(t('common.retry'));
  await expect(page.locator('#email')).toBeVisible();
  await capture('account-page-email');

  await signInPage.requestCode('visitor@example.org');
  const { html } = await signInPage.getLatestMail();
  await signInPage.enterCode('1234');
  await page.keyboard.press('Enter');
  await capture('account-page-code');

  await signInPage.enterMailedCode();
  await expect(phone.getText(t('common.errors.not_enrolled'))).toBeVisible();
  await capture('account-sign-in-not-enrolled');

  await phone.tapButton(t('account.signIn.createOrganization'));
  await signInPage.chooseOrganizationCode('maple-grove');
  await capture('account-page-create');

  await page.goto('about:blank');
  await page.setContent(html);
  await capture('account-mail');
});

test('more', async ({ backend, phone, capture, t }) => {
  await phone.launchAs(await backend.signInToDemo('Supervisor'));
  await phone.tapTab(t('common.tabs.more'));
  await capture('account-more');
  await phone.tapButton(t('account.signOut.action'));
  await capture('account-sign-out');
});
