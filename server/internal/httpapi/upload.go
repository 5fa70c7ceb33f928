package httpapi

import (
	"errors"
	"mime/multipart"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
)

// getUploadedFile returns the multipart field "file", under the name in the field "fileName" when there is one.
// A phone needs that field: it names the file part after the document picker's temporary copy.
func getUploadedFile(c *gin.Context) (*multipart.FileHeader, error) {
	fileHeader, err := c.FormFile("file")
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, err
	}
	if err != nil {
		return nil, newFieldError("file", "is required, as a part of a multipart body")
	}
	if fileHeader.Size > maxUploadBytes {
		return nil, &http.MaxBytesError{Limit: maxUploadBytes}
	}
	fileHeader.Filename = c.DefaultPostForm("fileName", fileHeader.Filename)
	return fileHeader, validateTextParts(c)
}

// validateTextParts checks the string fields of a parsed multipart body against openapi.yaml.
func validateTextParts(c *gin.Context) error {
	form := getOperation(c).route.Operation.RequestBody.Value.Content[gin.MIMEMultipartPOSTForm]
	for name, property := range form.Schema.Value.Properties {
		if text, isSet := c.GetPostForm(name); isSet && property.Value.Type.Permits(openapi3.TypeString) {
			if schemaError, ok := errors.AsType[*openapi3.SchemaError](property.Value.VisitJSON(text, inputFormats)); ok {
				return newFieldError(name, schemaError.Reason)
			}
		}
	}
	return nil
}
