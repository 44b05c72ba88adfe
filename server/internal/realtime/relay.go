package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/redis/go-redis/v9"
)

const relayTimeout = time.Second

func (hub *Hub) relayToReplicas() {
	for {
		select {
		case <-hub.lifetime.Done():
			return
		case outgoing := <-hub.relayQueue:
			if err := hub.publishToRedis(outgoing); err != nil && hub.lifetime.Err() == nil {
				hub.logger.Warn("event not relayed", "error", err)
			}
		}
	}
}

func (hub *Hub) publishToRedis(outgoing delivery) error {
	encoded, err := json.Marshal(outgoing)
	if err != nil {
		return fmt.Errorf("encode delivery: %w", err)
	}
	ctx, cancel := context.WithTimeout(hub.lifetime, relayTimeout)
	defer cancel()
	return hub.redis.Publish(ctx, hub.channel, encoded).Err()
}

// receiveFromReplicas relies on go-redis to reconnect and resubscribe after an outage.
func (hub *Hub) receiveFromReplicas() {
	subscription := hub.redis.Subscribe(hub.lifetime, hub.channel)
	context.AfterFunc(hub.lifetime, func() { _ = subscription.Close() })
	for received := range subscription.ChannelWithSubscriptions() {
		switch message := received.(type) {
		case *redis.Subscription:
			// The other replicas' events were lost until now, so every client must reload.
			hub.deliverLocally(delivery{Audience: Audience{everyoneTopic}, Event: readyEvent})
		case *redis.Message:
			var incoming delivery
			if err := json.Unmarshal([]byte(message.Payload), &incoming); err != nil {
				hub.logger.Error("decode relayed event failed", "error", err)
			} else if incoming.ReplicaID != hub.replicaID {
				hub.deliverLocally(incoming)
			}
		}
	}
}
