package mail_test

import (
	"io"
	"net"
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/config"
	"dutyline/server/internal/mail"
)

type recordingSession struct{ messages chan string }

func (recordingSession) Reset()                               {}
func (recordingSession) Logout() error                        { return nil }
func (recordingSession) Mail(string, *smtp.MailOptions) error { return nil }
func (recordingSession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (session recordingSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	session.messages <- string(content)
	return err
}

func sendThroughLocalServer(t *testing.T, message mail.Message) *netmail.Message {
	session := recordingSession{make(chan string, 1)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })

	settings := config.SMTP{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "dutyline@example.com"}
	require.NoError(t, mail.SMTPSender{Settings: settings}.Send(t.Context(), message))
	received, err := netmail.ReadMessage(strings.NewReader(<-session.messages))
	require.NoError(t, err)
	return received
}

func TestSMTPSenderDeliversTheMessage(t *testing.T) {
	received := sendThroughLocalServer(t, mail.Message{Recipient: "maya@example.com", Subject: "Welcome", Body: "Hello"})

	assert.Equal(t, "<maya@example.com>", received.Header.Get("To"))
	assert.Equal(t, "Welcome", received.Header.Get("Subject"))
}

func TestLineBreakInSubjectAddsNoHeader(t *testing.T) {
	received := sendThroughLocalServer(t, mail.Message{Recipient: "maya@example.com", Subject: "Hi\r\nX-Extra: yes", Body: "Hello"})

	assert.Empty(t, received.Header.Get("X-Extra"))
}
