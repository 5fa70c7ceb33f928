notification:
  correction_requested:
    title: Timecard correction to review
    body: '{{.MemberName}} asked to correct {{.StartDate}}.'
  punch_reported:
    title: Clock-out to review
    body: '{{.MemberName}} reported a clock-out time for {{.StartDate}}.'
  correction_approved:
    title: Correction approved
    body: 'Your timecard for {{.StartDate}} is up to date.'
  correction_denied:
    title: Correction denied
    body: 'Your timecard for {{.StartDate}} stays as it was.'
  correction_applied:
    title: Your timecard was corrected
    body: 'See what changed on {{.StartDate}}.'
