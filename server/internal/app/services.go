package app

import (
	"turnout/server/internal/accrual"
	"turnout/server/internal/auditlog"
	"turnout/server/internal/auth"
	"turnout/server/internal/bid"
	"turnout/server/internal/calendar"
	"turnout/server/internal/config"
	"turnout/server/internal/coverage"
	"turnout/server/internal/database"
	"turnout/server/internal/event"
	"turnout/server/internal/httpapi"
	"turnout/server/internal/importer"
	"turnout/server/internal/inbox"
	"turnout/server/internal/member"
	"turnout/server/internal/message"
	"turnout/server/internal/notification"
	"turnout/server/internal/organization"
	"turnout/server/internal/payroll"
	"turnout/server/internal/punch"
	"turnout/server/internal/rotation"
	"turnout/server/internal/shift"
	"turnout/server/internal/swap"
	"turnout/server/internal/timeoff"
	"turnout/server/internal/vacancy"
)

func newServices(config config.Config, store *database.Store, dependencies Dependencies) httpapi.Services {
	return httpapi.Services{
		Accrual:      accrual.NewService(store),
		AuditLog:     auditlog.NewService(store),
		Auth:         auth.NewService(store, dependencies.Mailer, config),
		Bid:          bid.NewService(store),
		Calendar:     calendar.NewService(store, config.PublicURL),
		Coverage:     coverage.NewService(store),
		Event:        event.NewService(store),
		Importer:     importer.NewService(store),
		Inbox:        inbox.NewService(store),
		Member:       member.NewService(store, dependencies.Mailer),
		Message:      message.NewService(store, config.AttachmentDirectory),
		Notification: notification.NewService(store, dependencies.PushSender, dependencies.Logger),
		Organization: organization.NewService(store),
		Payroll:      payroll.NewService(store),
		Punch:        punch.NewService(store),
		Rotation:     rotation.NewService(store),
		Shift:        shift.NewService(store),
		Swap:         swap.NewService(store),
		TimeOff:      timeoff.NewService(store),
		Vacancy:      vacancy.NewService(store),
	}
}
