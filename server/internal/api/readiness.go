package api

import (
	"context"
	"net/http"
	"time"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/contract"
)

const (
	databaseProbeTimeout = 2 * time.Second
	redisProbeTimeout    = 500 * time.Millisecond
)

// GetReadiness implements GET /ready. Redis is only reported, because sign-in, sync and SOS work without it.
func (server *Server) GetReadiness(ctx context.Context, _ contract.GetReadinessRequestObject) (contract.GetReadinessResponseObject, error) {
	databaseContext, cancelDatabaseProbe := context.WithTimeout(ctx, databaseProbeTimeout)
	defer cancelDatabaseProbe()
	if err := server.dependencies.DB.WithContext(databaseContext).Exec("SELECT 1").Error; err != nil {
		return nil, apperror.New(http.StatusServiceUnavailable, "not_ready", "PostgreSQL is unreachable")
	}
	redisContext, cancelRedisProbe := context.WithTimeout(ctx, redisProbeTimeout)
	defer cancelRedisProbe()
	return contract.GetReadiness200JSONResponse{IsRedisReachable: server.dependencies.Redis.Ping(redisContext).Err() == nil}, nil
}
