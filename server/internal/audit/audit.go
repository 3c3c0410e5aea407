// Package audit records the changes that operator commands make.
package audit

import (
	"fmt"
	"os"
	"os/user"
	"strconv"
	"time"

	"gorm.io/gorm"
)

// Entry is a row of the audit_entries table.
type Entry struct {
	ID int64
	// Actor is set by Record to the operating system user who ran the command.
	Actor string
	// Action is the command, such as "business suspend".
	Action string
	// Subject is the id of the changed record.
	Subject string
	// Details must hold no secret.
	Details   map[string]any `gorm:"serializer:json"`
	CreatedAt time.Time
}

// TableName implements GORM's Tabler.
func (Entry) TableName() string {
	return "audit_entries"
}

// Record writes entry in tx, the database transaction of the change itself.
func Record(tx *gorm.DB, entry Entry) error {
	entry.Actor = getActor()
	if entry.Details == nil {
		entry.Details = map[string]any{}
	}
	if err := tx.Create(&entry).Error; err != nil {
		return fmt.Errorf("record audit entry for %q: %w", entry.Action, err)
	}
	return nil
}

func getActor() string {
	current, err := user.Current()
	if err != nil {
		// A container's user can have no name.
		return "uid " + strconv.Itoa(os.Getuid())
	}
	return current.Username
}
