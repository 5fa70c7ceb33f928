notification:
  swap_created:
    title: Oferta de intercambio
    body: '{{.MemberName}} te ofrece el {{.Start}} en {{.UnitName}} por uno de tus turnos.'
  swap_accepted:
    title: Intercambio por aprobar
    body: 'Alguien aceptó intercambiar con {{.MemberName}} el turno del {{.Start}} en {{.UnitName}}.'
  swap_approved:
    title: Intercambio aprobado
    body: 'Se aprobó el intercambio del {{.Start}} en {{.UnitName}}. Tu horario ya está actualizado.'
  swap_declined:
    title: Intercambio rechazado
    body: 'Se rechazó el intercambio del {{.Start}} en {{.UnitName}}. Conservas tu turno.'
  swap_denied:
    title: Intercambio denegado
    body: 'Se denegó el intercambio del {{.Start}} en {{.UnitName}}. Conservas tu turno.'
  swap_cancelled:
    title: Intercambio cancelado
    body: 'Se canceló el intercambio del {{.Start}} en {{.UnitName}}.'
  swap_expired:
    title: Intercambio vencido
    body: 'El intercambio del {{.Start}} en {{.UnitName}} no se decidió a tiempo. Conservas tu turno.'
  cover_created:
    title: ¿Puedes cubrir un turno?
    body: '{{.MemberName}} necesita un reemplazo el {{.Start}} en {{.UnitName}}.'
  cover_accepted:
    title: Reemplazo por aprobar
    body: 'Alguien aceptó reemplazar a {{.MemberName}} el {{.Start}} en {{.UnitName}}.'
  cover_approved:
    title: Reemplazo aprobado
    body: 'Se aprobó el reemplazo del {{.Start}} en {{.UnitName}}. Tu horario ya está actualizado.'
  cover_declined:
    title: Reemplazo rechazado
    body: '{{.MemberName}} conserva el turno del {{.Start}} en {{.UnitName}}.'
  cover_denied:
    title: Reemplazo denegado
    body: '{{.MemberName}} conserva el turno del {{.Start}} en {{.UnitName}}.'
  cover_cancelled:
    title: Solicitud de reemplazo cancelada
    body: 'Ya no habrá reemplazo de {{.MemberName}} el {{.Start}} en {{.UnitName}}.'
  cover_expired:
    title: Solicitud de reemplazo vencida
    body: 'No se decidió a tiempo, así que {{.MemberName}} conserva el turno del {{.Start}} en {{.UnitName}}.'
