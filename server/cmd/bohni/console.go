package main

import (
	"fmt"
	"io"
	"strings"
	"text/tabwriter"
	"time"

	"github.com/google/uuid"

	"bohni/server/internal/clock"
)

const columnPadding = 2

// parseID reads the command-line argument called name.
func parseID(name, argument string) (uuid.UUID, error) {
	id, err := uuid.Parse(strings.TrimSpace(argument))
	if err != nil {
		return uuid.Nil, fmt.Errorf("%s is %q, expected a UUID", name, argument)
	}
	return id, nil
}

// newTable returns a writer that aligns tab-separated columns when flushed.
func newTable(output io.Writer) *tabwriter.Writer {
	return tabwriter.NewWriter(output, 0, 0, columnPadding, ' ', 0)
}

func formatTime(instant time.Time) string {
	return instant.In(clock.Kolkata).Format("2006-01-02 15:04 MST")
}
