package testserver

import (
	"bytes"
	"mime/multipart"
	"net/http"

	"github.com/samber/lo"
)

// UploadFile sends a multipart POST with content as the field "file", and with fields.
func (c *Client) UploadFile(path, fileName string, content []byte, fields map[string]string) *Response {
	contentType, body := BuildUploadBody(fileName, content, fields)
	return c.Send(http.MethodPost, path, contentType, body)
}

// BuildUploadBody returns the content type and the body that UploadFile sends.
func BuildUploadBody(fileName string, content []byte, fields map[string]string) (string, []byte) {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	for name, value := range fields {
		lo.Must0(writer.WriteField(name, value))
	}
	lo.Must(lo.Must(writer.CreateFormFile("file", fileName)).Write(content))
	lo.Must0(writer.Close())
	return writer.FormDataContentType(), body.Bytes()
}
