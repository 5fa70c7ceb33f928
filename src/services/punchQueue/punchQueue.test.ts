import { createFakeStorage } from '@test/fakes/storage';
import { FakeServer } from '@test/fakeServer';
import storedQueue from '@test/fixtures/punchQueue.v1.json';
import { createApiClient } from '@/services/api/client';
import { countAllWaitingPunches, EntryStore } from './entryStore';
import { PunchQueue } from './punchQueue';

const inPunch = {
  clientId: 'first',
  kind: 'in',
  deviceTime: '2027-01-08T12:55:00.000Z',
  isReported: false,
};
const outPunch = { ...inPunch, clientId: 'second', kind: 'out' };
const position = { lat: 41.88, lng: -87.63, accuracyM: 12 };

let server;

beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  server = new FakeServer();
});

async function startQueue(storage = createFakeStorage(), memberId = 'dana') {
  const api = createApiClient({
    apiUrl: 'https://turnout.test',
    fetch: (request) => server.handleRequest(request),
  });
  const queue = new PunchQueue(
    new EntryStore(storage, memberId),
    api,
    jest.fn(),
  );
  queue.startSending();
  await jest.advanceTimersByTimeAsync(0);
  return queue;
}

const createStoredQueue = (extraRows = {}) =>
  createFakeStorage(new Map(Object.entries({ ...storedQueue, ...extraRows })));
const listSentBodies = () =>
  server.listRequests('post', '/punches').map((request) => request.body);

it('opens a stored queue of format 1 and sends its waiting punches in order', async () => {
  await startQueue(createStoredQueue());

  expect(listSentBodies()).toMatchObject([
    { kind: 'in', deviceTime: '2027-01-07T12:58:10.450Z', ...position },
    { kind: 'out', deviceTime: '2027-01-07T21:00:00.000Z', isReported: true },
  ]);
});

it('keeps only refused punches and the latest sent one', async () => {
  const queue = await startQueue(createStoredQueue());

  expect(queue.getContents().entries).toMatchObject([
    { state: 'refused', refusalCode: 'punch_out_of_order' },
    { state: 'sent', isReported: true },
  ]);
});

it.each([
  '{"version":1,"entr',
  'null',
  '{"version":1,"entry":{}}',
  '{"version":2}',
])('reports the row %s and sends the others', async (row) => {
  const queue = await startQueue(
    createStoredQueue({ 'punchQueue:dana:corrupt': row }),
  );

  expect(queue.getContents().unreadableClientIds).toEqual(['corrupt']);
  expect(listSentBodies()).toHaveLength(2);
});

it("leaves a member's punches waiting while a colleague is signed in", async () => {
  const storage = createStoredQueue();

  await startQueue(storage, 'theo');

  expect(listSentBodies()).toEqual([]);
  expect(await countAllWaitingPunches(storage)).toBe(2);
});

it('stores a punch before its position arrives', async () => {
  const storage = createFakeStorage();
  const queue = await startQueue(storage);

  await queue.enqueuePunch(inPunch, new Promise(() => undefined));

  expect(await countAllWaitingPunches(storage)).toBe(1);
});

it('sends a punch with the position that arrives later', async () => {
  const queue = await startQueue();

  await queue.enqueuePunch(
    inPunch,
    new Promise((resolve) => setTimeout(resolve, 8000, position)),
  );
  await jest.advanceTimersByTimeAsync(8000);

  expect(listSentBodies()).toMatchObject([{ ...inPunch, ...position }]);
});

it('sends the punch that follows a refused one', async () => {
  server.setError('post', '/punches', 409, 'already_clocked_in');
  const queue = await startQueue();

  await queue.enqueuePunch(inPunch);
  await queue.enqueuePunch(outPunch);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listSentBodies()).toMatchObject([inPunch, outPunch]);
});

it('doubles the retry delay up to a minute', async () => {
  server.setError('post', '/punches', 503, 'unavailable');
  const queue = await startQueue();
  const startTime = Date.now();

  await queue.enqueuePunch(inPunch);
  await jest.advanceTimersByTimeAsync(200_000);

  const elapsedSeconds = listSentBodies().map(
    ({ sentAt }) => (Date.parse(sentAt) - startTime) / 1000,
  );
  expect(elapsedSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

it('sends nothing after it is stopped', async () => {
  server.setError('post', '/punches', 503, 'unavailable');
  const queue = await startQueue(createStoredQueue());

  queue.stopSending();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listSentBodies()).toHaveLength(1);
});
