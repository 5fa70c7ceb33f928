import { expect } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Phone } from './phone';

/** Enrolls members without signing them in. */
export async function enrollMembers(
  { admin, unit, position },
  memberCount: number,
) {
  for (let index = 1; index <= memberCount; index++)
    await admin.post('/members', {
      displayName: `Member ${String(index).padStart(2, '0')}`,
      email: `member${index}@example.org`,
      unitIds: [unit.id],
      positionIds: [position.id],
    });
}

/** Goes from Rotations to the detail of a new 24/48 rotation. */
export async function createPresetRotation(phone: Phone, t: TFunction) {
  await phone.tapButton(t('rotations.new'));
  await phone.tapButton(t('rotations.presets.names.24_48'));
  await phone.tapButton(t('rotations.form.create'));
}

/** On a rotation's detail, spreads every member who holds a position over its crews. */
export async function addAllMembers(phone: Phone, t: TFunction) {
  await phone.tapButton(t('rotations.add.title'));
  await phone.getControl('checkbox', t('rotations.add.selectAll')).click();
  await phone.tapButton(
    new RegExp(t('rotations.add.continue', { count: 1 }).replace('1', '\\d+')),
  );
  await phone.tapButton(t('common.add'));
}

/** On a rotation's detail, starts to publish a year from today. */
export async function startPublishing(phone: Phone, t: TFunction) {
  await phone.tapButton(t('rotations.publish.title'));
  await phone.getText(t('rotations.plan.created')).waitFor();
  await phone.tapButton(t('rotations.publish.modes.extend.submit'));
}

/** Goes from Rotations to a published year of 24/48 for all members, and ends on the rotation's detail. */
export async function publishRotationYear(phone: Phone, t: TFunction) {
  await createPresetRotation(phone, t);
  await addAllMembers(phone, t);
  await startPublishing(phone, t);
  await phone.tapButton(t('common.done'));
  await expect(
    phone.getText(t('rotations.status.publishedThrough', { date: '' })),
  ).toBeVisible();
}

/** Lets the first batch of a generation through, and drops the request for the second. */
export async function interruptSecondBatch({ page }: Phone) {
  let requestCount = 0;
  await page.route('**/generations/*/advance', (route) =>
    ++requestCount === 2 ? route.abort() : route.continue(),
  );
}
