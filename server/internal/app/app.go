// Package app assembles the server. Production, development and tests all build it here.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/redis/go-redis/v9"

	"dutyline/server/internal/api"
	"dutyline/server/internal/config"
	"dutyline/server/internal/database"
	"dutyline/server/internal/jobs"
	"dutyline/server/internal/mail"
	"dutyline/server/internal/notification"
	"dutyline/server/internal/platform"
	"dutyline/server/internal/push"
	"dutyline/server/internal/realtime"
	"dutyline/server/internal/storage"
)

const shutdownTimeout = 15 * time.Second

// Options holds what differs between production, development and tests.
type Options struct {
	Config     config.Config
	Logger     *slog.Logger
	Now        func() time.Time
	MailSender mail.Sender
}

// App is a server that is ready to listen.
type App struct {
	*platform.Dependencies
	HTTP           *fiber.App
	JobDefinitions []jobs.Job
}

// New connects to PostgreSQL and builds the routes. It does not need Redis to be reachable.
func New(options Options) (*App, error) {
	settings := options.Config
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	redisOptions.ContextTimeoutEnabled = true
	store, err := storage.New(settings.Storage)
	if err != nil {
		return nil, err
	}
	db, err := database.Open(settings.DatabaseURL, settings.DatabasePoolSize, options.Logger)
	if err != nil {
		return nil, err
	}
	redisClient := redis.NewClient(redisOptions)
	hub := realtime.StartHub(redisClient, settings.RedisNamespace, options.Logger)
	app := &App{Dependencies: &platform.Dependencies{
		Config:   settings,
		DB:       db,
		Redis:    redisClient,
		Jobs:     jobs.NewQueue(redisClient, settings.RedisNamespace, options.Logger),
		Realtime: hub,
		Push:     push.SocketGateway{Hub: hub},
		Storage:  store,
		Logger:   options.Logger,
		Now:      options.Now,
	}}
	server := api.NewServer(app.Dependencies)
	app.JobDefinitions = append(server.ListJobs(),
		notification.Service{Dependencies: app.Dependencies}.NewExpiryJob(),
		mail.NewDeliveryJob(db, options.MailSender))
	if app.HTTP, err = server.NewHTTPApp(); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

// Serve handles requests and jobs until ctx is cancelled, then lets those in progress finish.
func (app *App) Serve(ctx context.Context) error {
	stopJobs, err := app.Jobs.Start(ctx, app.JobDefinitions)
	if err != nil {
		return err
	}
	defer stopJobs()

	listenResult := make(chan error, 1)
	go func() {
		listenResult <- app.HTTP.Listen(app.Config.ListenAddress, fiber.ListenConfig{
			DisableStartupMessage: true,
			CertFile:              app.Config.TLSCertFile,
			CertKeyFile:           app.Config.TLSKeyFile,
		})
	}()
	select {
	case err := <-listenResult:
		return fmt.Errorf("listen on %s: %w", app.Config.ListenAddress, err)
	case <-ctx.Done():
		return app.HTTP.ShutdownWithTimeout(shutdownTimeout)
	}
}

// Close closes the sockets, and releases the connections to PostgreSQL and Redis.
func (app *App) Close() error {
	app.Realtime.Close()
	return errors.Join(app.Redis.Close(), database.Close(app.DB))
}
