package httpapi

import (
	"net/http"
	"strings"

	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"
	"golang.org/x/sync/semaphore"
)

const (
	// minCompressedBytes is about TCP's initial congestion window, so a smaller response already takes one round trip.
	minCompressedBytes = 14_000
	// maxCompressorCount bounds memory in a burst: the library holds a compressor of about 1 MB for each request in progress.
	maxCompressorCount = 32
)

// newCompressionMiddleware compresses the large responses of reads, for up to maxCompressorCount requests at once.
func newCompressionMiddleware() gin.HandlerFunc {
	compress := gzip.Gzip(gzip.BestSpeed, gzip.WithMinLength(minCompressedBytes), gzip.WithCustomShouldCompressFn(func(c *gin.Context) bool {
		return c.Request.Method == http.MethodGet && strings.Contains(c.GetHeader("Accept-Encoding"), "gzip")
	}))
	compressors := semaphore.NewWeighted(maxCompressorCount)
	return func(c *gin.Context) {
		if compressors.TryAcquire(1) {
			defer compressors.Release(1)
			compress(c)
		}
	}
}
