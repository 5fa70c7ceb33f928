package member_test

import (
	"context"
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"turnout/server/internal/api"
	"turnout/server/internal/mail"
	"turnout/server/internal/member"
	"turnout/server/test/testserver"
)

type failingMailer struct{ err error }

func (m failingMailer) Send(context.Context, mail.Message) error { return m.err }

func requestInvitation(input *api.MemberInput) { input.SendInvitation = new(true) }

// drainOutbox returns every mail that has been sent so far.
func drainOutbox(t *testing.T, server *testserver.Server) []mail.Message {
	require.NoError(t, server.App.Services.Member.SendInvitations(t.Context()))
	return server.Mailer.ListMessages()
}

func TestSendInvitations_MailsOrganizationCodeToInvitedMemberOnly(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock", requestInvitation)
	server.CreateMember("Theo Marsh")

	messages := drainOutbox(t, server)

	require.Len(t, messages, 1)
	assert.Equal(t, *dana.Email, messages[0].To)
	assert.Contains(t, messages[0].Text, "PINE-HARBOR")
}

func TestSendInvitations_SendsEachMailOnceUnderConcurrency(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for index := range 10 {
		server.CreateMember(fmt.Sprint("Recruit ", index), requestInvitation)
	}

	var group errgroup.Group
	for range 3 {
		group.Go(func() error { return server.App.Services.Member.SendInvitations(t.Context()) })
	}

	require.NoError(t, group.Wait())
	assert.Len(t, server.Mailer.ListMessages(), 10)
}

func TestSendInvitations_RetriesAfterOutage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.CreateMember("Dana Whitlock", requestInvitation)
	require.Error(t, member.NewService(server.App.Store, failingMailer{errors.New("connection refused")}).SendInvitations(t.Context()))

	server.AdvanceClock(5 * time.Minute)

	assert.Len(t, drainOutbox(t, server), 1)
}

func TestSendInvitations_DropsRejectedRecipient(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.CreateMember("Dana Whitlock", requestInvitation)
	require.NoError(t, member.NewService(server.App.Store, failingMailer{mail.ErrRecipientRejected}).SendInvitations(t.Context()))

	server.AdvanceClock(5 * time.Minute)

	assert.Empty(t, drainOutbox(t, server))
}

func TestInviteMember_MailsAtMostOnceInTenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")

	for _, expectedMailCount := range []int{1, 1, 2} {
		server.Admin.PostAction("/members/%s/invite", dana.ID).RequireSuccess()

		assert.Len(t, drainOutbox(t, server), expectedMailCount)
		server.AdvanceClock(5 * time.Minute)
	}
}
