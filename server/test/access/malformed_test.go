package access_test

import (
	"flag"
	"hash/crc32"
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
)

var (
	seed       = flag.Uint64("access.seed", 1, "seed that selects the malformed values and the pairs of boundary values")
	sampleSize = flag.Int("access.samples", 2, "number of malformed values for each field or body, and of pairs for each row; 14 sends every value")
)

var rangeEndsByStart = map[string]string{"from": "to", "start": "end", "startDate": "endDate"}

func TestInvalidInput(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	t.Run("a malformed value is refused before any record is loaded", f.testMalformedValues)
	t.Run("a boundary value causes no server error", f.testBoundaryValues)
	t.Run("a pair of boundary values causes no server error", f.testBoundaryValuePairs)
	t.Run("a nanosecond in an instant is ignored", f.testNanosecondOffsets)
	t.Run("a reversed or overlong range is refused", f.testInvalidRanges)
	t.Run("a body that cannot be parsed is refused", f.testMalformedBodies)
	t.Run("an oversized body is refused", f.testOversizedBodies)
}

// newRandom returns a generator for one route, so that a new row does not change the values of the others.
func newRandom(route string) *rand.Rand {
	return rand.New(rand.NewPCG(*seed, uint64(crc32.ChecksumIEEE([]byte(route)))))
}

func selectSample[T any](random *rand.Rand, items []T, size int) []T {
	return lo.Map(lo.Slice(random.Perm(len(items)), 0, size), func(index, _ int) T { return items[index] })
}

func (f *fixture) assertNoServerError(t *testing.T, actual result) {
	t.Helper()
	if actual.Status >= http.StatusInternalServerError {
		t.Errorf("%s\nlog: %.2000s", actual, lo.LastOrEmpty(f.log.ListMessages()))
	}
}

func (f *fixture) testMalformedValues(t *testing.T) {
	f.runForEachRow(t, includeEveryRow, func(t *testing.T, tableRow row) {
		validRequest, random := tableRow.buildRequest(), newRandom(tableRow.route)
		var requests []request
		for _, input := range validRequest.listReplaceableFields() {
			for _, value := range selectSample(random, listValues(input, validRequest.getValue(input.pointer...)).malformed, *sampleSize) {
				requests = append(requests, validRequest.replaceValue(input.pointer, value))
			}
		}

		queryCount := f.server.CountQueries(func() {
			for _, malformed := range requests {
				actual := result{Response: malformed.sendAs(f.clients[tableRow.allowed[0]]), request: malformed}
				assert.Equal(t, http.StatusBadRequest, actual.Status, "%s", actual)
			}
		})

		assert.LessOrEqual(t, queryCount, len(requests), "expected only the authentication query of each request")
		assert.Empty(t, f.journal.listChanges())
	})
}

func (f *fixture) testBoundaryValues(t *testing.T) {
	f.runForEachRow(t, includeEveryRow, func(t *testing.T, tableRow row) {
		validRequest := tableRow.buildRequest()
		for _, input := range validRequest.listReplaceableFields() {
			for _, value := range listValues(input, validRequest.getValue(input.pointer...)).boundary {
				f.assertNoServerError(t, f.sendAndRevert(f.clients[tableRow.allowed[0]], validRequest.replaceValue(input.pointer, value)))
			}
		}
	})
}

func (f *fixture) testBoundaryValuePairs(t *testing.T) {
	hasSeveralFields := func(tableRow row) bool { return len(listFields(tableRow.getOperation())) > 1 }

	f.runForEachRow(t, hasSeveralFields, func(t *testing.T, tableRow row) {
		validRequest, random := tableRow.buildRequest(), newRandom(tableRow.route)
		for range *sampleSize {
			combined := validRequest
			for _, input := range selectSample(random, validRequest.listReplaceableFields(), 2) {
				values := listValues(input, validRequest.getValue(input.pointer...)).boundary
				combined = combined.replaceValue(input.pointer, lo.FirstOrEmpty(selectSample(random, values, 1)))
			}

			f.assertNoServerError(t, f.sendAndRevert(f.clients[tableRow.allowed[0]], combined))
		}
	})
}

// PostgreSQL stores microseconds, so it sees an empty interval where Go sees one of a nanosecond.
func (f *fixture) testNanosecondOffsets(t *testing.T) {
	f.runForEachRow(t, row.isWrite, func(t *testing.T, tableRow row) {
		validRequest := tableRow.buildRequest()
		for _, input := range validRequest.listReplaceableFields() {
			if instant, err := time.Parse(time.RFC3339, formatValue(validRequest.getValue(input.pointer...))); err == nil {
				actual := f.sendAndRevert(f.clients[tableRow.allowed[0]], validRequest.replaceValue(input.pointer, instant.Add(time.Nanosecond)))

				assert.True(t, actual.isSuccess(), "%s", actual)
			}
		}
	})
}

func (f *fixture) testInvalidRanges(t *testing.T) {
	f.runForEachRow(t, includeEveryRow, func(t *testing.T, tableRow row) {
		validRequest := tableRow.buildRequest()
		for _, input := range validRequest.listReplaceableFields() {
			endPointer := slices.Concat(input.getParentPointer(), []string{rangeEndsByStart[input.getName()]})
			start, end := validRequest.getValue(input.pointer...), validRequest.getValue(endPointer...)
			if !lo.HasKey(rangeEndsByStart, input.getName()) || start == nil || end == nil {
				continue
			}
			invalidRanges := [][2]any{{end, start}}
			if hasPageLimit := tableRow.getOperation().Parameters.GetByInAndName(openapi3.ParameterInQuery, "limit") != nil; !hasPageLimit {
				invalidRanges = append(invalidRanges, lo.Ternary(input.schema.Format == "date", [2]any{minDate, maxDate}, [2]any{minInstant, maxInstant}))
			}
			for _, bounds := range invalidRanges {
				invalidRequest := validRequest.replaceValue(input.pointer, bounds[0]).replaceValue(endPointer, bounds[1])

				assertRefusal(t, http.StatusBadRequest, f.sendAndRevert(f.clients[tableRow.allowed[0]], invalidRequest))
			}
		}
	})
}
