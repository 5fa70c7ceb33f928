package notification

import (
	"context"
	"maps"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// GetPreferences returns the actor's preferences.
func (s *Service) GetPreferences(ctx context.Context, actor authorization.Actor) (api.Preferences, error) {
	tx := s.store.Read(ctx, actor.Scope())
	preference, err := loadPreference(tx, actor.ID)
	if err != nil {
		return api.Preferences{}, err
	}
	return loadAPIPreferences(tx, preference)
}

// UpdatePreferences changes the fields and categories that input names.
func (s *Service) UpdatePreferences(ctx context.Context, actor authorization.Actor, input api.PreferencesInput) (api.Preferences, error) {
	return database.Write(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.Preferences, error) {
		if err := tx.LockMembers(actor.ID); err != nil {
			return api.Preferences{}, err
		}
		current, err := loadPreference(tx, actor.ID)
		if err != nil {
			return api.Preferences{}, err
		}
		updated, err := applyInput(current, input)
		if err != nil {
			return api.Preferences{}, err
		}
		if err := savePreference(tx, current, updated); err != nil {
			return api.Preferences{}, err
		}
		return loadAPIPreferences(tx, updated)
	})
}

func applyInput(preference model.NotificationPreference, input api.PreferencesInput) (model.NotificationPreference, error) {
	api.PatchField(&preference.ReminderOffsetMin, input.ReminderOffsetMin)
	api.PatchField(&preference.Language, input.Language)
	api.PatchField(&preference.Uses24HourClock, input.Uses24HourClock)
	preference.Categories = maps.Clone(preference.Categories)
	for name, isEnabled := range lo.FromPtr(input.Categories) {
		category := api.NotificationCategory(name)
		if !category.Valid() {
			return preference, apperror.Invalid("invalid_request", "categories: %.40q is not a notification category", name).
				WithParams(apperror.Params{"field": "categories"})
		}
		preference.Categories[category] = isEnabled
	}
	return preference, nil
}

// savePreference writes nothing for an unchanged preference, because the app sends its locale whenever it opens.
func savePreference(tx *database.Tx, current, updated model.NotificationPreference) error {
	changesLocale := current.Language != updated.Language || current.Uses24HourClock != updated.Uses24HourClock
	changesDelivery := current.ReminderOffsetMin != updated.ReminderOffsetMin || !maps.Equal(current.Categories, updated.Categories)
	if !changesLocale && !changesDelivery {
		return nil
	}
	if err := database.Upsert(tx, updated); err != nil {
		return err
	}
	tx.PublishToMembers(api.LiveTopicPreferences, updated.MemberID)
	if changesLocale {
		tx.PublishToMembers(api.LiveTopicNotifications, updated.MemberID)
	}
	if !changesDelivery {
		return nil
	}
	return audit.Record(tx, audit.Entry{
		RecordType: api.RecordTypeMember,
		RecordID:   updated.MemberID,
		Verb:       "preferences_updated",
		MemberIDs:  []uuid.UUID{updated.MemberID},
		OldValues:  toAuditValues(current),
		NewValues:  toAuditValues(updated),
	})
}

func toAuditValues(preference model.NotificationPreference) audit.Values {
	return audit.Values{"categories": preference.Categories, "reminderOffsetMin": preference.ReminderOffsetMin}
}

func loadAPIPreferences(tx *database.Tx, preference model.NotificationPreference) (api.Preferences, error) {
	tokens, err := loadPushTokens(tx, preference.MemberID)
	return api.Preferences{
		MemberID:          preference.MemberID,
		Categories:        lo.MapKeys(preference.Categories, func(_ bool, category api.NotificationCategory) string { return string(category) }),
		ReminderOffsetMin: preference.ReminderOffsetMin,
		Language:          preference.Language,
		Uses24HourClock:   preference.Uses24HourClock,
		PushTokens:        lo.Map(tokens, func(token model.PushToken, _ int) string { return token.Token }),
	}, err
}

// LoadLanguages returns the language of each of memberIDs. It is English until the member's app says otherwise.
func LoadLanguages(tx *database.Tx, memberIDs []uuid.UUID) (map[uuid.UUID]api.Language, error) {
	preferences, err := loadPreferences(tx, memberIDs)
	return lo.MapValues(preferences, func(preference model.NotificationPreference, _ uuid.UUID) api.Language { return preference.Language }), err
}

func loadPreference(tx *database.Tx, memberID uuid.UUID) (model.NotificationPreference, error) {
	preferences, err := loadPreferences(tx, []uuid.UUID{memberID})
	return preferences[memberID], err
}

// loadPreferences returns an entry for each of memberIDs: the stored one, or the defaults.
func loadPreferences(tx *database.Tx, memberIDs model.IDList) (map[uuid.UUID]model.NotificationPreference, error) {
	rows, err := database.FindAll[model.NotificationPreference](tx.Query().Where("member_id = ANY(?)", memberIDs))
	if err != nil {
		return nil, err
	}
	preferences := lo.KeyBy(rows, func(row model.NotificationPreference) uuid.UUID { return row.MemberID })
	for _, memberID := range memberIDs {
		if !lo.HasKey(preferences, memberID) {
			preferences[memberID] = model.NewNotificationPreference(tx.Organization.ID, memberID)
		}
	}
	return preferences, nil
}
