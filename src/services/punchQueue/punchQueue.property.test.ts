import fc from 'fast-check';
import {
  networkFaults,
  PunchSimulation,
  storageFaults,
} from '@test/punchSimulation';

const generateFaults = (faults, healthyWeight) =>
  fc.array(
    fc.oneof(
      { weight: healthyWeight, arbitrary: fc.constant('none') },
      fc.constantFrom(...faults),
    ),
    { minLength: 100, maxLength: 120 },
  );

const scenarios = fc.record({
  steps: fc.array(
    fc.record({
      action: fc.constantFrom('tap', 'tap', 'tap', 'tap', 'restart'),
      positionDelayMs: fc.integer({ min: 0, max: 10_000 }),
      pauseMs: fc.constantFrom(1, 2500, 20_000, 90_000),
    }),
    { minLength: 25, maxLength: 35 },
  ),
  storage: generateFaults(storageFaults, 4),
  network: generateFaults(networkFaults, 1),
});

const listTimes = (punches) => punches.map((punch) => punch.deviceTime);

async function expectNoLostPunch(simulation) {
  const visibleEntries = await simulation.listStoredEntries(
    'waiting',
    'refused',
  );
  expect(listTimes([...simulation.serverPunches, ...visibleEntries])).toEqual(
    expect.arrayContaining(listTimes(simulation.confirmedPunches)),
  );
}

it('stores each confirmed punch exactly once and in order, or keeps it visible', async () => {
  let confirmedPunchCount = 0;
  const injectedFaults = [];

  const property = fc.asyncProperty(
    scenarios,
    async ({ steps, storage, network }) => {
      jest.useFakeTimers({
        now: 0,
        doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
      });
      const simulation = new PunchSimulation({
        storage: [...storage],
        network: [...network],
      });
      for (const { action, positionDelayMs, pauseMs } of steps) {
        if (action === 'tap') simulation.tapButton(positionDelayMs);
        else simulation.restartApp();
        await jest.advanceTimersByTimeAsync(pauseMs);
        await expectNoLostPunch(simulation);
      }

      simulation.stopFaults();
      simulation.restartApp();
      await jest.runAllTimersAsync();

      await expectNoLostPunch(simulation);
      expect(await simulation.listStoredEntries('waiting')).toEqual([]);
      const serverTimes = listTimes(simulation.serverPunches);
      expect(serverTimes).toEqual([...new Set(serverTimes)].sort());
      confirmedPunchCount += simulation.confirmedPunches.length;
      injectedFaults.push(...simulation.injectedFaults);
    },
  );
  await fc.assert(property, {
    seed: 20270108,
    numRuns: 60,
    endOnFailure: true,
  });

  expect(confirmedPunchCount).toBeGreaterThanOrEqual(1000);
  expect(injectedFaults).toEqual(
    expect.arrayContaining([
      ...storageFaults.map((fault) => `storage:${fault}`),
      ...networkFaults.map((fault) => `network:${fault}`),
    ]),
  );
});
