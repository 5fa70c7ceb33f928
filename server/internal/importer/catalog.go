package importer

import (
	"errors"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/organization"
)

const (
	listSeparator = ", "
	// maxNamePartCount is how many items of a list one stored name with separators can span.
	maxNamePartCount = 4
	maxListLength    = 10_000
)

var listItemPattern = regexp.MustCompile(`[^,;|\n]+`)

// lookups holds the stored records that cells refer to by name.
type lookups struct {
	units     *catalog
	positions *catalog
	directory memberDirectory
}

func loadLookups(tx *database.Tx) (lookups, error) {
	units, unitsErr := database.FindAll[catalogEntry](tx.Query().Model(&model.Unit{}))
	positions, positionsErr := database.FindAll[catalogEntry](tx.Query().Model(&model.Position{}))
	members, membersErr := database.FindAll[model.Member](tx.Query().Order("sort_name, id"))
	return lookups{units: newCatalog(units), positions: newCatalog(positions), directory: newMemberDirectory(members)},
		errors.Join(unitsErr, positionsErr, membersErr)
}

// catalogEntry is a unit or a position.
type catalogEntry struct {
	ID       uuid.UUID
	Name     string
	Archived bool
}

// catalog resolves the names of units or of positions, and collects those that are new.
type catalog struct {
	entriesByID map[uuid.UUID]catalogEntry
	// idsByLowerName tells apart the stored names that differ only in accents or spacing.
	idsByLowerName map[string]uuid.UUID
	idsByKey       map[string]uuid.UUID
	newIDs         []uuid.UUID
}

func newCatalog(entries []catalogEntry) *catalog {
	c := &catalog{entriesByID: map[uuid.UUID]catalogEntry{}, idsByLowerName: map[string]uuid.UUID{}, idsByKey: map[string]uuid.UUID{}}
	for _, entry := range entries {
		c.addEntry(entry)
	}
	return c
}

// toCatalogKey keeps punctuation, because "Ward 1-1" is not "Ward 11".
func toCatalogKey(name string) string {
	return strings.ReplaceAll(foldText(normalizeText(name)), " ", "")
}

func (c *catalog) addEntry(entry catalogEntry) {
	c.entriesByID[entry.ID], c.idsByLowerName[strings.ToLower(entry.Name)], c.idsByKey[toCatalogKey(entry.Name)] = entry, entry.ID, entry.ID
}

func (c *catalog) findID(name string) (uuid.UUID, bool) {
	if id, found := c.idsByLowerName[strings.ToLower(organization.NormalizeName(name))]; found {
		return id, true
	}
	id, found := c.idsByKey[toCatalogKey(name)]
	return id, found
}

// resolveName returns the id of name, which is a new one for an unknown name.
func (c *catalog) resolveName(name string) (uuid.UUID, error) {
	if id, found := c.findID(name); found {
		return id, nil
	}
	entry := catalogEntry{ID: model.NewID(), Name: organization.NormalizeName(name)}
	if err := organization.ValidateName(entry.Name); err != nil {
		return uuid.Nil, err
	}
	c.addEntry(entry)
	c.newIDs = append(c.newIDs, entry.ID)
	return entry.ID, nil
}

// resolveList resolves each name of a list. A stored name such as "Ward 3, East" stays one item.
func (c *catalog) resolveList(text string) ([]uuid.UUID, error) {
	if err := organization.ValidateLength(text, maxListLength); err != nil {
		return nil, err
	}
	var names []string
	for spans := listItemPattern.FindAllStringIndex(text, -1); len(spans) > 0; {
		for partCount := min(len(spans), maxNamePartCount); ; partCount-- {
			name := strings.TrimSpace(text[spans[0][0]:spans[partCount-1][1]])
			if _, found := c.findID(name); found || partCount == 1 {
				names, spans = append(names, name), spans[partCount:]
				break
			}
		}
	}
	return lo.MapErr(lo.Compact(names), func(name string, _ int) (uuid.UUID, error) { return c.resolveName(name) })
}

func (c *catalog) getName(id uuid.UUID) string { return c.entriesByID[id].Name }

func (c *catalog) listNames(ids []uuid.UUID) []string {
	return lo.Map(ids, func(id uuid.UUID, _ int) string { return c.getName(id) })
}

func (c *catalog) formatList(ids []uuid.UUID) string {
	return strings.Join(c.listNames(ids), listSeparator)
}

func (c *catalog) requireUsable(id uuid.UUID) error {
	if entry := c.entriesByID[id]; entry.Archived {
		return organization.NewArchivedError(id, entry.Name)
	}
	return nil
}

// insertNewCatalogEntries stores the units and positions that the rows introduced, and lists them in the report.
func (r importRun) insertNewCatalogEntries() error {
	r.report.NewUnitNames, r.report.NewPositionNames = r.units.listNames(r.units.newIDs), r.positions.listNames(r.positions.newIDs)
	_, err := organization.EnsureUnits(r.tx, lo.Map(r.units.newIDs, func(id uuid.UUID, _ int) api.UnitInput {
		return api.UnitInput{ID: &id, Name: r.units.getName(id)}
	}))
	if err != nil {
		return err
	}
	_, err = organization.EnsurePositions(r.tx, lo.Map(r.positions.newIDs, func(id uuid.UUID, _ int) api.PositionInput {
		return api.PositionInput{ID: &id, Name: r.positions.getName(id)}
	}))
	return err
}
