package database

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
)

// LiveUpdate tells connected apps that the data of a topic has changed.
type LiveUpdate struct {
	OrganizationID uuid.UUID
	Topic          api.LiveTopic
	// MemberIDs is empty when the update goes to the whole organization.
	MemberIDs []uuid.UUID
}

// CommitListener receives the live updates of a committed transaction. It must not block.
type CommitListener func(updates []LiveUpdate)

// AddCommitListener registers listener. Call it before the store serves requests.
func (s *Store) AddCommitListener(listener CommitListener) {
	s.commitListeners = append(s.commitListeners, listener)
}

func (s *Store) notifyCommitListeners(updates []LiveUpdate) {
	if len(updates) == 0 {
		return
	}
	for _, listener := range s.commitListeners {
		listener(updates)
	}
}

// PublishToOrganization queues a live update for every member. It is sent only if the transaction commits.
func (tx *Tx) PublishToOrganization(topic api.LiveTopic) {
	tx.liveUpdates = append(tx.liveUpdates, LiveUpdate{OrganizationID: tx.Organization.ID, Topic: topic})
}

// PublishToMembers queues a live update for memberIDs. It is sent only if the transaction commits.
func (tx *Tx) PublishToMembers(topic api.LiveTopic, memberIDs ...uuid.UUID) {
	if len(memberIDs) == 0 {
		return
	}
	update := LiveUpdate{OrganizationID: tx.Organization.ID, Topic: topic, MemberIDs: lo.Uniq(memberIDs)}
	tx.liveUpdates = append(tx.liveUpdates, update)
}
