package httpapi

import (
	"net/http"
	"strings"

	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"
)

// minCompressedBytes is about TCP's initial congestion window, so a smaller response already takes one round trip.
const minCompressedBytes = 14_000

// newCompressionMiddleware compresses the large responses of reads.
func newCompressionMiddleware() gin.HandlerFunc {
	return gzip.Gzip(gzip.BestSpeed, gzip.WithMinLength(minCompressedBytes), gzip.WithCustomShouldCompressFn(func(c *gin.Context) bool {
		return c.Request.Method == http.MethodGet && strings.Contains(c.GetHeader("Accept-Encoding"), "gzip")
	}))
}
