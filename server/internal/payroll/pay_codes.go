package payroll

import (
	"cmp"
	"context"
	"maps"
	"reflect"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

var defaultPayCodes = model.PayCodeSet{Regular: "REG", Overtime: "OT", CompTime: "COMP-EARNED"}

// GetPayCodes returns the code of each pay category and PTO type.
func (s *Service) GetPayCodes(ctx context.Context, actor authorization.Actor) (api.PayCodes, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.PayCodes{}, err
	}
	codes, err := loadPayCodes(s.store.Read(ctx, actor.Scope()))
	return toAPIPayCodes(codes), err
}

// UpdatePayCodes replaces the codes that later exports use.
func (s *Service) UpdatePayCodes(ctx context.Context, actor authorization.Actor, input api.PayCodes) (api.PayCodes, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.PayCodes{}, err
	}
	codes, err := database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (model.PayCodeSet, error) {
		codes, err := buildPayCodes(tx, input)
		if err != nil {
			return codes, err
		}
		previous, err := loadPayCodes(tx)
		if err != nil {
			return codes, err
		}
		if err := database.Upsert(tx, codes); err != nil {
			return codes, err
		}
		if codes, err = loadPayCodes(tx); err != nil || reflect.DeepEqual(toAPIPayCodes(codes), toAPIPayCodes(previous)) {
			return codes, err
		}
		return codes, audit.Record(tx, audit.Entry{
			RecordType: api.RecordTypeOrganization,
			RecordID:   tx.Organization.ID,
			Verb:       "pay_codes_updated",
			OldValues:  toPayCodeAuditValues(previous),
			NewValues:  toPayCodeAuditValues(codes),
		})
	})
	return toAPIPayCodes(codes), err
}

// buildPayCodes validates input. Time off can share a code with regular hours, which are paid at the same rate.
func buildPayCodes(tx *database.Tx, input api.PayCodes) (model.PayCodeSet, error) {
	codes := model.PayCodeSet{
		OrganizationID: tx.Organization.ID,
		Regular:        strings.TrimSpace(input.Regular),
		Overtime:       strings.TrimSpace(input.Overtime),
		CompTime:       strings.TrimSpace(input.CompTime),
		TimeOff: lo.SliceToMap(input.TimeOff, func(entry api.TimeOffPayCode) (uuid.UUID, string) {
			return entry.PtoTypeID, strings.TrimSpace(entry.Code)
		}),
	}
	allCodes := append(lo.Values(codes.TimeOff), codes.Regular, codes.Overtime, codes.CompTime)
	for _, code := range []string{codes.Overtime, codes.CompTime} {
		if lo.CountBy(allCodes, func(other string) bool { return strings.EqualFold(other, code) }) > 1 {
			return codes, apperror.Invalid("pay_code_duplicate", "code %q of overtime or compTime is used twice", code).
				WithParams(apperror.Params{"payCode": code})
		}
	}
	_, err := database.GetByIDs[model.PtoType](tx, lo.Keys(codes.TimeOff))
	return codes, err
}

// loadPayCodes returns the organization's codes. A PTO type without one has its name as its code.
func loadPayCodes(tx *database.Tx) (model.PayCodeSet, error) {
	stored, err := database.FindFirst[model.PayCodeSet](tx.Query())
	if err != nil {
		return model.PayCodeSet{}, err
	}
	ptoTypes, err := database.FindAll[model.PtoType](tx.Query())
	codes := lo.FromPtrOr(stored, defaultPayCodes)
	codes.TimeOff = lo.SliceToMap(ptoTypes, func(ptoType model.PtoType) (uuid.UUID, string) {
		return ptoType.ID, cmp.Or(codes.TimeOff[ptoType.ID], ptoType.Name)
	})
	return codes, err
}

func findPayCode(codes model.PayCodeSet, line model.PayLine) string {
	switch line.Category {
	case api.PayCategoryRegular:
		return codes.Regular
	case api.PayCategoryOvertime:
		return codes.Overtime
	case api.PayCategoryCompTime:
		return codes.CompTime
	default:
		return codes.TimeOff[line.PtoTypeID]
	}
}

func toAPIPayCodes(codes model.PayCodeSet) api.PayCodes {
	ptoTypeIDs := slices.SortedFunc(maps.Keys(codes.TimeOff), model.CompareIDs)
	return api.PayCodes{
		Regular:  codes.Regular,
		Overtime: codes.Overtime,
		CompTime: codes.CompTime,
		TimeOff: lo.Map(ptoTypeIDs, func(id uuid.UUID, _ int) api.TimeOffPayCode {
			return api.TimeOffPayCode{PtoTypeID: id, Code: codes.TimeOff[id]}
		}),
	}
}

func toPayCodeAuditValues(codes model.PayCodeSet) audit.Values {
	return audit.Values{"regular": codes.Regular, "overtime": codes.Overtime, "compTime": codes.CompTime, "timeOff": toAPIPayCodes(codes).TimeOff}
}
