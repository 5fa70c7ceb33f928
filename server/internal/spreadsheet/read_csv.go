package spreadsheet

import (
	"cmp"
	"encoding/csv"
	"errors"
	"io"
	"strings"

	"github.com/gogs/chardet"
	"github.com/samber/lo"
	"golang.org/x/text/encoding/htmlindex"

	"turnout/server/internal/apperror"
)

const (
	delimiters = ",;\t|"
	// delimiterSampleBytes is how much of the text is parsed with each delimiter.
	delimiterSampleBytes = 32 << 10
)

var lineEndReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// csvDialect is how a file separates and quotes its fields.
type csvDialect struct {
	delimiter rune
	// allowsBareQuotes accepts an unquoted field such as Robert "Bob" Hale.
	allowsBareQuotes bool
}

func readCSV(content []byte, isKnownTitle TitlePredicate) ([]Sheet, error) {
	text, charset, err := decodeText(content)
	if err != nil {
		return nil, newNotTableError(err)
	}
	sheet := Sheet{Format: FormatCSV, HasGuessedEncoding: !strings.HasPrefix(charset, "UTF-") && text != string(content)}
	text = lineEndReplacer.Replace(strings.TrimPrefix(text, byteOrderMark))
	delimiter, err := findDelimiter(text[:min(len(text), delimiterSampleBytes)], isKnownTitle)
	if err != nil {
		return nil, err
	}
	if strings.Count(text, string(delimiter)) > maxCellCount {
		return nil, newSizeLimitError()
	}

	// Strict parsing comes first, because with bare quotes allowed an unclosed quote takes in all later rows.
	rows, err := parseRows(text, csvDialect{delimiter: delimiter})
	if errors.Is(err, csv.ErrBareQuote) {
		rows, err = parseRows(text, csvDialect{delimiter: delimiter, allowsBareQuotes: true})
	}
	if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
		return nil, apperror.Invalid("unclosed_quote", "line %d: %s", parseError.StartLine, parseError.Err).
			WithParams(apperror.Params{"lineNumber": parseError.StartLine})
	}
	sheet.Header, sheet.Rows = splitAtHeader(rows, isKnownTitle)
	return []Sheet{sheet}, err
}

// supportedCharsets are chardet's names for the encodings that an import reads. Among all that it knows, it ranks
// a short list of Spanish names as Central European.
var supportedCharsets = []string{"UTF-8", "UTF-16LE", "UTF-16BE", "ISO-8859-1", "windows-1252"}

func decodeText(content []byte) (text, charset string, err error) {
	candidates, err := chardet.NewTextDetector().DetectAll(content)
	if err != nil {
		return "", "", err
	}
	detected, found := lo.Find(candidates, func(candidate chardet.Result) bool { return lo.Contains(supportedCharsets, candidate.Charset) })
	if !found {
		return "", "", errors.New("encoding is not UTF-8, UTF-16 or Windows-1252")
	}
	encoding, err := htmlindex.Get(detected.Charset)
	if err != nil {
		return "", "", err
	}
	text, err = encoding.NewDecoder().String(string(content))
	return text, detected.Charset, err
}

// findDelimiter returns the delimiter that gives sample the best header.
func findDelimiter(sample string, isKnownTitle TitlePredicate) (rune, error) {
	var bestDelimiter rune
	var bestScore int
	var limitErr error
	for _, delimiter := range delimiters {
		rows, err := parseRows(sample, csvDialect{delimiter: delimiter, allowsBareQuotes: true})
		limitErr = cmp.Or(limitErr, err)
		headerIndex, score := findHeader(rows, isKnownTitle)
		if score > bestScore && isTable(rows, rows[headerIndex], isKnownTitle) {
			bestDelimiter, bestScore = delimiter, score
		}
	}
	if bestScore == 0 {
		return 0, cmp.Or(limitErr, newNotTableError("no comma, semicolon or tab divides its lines into columns"))
	}
	return bestDelimiter, nil
}

// isTable reports whether header has known titles, or several columns that most rows have too.
func isTable(rows []Row, header Row, isKnownTitle TitlePredicate) bool {
	alignedRowCount := lo.CountBy(rows, func(row Row) bool { return len(row.Cells) == len(header.Cells) })
	return lo.CountBy(header.Cells, isKnownTitle) >= minKnownTitleCount || (len(header.Cells) > 1 && alignedRowCount > max(1, len(rows)/2))
}

func parseRows(text string, dialect csvDialect) ([]Row, error) {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma, reader.LazyQuotes, reader.FieldsPerRecord = dialect.delimiter, dialect.allowsBareQuotes, -1
	reader.TrimLeadingSpace = dialect.delimiter != '\t' // It would drop the empty fields between tabs.

	var rows []Row
	var counter sizeCounter
	quotedLineBreakCount := 0
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return rows, nil
		}
		if err != nil {
			return nil, err
		}
		lineNumber, _ := reader.FieldPos(0)
		row := Row{Number: lineNumber - quotedLineBreakCount, Cells: cells}
		quotedLineBreakCount += lo.SumBy(cells, func(cell string) int { return strings.Count(cell, "\n") })
		if rows, err = counter.appendRow(rows, row); err != nil {
			return nil, err
		}
	}
}
