package liveupdate

import (
	"errors"
	"sync"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

const maxSocketsPerMember = 10

var errTooManySockets = errors.New("member has the maximum number of sockets")

type socketsByMember map[uuid.UUID][]*socket

// registry holds this server's authenticated sockets.
type registry struct {
	mutex         sync.Mutex
	organizations map[uuid.UUID]socketsByMember
}

func newRegistry() *registry { return &registry{organizations: map[uuid.UUID]socketsByMember{}} }

func (r *registry) addSocket(member model.Member, socket *socket) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	sockets := r.organizations[member.OrganizationID]
	if sockets == nil {
		sockets = socketsByMember{}
		r.organizations[member.OrganizationID] = sockets
	}
	if len(sockets[member.ID]) >= maxSocketsPerMember {
		return errTooManySockets
	}
	sockets[member.ID] = append(sockets[member.ID], socket)
	return nil
}

func (r *registry) removeSocket(member model.Member, socket *socket) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	sockets := r.organizations[member.OrganizationID]
	sockets[member.ID] = lo.Without(sockets[member.ID], socket)
	if len(sockets[member.ID]) == 0 {
		delete(sockets, member.ID)
	}
}

func (r *registry) countSockets() int {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	socketCount := 0
	for _, sockets := range r.organizations {
		for _, memberSockets := range sockets {
			socketCount += len(memberSockets)
		}
	}
	return socketCount
}

func (r *registry) deliverUpdates(updates []database.LiveUpdate) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, update := range updates {
		sockets := r.organizations[update.OrganizationID]
		memberIDs := update.MemberIDs
		if len(memberIDs) == 0 {
			memberIDs = lo.Keys(sockets)
		}
		for _, memberID := range memberIDs {
			for _, socket := range sockets[memberID] {
				socket.enqueueTopic(update.Topic)
			}
		}
	}
}
