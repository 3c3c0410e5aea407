package ticket

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bohni/server/api"
	"bohni/server/internal/apperror"
	"bohni/server/internal/auth"
	"bohni/server/internal/database"
)

// Limits of attachments. An attachment is unused until a message refers to it.
const (
	MaxAttachmentBytes          = 5 << 20
	MaxUnusedAttachmentsPerUser = 20
	UnusedAttachmentLifetime    = 24 * time.Hour
)

// The job that runs DeleteUnusedAttachments.
const (
	CleanupJobName     = "ticket:delete-unused-attachments"
	CleanupJobInterval = time.Hour
)

const (
	// sniffLength is the number of bytes that http.DetectContentType reads.
	sniffLength       = 512
	isUnusedCondition = "NOT EXISTS (SELECT FROM ticket_messages WHERE attachment_id = attachments.id)"
)

var imageTypes = []string{"image/jpeg", "image/png", "image/webp"}

var (
	// ErrFileTooLarge refuses a file above MaxAttachmentBytes.
	ErrFileTooLarge       = apperror.NewFieldError("file", api.FieldErrorCodeFileTooLarge)
	errUnsupportedType    = apperror.NewFieldError("file", api.FieldErrorCodeFileTypeUnsupported)
	errIncompleteUpload   = apperror.NewFieldError("file", api.FieldErrorCodeInvalid)
	errAttachmentNotFound = apperror.NewNotFound("attachment")
	errTooManyAttachments = apperror.New(api.ErrorCodeLimitReached,
		fmt.Sprintf("a user may have %d attachments that no message uses", MaxUnusedAttachmentsPerUser))
)

// attachment is a row of attachments.
type attachment struct {
	ID          uuid.UUID
	UserID      *uuid.UUID
	ContentType string
	CreatedAt   time.Time
}

// Image is an open attachment. The caller closes File.
type Image struct {
	File        *os.File
	ContentType string
	Size        int64
}

// SaveAttachment streams content to disk under a name of the server's choosing.
func (s *Service) SaveAttachment(ctx context.Context, principal auth.Principal, content io.Reader) (uuid.UUID, error) {
	buffered := bufio.NewReader(content)
	// A read error is met again, and reported, when the file is copied.
	head, _ := buffered.Peek(sniffLength)
	saved := attachment{ID: uuid.New(), UserID: &principal.UserID, ContentType: http.DetectContentType(head)}
	if !slices.Contains(imageTypes, saved.ContentType) {
		return uuid.Nil, errUnsupportedType
	}

	// The row precedes the file, so the cleanup job finds what a crash leaves.
	if err := s.db.WithContext(ctx).Create(&saved).Error; err != nil {
		return uuid.Nil, fmt.Errorf("create attachment: %w", err)
	}
	err := s.checkUnusedAttachmentLimit(ctx, principal.UserID)
	if err == nil {
		err = writeFile(s.getAttachmentPath(saved.ID), buffered)
	}
	if err != nil {
		return uuid.Nil, errors.Join(err, s.deleteAttachments(context.WithoutCancel(ctx), "id = ?", saved.ID))
	}
	return saved.ID, nil
}

// OpenAttachment opens an image that principal uploaded, or that is on a ticket
// that principal may read.
func (s *Service) OpenAttachment(ctx context.Context, principal auth.Principal, id uuid.UUID) (Image, error) {
	db := s.db.WithContext(ctx)
	readableMessages := filterReadable(db.Model(&message{}), principal).
		Joins("JOIN support_tickets ON support_tickets.id = ticket_messages.ticket_id").
		Where("ticket_messages.attachment_id = ?", id)
	readable := db.Where("id = ? AND (user_id = ? OR EXISTS (?))", id, principal.UserID, readableMessages)
	found, err := database.TakeRow[attachment](readable, errAttachmentNotFound)
	if err != nil {
		return Image{}, err
	}

	file, err := os.Open(s.getAttachmentPath(id))
	if err != nil {
		return Image{}, err
	}
	info, err := file.Stat()
	if err != nil {
		return Image{}, errors.Join(err, file.Close())
	}
	return Image{File: file, ContentType: found.ContentType, Size: info.Size()}, nil
}

// DeleteUnusedAttachments removes uploads that were never sent, and those whose
// ticket was purged.
func (s *Service) DeleteUnusedAttachments(ctx context.Context) error {
	return s.deleteAttachments(ctx, "created_at < ? AND "+isUnusedCondition, s.clock.Now().Add(-UnusedAttachmentLifetime))
}

// deleteAttachments commits only after the files are gone, so none is orphaned.
func (s *Service) deleteAttachments(ctx context.Context, condition string, argument any) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var deleted []attachment
		if err := tx.Clauses(clause.Returning{}).Where(condition, argument).Delete(&deleted).Error; err != nil {
			return fmt.Errorf("delete attachments: %w", err)
		}
		for _, row := range deleted {
			if err := os.Remove(s.getAttachmentPath(row.ID)); err != nil && !errors.Is(err, fs.ErrNotExist) {
				return err
			}
		}
		return nil
	})
}

// checkUnusedAttachmentLimit counts the row that the caller has just inserted.
func (s *Service) checkUnusedAttachmentLimit(ctx context.Context, userID uuid.UUID) error {
	var unusedCount int64
	err := s.db.WithContext(ctx).Model(&attachment{}).Where("user_id = ? AND "+isUnusedCondition, userID).Count(&unusedCount).Error
	if err != nil {
		return fmt.Errorf("count unused attachments: %w", err)
	}
	if unusedCount > MaxUnusedAttachmentsPerUser {
		return errTooManyAttachments
	}
	return nil
}

func (s *Service) getAttachmentPath(id uuid.UUID) string {
	return filepath.Join(s.uploadDirectory, id.String())
}

func writeFile(path string, content io.Reader) error {
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	defer file.Close()

	size, err := io.Copy(file, io.LimitReader(content, MaxAttachmentBytes+1))
	if _, isDiskError := errors.AsType[*fs.PathError](err); isDiskError {
		return err
	}
	if err != nil {
		return errIncompleteUpload.WithCause(err)
	}
	if size > MaxAttachmentBytes {
		return ErrFileTooLarge
	}
	return file.Sync()
}
