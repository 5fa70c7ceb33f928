package demo

import (
	"bytes"
	_ "embed" // For the attachment.
	"os"
	"path/filepath"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/message"
)

//go:embed winter-checklist.pdf
var winterChecklist []byte

func (l *loader) loadMessages() {
	l.loadEvents()

	everyone := api.Audience{All: new(true)}
	captains := listRosterNames(func(entry rosterEntry) bool { return entry.position == "Captain" })
	crewA := listRosterNames(func(entry rosterEntry) bool { return entry.crew == "A" })
	stationOne := listRosterNames(func(entry rosterEntry) bool { return entry.unit == "Station 1" })

	l.sendMessage(l.getInstant(-20, "09:12"), lo.Union(crewA, stationOne, captains, []string{adminName}), api.MessageInput{
		Audience: everyone,
		Subject:  "Trades and time off now go through Turnout",
		Body:     "Starting this pay period we no longer take paper trade slips or leave forms.\n\nOffer a swap from the shift itself, and ask for time off under More. Your captain approves both in the app. If a balance looks wrong, come and see me.",
	})
	l.sendMessage(l.getInstant(-6, "14:05"), stationOne, api.MessageInput{
		Audience: api.Audience{UnitIDs: &[]uuid.UUID{l.unitIDs["Station 1"]}},
		Subject:  "Medic 1 is in the shop",
		Body:     "Medic 1 needs a new transmission and will be out for about two weeks. Use the reserve unit in bay 3, and move the monitor and the narcotics safe at shift change.",
	})
	l.sendMessage(l.getInstant(-3, "10:30"), captains[1:7], api.MessageInput{
		Audience: api.Audience{MemberIDs: new(lo.Values(lo.PickByKeys(l.memberIDs, captains)))},
		Subject:  "Annual evaluations are due this month",
		Body:     "Captains, please finish your crew's evaluations by the end of the month. Sit down with each member before you sign.",
	})
	l.sendMessage(l.getInstant(-1, "11:20"), append(lo.Without(crewA, workerName), adminName), api.MessageInput{
		Audience:      everyone,
		Subject:       "Updated winter operations checklist",
		Body:          "The safety committee has revised the winter checklist. Two things are new:\n\n1. Check tire chains at every shift change.\n2. Log the temperature of the IV fluid warmer.\n\nPlease read it before your next shift.",
		AttachmentIDs: &[]uuid.UUID{l.storeAttachment(l.getActor(adminName), "Winter checklist.pdf", winterChecklist)},
	})
	l.sendMessage(l.now.Add(-2*time.Hour), captains[1:4], api.MessageInput{
		Audience: everyone,
		Subject:  "Harbor Street bridge is closed",
		Body:     "Public Works has closed the Harbor Street bridge in both directions until further notice. Respond to the marina by Mill Road, which adds about three minutes.",
	})
}

func listRosterNames(isIncluded func(rosterEntry) bool) []string {
	return lo.FilterMap(slices.Concat(stationRoster, dispatchRoster), func(entry rosterEntry, _ int) (string, bool) { return entry.name, isIncluded(entry) })
}

// sendMessage sends input from the admin at sentAt. Each of readerNames then reads it.
func (l *loader) sendMessage(sentAt time.Time, readerNames []string, input api.MessageInput) {
	const readInterval = 17 * time.Minute
	l.clock.RunFrom(sentAt)
	sent := lo.Must(l.Message.SendMessage(l.ctx, l.getActor(adminName), input))
	for _, name := range readerNames {
		l.clock.RunFrom(l.clock.Now().Add(readInterval))
		lo.Must(l.Message.MarkMessageRead(l.ctx, l.getActor(name), sent.ID))
	}
}

func (l *loader) storeAttachment(uploader authorization.Actor, fileName string, content []byte) uuid.UUID {
	return lo.Must(l.Message.StoreAttachment(l.ctx, uploader, message.Upload{
		FileName:  fileName,
		SizeBytes: int64(len(content)),
		Content:   bytes.NewReader(content),
		Save: func(filePath string) error {
			lo.Must0(os.MkdirAll(filepath.Dir(filePath), 0o750))
			return os.WriteFile(filePath, content, 0o640)
		},
	})).ID
}
