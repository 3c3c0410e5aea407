package confirmation

import (
	"context"
	"errors"
	"slices"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var errInvalidInput = errors.New("invalid input")

// gatedBatcher doubles its inputs. Its first batch, the input 0, blocks until
// releaseGate, so the inputs submitted meanwhile form the second batch.
type gatedBatcher struct {
	*batcher[string, int, int]

	gate    chan struct{}
	batches [][]int
}

type submission struct {
	output int
	err    error
}

func startGatedBatcher(t *testing.T, checkInputs func([]int) error) *gatedBatcher {
	gated := &gatedBatcher{gate: make(chan struct{})}
	gated.batcher = newBatcher[string](func(_ context.Context, inputs []int) ([]int, error) {
		gated.batches = append(gated.batches, inputs)
		<-gated.gate
		outputs := make([]int, len(inputs))
		for index, input := range inputs {
			outputs[index] = 2 * input
		}
		return outputs, checkInputs(inputs)
	})
	gated.startSubmissions(t.Context(), 0)
	return gated
}

// startSubmissions submits inputs in order. The results are set by releaseGate.
func (g *gatedBatcher) startSubmissions(ctx context.Context, inputs ...int) []submission {
	submissions := make([]submission, len(inputs))
	for index, input := range inputs {
		go func() { submissions[index].output, submissions[index].err = g.submitInput(ctx, "key", input) }()
		synctest.Wait()
	}
	return submissions
}

func (g *gatedBatcher) releaseGate() {
	close(g.gate)
	synctest.Wait()
}

func acceptInputs([]int) error {
	return nil
}

func TestLoneInputStartsAtOnceAndLaterOnesShareABatch(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		gated := startGatedBatcher(t, acceptInputs)
		actual := gated.startSubmissions(t.Context(), 1, 2, 3)

		gated.releaseGate()

		assert.Equal(t, [][]int{{0}, {1, 2, 3}}, gated.batches)
		assert.Equal(t, []submission{{output: 2}, {output: 4}, {output: 6}}, actual)
		assert.Empty(t, gated.queues)
	})
}

func TestInvalidInputFailsAlone(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		gated := startGatedBatcher(t, func(inputs []int) error {
			if slices.Contains(inputs, 2) {
				return errInvalidInput
			}
			return nil
		})
		actual := gated.startSubmissions(t.Context(), 1, 2, 3)

		gated.releaseGate()

		assert.Equal(t, []submission{{output: 2}, {err: errInvalidInput}, {output: 6}}, actual)
	})
}

func TestPanicFailsOnlyItsInput(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		gated := startGatedBatcher(t, func(inputs []int) error {
			if slices.Contains(inputs, 2) {
				panic("input 2")
			}
			return nil
		})
		actual := gated.startSubmissions(t.Context(), 1, 2)

		gated.releaseGate()

		assert.Equal(t, submission{output: 2}, actual[0])
		assert.ErrorContains(t, actual[1].err, "panic: input 2")
	})
}

func TestTransientErrorIsNotRetriedPerInput(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		gated := startGatedBatcher(t, func([]int) error { return context.DeadlineExceeded })
		gated.startSubmissions(t.Context(), 1, 2, 3)

		gated.releaseGate()

		assert.Equal(t, [][]int{{0}, {1, 2, 3}}, gated.batches)
	})
}

func TestFullQueueRefusesAtOnce(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		gated := startGatedBatcher(t, acceptInputs)
		defer gated.releaseGate()
		gated.startSubmissions(t.Context(), make([]int, maxQueueLength)...)

		_, err := gated.submitInput(t.Context(), "key", 1)

		require.ErrorIs(t, err, errQueueFull)
	})
}

func TestAbandonedInputIsNotProcessed(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		gated := startGatedBatcher(t, acceptInputs)
		ctx, cancel := context.WithCancel(t.Context())
		gated.startSubmissions(ctx, 1)
		gated.startSubmissions(t.Context(), 2)
		cancel()

		gated.releaseGate()

		assert.Equal(t, [][]int{{0}, {2}}, gated.batches)
	})
}
