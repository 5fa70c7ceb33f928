import { buildEntryContext } from '@/components/audit/entryContext';
import { buildSentence, listSummaryLines } from '@/components/audit/entryText';
import { listFieldChanges } from '@/components/audit/fieldChanges';
import { Formatter } from '@/utils/formatter';
import { createOutOfOrderAward } from './support/awards';
import { expect, test } from './support/fixtures';

const awardSentence = 'Omar Reyes awarded a shift to Theo Marsh';

test('a supervisor reads why a member got the overtime', async ({
  backend,
  phone,
}) => {
  const { omar } = await createOutOfOrderAward(backend, phone);
  await phone.launchAs(omar);
  await phone.tapTab('Org Schedule');
  await phone.tapButton(/Theo Marsh/);

  await phone.tapButton('History');

  await expect(phone.getText('Dana Whitlock placed a bid')).toBeVisible();
  await phone.getText('Ranking at the award').scrollIntoViewIfNeeded();
  await expect(phone.getText(awardSentence)).toBeVisible();
  await expect(phone.getText('Out of order')).toBeVisible();
  await expect(phone.getText('Dana did not answer twice.')).toBeVisible();
});

test('an admin narrows the log by member, kind and date', async ({
  backend,
  phone,
}) => {
  const { admin } = await createOutOfOrderAward(backend, phone);
  await phone.launchAs(admin);
  await phone.openAdminTile('auditLog');
  await expect(phone.getText(awardSentence)).toBeVisible();

  await phone.tapButton('Member');
  await phone.tapOption(/Dana Whitlock/);
  await phone.tapButton('Kind');
  await phone.tapOption('Bids and awards');
  await phone.tapButton('Dates');
  await phone.tapDate('2027-01-07');
  await phone.tapButton('Done');

  await expect(phone.getText('Dana Whitlock placed a bid')).toBeVisible();
  await expect(
    phone.getText(/Theo Marsh|enrolled|did not choose/),
  ).toBeHidden();
});

test('the reason for cancelling a shift appears in its history', async ({
  backend,
  phone,
}) => {
  await phone.setClock('01-08 05:30');
  const organization = await backend.createOrganization();
  await organization.createShift(
    await organization.createMember('Dana Whitlock'),
    '01-08 07:00',
    '01-08 19:00',
  );
  await phone.launchAs(organization.admin);
  await phone.tapTab('Org Schedule');
  await phone.tapButton(/Dana Whitlock/);

  await phone.tapButton('Cancel shift');
  await phone.fillField('Reason', 'The engine is out of service.');
  await phone.tapButton('Cancel shift');
  await phone.tapButton('History');

  await expect(
    phone.getText(/Status:\s*Published\s*→\sCancelled/),
  ).toBeVisible();
  await expect(phone.getText('The engine is out of service.')).toBeVisible();
});

test('no entry of the demo’s log shows an id, a key or a missing name', async ({
  backend,
  t,
}) => {
  const admin = await backend.signInToDemo('Admin');
  const { timeZone, ptoTypes } = await admin.get('/organization');
  const formatter = new Formatter({
    timeZone,
    language: 'en',
    uses24HourClock: true,
    t,
  });
  const pages = [await admin.get('/audit-entries?limit=200')];
  while (pages.at(-1).nextCursor)
    pages.push(
      await admin.get(
        `/audit-entries?limit=200&cursor=${pages.at(-1).nextCursor}`,
      ),
    );

  const texts = pages
    .flatMap(({ items }) => items)
    .map((entry) => buildEntryContext(entry, formatter, ptoTypes))
    .flatMap((context) => [
      buildSentence(context),
      ...listSummaryLines(context, true).map(({ text }) => text),
      ...listFieldChanges(context).flatMap(Object.values),
    ]);

  expect(texts).toContain('Grace Okafor enrolled Dana Whitlock');
  expect(
    texts.filter((text) =>
      /[\da-f]{8}-|audit\.|{{|undefined|\[object|^[ ’]| [ ’]| $/.test(text),
    ),
  ).toEqual([]);
});
