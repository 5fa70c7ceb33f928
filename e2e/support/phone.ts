import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { parseTime } from '@test/fakeServer/builders';
import type { Account } from './backend';

/** Drives the app in one browser page. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly t: TFunction,
  ) {}

  /** Sets the server's clock and the browser's to a `parseTime` time. Both run on. Call it before signing in. */
  async setClock(localTime: string) {
    const now = parseTime(localTime);
    await this.page.request.put('/dev/clock', { data: { now } });
    await this.page.clock.setSystemTime(now);
  }

  /** Starts the app with the account's session stored. */
  async launchAs(account: Account) {
    await this.page.goto('/healthz');
    await this.page.evaluate(
      ([token, memberId]) => {
        localStorage.setItem('dev:sessionToken', token);
        localStorage.setItem('session:memberId', memberId);
      },
      [account.token, account.member.id],
    );
    await this.page.goto('/');
  }

  /** Finds text on the screen in front. Other tabs and screens stay mounted behind it. */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true })
      .first();
  }

  /** Finds a control whose name starts with `name`, in the top sheet when one is open. */
  getControl(role, name: string | RegExp) {
    const namePattern =
      typeof name === 'string'
        ? new RegExp(`^${name.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}(?!\\w)`)
        : name;
    return this.page
      .locator('#root, [aria-modal="true"]')
      .last()
      .getByRole(role, { name: namePattern })
      .first();
  }

  tapButton(name: string | RegExp) {
    return this.getControl('button', name).click();
  }

  tapTab(name: string) {
    return this.getControl('tab', name).click();
  }

  tapOption(name: string | RegExp) {
    return this.getControl('radio', name).click();
  }

  fillField(label: string, text: string) {
    return this.getControl('textbox', label).fill(text);
  }

  /** Scrolls down a virtualized list until it has mounted `row`. */
  async scrollToRow(row: Locator) {
    const { width, height } = this.page.viewportSize();
    await this.page.mouse.move(width / 2, height / 2);
    await expect(async () => {
      if (!(await row.isVisible())) await this.page.mouse.wheel(0, height / 2);
      await expect(row).toBeVisible({ timeout: 300 });
    }).toPass({ intervals: [0], timeout: 20_000 });
  }

  async openAdminHome() {
    await this.tapTab(this.t('common.tabs.more'));
    await this.tapButton(this.t('admin.title'));
  }

  /** `tileName` is a key of `admin.tiles`. */
  async openAdminTile(tileName: string) {
    await this.openAdminHome();
    await this.tapButton(this.t(`admin.tiles.${tileName}`));
  }

  async pickOption(fieldLabel: string, optionName: string | RegExp) {
    await this.tapButton(`${fieldLabel}:`);
    await this.tapOption(optionName);
  }

  /** Taps a YYYY-MM-DD date in the calendar that is showing, turning its months as needed. */
  async tapDate(date: string) {
    const lastDay = this.page.getByTestId(/^day-/).last();
    for (;;) {
      const visibleMonth = (await lastDay.getAttribute('data-testid')).slice(
        'day-'.length,
        -3,
      );
      if (date.startsWith(visibleMonth)) break;
      await this.tapButton(
        this.t(
          date < visibleMonth
            ? 'common.form.previousMonth'
            : 'common.form.nextMonth',
        ),
      );
    }
    await this.page.getByTestId(`day-${date}`).last().click();
  }

  async pickDate(fieldLabel: string, date: string) {
    await this.tapButton(`${fieldLabel}:`);
    await this.tapDate(date);
  }

  async pickDateRange(fieldLabel: string, startDate: string, endDate: string) {
    await this.pickDate(fieldLabel, startDate);
    await this.tapDate(endDate);
    await this.tapButton(this.t('common.done'));
  }

  /** `time` is HH:mm on a 24-hour phone, with minutes in steps of 5. */
  async pickTime(fieldLabel: string, time: string) {
    const [hour, minute] = time.split(':');
    await this.tapButton(`${fieldLabel}:`);
    await this.getControl('radiogroup', this.t('common.form.hour'))
      .getByText(hour)
      .click();
    await this.getControl('radiogroup', this.t('common.form.minute'))
      .getByText(minute)
      .click();
    await this.tapButton(this.t('common.done'));
  }
}
