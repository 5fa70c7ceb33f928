package importer

import (
	"slices"

	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/model"
)

// column is what one column of a file is read as.
type column struct {
	index int
	title string
	field api.ImportField
	// ptoType is set for a balance.
	ptoType      model.PtoType
	titleRank    int
	isOverridden bool
}

func (c column) hasSameTarget(other column) bool {
	return c.field == other.field && c.ptoType.ID == other.ptoType.ID && foldText(c.ptoType.Name) == foldText(other.ptoType.Name)
}

// takesPriorityOver orders the columns with one target: an override, then the more specific title, then the first.
func (c column) takesPriorityOver(other column) bool {
	if c.isOverridden != other.isOverridden {
		return c.isOverridden
	}
	return c.titleRank < other.titleRank || (c.titleRank == other.titleRank && c.index < other.index)
}

// columnMapper maps the titles of one kind of file to fields.
type columnMapper struct {
	kind     api.ImportKind
	ptoTypes []model.PtoType
}

func (m columnMapper) isKnownTitle(title string) bool {
	return m.mapTitle(title, 0).field != api.ImportFieldIgnored
}

func (m columnMapper) mapTitle(title string, index int) column {
	result := column{index: index, title: truncateText(title)}
	result.field, result.titleRank = parseTitle(m.kind, result.title)
	if result.field == api.ImportFieldIgnored && m.kind == api.ImportKindMembers && isBalanceTitle(m.ptoTypes, result.title) {
		result.field, result.ptoType = api.ImportFieldBalance, buildPtoType(m.ptoTypes, result.title)
	}
	return result
}

// mapColumns returns one column for each title. No two of them have the same target.
func (m columnMapper) mapColumns(titles []string, overrides []api.ImportColumnOverride) ([]column, error) {
	columns := lo.Map(titles, m.mapTitle)
	for _, override := range overrides {
		if err := m.applyOverride(columns, override); err != nil {
			return nil, err
		}
	}
	return lo.Map(columns, func(current column, _ int) column {
		if lo.SomeBy(columns, func(other column) bool { return other.hasSameTarget(current) && other.takesPriorityOver(current) }) {
			current.field, current.ptoType = api.ImportFieldIgnored, model.PtoType{}
		}
		return current
	}), nil
}

func (m columnMapper) applyOverride(columns []column, override api.ImportColumnOverride) error {
	if override.Index < 0 || override.Index >= len(columns) || !slices.Contains(listFields(m.kind), override.Field) {
		return apperror.Invalid("invalid_request", "columns: index=%d field=%.40q does not fit %d columns of %s", override.Index, override.Field, len(columns), m.kind).
			WithParams(apperror.Params{"field": "columns"})
	}
	result := column{index: override.Index, title: columns[override.Index].title, field: override.Field, isOverridden: true}
	switch {
	case override.Field != api.ImportFieldBalance:
	case override.PtoTypeID == nil:
		result.ptoType = buildPtoType(m.ptoTypes, result.title)
	default:
		ptoType, found := lo.Find(m.ptoTypes, func(ptoType model.PtoType) bool { return ptoType.ID == *override.PtoTypeID })
		if !found {
			return apperror.NotFound("PtoType id=%s does not exist", override.PtoTypeID)
		}
		result.ptoType = ptoType
	}
	columns[override.Index] = result
	return nil
}
