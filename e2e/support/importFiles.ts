const firstNames =
  'Dana Omar José Siobhán Priya Marcus Maya Theo Amy Gabe'.split(' ');
const lastNames = "Whitlock Reyes Núñez O'Neill Lund Hale Zhou".split(' ');
const ranks = ['Captain', 'Paramedic', 'Firefighter', 'Hazmat Technician'];

/** A roster as an agency keeps it: with a title, its own column titles, semicolons and "Last, First". */
export function buildRosterFile(memberCount: number) {
  const rows = Array.from({ length: memberCount }, (_, index) =>
    [
      `${lastNames[index % lastNames.length]}, ${firstNames[index % firstNames.length]}`,
      `member${index}@example.org`,
      String(400 + index).padStart(5, '0'),
      ranks[index % ranks.length],
      `Station ${(index % 5) + 1}`,
      `3/${(index % 15) + 14}/2016`,
      '120,5',
      `L-${index + 1}`,
    ].join(';'),
  );
  return [
    'Maple Grove Fire roster',
    '',
    'Employee;E-mail;Badge;Rank;Station;Hired;Vacation;Locker',
    ...rows,
  ].join('\r\n');
}

export function buildShiftsFile(...rows: string[]) {
  return ['Date,Start,End,Unit,Position,Employee,Notes', ...rows].join('\n');
}
