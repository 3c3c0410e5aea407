// Package statement exports a wallet's ledger for a date range as CSV.
package statement

import (
	"context"
	"encoding/csv"
	"fmt"
	"io"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bohni/server/api"
	"bohni/server/internal/clock"
	"bohni/server/internal/history"
)

const (
	// chunkVersionCount bounds the rows that an export holds in memory.
	chunkVersionCount = 1000
	// byteOrderMark makes Excel read the file as UTF-8.
	byteOrderMark = "\uFEFF"
)

// Service exports statements.
type Service struct {
	db      *gorm.DB
	clock   clock.Clock
	limiter *limiter
}

// NewService returns a Service.
func NewService(db *gorm.DB, timeSource clock.Clock) *Service {
	return &Service{db: db, clock: timeSource, limiter: &limiter{countByBusiness: map[uuid.UUID]int{}}}
}

// Export is a statement whose first and last ledger entries are fixed. The
// ledger is append-only, so it is consistent without a database snapshot.
type Export struct {
	// FileName is ASCII and needs no escaping.
	FileName string

	service    *Service
	businessID uuid.UUID
	labels     labels
	opening    position
	closing    position
}

// Open reserves an export slot and fixes the entries of the statement. The
// caller must close the Export.
func (s *Service) Open(ctx context.Context, businessID uuid.UUID, params api.GetStatementParams) (*Export, error) {
	dates, err := history.ParseDateRange(params.From, params.To)
	if err != nil {
		return nil, err
	}
	if err := s.limiter.acquireSlot(businessID); err != nil {
		return nil, err
	}
	export := &Export{FileName: s.buildFileName(params), service: s, businessID: businessID, labels: getLabels(params.Language)}
	if err := export.findBounds(ctx, dates); err != nil {
		export.Close()
		return nil, err
	}
	return export, nil
}

func (s *Service) buildFileName(params api.GetStatementParams) string {
	lastDay := clock.FormatDay(s.clock.Now())
	if params.To != nil {
		lastDay = params.To.String()
	}
	if params.From == nil {
		return fmt.Sprintf("bohni-statement-to-%s.csv", lastDay)
	}
	return fmt.Sprintf("bohni-statement-%s-to-%s.csv", params.From, lastDay)
}

func (e *Export) findBounds(ctx context.Context, dates history.DateRange) (err error) {
	// The opening is read first, so that a new payment cannot put it after the closing.
	if dates.Start != nil {
		if e.opening, err = e.service.findPositionBefore(ctx, e.businessID, dates.Start); err != nil {
			return err
		}
	}
	e.closing, err = e.service.findPositionBefore(ctx, e.businessID, dates.End)
	return err
}

// Close releases the export slot.
func (e *Export) Close() {
	e.service.limiter.releaseSlot(e.businessID)
}

// WriteCSV streams the statement to output, and holds no database connection
// while it writes. The closing balance is the last row, and is written only if
// the entries add up to it.
func (e *Export) WriteCSV(ctx context.Context, output io.Writer) error {
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return err
	}
	writer := csv.NewWriter(output)
	writer.UseCRLF = true

	balancePaise := e.opening.BalancePaise
	opening := row{BalancePaise: balancePaise}.formatCells(e.labels.openingBalance)
	if err := writer.WriteAll([][]string{e.labels.header, opening}); err != nil {
		return err
	}
	for version := e.opening.Version; version < e.closing.Version; version += chunkVersionCount {
		rows, err := e.service.findRows(ctx, e.businessID, version, min(version+chunkVersionCount, e.closing.Version))
		if err != nil {
			return err
		}
		for _, entry := range rows {
			balancePaise += entry.AmountPaise
			if err := writer.Write(entry.formatCells(e.labels.types[entry.Type])); err != nil {
				return err
			}
		}
	}
	if balancePaise != e.closing.BalancePaise {
		return fmt.Errorf("ledger entries of business %s add up to %d paise, expected %d at version %d",
			e.businessID, balancePaise, e.closing.BalancePaise, e.closing.Version)
	}
	return writer.WriteAll([][]string{row{BalancePaise: balancePaise}.formatCells(e.labels.closingBalance)})
}
