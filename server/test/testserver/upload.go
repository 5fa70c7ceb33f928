package testserver

import (
	"bytes"
	"mime/multipart"
	"net/http"

	"github.com/samber/lo"
)

// UploadFile sends a multipart POST with content as the field "file", and with fields.
func (c *Client) UploadFile(path, fileName string, content []byte, fields map[string]string) *Response {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	for name, value := range fields {
		lo.Must0(writer.WriteField(name, value))
	}
	lo.Must(lo.Must(writer.CreateFormFile("file", fileName)).Write(content))
	lo.Must0(writer.Close())
	return c.Send(http.MethodPost, path, writer.FormDataContentType(), body.Bytes())
}
