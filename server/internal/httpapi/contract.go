package httpapi

import (
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server"
	"turnout/server/internal/orgtime"
)

// operation is what the middleware needs to know about one operation of openapi.yaml.
type operation struct {
	route    *routers.Route
	isPublic bool
	isUpload bool
}

type routeKey struct{ method, ginPath string }

var getOperations = sync.OnceValue(loadOperations)

func init() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	openapi3.DefineStringFormatValidator("date", openapi3.NewCallbackValidator(func(text string) error {
		_, err := orgtime.ParseDate(text)
		return err
	}))
	openapi3.DefineStringFormatValidator("date-time", openapi3.NewCallbackValidator(func(text string) error {
		instant, err := time.Parse(time.RFC3339, text)
		if err != nil {
			return err
		}
		return orgtime.ValidateYear(instant)
	}))
}

func loadOperations() map[routeKey]operation {
	document := lo.Must(openapi3.NewLoader().LoadFromData(server.OpenAPIDocument))
	document.Security = nil // The authenticate middleware enforces it, before validation.
	toGinPath := strings.NewReplacer("{", ":", "}", "")

	operations := map[routeKey]operation{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations[routeKey{method, toGinPath.Replace(path)}] = operation{
				route:    &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: definition},
				isPublic: definition.Security != nil && len(*definition.Security) == 0,
				isUpload: definition.RequestBody != nil && definition.RequestBody.Value.Content["multipart/form-data"] != nil,
			}
		}
	}
	return operations
}

func getOperation(c *gin.Context) operation {
	return getOperations()[routeKey{c.Request.Method, c.FullPath()}]
}

// validateRequest checks parameters and JSON bodies against openapi.yaml. An upload's handler checks its body.
func validateRequest(c *gin.Context) {
	operation := getOperation(c)
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: lo.SliceToMap(c.Params, func(param gin.Param) (string, string) { return param.Key, param.Value }),
		Route:      operation.route,
		Options:    &openapi3filter.Options{ExcludeRequestBody: operation.isUpload, KeepValidatedValue: true, SkipSettingDefaults: true},
	})
	if err != nil {
		abortWithInvalidRequest(c, err)
	}
}
