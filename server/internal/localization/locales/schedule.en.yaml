notification:
  shift_published:
    title: New shift
    body: '{{.Start}} at {{.UnitName}}, as {{.PositionName}}.'
  shift_changed:
    title: Your shift changed
    body: 'It is now {{.Start}} at {{.UnitName}}, as {{.PositionName}}.'
  shift_removed:
    title: Shift taken off your schedule
    body: 'You no longer work {{.Start}} at {{.UnitName}}.'
  schedule_changed:
    title: Your schedule was updated
    body:
      one: '{{.Count}} shift was added, changed or removed.'
      other: '{{.Count}} shifts were added, changed or removed.'
  shift_opened:
    title: Open shift
    body: '{{.UnitName}} has an open {{.PositionName}} shift on {{.Start}}.'
  shifts_opened:
    title: New open shifts
    body:
      one: 'You can bid on {{.Count}} new shift.'
      other: 'You can bid on {{.Count}} new shifts.'
  bid_rejected:
    title: Your bid was not selected
    body: '{{.Start}} at {{.UnitName}}.'
  bid_shift_changed:
    title: A shift you bid on changed
    body: 'Your bid for {{.Start}} at {{.UnitName}} is closed.'
  swap_shift_changed:
    title: Request cancelled
    body: 'The shift on {{.Start}} at {{.UnitName}} changed, so its swap or cover was cancelled.'
