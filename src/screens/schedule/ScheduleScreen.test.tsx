import { pressButton, pressControl, quitApp } from '@test/interactions';
import { act, screen } from '@testing-library/react-native';
import moment from 'moment-timezone';
import { buildShift, parseTime } from '@test/fakeServer/builders';
import { buildPage } from '@test/fakeServer/responses';
import { createTestContext, renderScreen } from '@test/renderScreen';
import { AppText } from '@/components/common';
import {
  listOfflineScheduleQueries,
  useScheduleQueries,
  useScheduleScope,
} from '@/hooks/resources/useSchedule';
import { ScheduleScreen } from './ScheduleScreen';
import { ShiftDetailScreen } from './ShiftDetailScreen';

const organizationView = { params: { view: 'organization' } };
const theo = { assigneeId: 'theo', assigneeName: 'Theo Marsh' };

function buildShiftAt(start, end, overrides = {}) {
  return buildShift({
    start: parseTime(start),
    end: parseTime(end),
    ...overrides,
  });
}

function createContext(localTime, shifts) {
  const context = createTestContext(localTime);
  context.server.shifts = shifts;
  return context;
}

describe('My Schedule', () => {
  it('says when no shifts are scheduled', async () => {
    await renderScreen(createTestContext(), ScheduleScreen);

    expect(await screen.findByText('No shifts scheduled')).toBeVisible();
  });

  it('counts down to the end once the shift starts', async () => {
    await renderScreen(
      createContext('01-08 06:58', [
        buildShiftAt('01-08 07:00', '01-08 15:00'),
      ]),
      ScheduleScreen,
    );
    await screen.findByText('Starts in 2m');

    jest.setSystemTime(new Date(parseTime('01-08 07:30')));

    expect(await screen.findByText('Ends in 7h 30m')).toBeVisible();
  });

  it('finds a next shift beyond the stored months', async () => {
    await renderScreen(
      createContext('01-08 06:00', [
        buildShiftAt('07-02 19:00', '07-03 09:00'),
      ]),
      ScheduleScreen,
    );

    expect(await screen.findByText('Fri, Jul 2 · 19:00')).toBeVisible();
  });

  it('lists a shift that spans two months once', async () => {
    const shifts = [
      buildShiftAt('01-11 07:00', '01-11 15:00'),
      buildShiftAt('01-31 19:00', '02-01 07:00'),
      buildShiftAt('02-02 08:00', '02-02 16:00'),
    ];

    await renderScreen(createContext('01-08 06:00', shifts), ScheduleScreen);

    await screen.findByText('08:00 – 16:00');
    expect(screen.getAllByText('19:00 – 07:00⁺¹')).toHaveLength(1);
  });

  it("offers Retry instead of a later month's shift when this month fails to load", async () => {
    const context = createContext('01-08 06:00', [
      buildShiftAt('02-02 08:00', '02-02 16:00'),
    ]);
    context.server.setHandler('get', '/events', ({ query }) =>
      query.from.startsWith('2027-01')
        ? new Response('', { status: 502 })
        : buildPage([]),
    );

    await renderScreen(context, ScheduleScreen);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
    expect(screen.queryByText('Next shift')).toBeNull();
  });
});

describe('Org Schedule', () => {
  it.each([
    ['Unit', 'Station 2'],
    ['Position', 'Captain'],
  ])(
    'applies the %s filter without a connection',
    async (filterName, optionName) => {
      const context = createContext('01-08 06:00', [
        buildShiftAt('01-08 07:00', '01-08 15:00'),
        buildShiftAt('01-08 07:00', '01-08 15:00', {
          ...theo,
          unitId: 'station-2',
          positionId: 'captain',
        }),
      ]);
      await renderScreen(context, ScheduleScreen, organizationView);
      await screen.findByText('You');
      act(() => context.services.network.setOnline(false));

      await pressButton(filterName);
      await pressControl('radio', optionName);

      expect(screen.getByText('Theo Marsh')).toBeVisible();
      expect(screen.queryByText('You')).toBeNull();
    },
  );
});

// At these Chicago times on 06-07 the phone's own date is 06-06 and 06-08.
describe.each([
  ['Pacific/Honolulu', '06-07 02:00'],
  ['Pacific/Auckland', '06-07 08:00'],
])('with the phone in %s', (timeZone, localTime) => {
  function createRemoteContext() {
    const context = createContext(localTime, [
      buildShiftAt('06-06 21:00', '06-07 09:00', theo),
      buildShiftAt('06-09 00:30', '06-09 23:30'),
    ]);
    const day = {
      memberId: 'dana',
      memberName: 'Dana Whitlock',
      unitIds: [],
      positionIds: [],
      date: '2027-06-08',
      partialStart: null,
      partialEnd: null,
    };
    context.server.setHandler('get', '/timeoff/days', ({ query }) =>
      buildPage(query.memberId ? [day] : []),
    );
    context.services.getLocale = () => ({
      language: 'en',
      timeZone,
      uses24HourClock: true,
    });
    return context;
  }

  beforeEach(() => void moment.tz.setDefault(timeZone));
  afterEach(() => void moment.tz.setDefault());

  it("shows the next shift in the organization's zone, and names that zone", async () => {
    await renderScreen(createRemoteContext(), ScheduleScreen);

    expect(await screen.findByText('Wed, Jun 9 · 00:30')).toBeVisible();
    expect(screen.getByText('Times are in Chicago (CDT).')).toBeVisible();
  });

  it("marks the organization's dates in the month", async () => {
    await renderScreen(createRemoteContext(), ScheduleScreen);

    await pressControl('radio', 'Month');

    expect(await screen.findByLabelText('Monday, June 7')).toBeChecked();
    expect(screen.getByLabelText('Tuesday, June 8 · Off')).toBeVisible();
    expect(screen.getByLabelText('Wednesday, June 9 · 23h')).toBeVisible();
  });

  it("opens Org Schedule on the organization's day, with the shift from the day before", async () => {
    await renderScreen(createRemoteContext(), ScheduleScreen, organizationView);

    expect(await screen.findByText('Until 09:00')).toBeVisible();
    expect(screen.getByLabelText('Monday, June 7')).toBeChecked();
  });
});

describe('after the offline queries were loaded once', () => {
  function Prefetcher() {
    const results = useScheduleQueries(
      listOfflineScheduleQueries(useScheduleScope()),
    );
    return (
      results.every((result) => result.isSuccess) && <AppText>Loaded</AppText>
    );
  }

  async function createOfflineContext(coldStartTime) {
    const colleagueShift = buildShiftAt('01-09 07:00', '01-09 15:00', theo);
    const context = createContext('01-08 06:00', [
      colleagueShift,
      buildShiftAt('01-11 07:00', '01-11 15:00'),
      buildShiftAt('03-04 07:00', '03-04 15:00', {
        id: 'march',
        notes: 'Rig check',
        colleagues: [colleagueShift],
      }),
    ]);
    await renderScreen(context, Prefetcher);
    await screen.findByText('Loaded');
    await quitApp();
    jest.setSystemTime(new Date(parseTime(coldStartTime)));
    context.services.network.setOnline(false);
    return context;
  }

  it('shows the next shift with its age in a later month', async () => {
    await renderScreen(
      await createOfflineContext('02-10 09:00'),
      ScheduleScreen,
    );

    expect(
      await screen.findByText('Offline. Last updated Fri, Jan 8, 06:00.'),
    ).toBeVisible();
    expect(screen.getByText('Thu, Mar 4 · 07:00')).toBeVisible();
  });

  it('shows the details of a shift that was never opened', async () => {
    await renderScreen(
      await createOfflineContext('02-10 09:00'),
      ShiftDetailScreen,
      { params: { shiftId: 'march' } },
    );

    expect(await screen.findByText('Rig check')).toBeVisible();
    expect(screen.getByText('Theo Marsh')).toBeVisible();
  });

  it("shows the organization's day after midnight", async () => {
    await renderScreen(
      await createOfflineContext('01-09 05:00'),
      ScheduleScreen,
      organizationView,
    );

    expect(await screen.findByText('Theo Marsh')).toBeVisible();
  });

  it('shows the next shift while every request is pending', async () => {
    const context = await createOfflineContext('01-09 05:00');
    context.services.network.setOnline(true);
    context.services.fetch = () => new Promise(() => undefined);

    await renderScreen(context, ScheduleScreen);

    expect(await screen.findByText('Mon, Jan 11 · 07:00')).toBeVisible();
  });
});
