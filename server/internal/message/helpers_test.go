package message_test

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

var (
	everyone   = api.Audience{All: new(true)}
	pdfContent = []byte("%PDF-1.4\nchecklist\n%%EOF\n")
)

func buildUnitAudience(unit api.Unit) api.Audience {
	return api.Audience{UnitIDs: &[]uuid.UUID{unit.ID}}
}

func buildMemberAudience(members ...*testserver.Client) api.Audience {
	return api.Audience{MemberIDs: new(lo.Map(members, func(member *testserver.Client, _ int) uuid.UUID { return member.ID }))}
}

func buildInput(audience api.Audience, attachmentIDs ...uuid.UUID) api.MessageInput {
	return api.MessageInput{Audience: audience, Subject: "Bridge closed", Body: "Use Mill Road.", AttachmentIDs: lo.EmptyableToPtr(attachmentIDs)}
}

func sendMessage(server *testserver.Server, audience api.Audience, attachmentIDs ...uuid.UUID) api.Message {
	return testserver.Decode[api.Message](server.Admin.Post("/messages", buildInput(audience, attachmentIDs...)))
}

func listMessages(member *testserver.Client) []api.Message {
	return testserver.Decode[api.MessageList](member.Get("/messages")).Items
}

func listIDs(messages []api.Message) []uuid.UUID {
	return lo.Map(messages, func(message api.Message, _ int) uuid.UUID { return message.ID })
}

func getMessage(member *testserver.Client, message api.Message) api.Message {
	return testserver.Decode[api.Message](member.Get("/messages/%s", message.ID))
}

func markRead(member *testserver.Client, message api.Message) api.Message {
	return testserver.Decode[api.Message](member.PostAction("/messages/%s/read", message.ID))
}

func countUnread(member *testserver.Client) int {
	return testserver.Decode[api.MessageCount](member.Get("/messages/unread-count")).Count
}

// createOutsider adds a member with the given role who is in no unit.
func createOutsider(server *testserver.Server, role api.Role) *testserver.Client {
	return server.CreateMember("Theo Marsh", func(input *api.MemberInput) { input.Role, input.UnitIDs = &role, &[]uuid.UUID{} })
}

func uploadFile(member *testserver.Client, fileName string, content []byte) *testserver.Response {
	return member.UploadFile("/attachments", "temporary-copy", content, map[string]string{"fileName": fileName})
}

func uploadPDF(member *testserver.Client) api.Attachment {
	return testserver.Decode[api.Attachment](uploadFile(member, "Checklist.pdf", pdfContent))
}
