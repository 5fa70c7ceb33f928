package access_test

import (
	"net/url"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"golang.org/x/crypto/bcrypt"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
	"turnout/server/test/testserver"
)

const (
	signInCode = "73915824"
	// The example pair of RFC 7636, appendix B.
	codeVerifier  = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
	codeChallenge = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
	redirectURI   = "turnout://auth"
	pdfContent    = "%PDF-1.7\n" + privateAttachmentText
)

// organization has a record in every state that a row of the table needs. Personal records are the worker's.
type organization struct {
	*testserver.Organization
	server  *testserver.Server
	clients map[caller]*testserver.Client
	// counterpart is the other party of the worker's swaps, and is not a caller.
	counterpart *testserver.Client
	rows        []row
	// identifiers are the id of every stored row, and the code, which is a part of each member's name.
	identifiers []string

	rotationRecords
	payrollRecords
	workerID, otherUnitID, ptoTypeID                        uuid.UUID
	unusedUnitID, unusedPositionID, unusedPtoTypeID         uuid.UUID
	shiftID, counterpartShiftID, mandatoryShiftID           uuid.UUID
	openShiftID, shiftWithoutBidsID, vacatedShiftID         uuid.UUID
	draftID, bidID, requirementID                           uuid.UUID
	sentSwapID, receivedSwapID, acceptedSwapID, openOfferID uuid.UUID
	pendingTimeOffID, approvedTimeOffID, accrualPolicyID    uuid.UUID
	punchID, correctionID                                   uuid.UUID
	messageID, broadcastID, attachmentID, unusedUploadID    uuid.UUID
	eventID, notificationID, challengeID                    uuid.UUID
	feedID, feedSecret, redirectToken                       string
}

func createOrganization(server *testserver.Server, code string) *organization {
	o := &organization{Organization: server.CreateOrganization(code), server: server}
	o.createCatalogs()
	o.createCallers()
	o.createCredentials()
	o.createShifts()
	o.createSwaps()
	o.createTimeOff()
	o.createPunches()
	o.createMessages()
	o.createRotations()
	o.createPayroll()
	return o
}

func decodeID(response *testserver.Response) uuid.UUID {
	return testserver.Decode[struct{ ID uuid.UUID }](response).ID
}

func (o *organization) createCatalogs() {
	o.otherUnitID, o.unusedUnitID = o.CreateUnit("Station 2").ID, o.CreateUnit("Station 3").ID
	o.unusedPositionID = o.CreatePosition("Dispatcher").ID
	o.ptoTypeID, o.unusedPtoTypeID = o.CreatePtoType("Sick", api.PtoUnitHours).ID, o.CreatePtoType("Personal", api.PtoUnitDays).ID
}

func (o *organization) createCallers() {
	o.counterpart = o.CreateMember("Counterpart " + o.Code)
	o.clients = map[caller]*testserver.Client{
		nobody:            o.server.NewClientWithToken(""),
		nonMember:         o.SignIn("visitor@example.org"),
		deactivatedMember: o.CreateMember("Former admin "+o.Code, func(input *api.MemberInput) { input.Role = new(api.RoleAdmin) }),
		worker: o.CreateMember("Worker "+o.Code, func(input *api.MemberInput) {
			input.Email, input.Phone, input.EmployeeNumber = privateEmail, new(privatePhone), new(privateEmployeeNumber)
		}),
		colleague:       o.CreateMember("Colleague " + o.Code),
		otherSupervisor: o.CreateSupervisor("Other supervisor "+o.Code, api.Unit{ID: o.otherUnitID}),
		supervisor:      o.CreateSupervisor("Supervisor "+o.Code, o.Unit),
		admin:           o.Admin,
	}
	o.workerID = o.clients[worker].ID
	o.Admin.Patch("/members/"+o.Admin.ID.String(), JSON{"positionIds": []any{o.Position.ID}}).RequireSuccess()
	o.Admin.Patch("/members/"+o.clients[deactivatedMember].ID.String(), JSON{"active": false}).RequireSuccess()
	o.clients[deactivatedWithNewSession] = o.SignIn(*o.clients[deactivatedMember].Email)
}

func (o *organization) createCredentials() {
	o.challengeID = o.insertChallenge()
	verification := api.SignInVerification{ChallengeID: o.insertChallenge(), Code: signInCode}
	redirect := testserver.Decode[api.SignInRedirect](o.clients[nobody].Post("/auth/verify", verification))
	o.redirectToken = lo.Must(url.Parse(redirect.RedirectURL)).Query().Get("token")

	feed := testserver.Decode[api.CalendarFeedAddress](o.clients[worker].PostAction("/calendar-subscription"))
	segments := strings.Split(strings.TrimPrefix(feed.URL, o.server.URL+"/calendar/"), "/")
	o.feedID, o.feedSecret = segments[0], segments[1]

	o.clients[worker].Post("/push-tokens", JSON{"token": privatePushToken + o.workerID.String(), "platform": "ios"}).RequireSuccess()
}

// insertChallenge stores signInCode at the lowest bcrypt cost, because the default is slow under the race detector.
func (o *organization) insertChallenge() uuid.UUID {
	challenge := model.SignInChallenge{
		ID:               uuid.New(),
		OrganizationCode: o.Code,
		Email:            privateEmail,
		CodeHash:         lo.Must(bcrypt.GenerateFromPassword([]byte(signInCode), bcrypt.MinCost)),
		PKCEChallenge:    codeChallenge,
		RedirectURI:      redirectURI,
		CreatedAt:        o.server.Clock.Now(),
	}
	lo.Must0(o.server.App.Store.DB.Create(&challenge).Error)
	return challenge.ID
}
