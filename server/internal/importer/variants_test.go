package importer_test

import (
	"encoding/csv"
	"slices"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/unicode/norm"

	"turnout/server/internal/api"
)

func replaceAll(text string, oldAndNew ...string) string {
	return strings.NewReplacer(oldAndNew...).Replace(text)
}

func parseRecords(text string) [][]string {
	return lo.Must(csv.NewReader(strings.NewReader(text)).ReadAll())
}

func changeDelimiter(text string, delimiter rune) string {
	return formatRecords(parseRecords(text), delimiter)
}

func reverseColumns(text string) string {
	records := parseRecords(text)
	for _, record := range records {
		slices.Reverse(record)
	}
	return formatRecords(records, ',')
}

func formatRecords(records [][]string, delimiter rune) string {
	var builder strings.Builder
	writer := csv.NewWriter(&builder)
	writer.Comma = delimiter
	lo.Must0(writer.WriteAll(records))
	return builder.String()
}

// toTypedCell converts text as a spreadsheet application does when it is typed.
func toTypedCell(text string, _ int) any {
	if date, err := time.Parse(time.DateOnly, text); err == nil {
		return date
	}
	if clock, err := time.Parse("15:04", text); err == nil {
		return float64(clock.Hour()*60+clock.Minute()) / (24 * 60)
	}
	if number, err := strconv.ParseFloat(text, 64); err == nil && text[0] != '0' {
		return number
	}
	return text
}

// buildWorkbook has one sheet for each of csvTexts, named Sheet1, Sheet2 and so on.
func buildWorkbook(csvTexts ...string) string {
	workbook := excelize.NewFile()
	for sheetIndex, text := range csvTexts {
		sheetName := "Sheet" + strconv.Itoa(sheetIndex+1)
		lo.Must(workbook.NewSheet(sheetName))
		for index, record := range parseRecords(text) {
			lo.Must0(workbook.SetSheetRow(sheetName, "B"+strconv.Itoa(index+3), new(lo.Map(record, toTypedCell))))
		}
	}
	return lo.Must(workbook.WriteToBuffer()).String()
}

func buildSavedVariants(sample string) map[string]string {
	header, _, _ := strings.Cut(sample, "\n")
	return map[string]string{
		"semicolons":         changeDelimiter(sample, ';'),
		"tabs":               changeDelimiter(sample, '\t'),
		"UTF-8 BOM":          "\uFEFF" + sample,
		"UTF-16LE":           lo.Must(unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(changeDelimiter(sample, '\t'))),
		"UTF-16BE":           lo.Must(unicode.UTF16(unicode.BigEndian, unicode.UseBOM).NewEncoder().String(sample)),
		"Windows-1252":       lo.Must(charmap.Windows1252.NewEncoder().String(sample)),
		"decomposed accents": norm.NFD.String(sample),
		"no-break spaces":    replaceAll(sample, " ", "\u00A0"),
		"NUL padding":        replaceAll(sample, "Whitlock,", "Whitlock\x00,"),
		"CRLF":               replaceAll(sample, "\n", "\r\n"),
		"CR":                 replaceAll(sample, "\n", "\r"),
		"title":              "Pine Harbor, July roster\n\n" + sample,
		"sep line":           "sep=,\n" + sample,
		"code fence":         "```csv\n" + sample + "```\n",
		"empty rows":         replaceAll(sample, "\n", "\n,,,\n  \n"),
		"repeated header":    sample + header,
		"totals row":         sample + "Total,,,,,,529\n",
		"reversed columns":   reverseColumns(sample),
		"extra column":       replaceAll(sample, "\n", ",Locker\n"),
		"upper-case header":  replaceAll(sample, header, replaceAll(strings.ToUpper(header), ",", " , ")),
		"workbook":           buildWorkbook(sample),
		"second sheet":       buildWorkbook("Read me\nAsk payroll\n", sample),
	}
}

func assertSameRows(t *testing.T, f fixture, kind, sample string, typedVariants map[string]string) {
	readRows := func(content string) []api.ImportRow {
		report := f.previewFile(kind, content)
		assert.Empty(t, formatProblems(report))
		return lo.Map(report.SampleRows, func(row api.ImportRow, _ int) api.ImportRow {
			return api.ImportRow{Member: row.Member, Shift: row.Shift}
		})
	}
	expectedRows := readRows(sample)
	require.Len(t, expectedRows, 4)
	for name, content := range lo.Assign(buildSavedVariants(sample), typedVariants) {
		assert.Equal(t, expectedRows, readRows(content), name)
	}
}

func TestImportMembers_ReadsVariantsLikeSample(t *testing.T) {
	assertSameRows(t, startFixture(t), "members", membersSample, map[string]string{
		"synonyms":       replaceAll(membersSample, "Email", "E-mail", "Employee Number", "Badge", "Positions", "Rank", "Units", "Station"),
		"last, first":    replaceAll(membersSample, "Dana Whitlock", `"Whitlock, Dana"`, "José Núñez", `"Núñez, José"`),
		"separate names": replaceAll(membersSample, "Name", "First Name,Last Name", "Dana ", "Dana,", "Omar ", "Omar,", "José ", "José,", "Siobhán ", "Siobhán,"),
		"name, surname":  replaceAll(membersSample, "Name", "Name,Surname", "Dana ", "Dana,", "Omar ", "Omar,", "José ", "José,", "Siobhán ", "Siobhán,"),
		"decimal commas": replaceAll(changeDelimiter(membersSample, ';'), "120.5", "120,5", "410.25", "410,25"),
		"day first":      replaceAll(membersSample, "2016-03-14", "14.03.2016", "2022-01-05", "05.01.2022"),
		"month first":    replaceAll(membersSample, "2016-03-14", "3/14/16", "2022-01-05", "1/5/22"),
	})
}

func TestImportShifts_ReadsVariantsLikeSample(t *testing.T) {
	assertSameRows(t, startFixtureWithMembers(t), "shifts", shiftsSample, map[string]string{
		"military times":   replaceAll(shiftsSample, ":00", "00"),
		"12-hour times":    replaceAll(shiftsSample, "07:00", "7:00 AM", "19:00", "7 PM", "09:00", "9am"),
		"whole hours":      replaceAll(shiftsSample, ":00", ""),
		"day first":        replaceAll(shiftsSample, "2027-07-02", "02/07/2027", "2027-07-14", "14/07/2027"),
		"other case":       replaceAll(shiftsSample, "Station", "STATION ", "Dana Whitlock", `"WHITLOCK,  dana"`, "omar.", "Omar."),
		"no leading zeros": replaceAll(shiftsSample, "00630", "630"),
		"no accents":       replaceAll(shiftsSample, "00630", "Jose Nunez"),
		"vacancy label":    replaceAll(shiftsSample, "Engineer,,", "Engineer,VACANT,"),
	})
}

func TestImport_ReadsChosenSheet(t *testing.T) {
	workbook := buildWorkbook(shiftHeader+openShiftRow, shiftHeader+openShiftRow+openShiftRow)

	report := startFixture(t).previewFile("shifts", workbook, formFields{"sheetName": "Sheet2"})

	assert.Equal(t, []string{"Sheet1", "Sheet2"}, report.SheetNames)
	assert.Equal(t, 2, report.AddCount)
}
