calendar:
  shift: '{{.PositionName}} shift, {{.UnitName}}'
  time_off: Time off
