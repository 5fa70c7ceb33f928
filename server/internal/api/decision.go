package api

import "strings"

// GetReason returns the trimmed reason of an optional request body, or "" when there is none.
func (d *Decision) GetReason() string {
	if d == nil || d.Reason == nil {
		return ""
	}
	return strings.TrimSpace(*d.Reason)
}
