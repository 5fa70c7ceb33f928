package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"turnout/server/internal/apperror"
)

const socketBufferBytes = 512

func (h *handler) registerLiveUpdateRoutes(router gin.IRouter) {
	router.GET("/live", h.openLiveUpdates)
}

func (h *handler) openLiveUpdates(c *gin.Context) {
	upgrader := websocket.Upgrader{
		ReadBufferSize:  socketBufferBytes,
		WriteBufferSize: socketBufferBytes,
		// The credential is in the first message and not in a cookie, so a foreign origin gains nothing.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(http.ResponseWriter, *http.Request, int, error) {
			abortWithError(c, apperror.Invalid("invalid_request", "request is not a WebSocket handshake"))
		},
	}
	c.Status(http.StatusSwitchingProtocols) // For the request log; the upgrader writes the response itself.
	if connection, err := upgrader.Upgrade(c.Writer, c.Request, nil); err == nil {
		h.LiveUpdates.AcceptConnection(connection)
	}
}
