package history

import (
	"context"
	"fmt"
	"time"
)

// The job that runs MergeNoteIndex.
const (
	MergeJobName     = "history:merge-note-index"
	MergeJobInterval = 500 * time.Millisecond
)

// MergeNoteIndex moves new entries of transactions_by_note from its pending
// list into its tree. Search finds them in either, but reads the list whole.
// Left to PostgreSQL, the merge would run inside a batch of confirmations,
// under its wallet locks.
func (s *Service) MergeNoteIndex(ctx context.Context) error {
	if err := s.db.WithContext(ctx).Exec("SELECT merge_note_index()").Error; err != nil {
		return fmt.Errorf("merge the note index: %w", err)
	}
	return nil
}
