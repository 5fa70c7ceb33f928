import { fireEvent, screen } from '@testing-library/react-native';
import { createTestContext, renderScreen } from '@test/renderScreen';
import { TimeOffFormScreen } from './TimeOffFormScreen';

const preview = {
  proposedHoursPerDay: 12,
  shiftDates: ['2027-01-20'],
  affectedShifts: [],
  allDays: { excludedDates: [], dayCount: 2, totalAmount: 24, balanceLeft: -4 },
  shiftDaysOnly: {
    excludedDates: ['2027-01-21'],
    dayCount: 1,
    totalAmount: 12,
    balanceLeft: 8,
  },
};

async function renderForm() {
  const context = createTestContext();
  context.server.setHandler('post', '/timeoff/preview', () => preview);
  await renderScreen(context, TimeOffFormScreen, {
    params: { date: '2027-01-20' },
  });
  await screen.findByText('8 hours left after this');
  return context.server;
}

function submitForm() {
  fireEvent.press(screen.getByRole('button', { name: /^Submit request/ }));
}

it('fills in the proposed hours per day', async () => {
  await renderForm();

  expect(screen.getByLabelText('Hours per day')).toHaveDisplayValue('12');
});

it('sends the excluded dates of the preview for shift days only', async () => {
  const server = await renderForm();

  submitForm();

  await screen.findByText('Previous screen');
  expect(server.listRequests('post', '/timeoff')).toMatchObject([
    { body: { excludedDates: ['2027-01-21'] } },
  ]);
});

it('shows by how much all days exceed the balance', async () => {
  await renderForm();

  fireEvent.press(screen.getByText('All days'));

  expect(
    await screen.findByText('4 hours more than the balance'),
  ).toBeOnTheScreen();
});

it('sends nothing when the hours exceed a day', async () => {
  const server = await renderForm();
  fireEvent.changeText(screen.getByLabelText('Hours per day'), '25');

  submitForm();

  expect(await screen.findByText('Enter at most 24.')).toBeOnTheScreen();
  expect(server.listRequests('post', '/timeoff')).toEqual([]);
});
