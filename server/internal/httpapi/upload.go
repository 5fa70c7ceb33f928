package httpapi

import (
	"errors"
	"mime/multipart"
	"net/http"

	"github.com/gin-gonic/gin"

	"turnout/server/internal/apperror"
)

// getUploadedFile returns the multipart field "file", under the name in the field "fileName" when there is one.
// A phone needs that field: it names the file part after the document picker's temporary copy.
func getUploadedFile(c *gin.Context) (*multipart.FileHeader, error) {
	fileHeader, err := c.FormFile("file")
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, err
	}
	if err != nil {
		return nil, apperror.Invalid("invalid_request", "file: is required, as a part of a multipart body").WithParams(apperror.Params{"field": "file"})
	}
	if fileHeader.Size > maxUploadBytes {
		return nil, &http.MaxBytesError{Limit: maxUploadBytes}
	}
	fileHeader.Filename = c.DefaultPostForm("fileName", fileHeader.Filename)
	return fileHeader, nil
}
