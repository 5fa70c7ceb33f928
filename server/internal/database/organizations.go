package database

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"turnout/server/internal/model"
)

// ForEachOrganization runs a background job for each organization that has a row in query, which must name its model.
// A failure in one organization does not keep the job from the others.
func (s *Store) ForEachOrganization(ctx context.Context, query *gorm.DB, runJob func(context.Context, Scope) error) error {
	organizations, err := FindAll[model.Organization](s.DB.WithContext(ctx).Where("id IN (?)", query.Select("organization_id")))
	for _, organization := range organizations {
		if jobErr := runJob(ctx, Scope{Organization: organization}); jobErr != nil {
			err = errors.Join(err, fmt.Errorf("organization id=%s: %w", organization.ID, jobErr))
		}
	}
	return err
}
