notification:
  swap_created:
    title: Swap offer
    body: '{{.MemberName}} offers you {{.Start}} at {{.UnitName}} for one of your shifts.'
  swap_accepted:
    title: Swap to approve
    body: 'A colleague agreed to swap with {{.MemberName}} for {{.Start}} at {{.UnitName}}.'
  swap_approved:
    title: Swap approved
    body: 'The swap for {{.Start}} at {{.UnitName}} is approved. Your schedule is updated.'
  swap_declined:
    title: Swap declined
    body: 'The swap for {{.Start}} at {{.UnitName}} was declined. You keep your shift.'
  swap_denied:
    title: Swap denied
    body: 'The swap for {{.Start}} at {{.UnitName}} was denied. You keep your shift.'
  swap_cancelled:
    title: Swap cancelled
    body: 'The swap for {{.Start}} at {{.UnitName}} was cancelled.'
  swap_expired:
    title: Swap expired
    body: 'The swap for {{.Start}} at {{.UnitName}} was not decided in time. You keep your shift.'
  cover_created:
    title: Can you cover a shift?
    body: '{{.MemberName}} needs cover on {{.Start}} at {{.UnitName}}.'
  cover_accepted:
    title: Cover to approve
    body: 'A colleague agreed to cover for {{.MemberName}} on {{.Start}} at {{.UnitName}}.'
  cover_approved:
    title: Cover approved
    body: 'The cover for {{.Start}} at {{.UnitName}} is approved. Your schedule is updated.'
  cover_declined:
    title: Cover declined
    body: '{{.MemberName}} still works {{.Start}} at {{.UnitName}}.'
  cover_denied:
    title: Cover denied
    body: '{{.MemberName}} still works {{.Start}} at {{.UnitName}}.'
  cover_cancelled:
    title: Cover request cancelled
    body: 'The cover for {{.MemberName}} on {{.Start}} at {{.UnitName}} will not go ahead.'
  cover_expired:
    title: Cover request expired
    body: 'It was not decided in time, so {{.Start}} at {{.UnitName}} stays with {{.MemberName}}.'
