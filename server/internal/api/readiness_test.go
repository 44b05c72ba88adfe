package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"dutyline/server/internal/config"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

func TestReadinessReportsAReachableRedis(t *testing.T) {
	response := testutil.NewServer(t).NewAnonymousClient().Call(http.MethodGet, "/ready", nil)

	assert.True(t, testutil.Decode[contract.Readiness](response).IsRedisReachable)
}

func TestReplicaIsReadyWithoutRedis(t *testing.T) {
	server := testutil.NewServer(t)
	proxy := testutil.NewProxy(t, server.Config.RedisURL)
	proxy.Stop()
	replica := server.NewReplica(func(settings *config.Config) { settings.RedisURL = proxy.URL })

	response := replica.NewAnonymousClient().Call(http.MethodGet, "/ready", nil)

	assert.False(t, testutil.Decode[contract.Readiness](response).IsRedisReachable)
}

func TestReplicaIsNotReadyWithoutPostgreSQL(t *testing.T) {
	server := testutil.NewServer(t)
	proxy := testutil.NewProxy(t, server.Config.DatabaseURL)
	replica := server.NewReplica(func(settings *config.Config) { settings.DatabaseURL = proxy.URL })
	proxy.Stop()

	response := replica.NewAnonymousClient().Call(http.MethodGet, "/ready", nil)

	assert.Equal(t, "not_ready", response.RequireError(http.StatusServiceUnavailable).Code)
}
