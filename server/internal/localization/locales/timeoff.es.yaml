notification:
  time_off_requested:
    title: Tiempo libre por aprobar
    body: '{{.MemberName}} pidió tiempo libre: {{.StartDate}}{{if ne .StartDate .EndDate}} – {{.EndDate}}{{end}}.'
  time_off_approved:
    title: Tiempo libre aprobado
    body: 'Se aprobó tu tiempo libre: {{.StartDate}}{{if ne .StartDate .EndDate}} – {{.EndDate}}{{end}}.'
  time_off_denied:
    title: Tiempo libre denegado
    body: 'Se denegó tu solicitud: {{.StartDate}}{{if ne .StartDate .EndDate}} – {{.EndDate}}{{end}}.'
  time_off_cancelled:
    title: Tiempo libre cancelado
    body: 'Se canceló tu tiempo libre: {{.StartDate}}{{if ne .StartDate .EndDate}} – {{.EndDate}}{{end}}. Revisa tu horario.'
  time_off_withdrawn:
    title: Tiempo libre cancelado
    body: '{{.MemberName}} canceló su tiempo libre: {{.StartDate}}{{if ne .StartDate .EndDate}} – {{.EndDate}}{{end}}.'
  time_off_recorded:
    title: Ausencia registrada
    body: 'Se registró tu ausencia: {{.StartDate}}{{if ne .StartDate .EndDate}} – {{.EndDate}}{{end}}.'
