import { fireEvent, screen } from '@testing-library/react-native';
import { buildShift } from '@test/fakeServer/builders';
import { buildPage } from '@test/fakeServer/responses';
import { createTestContext, renderScreen } from '@test/renderScreen';
import { FillVacancyScreen } from './FillVacancyScreen';

const candidate = {
  rank: 1,
  memberId: 'theo',
  memberName: 'Theo Marsh',
  phone: '555-0131',
  rankReason: {
    criterion: 'fewest_extra_hours',
    tieBreak: 'hire_date',
    hireDate: '2020-03-01',
    extraMinutes: 750,
  },
  hasBid: false,
  isOutOfOrder: false,
  warnings: [],
};

async function renderCandidate(overrides = {}) {
  const context = createTestContext();
  context.server.shifts = [
    buildShift({ id: 'shift', status: 'open', allowedActions: ['assign'] }),
  ];
  context.server.setHandler('get', '/shifts/{id}/candidates', () =>
    buildPage([{ ...candidate, ...overrides }]),
  );
  const openUrl = jest.spyOn(context.services.links, 'openUrl');
  await renderScreen(context, FillVacancyScreen, {
    params: { shiftId: 'shift' },
  });
  await screen.findByText('Theo Marsh');
  return { openUrl };
}

it('gives the reason for a rank with its tie-break', async () => {
  await renderCandidate();

  expect(
    screen.getByText('12h 30m extra this year Hired Mar 1, 2020'),
  ).toBeOnTheScreen();
});

it('calls a candidate with one tap', async () => {
  const { openUrl } = await renderCandidate();

  fireEvent.press(screen.getByRole('button', { name: /Call Theo Marsh/ }));

  expect(openUrl).toHaveBeenCalledWith('tel:555-0131');
});

it('shows a warning without blocking Assign', async () => {
  await renderCandidate({
    warnings: [
      {
        code: 'short_rest',
        memberName: 'Theo Marsh',
        minutes: 240,
        limitMinutes: 480,
      },
    ],
  });

  expect(screen.getByText(/would rest 4h/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Assign' })).toBeEnabled();
});

it('says why an approver cannot assign themselves', async () => {
  await renderCandidate({ blockedReason: { code: 'self_decision' } });

  expect(screen.getByText(/Another approver has to decide/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Assign' })).toBeDisabled();
});
