package main

import (
	"context"
	"slices"
	"sync"

	"github.com/google/uuid"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/push"
)

type recordedPush struct {
	UserID uuid.UUID `json:"userId"`
	contract.PushMessage
}

// pushRecorder is a push.Gateway that records each send and forwards it, so the preview still shows it.
type pushRecorder struct {
	push.Gateway
	mutex  sync.Mutex
	pushes []recordedPush
}

func (recorder *pushRecorder) Send(ctx context.Context, userID uuid.UUID, title, body string, data contract.PushData) error {
	recorder.mutex.Lock()
	recorder.pushes = append(recorder.pushes, recordedPush{userID, contract.PushMessage{Title: title, Body: body, Data: data}})
	recorder.mutex.Unlock()
	return recorder.Gateway.Send(ctx, userID, title, body, data)
}

func (recorder *pushRecorder) listPushes() []recordedPush {
	recorder.mutex.Lock()
	defer recorder.mutex.Unlock()
	return slices.Clone(recorder.pushes)
}
