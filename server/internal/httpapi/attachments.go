package httpapi

import (
	"context"
	"mime/multipart"
	"net/http"

	"github.com/gin-gonic/gin"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/ticket"
)

const (
	fileField = "file"
	// maxUploadBytes leaves room for the multipart framing around the file.
	maxUploadBytes = ticket.MaxAttachmentBytes + MaxBodyBytes
)

// UploadAttachment implements POST /attachments.
func (s *Server) UploadAttachment(ctx context.Context, request api.UploadAttachmentRequestObject) (api.UploadAttachmentResponseObject, error) {
	file, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	id, err := s.Tickets.SaveAttachment(ctx, getPrincipal(ctx), file)
	return api.UploadAttachment201JSONResponse{ID: id}, err
}

// GetAttachment implements GET /attachments/{id}.
func (s *Server) GetAttachment(ctx context.Context, request api.GetAttachmentRequestObject) (api.GetAttachmentResponseObject, error) {
	image, err := s.Tickets.OpenAttachment(ctx, getPrincipal(ctx), request.ID)
	return api.GetAttachment200ImageResponse{Body: image.File, ContentType: image.ContentType, ContentLength: image.Size}, err
}

// limitUpload refuses a declared length that is too large without reading the body.
func limitUpload(c *gin.Context) error {
	if c.Request.ContentLength > maxUploadBytes {
		return ticket.ErrFileTooLarge
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxUploadBytes)
	return nil
}

func findFilePart(form *multipart.Reader) (*multipart.Part, error) {
	for {
		part, err := form.NextPart()
		if err != nil {
			return nil, apperror.NewFieldError(fileField, api.FieldErrorCodeRequired)
		}
		if part.FormName() == fileField {
			return part, nil
		}
	}
}
