// Package clock is the source of the current time for business code.
package clock

import "time"

// Clock reports the current time.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now implements Clock.
func (System) Now() time.Time { return time.Now() }
