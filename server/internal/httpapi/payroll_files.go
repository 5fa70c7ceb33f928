package httpapi

import (
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

func (h *handler) registerPayrollFileRoutes(router gin.IRouter) {
	router.GET("/payroll-exports/:id/file", h.downloadPayrollExport)
}

func (h *handler) downloadPayrollExport(c *gin.Context) {
	id := uuid.MustParse(c.Param("id")) // validateRequest has checked the format.
	file, err := h.Payroll.WriteExportFile(c.Request.Context(), getActor(c), id, getTableFormat(c))
	respondWithTableFile(c, file, err)
}
