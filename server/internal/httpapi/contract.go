package httpapi

import (
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"turnout/server"
)

// operation is what the middleware needs to know about one operation of openapi.yaml.
type operation struct {
	route    *routers.Route
	isPublic bool
	isUpload bool
}

type routeKey struct{ method, ginPath string }

var getOperations = sync.OnceValue(loadOperations)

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
				isUpload: definition.RequestBody != nil && definition.RequestBody.Value.Content[gin.MIMEMultipartPOSTForm] != nil,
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
		Options: &openapi3filter.Options{
			ExcludeRequestBody:      operation.isUpload,
			KeepValidatedValue:      true,
			SkipSettingDefaults:     true,
			SchemaValidationOptions: []openapi3.SchemaValidationOption{inputFormats},
		},
	})
	if err != nil {
		abortWithInvalidRequest(c, err)
	}
}
