import { fireEventAsync, screen } from '@testing-library/react-native';
import { TimecardScreen } from '@/screens/clock/TimecardScreen';
import { buildOvertime, buildPayRule } from '@test/fakeServer/payrollBuilders';
import { pressButton, pressControl, quitApp } from '@test/interactions';
import { createTestContext, renderScreen } from '@test/renderScreen';
import { OvertimeDetailScreen } from './OvertimeDetailScreen';
import { PayRuleFormScreen } from './PayRuleFormScreen';

describe('the pay rule form', () => {
  async function renderForm() {
    const context = createTestContext();
    context.server.setHandler('get', '/pay-rule-limits', () => ({
      thresholds: [
        { kind: 'weekly', workPeriodDays: 7, thresholdMinutes: 40 * 60 },
        { kind: 'fire', workPeriodDays: 27, thresholdMinutes: 204 * 60 },
        { kind: 'fire', workPeriodDays: 28, thresholdMinutes: 212 * 60 },
      ],
      maxCompTimeHours: 240,
      maxPublicSafetyCompTimeHours: 480,
    }));
    context.server.setHandler('post', '/pay-rules', buildPayRule);
    await renderScreen(context, PayRuleFormScreen);
    await fireEventAsync.changeText(
      await screen.findByLabelText('Name'),
      'Crews',
    );
    return context;
  }

  async function submitContractHours(text) {
    await fireEventAsync.changeText(
      screen.getByLabelText(/^Contract threshold/),
      text,
    );
    await pressButton('Save');
  }

  it("shows the server's threshold for the chosen work period", async () => {
    await renderForm();

    await pressButton(/^Overtime rule/);
    await pressControl('radio', /^Fire/);
    await pressButton('Decrease Work period');

    expect(
      screen.getByText('Overtime after 204 hours in 27 days'),
    ).toBeVisible();
  });

  it('sends a contract threshold in minutes', async () => {
    const { server } = await renderForm();

    await submitContractHours('37.5');

    await screen.findByText('Pay rule saved');
    expect(server.listRequests('post', '/pay-rules')[0].body).toMatchObject({
      workPeriodDays: 7,
      contractThresholdMinutes: 2250,
    });
  });

  it('refuses a contract threshold above the legal one', async () => {
    const { server } = await renderForm();

    await submitContractHours('41');

    expect(await screen.findByRole('alert')).toHaveTextContent(/40/);
    expect(server.listRequests('post', '/pay-rules')).toEqual([]);
  });
});

describe('the timecard', () => {
  async function renderTimecard(overrides) {
    const context = createTestContext();
    context.server.setHandler('get', '/overtime', () =>
      buildOvertime({
        regularMinutes: 2400,
        overtimeMinutes: 185,
        ...overrides,
      }),
    );
    context.server.setHandler('post', '/timecards/approve', () =>
      buildOvertime(),
    );
    await renderScreen(context, TimecardScreen);
    await screen.findByText('How this was counted');
    return context;
  }

  it('approves the totals that are on screen', async () => {
    const { server } = await renderTimecard({
      status: 'pending',
      allowedActions: ['approve'],
    });

    await pressButton('Approve');

    await screen.findByText(/^Timecard approved/);
    expect(
      server.listRequests('post', '/timecards/approve')[0].body.expectedTotals,
    ).toEqual({
      regularMinutes: 2400,
      overtimeMinutes: 185,
      timeOffMinutes: 0,
    });
  });

  it('says why it cannot be approved', async () => {
    await renderTimecard({
      status: 'pending',
      blockedReason: { code: 'timecard_unmatched_in' },
    });

    expect(
      screen.getByText('Add the missing clock-out before approving.'),
    ).toBeVisible();
  });

  it('keeps own overtime for a start without the server', async () => {
    const context = await renderTimecard({});
    await quitApp();
    context.server.setError('get', '/overtime', 503, 'unavailable');

    await renderScreen(context, OvertimeDetailScreen, {
      params: { periodStart: '2027-01-03' },
    });

    expect(await screen.findByText('3h 5m')).toBeVisible();
  });
});
