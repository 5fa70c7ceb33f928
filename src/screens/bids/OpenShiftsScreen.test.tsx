import { advanceTime, pressButton } from '@test/interactions';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildShift, parseTime } from '@test/fakeServer/builders';
import { createTestContext, renderScreen } from '@test/renderScreen';
import { OpenShiftsScreen } from './OpenShiftsScreen';

async function renderOpenShift(overrides = {}) {
  const context = createTestContext('01-08 06:00');
  context.server.shifts = [
    buildShift({
      id: 'shift',
      status: 'open',
      assigneeId: null,
      assigneeName: null,
      bidCount: 0,
      allowedActions: ['bid'],
      ...overrides,
    }),
  ];
  await renderScreen(context, OpenShiftsScreen);
  await screen.findByText('1 shift matches your positions');
  return context;
}

async function enterNote(note) {
  await pressButton('Bid');
  fireEvent.changeText(screen.getByLabelText('Note'), note);
}

it('sends the note with the bid', async () => {
  const { server } = await renderOpenShift();
  await enterNote('Can start early');

  await pressButton('Place bid');

  await screen.findByText('Pending');
  expect(server.listRequests('post', '/bids')[0].body).toMatchObject({
    shiftId: 'shift',
    note: 'Can start early',
  });
});

it('keeps the note when the bid is refused', async () => {
  const { server } = await renderOpenShift();
  server.setError('post', '/bids', 409, 'bidding_closed');
  await enterNote('Can start early');

  await pressButton('Place bid');

  await screen.findAllByText('Bidding has closed.');
  expect(screen.getByDisplayValue('Can start early')).toBeOnTheScreen();
});

it('keeps the note when the sheet is closed and reopened', async () => {
  await renderOpenShift();
  await enterNote('Can start early');

  await pressButton('Cancel');
  await pressButton('Bid');

  expect(screen.getByDisplayValue('Can start early')).toBeOnTheScreen();
});

it('shows a bidder their rank and the number of other bids', async () => {
  await renderOpenShift({
    bidCount: 4,
    myBid: { id: 'bid', status: 'pending', rank: 2 },
    allowedActions: ['withdraw_bid'],
  });

  expect(screen.getByText('You and 3 others')).toBeOnTheScreen();
  expect(screen.getByText('You rank 2 of 4')).toBeOnTheScreen();
});

it('says why Bid is disabled', async () => {
  const conflict = {
    code: 'time_off_overlap',
    memberId: 'dana',
    memberName: 'Dana Whitlock',
    date: '2027-01-11',
  };
  await renderOpenShift({
    allowedActions: [],
    blockedReason: { code: conflict.code, conflict },
  });

  expect(screen.getByText('You are off on Mon, Jan 11.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Bid' })).toBeDisabled();
});

it('counts down to bidCloseAt', async () => {
  await renderOpenShift({ bidCloseAt: parseTime('01-08 06:01') });
  expect(screen.getByText('Closes in 1m')).toBeOnTheScreen();

  await advanceTime(60_000);

  expect(screen.getByText('Closed')).toBeOnTheScreen();
});
