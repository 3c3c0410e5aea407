package apperror

import (
	"fmt"
	"runtime/debug"
)

// RecoverPanic, when deferred, stores a panic and its stack trace in *err. It
// is for the goroutines that no HTTP middleware covers.
func RecoverPanic(err *error) {
	if recovered := recover(); recovered != nil {
		*err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
	}
}
