import { expect, type Page } from '@playwright/test';
import type { Backend } from './backend';

/** Drives the server's sign-in page, in either language. */
export class SignInPage {
  constructor(
    private readonly page: Page,
    private readonly backend: Backend,
  ) {}

  chooseOrganizationCode(organizationCode: string) {
    return this.page.locator('#organization-code').fill(organizationCode);
  }

  async requestCode(email: string) {
    await this.page.locator('#email').fill(email);
    await this.page.keyboard.press('Enter');
    await expect(this.page.locator('#code')).toBeVisible();
  }

  enterCode(code: string) {
    return this.page.locator('#code').fill(code);
  }

  async getLatestMail() {
    const email = await this.page.locator('#recipient').textContent();
    return (await this.backend.listRecords('mail')).findLast(
      ({ to, subject }) => to === email && /^\d{8} /.test(subject),
    );
  }

  async enterMailedCode() {
    await this.enterCode((await this.getLatestMail()).subject.slice(0, 8));
  }

  async verifyEmail(email: string) {
    await this.requestCode(email);
    await this.enterMailedCode();
  }
}
