// Package testutil runs the real server for a test, on a PostgreSQL schema and a Redis namespace of its own.
package testutil

import (
	"cmp"
	"context"
	"crypto/rand"
	"log/slog"
	"net/url"
	"os"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dutyline/server/internal/app"
	"dutyline/server/internal/config"
	"dutyline/server/internal/database"
	"dutyline/server/internal/mail"
	"dutyline/server/internal/mail/mailtest"
)

// StartTime is the first reading of every test server's clock: Wednesday, 10:00 in America/Chicago.
var StartTime = time.Date(2026, time.June, 10, 15, 0, 0, 0, time.UTC)

var (
	databaseURL = cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres://localhost:5432/dutyline_test?sslmode=disable")
	redisURL    = cmp.Or(os.Getenv("TEST_REDIS_URL"), "redis://localhost:6379/1")

	ensureDatabase = sync.OnceValue(func() error { return database.EnsureExists(context.Background(), databaseURL) })
)

// Server is an app whose clock moves only when a test moves it, and whose jobs run only on request.
type Server struct {
	*app.App
	t       testing.TB
	mail    *mailtest.Recorder
	elapsed *atomic.Int64
}

// NewServer starts a server on an empty schema. Each override changes its settings first.
func NewServer(t testing.TB, overrides ...func(*config.Config)) *Server {
	t.Helper()
	require.NoError(t, ensureDatabase())
	name := "test_" + strings.ToLower(rand.Text())
	schemaURL, err := url.Parse(databaseURL)
	require.NoError(t, err)
	query := schemaURL.Query()
	query.Set("search_path", name)
	schemaURL.RawQuery = query.Encode()

	settings, err := config.Parse(map[string]string{
		"DATABASE_URL": schemaURL.String(), "DATABASE_POOL_SIZE": "4", "REDIS_URL": redisURL, "REDIS_NAMESPACE": name,
		"JWT_SECRET": rand.Text(), "PASSWORD_HASH_COST": "4", "AUTH_RATE_LIMIT": "100000", "STORAGE_DIRECTORY": t.TempDir(),
	})
	require.NoError(t, err)
	for _, override := range overrides {
		override(&settings)
	}

	server := &Server{t: t, mail: &mailtest.Recorder{}, elapsed: &atomic.Int64{}}
	server.start(settings)
	require.NoError(t, server.DB.Exec("CREATE SCHEMA "+name).Error)
	t.Cleanup(func() {
		require.NoError(t, server.DB.Exec("DROP SCHEMA "+name+" CASCADE").Error)
		server.deleteRedisKeys()
	})
	require.NoError(t, database.Migrate(t.Context(), server.DB))
	return server
}

// NewReplica starts a second server that shares the database, Redis namespace, mailbox and clock.
func (server *Server) NewReplica(overrides ...func(*config.Config)) *Server {
	settings := server.Config
	for _, override := range overrides {
		override(&settings)
	}
	replica := *server
	replica.start(settings)
	return &replica
}

func (server *Server) start(settings config.Config) {
	var err error
	server.App, err = app.New(app.Options{
		Config:     settings,
		Logger:     slog.New(slog.NewTextHandler(server.t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		Now:        func() time.Time { return StartTime.Add(time.Duration(server.elapsed.Load())) },
		MailSender: server.mail,
	})
	require.NoError(server.t, err)
	server.t.Cleanup(func() { require.NoError(server.t, server.Close()) })
}

// deleteRedisKeys ignores errors, because some tests make Redis unreachable.
func (server *Server) deleteRedisKeys() {
	ctx, cancel := context.WithTimeout(context.Background(), time.Second)
	defer cancel()
	server.Redis.SRem(ctx, "asynq:queues", server.Config.RedisNamespace)
	if keys := server.Redis.Keys(ctx, "*"+server.Config.RedisNamespace+"*").Val(); len(keys) > 0 {
		server.Redis.Del(ctx, keys...)
	}
}

// AdvanceClock moves the server's clock forward.
func (server *Server) AdvanceClock(duration time.Duration) { server.elapsed.Add(int64(duration)) }

// RunJobs runs every background job once.
func (server *Server) RunJobs() {
	server.t.Helper()
	for _, job := range server.JobDefinitions {
		require.NoError(server.t, job.Run(server.t.Context()), job.Name)
	}
}

// DeliverMail runs the jobs and returns every email sent so far.
func (server *Server) DeliverMail() []mail.Message {
	server.t.Helper()
	server.RunJobs()
	return server.mail.ListMessages()
}
