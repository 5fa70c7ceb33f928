//go:build faults

package faults_test

import (
	"crypto/rand"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"path/filepath"
	"regexp"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/internal/clock"
	"turnout/server/internal/database"
	"turnout/server/internal/orgtime"
)

const (
	organizationCode = "PINE-HARBOR"
	initialBalance   = 9000
	// The example pair of RFC 7636, appendix B.
	codeVerifier  = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
	codeChallenge = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
)

var (
	location  = lo.Must(orgtime.LoadLocation("America/Chicago"))
	anonymous account
)

// account is a signed-in member.
type account struct {
	id    uuid.UUID
	token string
}

func (a account) buildGet(path string) request {
	return request{token: a.token, method: http.MethodGet, path: path}
}

func (a account) buildPost(path string, body any) request {
	return a.buildRequest(http.MethodPost, path, body)
}

func (a account) buildRequest(method, path string, body any) request {
	return request{token: a.token, method: method, path: path, contentType: "application/json", body: lo.Must(json.Marshal(body))}
}

// deployment is two servers with their dependencies, and an organization that was created through the API.
type deployment struct {
	t        *testing.T
	postgres *postgresCluster
	redis    *redisServer
	smtp     *smtpServer
	relay    *pushRelay
	settings map[string]string
	servers  [2]*apiServer

	organization api.Organization
	admin        account
	workerCount  int
}

func startDeployment(t *testing.T, binaryPath string, settingOverrides map[string]string) *deployment {
	d := &deployment{t: t, postgres: startPostgres(t), redis: startRedis(t), smtp: startSMTPServer(t), relay: startPushRelay(t)}
	d.settings = lo.Assign(map[string]string{
		"DATABASE_URL":                   d.postgres.createDatabase("turnout"),
		"REDIS_URL":                      d.redis.url,
		"JWT_SECRET":                     rand.Text() + rand.Text(),
		"ORGANIZATION_CREATOR_ALLOWLIST": "admin@example.org",
		"ATTACHMENT_DIRECTORY":           filepath.Join(t.TempDir(), "attachments"),
		"SMTP_HOST":                      loopbackHost,
		"SMTP_PORT":                      d.smtp.port,
		"SMTP_SECURITY":                  "none",
		"SMTP_FROM":                      "Turnout <turnout@example.org>",
		"PUSH_RELAY_URL":                 "http://" + formatAddress(d.relay.port) + "/api/push",
	}, settingOverrides)
	for index := range d.servers {
		d.servers[index] = startServer(t, binaryPath, d.settings)
	}
	d.createOrganization()
	return d
}

func (d *deployment) createOrganization() {
	input := buildCodeInput("admin@example.org")
	input.CreateOrganization = new(true)
	d.admin = d.signIn(input)
	d.organization = decodeBody[api.Organization](d.servers[0].requireSuccess(d.admin.buildPost("/organization/setup", api.OrganizationSetup{
		AdminName: "Grace Okafor",
		Settings:  api.OrganizationPatch{Name: new("Pine Harbor Fire Rescue"), TimeZone: new(location.String())},
		Units:     []api.UnitInput{{Name: "Station 1"}},
		Positions: []api.PositionInput{{Name: "Paramedic"}},
		PtoTypes:  []api.PtoTypeInput{{Name: "Vacation", Unit: api.PtoUnitHours}},
	})))
}

func buildCodeInput(email string) api.SignInCodeInput {
	return api.SignInCodeInput{OrganizationCode: organizationCode, Email: email, CodeChallenge: codeChallenge, State: "state", RedirectURI: "turnout://auth"}
}

// signIn takes the code from the SMTP server, and alternates between the servers as a load balancer does.
func (d *deployment) signIn(input api.SignInCodeInput) account {
	challenge := decodeBody[api.SignInChallenge](d.servers[0].requireSuccess(anonymous.buildPost("/auth/code", input)))
	code := regexp.MustCompile(`\d{8}`).FindString(d.smtp.getLatestSubject(input.Email))

	verification := api.SignInVerification{ChallengeID: challenge.ChallengeID, Code: code}
	redirect := decodeBody[api.SignInRedirect](d.servers[1].requireSuccess(anonymous.buildPost("/auth/verify", verification)))

	exchange := api.TokenExchange{Token: lo.Must(url.Parse(redirect.RedirectURL)).Query().Get("token"), CodeVerifier: codeVerifier}
	signedIn := account{token: decodeBody[api.SessionToken](d.servers[0].requireSuccess(anonymous.buildPost("/auth/token", exchange))).Token}
	signedIn.id = decodeBody[api.Member](d.servers[1].requireSuccess(signedIn.buildGet("/me"))).ID
	return signedIn
}

// createWorker enrolls and signs in a member with initialBalance and a push token.
func (d *deployment) createWorker() account {
	d.workerCount++
	server, email := d.servers[0], fmt.Sprintf("worker%d@example.org", d.workerCount)
	server.requireSuccess(d.admin.buildPost("/members", api.MemberInput{
		DisplayName: fmt.Sprintf("Worker %d", d.workerCount),
		Email:       email,
		UnitIDs:     &[]uuid.UUID{d.organization.Units[0].ID},
		PositionIDs: &[]uuid.UUID{d.organization.Positions[0].ID},
	}))
	worker := d.signIn(buildCodeInput(email))
	server.requireSuccess(worker.buildPost("/push-tokens", api.PushTokenInput{Platform: api.PushPlatformIos, Token: rand.Text()}))
	adjustment := api.PtoAdjustmentInput{PtoTypeID: d.organization.PtoTypes[0].ID, Amount: initialBalance, Reason: "Opening balance"}
	server.requireSuccess(d.admin.buildPost(fmt.Sprintf("/members/%s/pto-adjustments", worker.id), adjustment))
	return worker
}

// openStore connects the test itself to the DATABASE_URL of settings.
func openStore(t *testing.T, settings map[string]string) *database.Store {
	store, err := database.Open(settings["DATABASE_URL"], 2, clock.System{})
	require.NoError(t, err)
	t.Cleanup(func() { store.Pool.Close() })
	return store
}

func (d *deployment) waitForEmptyOutbox() {
	waitUntil(d.t, "the push outbox is empty", func() bool {
		return lo.Contains(d.servers[0].scrapeMetrics(), `turnout_outbox_rows{outbox="push"} 0`)
	})
}

// requirePushDelivery sends recipient a message and waits for a push to reach the relay.
func (d *deployment) requirePushDelivery(recipient account) {
	previousCount := d.relay.pushCount.Load()
	d.servers[0].requireSuccess(d.admin.buildPost("/messages", buildMessageInput(recipient)))
	waitUntil(d.t, "the relay receives a push", func() bool { return d.relay.pushCount.Load() > previousCount })
}

func buildMessageInput(recipient account) api.MessageInput {
	return api.MessageInput{Audience: api.Audience{MemberIDs: &[]uuid.UUID{recipient.id}}, Subject: "Bridge closed", Body: "Use Mill Road."}
}
