import { test as base, expect } from '@playwright/test';
import { createI18n } from '@/i18n';
import { Backend } from './backend';
import { captureScreen, checkAccessibility } from './capture';
import { Phone } from './phone';

export { expect };

export const test = base.extend({
  /** The app's text in the project's language. */
  t: ({ locale }, provide) =>
    provide(createI18n(locale.startsWith('es') ? 'es' : 'en').t),

  async backend({ request }, provide) {
    // The demo data is dated from today, and an earlier test may have moved the clock.
    await request.put('/dev/clock', {
      data: { now: new Date().toISOString() },
    });
    await provide(new Backend(request));
  },

  async phone({ page, t }, provide) {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
    await provide(new Phone(page, t));
    expect(uncaughtErrors).toEqual([]);
  },

  capture: ({ page }, provide, { project }) =>
    provide(async (name, options) => {
      await captureScreen(
        page,
        `screenshots/${name}.${project.name}.png`,
        options,
      );
      // Text size changes no role, label or colour.
      if (project.name !== 'large-text') await checkAccessibility(page, name);
    }),
});
