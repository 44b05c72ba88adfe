// Package mailtest provides a mail.Sender for tests and development.
package mailtest

import (
	"context"
	"sync"

	"dutyline/server/internal/mail"
)

// Recorder keeps messages in memory instead of sending them.
type Recorder struct {
	mutex    sync.Mutex
	messages []mail.Message
}

// Send records message.
func (recorder *Recorder) Send(_ context.Context, message mail.Message) error {
	recorder.mutex.Lock()
	defer recorder.mutex.Unlock()
	recorder.messages = append(recorder.messages, message)
	return nil
}

// ListMessages returns the recorded messages, oldest first.
func (recorder *Recorder) ListMessages() []mail.Message {
	recorder.mutex.Lock()
	defer recorder.mutex.Unlock()
	return append([]mail.Message{}, recorder.messages...)
}
