import { expect } from '@playwright/test';
import type { Phone } from './phone';

/** Completes Org setup with its defaults. */
export async function setUpOrganization(phone: Phone) {
  await phone.fillField('Your name', 'Sam Rivera');
  await phone.fillField('Organization name', 'Maple Grove Fire');
  for (const stepNumber of [2, 3, 4, 5, 6, 7]) {
    await phone.tapButton('Next');
    await expect(phone.getText(`Step ${stepNumber} of 7`)).toBeVisible();
  }
  await phone.tapButton('Finish setup');
}
