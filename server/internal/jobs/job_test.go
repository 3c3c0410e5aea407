package jobs

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestTaskReceivedDuringARunTriggersAnotherRun(t *testing.T) {
	running := &job{triggered: make(chan struct{}, 1)}
	require.True(t, running.beginRun())

	require.False(t, running.beginRun())
	running.endRun()

	assert.Len(t, running.triggered, 1)
}

func TestUndisturbedRunTriggersNothing(t *testing.T) {
	running := &job{triggered: make(chan struct{}, 1)}
	require.True(t, running.beginRun())

	running.endRun()

	assert.Empty(t, running.triggered)
}
