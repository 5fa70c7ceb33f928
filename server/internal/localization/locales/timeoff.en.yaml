notification:
  time_off_requested:
    title: Time off to approve
    body: '{{.MemberName}} asked for time off: {{.StartDate}}{{if ne .StartDate .EndDate}} – {{.EndDate}}{{end}}.'
  time_off_approved:
    title: Time off approved
    body: 'Your time off is approved: {{.StartDate}}{{if ne .StartDate .EndDate}} – {{.EndDate}}{{end}}.'
  time_off_denied:
    title: Time off denied
    body: 'Your request was denied: {{.StartDate}}{{if ne .StartDate .EndDate}} – {{.EndDate}}{{end}}.'
  time_off_cancelled:
    title: Time off cancelled
    body: 'Your time off was cancelled: {{.StartDate}}{{if ne .StartDate .EndDate}} – {{.EndDate}}{{end}}. Check your schedule.'
  time_off_withdrawn:
    title: Time off cancelled
    body: '{{.MemberName}} cancelled their time off: {{.StartDate}}{{if ne .StartDate .EndDate}} – {{.EndDate}}{{end}}.'
  time_off_recorded:
    title: Absence recorded
    body: 'An absence was recorded for you: {{.StartDate}}{{if ne .StartDate .EndDate}} – {{.EndDate}}{{end}}.'
