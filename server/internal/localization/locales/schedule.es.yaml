notification:
  shift_published:
    title: Nuevo turno
    body: '{{.Start}} en {{.UnitName}}, como {{.PositionName}}.'
  shift_changed:
    title: Tu turno cambió
    body: 'Ahora es el {{.Start}} en {{.UnitName}}, como {{.PositionName}}.'
  shift_removed:
    title: Se quitó un turno de tu horario
    body: 'Ya no trabajas el {{.Start}} en {{.UnitName}}.'
  schedule_changed:
    title: Tu horario se actualizó
    body:
      one: 'Se agregó, cambió o quitó {{.Count}} turno.'
      other: 'Se agregaron, cambiaron o quitaron {{.Count}} turnos.'
  shift_opened:
    title: Turno vacante
    body: '{{.UnitName}} necesita {{.PositionName}} el {{.Start}}.'
  shifts_opened:
    title: Nuevos turnos vacantes
    body:
      one: 'Puedes postularte a {{.Count}} turno nuevo.'
      other: 'Puedes postularte a {{.Count}} turnos nuevos.'
  bid_rejected:
    title: Tu postulación no fue elegida
    body: '{{.Start}} en {{.UnitName}}.'
  bid_shift_changed:
    title: Cambió un turno al que te postulaste
    body: 'Se cerró tu postulación para el {{.Start}} en {{.UnitName}}.'
  swap_shift_changed:
    title: Solicitud cancelada
    body: 'El turno del {{.Start}} en {{.UnitName}} cambió, así que se canceló su intercambio o reemplazo.'
