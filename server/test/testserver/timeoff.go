package testserver

import (
	"fmt"

	"turnout/server/internal/api"
	"turnout/server/internal/orgtime"
)

// AdjustBalance adds amount to what member has available of ptoType.
func (o *Organization) AdjustBalance(member *Client, ptoType api.PtoType, amount float64) {
	input := api.PtoAdjustmentInput{PtoTypeID: ptoType.ID, Amount: amount, Reason: "Opening balance"}
	o.Admin.Post("/members/"+member.ID.String()+"/pto-adjustments", input).RequireSuccess()
}

// CreateApprovedDayOff gives member a full day off, of a new PTO type.
func (o *Organization) CreateApprovedDayOff(member *Client, date orgtime.Date) api.TimeOffRequest {
	ptoType := o.CreatePtoType(fmt.Sprintf("Day off %s %s", member.DisplayName, date), api.PtoUnitDays)
	o.AdjustBalance(member, ptoType, 1)
	request := Decode[api.TimeOffRequest](member.Post("/timeoff", api.TimeOffInput{PtoTypeID: ptoType.ID, StartDate: date, EndDate: date}))
	return Decode[api.TimeOffRequest](o.Admin.PostAction("/timeoff/%s/approve", request.ID))
}
