package numeric

import (
	"runtime"
	"sync"
	"sync/atomic"
)

// Map returns convert's result for each item.
func Map[T, U any](items []T, convert func(T) U) []U {
	results := make([]U, len(items))
	for index, item := range items {
		results[index] = convert(item)
	}
	return results
}

// RunParallel calls run once for each index in [0, count), on all cores.
func RunParallel(count int, run func(index int)) {
	var started atomic.Int64
	var workers sync.WaitGroup
	for range min(count, runtime.GOMAXPROCS(0)) {
		workers.Go(func() {
			for index := int(started.Add(1)) - 1; index < count; index = int(started.Add(1)) - 1 {
				run(index)
			}
		})
	}
	workers.Wait()
}
