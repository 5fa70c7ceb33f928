import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildShift } from '@test/fakeServer/builders';
import { buildTimeOffRequest } from '@test/fakeServer/routes/timeOffRoutes';
import { createTestContext, renderScreen } from '@test/renderScreen';
import { RecordAbsenceScreen } from './RecordAbsenceScreen';

/** The shift runs from 01-11 07:00 to 01-12 07:00. */
async function renderAbsence({
  localTime = '01-11 05:30',
  isBalanceShort = false,
} = {}) {
  const context = createTestContext(localTime);
  const { server } = context;
  const shift = buildShift({ id: 'shift' });
  server.shifts = [shift];
  server.setHandler('post', '/absences/preview', () => ({
    affectedShifts: [shift],
    totalAmount: 24,
    isBalanceShort,
    workedMinutes: 0,
    cancelledRequestCount: 0,
  }));
  server.setHandler('post', '/absences', () => ({
    request: buildTimeOffRequest({ affectedShifts: [shift] }),
    openedShiftIds: [shift.id],
  }));
  const { navigations } = await renderScreen(context, RecordAbsenceScreen, {
    params: { shiftId: shift.id },
  });
  await screen.findByText('24 hours');
  return { server, navigations };
}

it('opens the vacancy of a shift that has not ended', async () => {
  const { navigations } = await renderAbsence();

  fireEvent.press(screen.getByRole('button', { name: 'Record absence' }));

  await waitFor(() =>
    expect(navigations).toMatchObject([
      { name: 'FillVacancy', params: { shiftId: 'shift' } },
    ]),
  );
});

it('closes after recording the absence of a shift that has ended', async () => {
  await renderAbsence({ localTime: '01-12 07:00' });

  fireEvent.press(screen.getByRole('button', { name: 'Record absence' }));

  expect(await screen.findByText('Previous screen')).toBeOnTheScreen();
});

it('records the absence as unpaid when the balance is short', async () => {
  const { server } = await renderAbsence({
    localTime: '01-12 07:00',
    isBalanceShort: true,
  });

  fireEvent.press(
    screen.getByRole('button', { name: 'Record absence as unpaid' }),
  );

  await screen.findByText('Previous screen');
  expect(server.listRequests('post', '/absences')).toMatchObject([
    { body: { memberId: 'dana', isUnpaid: true } },
  ]);
});
