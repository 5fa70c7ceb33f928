package httpapi

import (
	"cmp"
	"encoding/json"
	"fmt"
	"io"
	"mime"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/binding"
	"github.com/google/uuid"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/importer"
	"turnout/server/internal/spreadsheet"
)

// importForm holds the optional multipart fields of the ImportUpload schema.
type importForm struct {
	SheetName       string              `form:"sheetName"`
	Columns         string              `form:"columns"`
	DateOrder       api.ImportDateOrder `form:"dateOrder" binding:"omitempty,oneof=month_first day_first"`
	SendInvitations bool                `form:"sendInvitations"`
	SaveAsDrafts    bool                `form:"saveAsDrafts"`
}

func (h *handler) registerImportRoutes(router gin.IRouter) {
	router.POST("/imports/members", func(c *gin.Context) { h.importFile(c, api.ImportKindMembers) })
	router.POST("/imports/shifts", func(c *gin.Context) { h.importFile(c, api.ImportKindShifts) })
	router.GET("/imports/template", h.downloadImportTemplate)
	router.GET("/exports/members", h.exportMembers)
	router.GET("/exports/shifts", h.exportShifts)
}

func (h *handler) importFile(c *gin.Context, kind api.ImportKind) {
	upload, err := readImportUpload(c)
	if err != nil {
		abortWithError(c, err)
		return
	}
	report, err := h.Importer.ImportFile(c.Request.Context(), getActor(c), kind, upload)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, report)
}

func readImportUpload(c *gin.Context) (importer.Upload, error) {
	fileHeader, err := getUploadedFile(c)
	if err != nil {
		return importer.Upload{}, err
	}
	upload, err := parseImportOptions(c)
	if err != nil {
		return upload, apperror.Invalid("invalid_request", "body: %.200s", err).WithParams(apperror.Params{"field": "body"})
	}
	file, err := fileHeader.Open()
	if err != nil {
		return upload, fmt.Errorf("open upload: %w", err)
	}
	defer file.Close()

	upload.FileName = fileHeader.Filename
	upload.Content, err = io.ReadAll(file)
	return upload, err
}

func parseImportOptions(c *gin.Context) (upload importer.Upload, err error) {
	var form importForm
	if err := c.ShouldBindWith(&form, binding.Form); err != nil {
		return upload, err
	}
	upload = importer.Upload{SheetName: form.SheetName, DateOrder: form.DateOrder, SendInvitations: form.SendInvitations, SaveAsDrafts: form.SaveAsDrafts}
	if err := json.Unmarshal([]byte(cmp.Or(form.Columns, "[]")), &upload.ColumnOverrides); err != nil {
		return upload, fmt.Errorf("parse columns: %w", err)
	}
	if dryRun, isPresent := c.GetQuery("dryRun"); isPresent {
		upload.IsDryRun, err = strconv.ParseBool(cmp.Or(dryRun, "true"))
	}
	return upload, err
}

func (h *handler) downloadImportTemplate(c *gin.Context) {
	file, err := h.Importer.BuildTemplate(getActor(c), api.ImportKind(c.Query("kind")), getTableFormat(c))
	respondWithTableFile(c, file, err)
}

func (h *handler) exportMembers(c *gin.Context) {
	file, err := h.Importer.ExportMembers(c.Request.Context(), getActor(c), getTableFormat(c))
	respondWithTableFile(c, file, err)
}

func (h *handler) exportShifts(c *gin.Context) {
	var query struct {
		From   time.Time  `form:"from"`
		To     time.Time  `form:"to"`
		UnitID *uuid.UUID `form:"unitId,parser=encoding.TextUnmarshaler"`
	}
	if err := c.ShouldBindQuery(&query); err != nil {
		abortWithInvalidRequest(c, err)
		return
	}
	file, err := h.Importer.ExportShifts(c.Request.Context(), getActor(c), importer.ShiftFilter(query), getTableFormat(c))
	respondWithTableFile(c, file, err)
}

func getTableFormat(c *gin.Context) spreadsheet.Format {
	return cmp.Or(spreadsheet.Format(c.Query("format")), spreadsheet.FormatCSV)
}

func respondWithTableFile(c *gin.Context, file spreadsheet.File, err error) {
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Header("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": file.Name}))
	c.Data(http.StatusOK, file.ContentType, file.Content)
}
