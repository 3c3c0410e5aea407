package testutil

import (
	"strings"
	"sync"
	"testing"
)

// logBuffer collects an instance's log.
type logBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

// newLogBuffer returns a buffer whose warnings and errors are printed if the
// test fails.
func newLogBuffer(t testing.TB) *logBuffer {
	buffer := &logBuffer{}
	t.Cleanup(func() {
		if !t.Failed() {
			return
		}
		for line := range strings.Lines(buffer.String()) {
			if !strings.Contains(line, "level=INFO") {
				t.Log(strings.ReplaceAll(line, `\n`, "\n"))
			}
		}
	})
	return buffer
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(line)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.String()
}
