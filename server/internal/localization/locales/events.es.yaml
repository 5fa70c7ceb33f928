notification:
  event_created:
    title: Nuevo evento
    body: '{{.Title}}: {{.Start}}.'
  event_changed:
    title: Evento actualizado
    body: '{{.Title}}: {{.Start}}.'
  event_cancelled:
    title: Evento cancelado
    body: '{{.Title}}, del {{.Start}}, no se realizará.'
  event_removed:
    title: Se quitó un evento de tu horario
    body: '{{.Title}}, del {{.Start}}, ya no incluye a tu unidad.'
