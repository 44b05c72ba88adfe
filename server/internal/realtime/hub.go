// Package realtime delivers events to the WebSockets of every replica.
package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	relayQueueSize = 4096
	// everyoneTopic holds every connection of this replica.
	everyoneTopic = "everyone"
)

// delivery is an event, or an order to disconnect, in the form that passes between replicas.
type delivery struct {
	ReplicaID        uuid.UUID       `json:"replicaId"`
	Audience         Audience        `json:"audience"`
	Event            json.RawMessage `json:"event,omitempty"`
	ShouldDisconnect bool            `json:"shouldDisconnect,omitempty"`
}

// Hub holds this replica's sockets. Its methods never fail and never wait for Redis; call them after commit.
type Hub struct {
	// AuthorizationInterval is how often a socket's token is checked again. Set it before the first socket opens.
	AuthorizationInterval time.Duration

	redis      *redis.Client
	channel    string
	logger     *slog.Logger
	replicaID  uuid.UUID
	relayQueue chan delivery

	// lifetime ends when the hub closes. It is the parent of each connection's context.
	lifetime   context.Context
	cancel     context.CancelFunc
	goroutines sync.WaitGroup

	mutex              sync.RWMutex
	connectionsByTopic map[string]map[*connection]bool
}

// StartHub returns a hub that exchanges events with the replicas of a Redis namespace until it is closed.
func StartHub(client *redis.Client, namespace string, logger *slog.Logger) *Hub {
	hub := &Hub{
		AuthorizationInterval: defaultAuthorizationInterval,
		redis:                 client,
		channel:               namespace + ":events",
		logger:                logger,
		replicaID:             uuid.New(),
		relayQueue:            make(chan delivery, relayQueueSize),
		connectionsByTopic:    map[string]map[*connection]bool{},
	}
	hub.lifetime, hub.cancel = context.WithCancel(context.Background())
	hub.goroutines.Go(hub.relayToReplicas)
	hub.goroutines.Go(hub.receiveFromReplicas)
	return hub
}

// Close closes every socket, refuses new ones, and waits for the hub's goroutines. It is idempotent.
func (hub *Hub) Close() {
	hub.mutex.Lock()
	hub.cancel()
	hub.mutex.Unlock()
	hub.goroutines.Wait()
}

// dispatch serves this replica's sockets directly, so they do not depend on Redis.
func (hub *Hub) dispatch(ctx context.Context, outgoing delivery) {
	outgoing.ReplicaID = hub.replicaID
	hub.deliverLocally(outgoing)
	select {
	case hub.relayQueue <- outgoing:
	default:
		hub.logger.WarnContext(ctx, "event not relayed: the Redis queue is full", "queueSize", relayQueueSize)
	}
}

func (hub *Hub) deliverLocally(incoming delivery) {
	hub.mutex.RLock()
	defer hub.mutex.RUnlock()
	isServed := map[*connection]bool{}
	for _, topic := range incoming.Audience {
		for recipient := range hub.connectionsByTopic[topic] {
			if incoming.ShouldDisconnect {
				recipient.cancel()
			} else if !isServed[recipient] {
				recipient.enqueueEvent(incoming.Event)
			}
			isServed[recipient] = true
		}
	}
}

// addConnection reports false when the hub is closed.
func (hub *Hub) addConnection(member *connection) bool {
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	if hub.lifetime.Err() != nil {
		return false
	}
	hub.goroutines.Add(1)
	for _, topic := range member.topics {
		if hub.connectionsByTopic[topic] == nil {
			hub.connectionsByTopic[topic] = map[*connection]bool{}
		}
		hub.connectionsByTopic[topic][member] = true
	}
	return true
}

func (hub *Hub) removeConnection(member *connection) {
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	for _, topic := range member.topics {
		delete(hub.connectionsByTopic[topic], member)
		if len(hub.connectionsByTopic[topic]) == 0 {
			delete(hub.connectionsByTopic, topic)
		}
	}
	hub.goroutines.Done()
}
