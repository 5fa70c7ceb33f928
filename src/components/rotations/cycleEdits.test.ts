import {
  addCrew,
  addShiftType,
  advanceSymbol,
  buildCustomCycle,
  removeShiftType,
  resizeCycle,
  updateCrew,
} from './cycleEdits';

function buildDayNightCycle(crewChanges) {
  return updateCrew(
    addShiftType(buildCustomCycle('2027-01-08', 'crew-1')),
    'crew-1',
    crewChanges,
  );
}

it.each([
  ['OO', 'DO'],
  ['DO', 'NO'],
  ['NO', 'OO'],
  ['NK', 'KK'],
  ['KO', 'OO'],
])('advances the first day of %s to %s', (pattern, expectedPattern) => {
  const cycle = buildDayNightCycle({ pattern });

  expect(advanceSymbol(cycle, cycle.crews[0], 0).crews[0].pattern).toBe(
    expectedPattern,
  );
});

it('extends a pattern with days off', () => {
  expect(
    resizeCycle(buildDayNightCycle({ pattern: 'DN' }), 4).crews[0].pattern,
  ).toBe('DNOO');
});

it('keeps the offset within a shortened cycle', () => {
  const cycle = buildDayNightCycle({ pattern: 'DNOO', offsetDays: 3 });

  expect(resizeCycle(cycle, 2).crews[0]).toMatchObject({
    pattern: 'DN',
    offsetDays: 1,
  });
});

it('turns the days of a removed shift type into days off', () => {
  expect(
    removeShiftType(buildDayNightCycle({ pattern: 'DNNO' }), 'N').crews[0]
      .pattern,
  ).toBe('DOOO');
});

it('names a new crew after the first unused letter', () => {
  const cycle = buildDayNightCycle({ name: 'B' });

  expect(addCrew(cycle, cycle.crews[0], 'crew-2').crews[1].name).toBe('A');
});
