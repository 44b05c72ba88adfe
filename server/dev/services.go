package main

import (
	"context"
	"errors"
	"fmt"
	"net"
	"time"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/redis/go-redis/v9"

	"dutyline/server/internal/config"
	"dutyline/server/internal/database"
)

const dialTimeout = 2 * time.Second

// prepareServices creates the database. Each error is one line that says what to start or set.
func prepareServices(ctx context.Context, settings config.Config, shouldReset bool) error {
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	connection, err := net.DialTimeout(redisOptions.Network, redisOptions.Addr, dialTimeout)
	if err != nil {
		return fmt.Errorf("nothing answers at %s: start Redis, or set REDIS_URL", redisOptions.Addr)
	}
	if err := connection.Close(); err != nil {
		return err
	}
	if shouldReset {
		if err := database.Drop(ctx, settings.DatabaseURL); err != nil {
			return describePostgresError(err)
		}
	}
	return describePostgresError(database.EnsureExists(ctx, settings.DatabaseURL))
}

func describePostgresError(err error) error {
	if refusal, found := errors.AsType[*pgconn.PgError](err); found {
		return fmt.Errorf("PostgreSQL refused (%s): set PGUSER and PGPASSWORD, or DATABASE_URL, to a role that may create databases", refusal.Message)
	}
	if failure, found := errors.AsType[*pgconn.ConnectError](err); found {
		return fmt.Errorf("nothing answers at %s:%d: start PostgreSQL, or set DATABASE_URL", failure.Config.Host, failure.Config.Port)
	}
	return err
}
