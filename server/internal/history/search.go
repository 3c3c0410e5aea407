package history

import (
	"context"
	"slices"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bohni/server/api"
)

const (
	minWindowMatches = 2
	trigramLength    = 3
)

// getWindowSizes returns how many of the newest payments a note search reads in
// time order, which fills a page at once when text is common. The search widens
// its window only if it has found minWindowMatches, and otherwise uses the
// trigram index, which reads every match. Text shorter than a trigram, such as
// a two-digit amount, is in thousands of notes, so it gets wider windows.
func getWindowSizes(text string) []int {
	if utf8.RuneCountInString(text) < trigramLength {
		return []int{1500, 15000}
	}
	return []int{300, 6000}
}

// searchTransactions returns the first page of the transactions that match
// criteria and any one of terms.
func (s *Service) searchTransactions(ctx context.Context, criteria filter, terms searchTerms) (transactionPage, error) {
	var byAmount, byReference, byNote transactionPage
	var err error
	if terms.amountPaise != 0 {
		if byAmount, err = findMatches(s.db.WithContext(ctx).Where("amount_paise = ?", terms.amountPaise), criteria); err != nil {
			return transactionPage{}, err
		}
	}
	if criteria.transactionType != "" && criteria.transactionType != api.TransactionTypeCollection {
		return byAmount, nil
	}

	// References and notes identify payments.
	criteria.transactionType = api.TransactionTypeCollection
	if terms.referenceSuffix != "" {
		if byReference, err = s.findByReference(ctx, criteria, terms.referenceSuffix); err != nil {
			return transactionPage{}, err
		}
	}
	if byNote, err = s.findByNote(ctx, criteria, terms.note); err != nil {
		return transactionPage{}, err
	}
	return mergePages(criteria.pageSize, byAmount, byReference, byNote), nil
}

// findByReference reads a range of transactions_one_per_reference, which stores
// references reversed. suffix is ASCII.
func (s *Service) findByReference(ctx context.Context, criteria filter, suffix string) (transactionPage, error) {
	prefix := []byte(suffix)
	slices.Reverse(prefix)
	condition := s.db.Where("business_id = ? AND type = 'collection' AND reverse(upi_ref) BETWEEN ? AND ?",
		criteria.businessID, string(prefix), string(prefix)+"\U0010FFFF")
	return findPage(s.selectFromIndex(ctx, condition), criteria)
}

func (s *Service) findByNote(ctx context.Context, criteria filter, text string) (transactionPage, error) {
	// strpos has no metacharacters, so % and _ are text. Most notes are empty,
	// and testing for that costs less than lower.
	containsText := s.db.Where("note <> '' AND strpos(lower(note), lower(?)) > 0", text)

	var page transactionPage
	var windowSize int
	var err error
	for _, windowSize = range getWindowSizes(text) {
		window := s.selectNewest(ctx, criteria).Limit(windowSize)
		page, err = findFirstPage(s.db.WithContext(ctx).Table("(?) AS transactions", window).Where(containsText), criteria.pageSize)
		if err != nil || page.NextCursor != nil {
			return page, err
		}
		if len(page.Items) < minWindowMatches {
			break
		}
	}
	// A partial page is complete if no payment is older than the window.
	var olderIDs []uuid.UUID
	err = s.selectNewest(ctx, criteria).Offset(windowSize).Limit(1).Pluck("id", &olderIDs).Error
	if err != nil || len(olderIDs) == 0 {
		return page, err
	}

	hasTrigrams := s.db.Where("note <> '' AND get_note_trigrams(business_id, note) @@ get_trigram_query(?, ?)",
		criteria.businessID, text)
	return findPage(s.selectFromIndex(ctx, hasTrigrams).Where(containsText), criteria)
}

func (s *Service) selectNewest(ctx context.Context, criteria filter) *gorm.DB {
	return criteria.addConditions(s.db.WithContext(ctx).Table("transactions")).Order("created_at DESC, id DESC")
}
