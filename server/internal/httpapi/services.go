package httpapi

import (
	"turnout/server/internal/accrual"
	"turnout/server/internal/auditlog"
	"turnout/server/internal/auth"
	"turnout/server/internal/bid"
	"turnout/server/internal/calendar"
	"turnout/server/internal/coverage"
	"turnout/server/internal/event"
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

// Services are the features that the handlers call.
type Services struct {
	Accrual      *accrual.Service
	AuditLog     *auditlog.Service
	Auth         *auth.Service
	Bid          *bid.Service
	Calendar     *calendar.Service
	Coverage     *coverage.Service
	Event        *event.Service
	Importer     *importer.Service
	Inbox        *inbox.Service
	Member       *member.Service
	Message      *message.Service
	Notification *notification.Service
	Organization *organization.Service
	Payroll      *payroll.Service
	Punch        *punch.Service
	Rotation     *rotation.Service
	Shift        *shift.Service
	Swap         *swap.Service
	TimeOff      *timeoff.Service
	Vacancy      *vacancy.Service
}
