import { parsePtoAmount, sortByPtoKind } from './pto';

it.each([
  [' 8 ', 8],
  ['7,5', 7.5],
  ['.125', 0.125],
  ['', undefined],
  ['-4', undefined],
  ['1e3', undefined],
  ['1.2345', undefined],
])('parses the amount %j as %s', (text, expectedAmount) => {
  expect(parsePtoAmount(text)).toBe(expectedAmount);
});

it('sorts vacation, sick and comp time before other types', () => {
  const names = ['Bereavement', 'Comp time', 'Sick', 'Vacaciones'];

  expect(sortByPtoKind(names, String)).toEqual([
    'Vacaciones',
    'Sick',
    'Comp time',
    'Bereavement',
  ]);
});
