package testserver

import (
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server"
	"turnout/server/internal/api"
)

var getContractRouter = sync.OnceValue(func() routers.Router {
	return lo.Must(gorillamux.NewRouter(lo.Must(openapi3.NewLoader().LoadFromData(server.OpenAPIDocument))))
})

var responseFormats = []openapi3.SchemaValidationOption{
	openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate)),
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// Decode requires a 2xx status and returns the JSON body.
func Decode[T any](response *Response) T {
	response.t.Helper()
	response.RequireSuccess()
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireSuccess requires a 2xx status.
func (r *Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "body: %s", r.Body)
}

// RequireError requires a refusal and returns its body.
func (r *Response) RequireError(expectedStatus int, expectedCode string) api.Error {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %s", r.Body)
	var body api.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, expectedCode, body.Code, "reason: %s", body.Reason)
	return body
}

// ListStatuses returns the status of each response.
func ListStatuses(responses []*Response) []int {
	return lo.Map(responses, func(response *Response, _ int) int { return response.Status })
}

func (r *Response) assertMatchesContract(request *http.Request) {
	route, pathParams, err := getContractRouter().FindRoute(request)
	if !assert.NoError(r.t, err, "%s %s is not in openapi.yaml", request.Method, request.URL.Path) {
		return
	}
	isJSON := strings.HasPrefix(r.Header.Get("Content-Type"), "application/json")
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: !isJSON, SchemaValidationOptions: responseFormats},
	}
	assert.NoError(r.t, openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(r.Body)))
}
