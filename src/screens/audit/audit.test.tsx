import { fireEvent, screen } from '@testing-library/react-native';
import { buildAuditEntry } from '@test/fakeServer/auditBuilders';
import { parseTime } from '@test/fakeServer/builders';
import { buildPage } from '@test/fakeServer/responses';
import { createTestContext, renderScreen } from '@test/renderScreen';
import { AuditLogScreen } from './AuditLogScreen';
import { ShiftHistoryScreen } from './ShiftHistoryScreen';

describe('AuditLogScreen', () => {
  async function renderLog(listEntries, params = undefined) {
    const context = createTestContext();
    context.server.setHandler('get', '/audit-entries', ({ query }) =>
      buildPage(listEntries(query)),
    );
    return renderScreen(context, AuditLogScreen, { params });
  }

  it('groups entries by the organization’s day', async () => {
    await renderLog(() => [
      buildAuditEntry('shift.cancelled', {
        createdAt: parseTime('01-08 00:00'),
      }),
      buildAuditEntry('shift.updated', { createdAt: parseTime('01-07 23:59') }),
      buildAuditEntry('shift.created', { createdAt: parseTime('01-07 09:00') }),
    ]);

    expect(await screen.findByText('Today, Jan 8, 2027')).toBeVisible();
    expect(screen.getAllByText('Yesterday, Jan 7, 2027')).toHaveLength(1);
  });

  it('marks a self-decision', async () => {
    await renderLog(() => [
      buildAuditEntry('time_off.approved', { isSelfDecision: true }),
    ]);

    expect(
      await screen.findByText(/Decided by someone involved/),
    ).toBeVisible();
  });

  it('opens the request of an entry', async () => {
    const { navigations } = await renderLog(() => [
      buildAuditEntry('bid.created', { newValues: { memberId: 'dana' } }),
    ]);

    fireEvent.press(await screen.findByText('Dana Whitlock placed a bid'));

    expect(navigations).toEqual([
      { name: 'RequestDetail', params: { kind: 'bid', id: 'record' } },
    ]);
  });

  it('clears the route’s member filter from the empty state', async () => {
    await renderLog(
      ({ memberId }) => (memberId ? [] : [buildAuditEntry('shift.created')]),
      { memberId: 'dana' },
    );

    fireEvent.press(await screen.findByText('Clear filters'));

    expect(await screen.findByText('Omar Reyes created a shift')).toBeVisible();
  });
});

describe('ShiftHistoryScreen', () => {
  it('shows a refusal in place of an empty history', async () => {
    const context = createTestContext();
    context.server.setError('get', '/shifts/{id}/history', 403, 'forbidden');

    await renderScreen(context, ShiftHistoryScreen, {
      params: { shiftId: 'record' },
    });

    expect(
      await screen.findByText("You don't have permission to do that."),
    ).toBeVisible();
  });
});
