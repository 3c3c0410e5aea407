package confirmation

import (
	"context"
	"errors"
	"sync"
	"time"

	"bohni/server/internal/apperror"
	"bohni/server/internal/database"
)

const (
	maxBatchSize = 256
	// maxQueueLength bounds each queue, so overload is refused and not buffered.
	maxQueueLength = 1024
	batchTimeout   = 10 * time.Second
)

var errQueueFull = errors.New("confirmation queue is full")

// batcher merges concurrent calls with the same key into one call of process.
// It has no timer: an input that finds its key idle is processed at once, and
// the inputs that arrive meanwhile form the next batch.
type batcher[Key comparable, Input, Output any] struct {
	// process returns one output for each input, in order, or an error after
	// which the same inputs can safely be processed again.
	process func(context.Context, []Input) ([]Output, error)

	mutex sync.Mutex
	// queues has a key exactly while a goroutine is draining that key.
	queues map[Key][]*call[Input, Output]
}

type call[Input, Output any] struct {
	input Input
	// abandoned is closed when the caller has stopped waiting.
	abandoned <-chan struct{}
	// done is closed once output and err are set.
	done   chan struct{}
	output Output
	err    error
}

func newBatcher[Key comparable, Input, Output any](
	process func(context.Context, []Input) ([]Output, error),
) *batcher[Key, Input, Output] {
	return &batcher[Key, Input, Output]{process: process, queues: map[Key][]*call[Input, Output]{}}
}

// submitInput returns the output for input. When ctx ends first, input may
// still be processed.
func (b *batcher[Key, Input, Output]) submitInput(ctx context.Context, key Key, input Input) (output Output, err error) {
	submitted := &call[Input, Output]{input: input, abandoned: ctx.Done(), done: make(chan struct{})}
	if !b.enqueueCall(key, submitted) {
		return output, errQueueFull
	}
	select {
	case <-submitted.done:
		return submitted.output, submitted.err
	case <-ctx.Done():
		return output, ctx.Err()
	}
}

func (b *batcher[Key, Input, Output]) enqueueCall(key Key, submitted *call[Input, Output]) bool {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	queue, isDraining := b.queues[key]
	if len(queue) >= maxQueueLength {
		return false
	}
	b.queues[key] = append(queue, submitted)
	if !isDraining {
		go b.drainQueue(key)
	}
	return true
}

func (b *batcher[Key, Input, Output]) drainQueue(key Key) {
	for calls := b.takeBatch(key); len(calls) > 0; calls = b.takeBatch(key) {
		b.runBatch(calls)
	}
}

// takeBatch removes key from queues when it returns no call.
func (b *batcher[Key, Input, Output]) takeBatch(key Key) []*call[Input, Output] {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	queue := b.queues[key]
	calls := make([]*call[Input, Output], 0, min(len(queue), maxBatchSize))
	for ; len(queue) > 0 && len(calls) < maxBatchSize; queue = queue[1:] {
		select {
		case <-queue[0].abandoned:
		default:
			calls = append(calls, queue[0])
		}
	}
	b.queues[key] = queue
	if len(calls) == 0 {
		delete(b.queues, key)
	}
	return calls
}

// runBatch halves a failing batch until the input that causes the error fails
// alone. A transient error, such as a lost connection, concerns every input.
func (b *batcher[Key, Input, Output]) runBatch(calls []*call[Input, Output]) {
	outputs, err := b.processCalls(calls)
	if err != nil && len(calls) > 1 && !database.IsTransient(err) {
		middle := len(calls) / 2
		b.runBatch(calls[:middle])
		b.runBatch(calls[middle:])
		return
	}
	for index, finished := range calls {
		if finished.err = err; err == nil {
			finished.output = outputs[index]
		}
		close(finished.done)
	}
}

// processCalls converts a panic to an error, because no HTTP middleware covers
// this goroutine.
func (b *batcher[Key, Input, Output]) processCalls(calls []*call[Input, Output]) (outputs []Output, err error) {
	defer apperror.RecoverPanic(&err)
	inputs := make([]Input, len(calls))
	for index, pending := range calls {
		inputs[index] = pending.input
	}
	// A batch serves many callers, so none of them may cancel it.
	ctx, cancel := context.WithTimeout(context.Background(), batchTimeout)
	defer cancel()
	return b.process(ctx, inputs)
}
