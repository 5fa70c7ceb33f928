package access_test

import (
	"bytes"
	"encoding/json"
	"maps"
	"mime/multipart"
	"net/url"
	"strings"

	"github.com/samber/lo"

	"turnout/server/test/testserver"
)

const (
	jsonContentType      = "application/json"
	multipartContentType = "multipart/form-data"
)

type (
	JSON    = testserver.JSON
	rawJSON = json.RawMessage
)

// request is an immutable call of one operation.
type request struct {
	route string
	// input is a JSON object with the members "params" and "body".
	input any
}

func (r row) buildRequest() request {
	built := request{route: r.route}
	lo.Must0(json.Unmarshal(lo.Must(json.Marshal(JSON{"params": lo.CoalesceMapOrEmpty(r.params), "body": r.body})), &built.input))
	return built
}

func (r request) String() string { return r.route + " " + formatValue(r.input) }

// getValue returns the value at pointer, or nil when it is absent. In an array it follows the first item.
func (r request) getValue(pointer ...string) any {
	node := r.input
	for _, key := range pointer {
		switch parent := node.(type) {
		case JSON:
			node = parent[key]
		case []any:
			node = lo.FirstOrEmpty(parent)
		default:
			return nil
		}
	}
	return node
}

// replaceValue returns a copy that has value at pointer. A nil value removes the member of an object.
func (r request) replaceValue(pointer []string, value any) request {
	return request{r.route, replaceNode(r.input, pointer, value)}
}

func replaceNode(node any, pointer []string, value any) any {
	if len(pointer) == 0 {
		return value
	}
	if items, isArray := node.([]any); isArray && len(items) > 0 {
		return append([]any{replaceNode(items[0], pointer[1:], value)}, items[1:]...)
	}
	object, isObject := node.(JSON)
	if !isObject {
		return node
	}
	object, key := maps.Clone(object), pointer[0]
	if object[key] = replaceNode(object[key], pointer[1:], value); object[key] == nil {
		delete(object, key)
	}
	return object
}

func (r request) sendAs(client *testserver.Client) *testserver.Response {
	method, target := r.encodeTarget()
	contentType, body := r.encodeBody()
	return client.Send(method, target, contentType, body)
}

func (r request) encodeTarget() (method, target string) {
	method, path, _ := strings.Cut(r.route, " ")
	params, _ := r.getValue("params").(JSON)
	query := url.Values{}
	for name, value := range params {
		if placeholder := "{" + name + "}"; strings.Contains(path, placeholder) {
			path = strings.Replace(path, placeholder, url.PathEscape(formatValue(value)), 1)
		} else if items, isArray := value.([]any); isArray {
			query[name] = lo.Map(items, func(item any, _ int) string { return formatValue(item) })
		} else {
			query.Set(name, formatValue(value))
		}
	}
	return method, path + "?" + query.Encode()
}

func (r request) encodeBody() (contentType string, content []byte) {
	body := r.getValue("body")
	if body == nil {
		return "", nil
	}
	if form, isObject := body.(JSON); isObject && isUpload(getOperations()[r.route]) {
		return encodeMultipart(form)
	}
	return jsonContentType, lo.Must(json.Marshal(body))
}

// encodeMultipart writes the member "file" as the last part.
func encodeMultipart(form JSON) (contentType string, content []byte) {
	var buffer bytes.Buffer
	writer := multipart.NewWriter(&buffer)
	for name, value := range lo.OmitByKeys(form, []string{"file"}) {
		lo.Must0(writer.WriteField(name, formatValue(value)))
	}
	if file, hasFile := form["file"]; hasFile {
		lo.Must(lo.Must(writer.CreateFormFile("file", "upload")).Write([]byte(formatValue(file))))
	}
	lo.Must0(writer.Close())
	return writer.FormDataContentType(), buffer.Bytes()
}

// formatValue returns a string as it is, and any other value as JSON.
func formatValue(value any) string {
	if text, isString := value.(string); isString {
		return text
	}
	return string(lo.Must(json.Marshal(value)))
}
