notification:
  bid_awarded:
    title: El turno es tuyo
    body: '{{.Start}} en {{.UnitName}}, como {{.PositionName}}.'
  bidding_closed:
    title: Se cerraron las postulaciones
    body: 'Ya puedes cubrir el turno de {{.PositionName}} del {{.Start}} en {{.UnitName}}.'
  bidding_closed_summary:
    title: Se cerraron las postulaciones
    body:
      one: 'Ya puedes cubrir {{.Count}} turno vacante.'
      other: 'Ya puedes cubrir {{.Count}} turnos vacantes.'
  mandatory_assignment:
    title: Tienes un turno obligatorio
    body: '{{.Start}} en {{.UnitName}}, como {{.PositionName}}. Abre el turno para confirmar que lo recibiste.'
