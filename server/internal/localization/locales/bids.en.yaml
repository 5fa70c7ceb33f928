notification:
  bid_awarded:
    title: You got the shift
    body: '{{.Start}} at {{.UnitName}}, as {{.PositionName}}.'
  bidding_closed:
    title: Bidding has closed
    body: 'The {{.PositionName}} shift on {{.Start}} at {{.UnitName}} is ready to be filled.'
  bidding_closed_summary:
    title: Bidding has closed
    body:
      one: '{{.Count}} open shift is ready to be filled.'
      other: '{{.Count}} open shifts are ready to be filled.'
  mandatory_assignment:
    title: You are ordered in
    body: '{{.Start}} at {{.UnitName}}, as {{.PositionName}}. Open the shift to acknowledge it.'
