package testutil

import (
	"bytes"
	"image"
	"image/png"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"bohni/server/api"
)

// CreateTicket opens a ticket as the user.
func (u *User) CreateTicket() api.SupportTicket {
	u.env.t.Helper()
	body := Object{"subject": "Payment not shown", "message": "A customer paid at noon."}
	return Decode[api.SupportTicket](u.Post("/tickets", body), http.StatusCreated)
}

// NewUploadRequest builds POST /attachments with content in the form field.
func (c *Client) NewUploadRequest(field string, content []byte) *http.Request {
	t := c.env.t
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	file, err := form.CreateFormFile(field, "../screenshot.png")
	require.NoError(t, err)
	_, err = file.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())

	request := c.NewRequest(http.MethodPost, "/attachments", body.Bytes())
	request.Header.Set("Content-Type", form.FormDataContentType())
	return request
}

// Upload sends content as an attachment.
func (c *Client) Upload(content []byte) *Response {
	c.env.t.Helper()
	return c.Do(c.NewUploadRequest("file", content))
}

// UploadImage uploads the result of EncodePNG and returns the attachment's id.
func (c *Client) UploadImage() uuid.UUID {
	c.env.t.Helper()
	return Decode[api.Attachment](c.Upload(EncodePNG(c.env.t)), http.StatusCreated).ID
}

// EncodePNG returns a PNG image of one pixel.
func EncodePNG(t testing.TB) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, 1, 1))))
	return encoded.Bytes()
}
