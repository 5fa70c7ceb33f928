export const vacancy = {
  title: 'Fill vacancy',
  fill: 'Fill vacancy',
  posted: 'Posted for bids',
  kinds: { volunteer: 'Volunteers', mandatory: 'Mandatory' },
  search: 'Search by name',
  call: 'Call {{name}}',
  noPhone: 'No phone number',
  hasBid: 'Has bid',
  emptyTitle: 'Nobody is available',
  emptyMessage:
    'Everyone who holds this position is working or off. A shorter part may be easier to fill.',
  volunteer: {
    action: 'Assign',
    title: 'Assign {{name}}?',
    message: 'The shift goes on their schedule, and other bids are closed.',
    outOfOrder:
      'This passes over a higher-ranked bidder, and is logged as out of order.',
    result: 'Assigned to {{name}}',
  },
  mandatory: {
    action: 'Order in',
    title: 'Order {{name}} in?',
    message:
      'They are asked to acknowledge it, and move to the end of the mandatory list.',
    outOfOrder:
      'They are not first on the mandatory list, so this is logged as out of order.',
    result: '{{name}} is ordered in',
  },
  reasonHint: 'Approvers can read it in the shift’s history.',
  filled: '{{name}} works this shift.',
  nextPart: 'Fill the next part',
  acknowledgement: {
    request:
      'You are ordered in for this shift. Confirm that you have seen it.',
    action: 'Acknowledge',
    result: 'Acknowledged',
    pending: '{{name}} is ordered in and has not acknowledged it yet.',
    done: 'Ordered in. Acknowledged {{time}}.',
  },
  award: {
    title: 'Ranking at the award',
    awarded: 'Awarded to {{name}}',
    volunteer: '{{name}} volunteered',
    mandatory: '{{name}} was ordered in',
    approver: 'Decided by {{name}}',
    inOrder: 'In order',
    outOfOrder: 'Out of order',
    chosen: 'Chosen',
    hadBid: 'Had bid',
    hadConflict: 'Unavailable',
    omitted_one: '{{count}} more member was eligible.',
    omitted_other: '{{count}} more members were eligible.',
  },
  split: {
    title: 'Split shift',
    action: 'Split',
    partCount: 'Number of parts',
    part: 'Part {{number}}',
    partStart: 'Part {{number}} starts',
    partDate: 'Day of part {{number}}',
    preview: 'After the split',
    submit: 'Split into {{count}} parts',
    assigneeKept: '{{name}} keeps every part until it is changed.',
    bidsClosed_one: 'Its bid will be closed. The bidder can bid on each part.',
    bidsClosed_other:
      'Its {{count}} bids will be closed. The bidders can bid on each part.',
    result: 'Split into {{count}} parts',
  },
  errors: {
    invalid_split:
      'Each part must start after the one before it, and before the shift ends.',
    shift_not_splittable:
      'Only a published or open shift that has not ended can be split.',
    shift_not_mandatory: 'This shift needs no acknowledgement.',
  },
};
