package changefeed

import (
	"sync"

	"github.com/google/uuid"
)

// Hub delivers change signals to the subscribers in this process.
type Hub struct {
	mutex       sync.Mutex
	subscribers map[uuid.UUID]map[chan struct{}]struct{}
}

// NewHub returns a Hub without subscribers.
func NewHub() *Hub {
	return &Hub{subscribers: make(map[uuid.UUID]map[chan struct{}]struct{})}
}

// Subscribe returns a channel that receives a signal at once, for the changes before the
// subscription, and then whenever the account may have changed. Unread signals merge into one.
func (h *Hub) Subscribe(accountID uuid.UUID) (signals <-chan struct{}, unsubscribe func()) {
	subscriber := make(chan struct{}, 1)
	subscriber <- struct{}{}

	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.subscribers[accountID] == nil {
		h.subscribers[accountID] = make(map[chan struct{}]struct{})
	}
	h.subscribers[accountID][subscriber] = struct{}{}
	return subscriber, func() { h.removeSubscriber(accountID, subscriber) }
}

func (h *Hub) removeSubscriber(accountID uuid.UUID, subscriber chan struct{}) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.subscribers[accountID], subscriber)
	if len(h.subscribers[accountID]) == 0 {
		delete(h.subscribers, accountID)
	}
}

func (h *Hub) signalAccount(accountID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	signalSubscribers(h.subscribers[accountID])
}

func (h *Hub) signalAllAccounts() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscribers := range h.subscribers {
		signalSubscribers(subscribers)
	}
}

func signalSubscribers(subscribers map[chan struct{}]struct{}) {
	for subscriber := range subscribers {
		select {
		case subscriber <- struct{}{}:
		default: // The subscriber already has an unread signal.
		}
	}
}
