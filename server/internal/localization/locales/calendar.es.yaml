calendar:
  shift: 'Turno de {{.PositionName}}, {{.UnitName}}'
  time_off: Tiempo libre
