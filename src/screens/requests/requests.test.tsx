import { pressControl, pressButton } from '@test/interactions';
import { screen, waitFor } from '@testing-library/react-native';
import { buildShift, parseTime } from '@test/fakeServer/builders';
import { buildPage } from '@test/fakeServer/responses';
import { buildSwapRequest } from '@test/fakeServer/routes/swapRoutes';
import { createTestContext, renderScreen } from '@test/renderScreen';
import { RequestDetailScreen } from './RequestDetailScreen';
import { RequestsScreen } from './RequestsScreen';
import { SwapFormScreen } from './SwapFormScreen';

describe('RequestsScreen', () => {
  function setRequestsToApprove(server, swaps) {
    server.setHandler('get', '/requests/counts', () => ({
      toMe: 1,
      toApprove: swaps.length,
    }));
    server.setHandler('get', '/requests', ({ query }) =>
      buildPage(
        (query.tab === 'to_approve' ? swaps : []).map((swap) => ({
          kind: 'swap',
          id: swap.id,
          isWaiting: true,
          swap,
        })),
      ),
    );
  }

  async function renderAsSupervisor(overrides = {}) {
    const context = createTestContext();
    const request = buildSwapRequest({
      status: 'pending_approval',
      allowedActions: ['approve', 'deny'],
      ...overrides,
    });
    context.server.member.role = 'supervisor';
    setRequestsToApprove(context.server, [request]);
    await renderScreen(context, RequestsScreen);
    await screen.findByText('Shift cover');
    return { ...context, request };
  }

  it('has no To approve tab for a worker', async () => {
    await renderScreen(createTestContext(), RequestsScreen, {
      params: { tab: 'to_approve' },
    });

    expect(await screen.findByText('No requests yet')).toBeVisible();
    expect(screen.queryByText('To approve')).toBeNull();
  });

  it('stays on To approve after its last item is decided', async () => {
    const { server, request } = await renderAsSupervisor();
    server.setHandler('post', '/swaps/{id}/approve', () => request);
    setRequestsToApprove(server, []);

    await pressButton('Approve');

    await screen.findByText('1 is waiting for you');
    expect(await screen.findByText('Nothing to approve')).toBeVisible();
  });

  it('shows the conflict in place of Approve', async () => {
    await renderAsSupervisor({
      allowedActions: ['deny'],
      blockedReason: {
        code: 'time_off_overlap',
        conflict: {
          code: 'time_off_overlap',
          memberId: 'theo',
          memberName: 'Theo Marsh',
          date: '2027-01-11',
        },
      },
    });

    expect(screen.getByText('Theo Marsh is off on Mon, Jan 11.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });

  it('reports a decision that another approver made first', async () => {
    const { server } = await renderAsSupervisor();
    server.setError('post', '/swaps/{id}/approve', 409, 'swap_status_changed');

    await pressButton('Approve');

    expect(
      await screen.findByText('Someone has already acted on this request.'),
    ).toBeOnTheScreen();
  });
});

describe('SwapFormScreen', () => {
  async function renderFormWithColleague() {
    const context = createTestContext();
    const { server } = context;
    server.shifts = [buildShift({ id: 'own-shift' })];
    server.setHandler('get', '/swaps/colleague-options', () => ({
      ...buildPage(
        ['Theo Marsh', 'Nia Coleman'].map((displayName) => ({
          id: displayName,
          displayName,
          unitIds: [],
          positionIds: [],
        })),
      ),
      isTruncated: false,
    }));
    server.setHandler('get', '/swaps/shift-options', ({ query }) =>
      buildPage([
        {
          shift: buildShift({
            id: `shift of ${query.assigneeId}`,
            unitId: 'station-2',
          }),
        },
      ]),
    );
    await renderScreen(context, SwapFormScreen, {
      params: { type: 'swap', shiftId: 'own-shift' },
    });
    await pressButton(/Choose a colleague/);
    await pressControl('radio', /Theo Marsh/);
    await pressControl('radio', /Station 2/);
    return context;
  }

  it('asks for a shift again after the colleague changes', async () => {
    const { server } = await renderFormWithColleague();
    await pressButton(/Theo Marsh/);
    await pressControl('radio', /Nia Coleman/);

    await pressButton('Send to Nia');

    expect(
      await screen.findByText('Choose the shift that you would take.'),
    ).toBeVisible();
    expect(server.listRequests('post', '/swaps')).toEqual([]);
  });

  it("leaves the colleague's shift out after a switch to Cover", async () => {
    const { server } = await renderFormWithColleague();
    await pressControl('radio', 'Cover');

    await pressButton('Send to Theo');

    await screen.findByText('Previous screen');
    expect(server.listRequests('post', '/swaps')[0].body).toEqual({
      id: expect.any(String),
      type: 'cover',
      requesterShiftId: 'own-shift',
      counterpartId: 'Theo Marsh',
    });
  });

  it('removes a refusal when a choice changes', async () => {
    const { server } = await renderFormWithColleague();
    server.setError('post', '/swaps', 409, 'not_counterpart_shift');
    await pressButton('Send to Theo');
    await screen.findByText(/no longer works that shift/);

    await pressControl('radio', 'Cover');

    await waitFor(() =>
      expect(
        screen.queryByText(/no longer works that shift/),
      ).not.toBeOnTheScreen(),
    );
  });
});

describe('RequestDetailScreen', () => {
  it('says why the server cancelled a request', async () => {
    const context = createTestContext();
    const swap = buildSwapRequest({ status: 'cancelled' });
    context.server.setHandler('get', '/requests/{id}', () => ({
      item: { kind: 'swap', id: swap.id, swap },
      history: [
        {
          id: 'entry',
          action: 'swap.invalidated',
          actor: { id: 'grace', displayName: 'Grace Okafor' },
          reason: '',
          isSelfDecision: false,
          createdAt: parseTime('01-08 05:30'),
        },
      ],
    }));

    await renderScreen(context, RequestDetailScreen, {
      params: { kind: 'swap', id: swap.id },
    });

    expect(
      await screen.findByText('Cancelled because a shift changed'),
    ).toBeVisible();
    expect(screen.getByText('Grace Okafor · Fri, Jan 8, 05:30')).toBeVisible();
  });
});
