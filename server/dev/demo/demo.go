// Package demo loads an invented fire and rescue department through the services, dated from today.
package demo

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/app"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/httpapi"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/test/fake"
)

const (
	organizationCode      = "PINE-HARBOR"
	emptyOrganizationCode = "CEDAR-FALLS"

	workerName                 = "Dana Whitlock"
	supervisorName             = "Omar Reyes"
	adminName                  = "Grace Okafor"
	emptyOrganizationAdminName = "Sam Rivera"
)

var location = lo.Must(orgtime.LoadLocation("America/Chicago"))

// Account is a test login.
type Account struct {
	Label            string `json:"label"`
	OrganizationCode string `json:"organizationCode"`
	Email            string `json:"email"`
}

// Accounts are the logins that the dev app offers.
var Accounts = []Account{
	{"Worker", organizationCode, buildEmail(workerName)},
	{"Supervisor", organizationCode, buildEmail(supervisorName)},
	{"Admin", organizationCode, buildEmail(adminName)},
	{"New organization", emptyOrganizationCode, buildEmail(emptyOrganizationAdminName)},
}

// loader holds what the demo's steps share. A step panics, through lo.Must, when a service refuses it.
type loader struct {
	httpapi.Services
	ctx   context.Context
	store *database.Store
	clock *fake.Clock
	now   time.Time
	today orgtime.Date

	// These maps are keyed by name.
	unitIDs, positionIDs, ptoTypeIDs, memberIDs map[string]uuid.UUID
}

// LoadOnce loads the demo unless the database has it. It moves clock to date the records.
func LoadOnce(ctx context.Context, server *app.App, clock *fake.Clock) error {
	existing, err := database.FindFirst[model.Organization](server.Store.DB.Where("code = ?", organizationCode))
	if err != nil || existing != nil {
		return err
	}
	fmt.Println("Loading the demo data...")
	now := clock.Now()
	l := &loader{Services: server.Services, ctx: context.WithoutCancel(ctx), store: server.Store, clock: clock, now: now, today: orgtime.DateOf(now, location)}
	for _, loadStep := range []func(){
		l.loadOrganization,
		l.loadMembers,
		l.loadRotations,
		l.loadStaffingRequirements,
		l.loadDrafts,
		l.loadTimeOff,
		l.loadBids,
		l.loadSwaps,
		l.loadPunches,
		l.loadPayroll,
		l.loadMessages,
		l.loadNotifications,
	} {
		clock.RunFrom(now)
		loadStep()
	}
	_, err = l.Auth.CreateOrganization(l.ctx, emptyOrganizationCode, buildEmail(emptyOrganizationAdminName))
	return err
}

// getActor returns the member with the given name as an actor.
func (l *loader) getActor(name string) authorization.Actor {
	session := lo.Must(l.Auth.CreateSession(l.ctx, organizationCode, buildEmail(name)))
	return lo.Must(l.Auth.Authenticate(l.ctx, session.Token))
}

// getInstant returns a wall-clock time dayOffset days from today.
func (l *loader) getInstant(dayOffset int, timeOfDay orgtime.TimeOfDay) time.Time {
	return l.today.AddDays(dayOffset).At(timeOfDay, location)
}

// getShift returns the member's published shift that starts dayOffset days from today.
func (l *loader) getShift(name string, dayOffset int) model.Shift {
	var shift model.Shift
	lo.Must0(l.store.DB.Where("assignee_id = ? AND status = 'published' AND start_at >= ? AND start_at < ?",
		l.memberIDs[name], l.getInstant(dayOffset, orgtime.Midnight), l.getInstant(dayOffset+1, orgtime.Midnight)).Take(&shift).Error)
	return shift
}
