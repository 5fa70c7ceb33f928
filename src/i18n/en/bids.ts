export const bids = {
  filters: { my_positions: 'For me', my_bids: 'My bids', all: 'All' },
  counts: {
    my_positions_one: '{{total}} shift matches your positions',
    my_positions_other: '{{total}} shifts match your positions',
    my_bids_one: '{{total}} bid awaits a decision',
    my_bids_other: '{{total}} bids await a decision',
    all_one: '{{total}} shift needs someone',
    all_other: '{{total}} shifts need someone',
  },
  empty: {
    my_positions: {
      title: 'No open shifts for you',
      message: 'Shifts in your positions appear here as soon as they open.',
    },
    my_bids: {
      title: 'No pending bids',
      message: 'Your decided bids are under Requests.',
    },
    all: {
      title: 'No open shifts',
      message: 'Shifts that need someone appear here.',
    },
  },
  showAll: 'See all open shifts',
  post: 'Post open shift',
  bid: 'Bid',
  noBids: 'No bids yet',
  bidCount_one: '{{count}} bid',
  bidCount_other: '{{count}} bids',
  onlyOwnBid: 'Only you so far',
  ownAndOtherBids_one: 'You and {{count}} other',
  ownAndOtherBids_other: 'You and {{count}} others',
  ownRank: 'You rank {{rank}} of {{total}}',
  rank: 'Ranks {{rank}} of {{total}}',
  rankLabel: 'Rank {{rank}}',
  closesIn: 'Closes in {{duration}}',
  closesAt: 'Closes {{time}}',
  closed: 'Closed',
  openUntilFilled: 'Open until filled',
  reviewBids: 'Review bids',
  sheet: {
    title: 'Bid on this shift',
    notePlaceholder: 'Anything the approver should know',
    noteHint: 'Only approvers see your name and note.',
    submit: 'Place bid',
  },
  placed: 'Bid placed',
  results: {
    award: 'Awarded to {{name}}',
    reject: 'Bid rejected',
    withdraw: 'Bid withdrawn',
  },
  consequences: {
    reject: '{{name}} will be told, and the shift stays open.',
    withdraw: 'You can bid again while bidding is open.',
  },
  ownBid: 'Your bid',
  placedAgo: 'Bid {{elapsed}}',
  awardTitle: 'Award to {{name}}?',
  awardMessage: 'The other bidders will be told that they were not selected.',
  review: {
    title: 'Bids',
    emptyTitle: 'No bids to review',
    showCandidates: 'See everyone eligible',
    emptyMessage: 'New bids appear here, in rank order.',
  },
  criteria: {
    seniority: 'Ranked by seniority',
    fewest_extra_hours: 'Ranked by fewest extra hours',
    longest_since_award: 'Ranked by longest since an award',
    longest_since_mandatory: 'Longest since ordered in, then least senior',
  },
  reasons: {
    noHireDate: 'No hire date on file',
    extraHours: '{{duration}} extra this year',
    lastAward: 'Last award {{date}}',
    noAward: 'No award yet',
    lastMandatory: 'Last ordered in {{date}}',
    noMandatory: 'Never ordered in',
    bid_time: 'Tie: earlier bid first',
    name: 'Tie: alphabetical',
  },
  policy: {
    title: 'Bid ranking',
    introduction:
      'Choose who comes first when several members want the same open shift.',
    seniority: {
      title: 'Seniority',
      description: 'The earliest hire date comes first.',
    },
    fewest_extra_hours: {
      title: 'Fewest extra hours',
      description:
        'Evens out overtime across the calendar year. Swaps and covers add none.',
    },
    longest_since_award: {
      title: 'Longest since an award',
      description: 'Members take turns. An award moves them to the end.',
    },
    ties: 'Ties go to the earlier hire date, then the earlier bid.',
    outOfOrder:
      'An approver who passes over a higher-ranked bidder is asked for a reason.',
    mandatory:
      'Ordering in has its own list: longest since last ordered in, then least senior.',
  },
  errors: {
    already_bid: 'You already bid on this shift.',
    bidding_closed: 'Bidding has closed.',
    bid_not_pending: 'This bid was already decided or withdrawn.',
    shift_not_open: 'This shift is no longer open.',
    shift_ended: 'This shift has ended.',
  },
};
