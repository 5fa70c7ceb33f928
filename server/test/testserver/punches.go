package testserver

import (
	"github.com/google/uuid"

	"turnout/server/internal/api"
)

// BuildPunchInput describes a new punch at a ParseTime time.
func BuildPunchInput(kind api.PunchKind, deviceTime string) api.PunchInput {
	return api.PunchInput{ClientID: uuid.New(), Kind: kind, DeviceTime: ParseTime(deviceTime)}
}

// CreatePunch records a punch.
func (c *Client) CreatePunch(input api.PunchInput) api.Punch {
	return Decode[api.Punch](c.Post("/punches", input))
}

// ClockIn records an "in" at a ParseTime time.
func (c *Client) ClockIn(deviceTime string) api.Punch {
	return c.CreatePunch(BuildPunchInput(api.PunchKindIn, deviceTime))
}

// ClockOut records an "out" at a ParseTime time.
func (c *Client) ClockOut(deviceTime string) api.Punch {
	return c.CreatePunch(BuildPunchInput(api.PunchKindOut, deviceTime))
}

// ReportOut records an "out" that the member enters afterwards.
func (c *Client) ReportOut(deviceTime string) api.Punch {
	input := BuildPunchInput(api.PunchKindOut, deviceTime)
	input.IsReported = new(true)
	return c.CreatePunch(input)
}

// CreatePair records an "in" and an "out", and returns the "in".
func (c *Client) CreatePair(inTime, outTime string) api.Punch {
	inPunch := c.ClockIn(inTime)
	c.ClockOut(outTime)
	return inPunch
}
