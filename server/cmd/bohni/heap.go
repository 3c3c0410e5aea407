package main

// heapBallastBytes trades this much memory for about a fifth of the CPU time of
// a confirmation.
const heapBallastBytes = 24 << 20

// newHeapBallast returns an allocation to keep alive and never touch. The
// collector runs whenever the heap has doubled, which for the few megabytes that
// the server keeps is dozens of times a second under load. A higher GOGC would
// help as much, but would also multiply the memory of every socket.
func newHeapBallast() []byte {
	return make([]byte, heapBallastBytes)
}
