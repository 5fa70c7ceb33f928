notification:
  event_created:
    title: New event
    body: '{{.Title}}: {{.Start}}.'
  event_changed:
    title: Event updated
    body: '{{.Title}}: {{.Start}}.'
  event_cancelled:
    title: Event cancelled
    body: '{{.Title}} on {{.Start}} will not take place.'
  event_removed:
    title: Event taken off your schedule
    body: '{{.Title}} on {{.Start}} no longer includes your unit.'
