package punch

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

func buildEntryForNewInTime(correctionType api.CorrectionType) audit.Entry {
	start := time.Date(2027, time.January, 8, 7, 0, 0, 0, time.UTC)
	tx := &database.Tx{Scope: database.Scope{Organization: model.NewOrganization("pine", start)}}
	correction := model.Correction{Type: correctionType, InTime: new(start.Add(time.Hour)), OriginalInTime: &start, OriginalOutTime: new(start.Add(8 * time.Hour))}
	return buildAuditEntry(tx, correction, "approved")
}

func TestBuildAuditEntry_KeepsUnchangedTimeOfChange(t *testing.T) {
	t.Parallel()

	entry := buildEntryForNewInTime(api.CorrectionTypeChange)

	assert.NotEqual(t, entry.OldValues["inTime"], entry.NewValues["inTime"])
	assert.Equal(t, entry.OldValues["outTime"], entry.NewValues["outTime"])
}

func TestBuildAuditEntry_HasNoOldValuesForAddition(t *testing.T) {
	t.Parallel()

	assert.Empty(t, buildEntryForNewInTime(api.CorrectionTypeAdd).OldValues)
}
