package statement

import (
	"fmt"
	"sync"

	"github.com/google/uuid"

	"bohni/server/api"
	"bohni/server/internal/apperror"
)

// Concurrent exports on one instance. The first limit leaves most database
// connections to payments; the second stops one business from taking every slot.
const (
	MaxExports            = 4
	MaxExportsPerBusiness = 2
)

type limiter struct {
	mutex           sync.Mutex
	totalCount      int
	countByBusiness map[uuid.UUID]int
}

func (l *limiter) acquireSlot(businessID uuid.UUID) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.countByBusiness[businessID] >= MaxExportsPerBusiness {
		return apperror.New(api.ErrorCodeRateLimited,
			fmt.Sprintf("the business already has %d statement exports in progress", MaxExportsPerBusiness))
	}
	if l.totalCount >= MaxExports {
		return apperror.New(api.ErrorCodeUnavailable,
			fmt.Sprintf("the server already has %d statement exports in progress", MaxExports))
	}
	l.totalCount++
	l.countByBusiness[businessID]++
	return nil
}

func (l *limiter) releaseSlot(businessID uuid.UUID) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.totalCount--
	l.countByBusiness[businessID]--
	if l.countByBusiness[businessID] == 0 {
		delete(l.countByBusiness, businessID)
	}
}
