package apperror

import (
	"fmt"
	"runtime/debug"
)

// RecoverPanic stores a panic and its stack trace in *err, when deferred. It
// is for the goroutines that no HTTP middleware covers.
func RecoverPanic(err *error) {
	if recovered := recover(); recovered != nil {
		*err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
	}
}
