import { expect, test } from '../support/fixtures';

test('open shifts as a worker', async ({ backend, phone, capture, t }) => {
  await phone.launchAs(await backend.signInToDemo('Worker'));
  await phone.tapTab(t('common.tabs.openShifts'));
  await capture('bids-open-shifts');
  await phone.tapButton(t('bids.bid'));
  await capture('bids-sheet');
  await phone.tapButton(t('common.cancel'));
  await phone.tapOption(t('bids.filters.my_bids'));
  await phone.tapButton(t('common.requestActions.withdraw'));
  await capture('bids-withdraw');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(/Station 1/);
  await expect(phone.getText(t('bids.errors.already_bid'))).toBeVisible();
  await capture('bids-already-bid');
  await phone.tapButton(t('common.back'));
  await phone.tapTab(t('common.tabs.requests'));
  await phone.tapTab(t('requests.inbox.tabs.mine'));
  await capture('bids-inbox');
});

test('bids as an approver', async ({ backend, phone, page, capture, t }) => {
  await phone.launchAs(await backend.signInToDemo('Admin'));
  await phone.tapTab(t('common.tabs.openShifts'));
  await capture('bids-open-shifts-approver');
  await page
    .getByRole('button', { name: t('bids.reviewBids') })
    .nth(1)
    .click();
  await capture('bids-review');
  await page
    .getByRole('button', { name: t('common.requestActions.award') })
    .nth(1)
    .click();
  await capture('bids-out-of-order');
  await phone.tapButton(t('common.cancel'));
  await phone.tapButton(t('bids.policy.title'));
  await capture('bids-ranking-policy');
});

test('no open shifts', async ({ backend, phone, capture, t }) => {
  await phone.launchAs((await backend.createOrganization()).admin);
  await phone.tapTab(t('common.tabs.openShifts'));
  await expect(phone.getText(t('bids.empty.all.title'))).toBeVisible();
  await capture('bids-empty');
});

test('a bidder with a conflict', async ({ backend, phone, capture, t }) => {
  await phone.setClock('01-08 06:00');
  const organization = await backend.createOrganization();
  const bidder = await organization.createMember(
    'Maximiliana Featherstonehaugh Villanueva',
  );
  const shift = await organization.createShift(
    null,
    '01-11 07:00',
    '01-11 19:00',
  );
  await bidder.post('/bids', { shiftId: shift.id });
  await organization.createShift(bidder, '01-11 15:00', '01-11 23:00');
  await phone.launchAs(organization.admin);
  await phone.tapTab(t('common.tabs.openShifts'));
  await phone.tapButton(t('bids.reviewBids'));
  await capture('bids-review-conflict');
  await phone.tapButton(t('common.requestActions.reject'));
  await capture('bids-reject');
  await phone.tapButton(t('common.requestActions.reject'));
  await expect(phone.getText(t('bids.review.emptyTitle'))).toBeVisible();
  await capture('bids-review-empty');
});
