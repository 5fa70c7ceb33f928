import { focusManager } from '@tanstack/react-query';
import { advanceTime, pressButton } from '@test/interactions';
import { act, screen } from '@testing-library/react-native';
import { buildOrganization, parseTime } from '@test/fakeServer/builders';
import {
  buildBlock,
  buildClockStatus,
  buildPunch,
} from '@test/fakeServer/punchBuilders';
import { createTestContext, renderScreen } from '@test/renderScreen';
import { Text } from 'react-native';
import { ClockScreen } from './ClockScreen';

const returnToForeground = () =>
  act(async () =>
    [false, true].forEach((isFocused) => focusManager.setFocused(isFocused)),
  );
const getButton = (name) => screen.getByRole('button', { name });
const listSentBodies = ({ server }) =>
  server.listRequests('post', '/punches').map((request) => request.body);

async function renderClock(context) {
  await renderScreen(context, ClockScreen);
  await screen.findByText('Clock');
  await advanceTime(10);
}

async function pressAndFlush(name) {
  await pressButton(name);
  await advanceTime(10);
}

function createLocationContext(permission = 'granted') {
  const context = createTestContext();
  context.server.organization = buildOrganization({
    requireLocationForClock: true,
    geofence: { lat: 41.88, lng: -87.63, radiusM: 150 },
  });
  context.services.location.getPermission.mockResolvedValue(permission);
  return context;
}

function setShift({ server }, latestPunch = null) {
  server.setHandler('get', '/clock', () =>
    buildClockStatus(latestPunch, [buildBlock('01-08 07:00', '01-08 15:00')]),
  );
}

it('makes one "in" and no "out" from two taps one second apart', async () => {
  const context = createTestContext();
  await renderClock(context);

  await pressAndFlush('Clock in');
  await advanceTime(1000);
  await pressAndFlush('Clock out');

  expect(listSentBodies(context)).toMatchObject([{ kind: 'in' }]);
});

it('clocks in when no status has ever been loaded', async () => {
  const context = createTestContext();
  context.server.setError('get', '/clock', 503, 'unavailable');
  context.server.setError('post', '/punches', 503, 'unavailable');
  await renderClock(context);

  await pressAndFlush('Clock in');

  expect(screen.getByText('On duty')).toBeOnTheScreen();
  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
});

it('does not confirm a punch that could not be stored', async () => {
  const context = createTestContext();
  await renderClock(context);
  jest
    .spyOn(context.services.storage, 'setItem')
    .mockRejectedValueOnce(new Error('storage is full'));

  await pressAndFlush('Clock in');

  expect(screen.getByText(/^Your punch was not saved/)).toBeOnTheScreen();
  expect(getButton('Clock in')).toBeEnabled();
  expect(context.services.haptics.signalSuccess).not.toHaveBeenCalled();
});

it('sends a waiting punch on return to the foreground', async () => {
  const context = createTestContext();
  context.server.setError('post', '/punches', 503, 'unavailable');
  await renderClock(context);
  await pressAndFlush('Clock in');

  await returnToForeground();
  await advanceTime(10);

  expect(listSentBodies(context)).toHaveLength(2);
});

it('asks before a clock-in ahead of the grace window', async () => {
  const context = createTestContext('01-08 06:49');
  setShift(context);
  await renderClock(context);

  await pressAndFlush('Clock in');

  expect(
    screen.getByText(/A punch before 06:50 is marked early/),
  ).toBeOnTheScreen();
  expect(listSentBodies(context)).toEqual([]);
});

it('counts the seconds since the "in"', async () => {
  const context = createTestContext('01-08 09:00');
  setShift(
    context,
    buildPunch({ kind: 'in', deviceTime: parseTime('01-08 06:55') }),
  );
  await renderClock(context);

  await advanceTime(3000);

  expect(screen.getByText('2:05:03')).toBeOnTheScreen();
});

it('renders no text but the timer as the seconds pass', async () => {
  const context = createTestContext('01-08 09:00');
  const ScalableText = jest.fn((props) => <Text {...props} />);
  context.services.text = { ...context.services.text, ScalableText };
  setShift(
    context,
    buildPunch({ kind: 'in', deviceTime: parseTime('01-08 06:55') }),
  );
  await renderClock(context);
  await advanceTime(100);
  ScalableText.mockClear();

  await advanceTime(1000);
  await advanceTime(1000);

  const renderedTexts = ScalableText.mock.calls.map(
    ([props]) => props.children,
  );
  expect(renderedTexts).toEqual(['2:05:01', '2:05:02']);
});

it('announces a refusal and gives its reason', async () => {
  const context = createTestContext();
  context.server.setError('post', '/punches', 409, 'already_clocked_in');
  await renderClock(context);

  await pressAndFlush('Clock in');

  expect(screen.getByText(/^A punch was not accepted/)).toBeOnTheScreen();
  expect(screen.getByText(/^You were already clocked in/)).toBeOnTheScreen();
});

it('removes a refused punch that the member discards', async () => {
  const context = createTestContext();
  context.server.setError('post', '/punches', 409, 'already_clocked_in');
  await renderClock(context);
  await pressAndFlush('Clock in');

  await pressAndFlush('Discard');
  await pressAndFlush('Discard punch');

  expect(screen.queryByText('Clock-in not accepted')).toBeNull();
});

it('reads no location unless the organization requires it', async () => {
  const context = createTestContext();
  await renderClock(context);

  await pressAndFlush('Clock in');

  expect(context.services.location.getPermission).not.toHaveBeenCalled();
  expect(context.services.location.readPosition).not.toHaveBeenCalled();
});

it('explains location before it prompts', async () => {
  const context = createLocationContext('undetermined');

  await renderClock(context);

  expect(screen.getByText(/needs your location/)).toBeOnTheScreen();
  expect(context.services.location.requestPermission).not.toHaveBeenCalled();
});

it('enables the button once the prompt is accepted', async () => {
  const context = createLocationContext('undetermined');
  await renderClock(context);
  context.services.location.getPermission.mockResolvedValue('granted');

  await pressAndFlush('Allow location');

  expect(getButton('Clock in')).toBeEnabled();
});

it('links to the settings after a denial', async () => {
  const context = createLocationContext('denied');
  await renderClock(context);

  await pressAndFlush('Open settings');

  expect(context.services.links.openSettings).toHaveBeenCalled();
});

it('checks the permission again on return from the settings', async () => {
  const context = createLocationContext('denied');
  await renderClock(context);
  context.services.location.getPermission.mockResolvedValue('granted');

  await returnToForeground();

  expect(
    await screen.findByText('You are inside the Station 1 work area.'),
  ).toBeOnTheScreen();
});

it('sends a punch without coordinates when no position is found', async () => {
  const context = createLocationContext();
  context.services.location.readPosition.mockResolvedValue(null);
  await renderClock(context);

  await pressAndFlush('Clock in');

  expect(listSentBodies(context)).toEqual([
    expect.not.objectContaining({ lat: expect.anything() }),
  ]);
});
