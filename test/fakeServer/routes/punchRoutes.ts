import type { Punch, PunchInput } from '@/services/api/schema';
import { getDate, listDates } from '@/utils/dates';
import { findPayPeriod } from '@/utils/payPeriod';
import type { FakeServer } from '..';
import { buildClockStatus, buildPunch } from '../punchBuilders';
import { buildPage } from '../responses';

export function addPunchRoutes(server: FakeServer): void {
  const punches: Punch[] = [];
  const listOwnPunches = (): Punch[] =>
    punches.filter((punch) => punch.memberId === server.member.id);

  function storePunch({ clientId, kind, deviceTime }: PunchInput): Punch {
    const punch = buildPunch({
      clientId,
      kind,
      deviceTime,
      memberId: server.member.id,
      serverTime: new Date().toISOString(),
    });
    punches.push(punch);
    return punch;
  }

  server.setHandler(
    'post',
    '/punches',
    ({ body }) =>
      punches.find((punch) => punch.clientId === body.clientId) ??
      storePunch(body),
  );
  server.setHandler('get', '/clock', () =>
    buildClockStatus(listOwnPunches().at(-1) ?? null),
  );
  server.setHandler('get', '/corrections', () => buildPage([]));
  server.setHandler('get', '/timecard', ({ query }) => {
    const { member, organization } = server;
    const period = findPayPeriod(
      organization,
      query.period ?? getDate(Date.now(), organization.timeZone),
    );
    return {
      member,
      periodStart: period.startDate,
      periodEnd: period.endDate,
      totalMinutes: 0,
      days: listDates(period).map((date) => ({
        memberId: member.id,
        date,
        workedMinutes: 0,
        exceptions: [],
        punches: listOwnPunches().filter(
          (punch) => getDate(punch.deviceTime, organization.timeZone) === date,
        ),
      })),
    };
  });
}
