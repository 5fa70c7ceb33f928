package httpapi

import (
	"compress/gzip"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
)

func fetchText(text, acceptEncoding string) *httptest.ResponseRecorder {
	router := gin.New()
	router.GET("/", newCompressionMiddleware(), func(c *gin.Context) { c.String(http.StatusOK, text) })
	request := httptest.NewRequest(http.MethodGet, "/", nil)
	request.Header.Set("Accept-Encoding", acceptEncoding)
	response := httptest.NewRecorder()
	router.ServeHTTP(response, request)
	return response
}

var largeText = strings.Repeat("x", minCompressedBytes)

func TestCompression_CompressesLargeResponse(t *testing.T) {
	response := fetchText(largeText, "gzip")

	assert.Equal(t, "gzip", response.Header().Get("Content-Encoding"))
	assert.Equal(t, largeText, string(lo.Must(io.ReadAll(lo.Must(gzip.NewReader(response.Body))))))
}

func TestCompression_SkipsSmallResponse(t *testing.T) {
	response := fetchText(largeText[1:], "gzip")

	assert.Empty(t, response.Header().Get("Content-Encoding"))
	assert.Equal(t, largeText[1:], response.Body.String())
}

func TestCompression_SkipsClientWithoutGzip(t *testing.T) {
	assert.Equal(t, largeText, fetchText(largeText, "identity").Body.String())
}
