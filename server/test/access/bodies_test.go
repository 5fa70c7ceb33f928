package access_test

import (
	"bytes"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
)

const (
	maxJSONBodyBytes   = 1 << 20
	maxUploadBodyBytes = 11 << 20
	nestingDepth       = 20_000
)

var oversizedPadding = bytes.Repeat([]byte(" "), 2*maxUploadBodyBytes)

type malformedBody struct{ name, contentType, content string }

func listMalformedBodies(validRequest request) []malformedBody {
	contentType, validContent := validRequest.encodeBody()
	if !strings.HasPrefix(contentType, multipartContentType) {
		return selectSample(newRandom(validRequest.route), []malformedBody{
			{"truncated", jsonContentType, `{"reason": "`},
			{"binary", jsonContentType, "\x00\xff\xfe"},
			{"nested arrays", jsonContentType, strings.Repeat("[", nestingDepth) + strings.Repeat("]", nestingDepth)},
			{"nested objects", jsonContentType, strings.Repeat(`{"a":`, nestingDepth) + "1" + strings.Repeat("}", nestingDepth)},
			{"form encoding", "application/x-www-form-urlencoded", "reason=text"},
			{"no content type", "", "{}"},
		}, *sampleSize)
	}
	content := string(validContent)
	return []malformedBody{
		{"empty", contentType, ""},
		{"no closing boundary", contentType, string(removeClosingBoundary(validContent))},
		{"no boundary parameter", multipartContentType, content},
		{"another boundary", multipartContentType + "; boundary=other", content},
		{"invalid part header", contentType, strings.ReplaceAll(content, "Content-Disposition:", "\x00")},
		{"file as a text field", contentType, strings.ReplaceAll(content, `; filename="upload"`, "")},
		{"too many parts", contentType, strings.Repeat(string(removeClosingBoundary(validContent))+"\r\n", 1001) + content},
	}
}

// removeClosingBoundary returns a multipart body up to the end of its file, and any other body unchanged.
func removeClosingBoundary(content []byte) []byte {
	if index := bytes.LastIndex(content, []byte("\r\n--")); index >= 0 {
		return content[:index]
	}
	return content
}

func (f *fixture) testMalformedBodies(t *testing.T) {
	f.runForEachRow(t, row.hasBody, func(t *testing.T, tableRow row) {
		method, target := tableRow.buildRequest().encodeTarget()
		for _, body := range listMalformedBodies(tableRow.buildRequest()) {
			response := f.clients[tableRow.allowed[0]].Send(method, target, body.contentType, []byte(body.content))

			assert.Equal(t, http.StatusBadRequest, response.Status, "%s: %s", body.name, response.Body)
		}
		assert.Empty(t, f.journal.listChanges())
	})
}

// sendOversizedBody calls the handler without a socket, whose buffers would hide how much of the body it reads.
func (f *fixture) sendOversizedBody(tableRow row, contentLength int) (status, readByteCount int) {
	method, target := tableRow.buildRequest().encodeTarget()
	contentType, content := tableRow.buildRequest().encodeBody()
	padding := bytes.NewReader(oversizedPadding)
	httpRequest := httptest.NewRequest(method, target, io.MultiReader(bytes.NewReader(removeClosingBoundary(content)), padding))
	httpRequest.ContentLength = int64(contentLength)
	httpRequest.Header.Set("Content-Type", contentType)
	httpRequest.Header.Set("Authorization", "Bearer "+f.clients[tableRow.allowed[0]].GetToken())
	recorder := httptest.NewRecorder()
	f.server.App.Handler.ServeHTTP(recorder, httpRequest)
	return recorder.Code, len(oversizedPadding) - padding.Len()
}

func (f *fixture) testOversizedBodies(t *testing.T) {
	f.runForEachRow(t, row.hasBody, func(t *testing.T, tableRow row) {
		maxBytes := lo.Ternary(isUpload(tableRow.getOperation()), maxUploadBodyBytes, maxJSONBodyBytes)
		t.Run("of declared length without reading it", func(t *testing.T) {
			status, readByteCount := f.sendOversizedBody(tableRow, maxBytes+1)

			assert.Equal(t, http.StatusRequestEntityTooLarge, status)
			assert.Zero(t, readByteCount)
		})
		t.Run("of unknown length at the limit", func(t *testing.T) {
			status, readByteCount := f.sendOversizedBody(tableRow, -1)

			assert.Equal(t, http.StatusRequestEntityTooLarge, status)
			assert.LessOrEqual(t, readByteCount, maxBytes+1)
		})
	})
}
