// Package access_test checks every operation of openapi.yaml against one table of valid requests and their allowed callers.
// A new operation needs a row in a table_*_test.go file, and createOrganization must store the records that the row refers to.
package access_test

import (
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

// newRecordID is the client-generated id of every create in the table.
const newRecordID = "7b0c1f52-9d3e-4a68-8c41-5e2f6a7d9b10"

type caller string

const (
	nobody                    caller = "nobody"
	nonMember                 caller = "non-member"
	deactivatedMember         caller = "deactivated member"
	deactivatedWithNewSession caller = "deactivated member with a new session"
	worker                    caller = "worker"
	colleague                 caller = "another worker of the unit"
	otherSupervisor           caller = "supervisor of another unit"
	supervisor                caller = "supervisor of the unit"
	admin                     caller = "admin"
	foreignAdmin              caller = "admin of another organization"
)

var (
	onlyWorker         = []caller{worker}
	onlyAdmin          = []caller{admin}
	workerAndAdmin     = []caller{worker, admin}
	unitApprovers      = []caller{supervisor, admin}
	allApprovers       = []caller{supervisor, otherSupervisor, admin}
	workerAndApprovers = []caller{worker, supervisor, admin}
	unitAndAdmin       = []caller{worker, colleague, supervisor, admin}
	members            = []caller{worker, colleague, otherSupervisor, supervisor, admin}
	everyone           = slices.Concat([]caller{nobody, nonMember, deactivatedMember, deactivatedWithNewSession, foreignAdmin}, members)
)

// row is a valid request and who may send it. An operation has several rows when its parameters change who may.
type row struct {
	// route is the method and the path as openapi.yaml writes it.
	route string
	// allowed are the callers who succeed. A test that needs only one uses the first.
	allowed []caller
	// params holds the path and query parameters.
	params JSON
	body   JSON
	// isHidden is true when the other members get 404 instead of 403.
	isHidden bool
	// writesOnRepeat is true when each call must issue or revoke credentials again.
	writesOnRepeat bool
	// index identifies the same row in another organization's table.
	index int
}

func buildRows(o *organization) []row {
	rows := slices.Concat(
		buildSignInRows(o), buildOrganizationRows(o), buildMemberRows(o),
		buildShiftRows(o), buildVacancyRows(o), buildCoverageRows(o),
		buildBidRows(o), buildSwapRows(o), buildInboxRows(o),
		buildTimeOffRows(o), buildAccrualRows(o), buildPunchRows(o),
		buildMessageRows(o), buildEventRows(o), buildNotificationRows(o),
		buildRotationRows(o), buildAuditRows(o), buildImportRows(o), buildPayrollRows(o),
	)
	for index := range rows {
		rows[index].index = index
	}
	return rows
}

func (r row) getOperation() *openapi3.Operation { return getOperations()[r.route] }

func (r row) isSocket() bool {
	return r.getOperation().Responses.Status(http.StatusSwitchingProtocols) != nil
}

func (r row) requiresSession() bool { return !slices.Contains(r.allowed, nobody) }

func (r row) isWrite() bool { return !strings.HasPrefix(r.route, http.MethodGet) }

func (r row) hasBody() bool { return r.getOperation().RequestBody != nil }

func (r row) hasClientID() bool { return strings.Contains(r.buildRequest().String(), newRecordID) }
