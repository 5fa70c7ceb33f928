package organization

import (
	"context"

	"github.com/google/uuid"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// SetUpOrganization applies all of setup or none of it. Repeating a call changes nothing.
func (s *Service) SetUpOrganization(ctx context.Context, actor authorization.Actor, setup api.OrganizationSetup) (api.Organization, error) {
	return writeAsAdmin(ctx, s.store, actor, func(tx *database.Tx) (api.Organization, error) {
		updated, err := updateSettings(tx, setup.Settings)
		if err != nil {
			return api.Organization{}, err
		}
		if err := populateCatalogs(tx, setup); err != nil {
			return api.Organization{}, err
		}
		if err := renameAdmin(tx, actor.ID, NormalizeName(setup.AdminName)); err != nil {
			return api.Organization{}, err
		}
		return loadOrganization(tx, updated)
	})
}

func populateCatalogs(tx *database.Tx, setup api.OrganizationSetup) error {
	if _, err := EnsureUnits(tx, setup.Units); err != nil {
		return err
	}
	if _, err := EnsurePositions(tx, setup.Positions); err != nil {
		return err
	}
	_, err := EnsurePtoTypes(tx, setup.PtoTypes)
	return err
}

func renameAdmin(tx *database.Tx, adminID uuid.UUID, displayName string) error {
	if err := ValidateName(displayName); err != nil {
		return err
	}
	admin, err := database.GetByID[model.Member](tx, adminID)
	if err != nil || admin.DisplayName == displayName {
		return err
	}
	entry := audit.Entry{
		RecordType: api.RecordTypeMember,
		RecordID:   adminID,
		Verb:       "updated",
		MemberIDs:  []uuid.UUID{adminID},
		OldValues:  audit.Values{"displayName": admin.DisplayName},
		NewValues:  audit.Values{"displayName": displayName},
	}
	admin.DisplayName = displayName
	if err := database.Update(tx, &admin); err != nil {
		return err
	}
	tx.PublishToOrganization(api.LiveTopicMembers)
	return audit.Record(tx, entry)
}
