// Command dev runs the server for development: local defaults, a demo fleet and recorded mail and pushes.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"maps"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"dutyline/server/dev/demo"
	"dutyline/server/internal/app"
	"dutyline/server/internal/config"
	"dutyline/server/internal/database"
	"dutyline/server/internal/mail/mailtest"
)

var defaultEnvironment = map[string]string{
	"LISTEN_ADDRESS":     "127.0.0.1:8080",
	"DATABASE_URL":       "postgres://localhost:5432/dutyline_dev?sslmode=disable",
	"REDIS_URL":          "redis://localhost:6379/0",
	"REDIS_NAMESPACE":    "dutyline_dev",
	"JWT_SECRET":         "development",
	"PASSWORD_HASH_COST": "4",
	"AUTH_RATE_LIMIT":    "1000",
}

func main() {
	shouldReset := flag.Bool("reset", false, "drop the database first, and seed a new demo fleet")
	flag.Parse()
	if err := run(*shouldReset); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(shouldReset bool) (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	environment := maps.Clone(defaultEnvironment)
	maps.Copy(environment, env.ToMap(os.Environ()))
	settings, err := config.Parse(environment)
	if err != nil {
		return err
	}
	if err := prepareServices(ctx, settings, shouldReset); err != nil {
		return err
	}

	clock, mailbox := &demo.Clock{}, &mailtest.Recorder{}
	server, err := app.New(app.Options{
		Config:     settings,
		Logger:     slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Now:        clock.Now,
		MailSender: mailbox,
	})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()
	pushes := &pushRecorder{Gateway: server.Push}
	server.Push = pushes
	if err := database.Migrate(ctx, server.DB); err != nil {
		return err
	}
	if err := demo.SeedOnce(ctx, server, clock, time.Now()); err != nil {
		return err
	}
	addDevelopmentRoutes(server, mailbox, pushes)

	fmt.Printf("API: http://%s\nDemo logins, with the password %q:\n", settings.ListenAddress, demo.Password)
	for _, login := range demo.ListLogins() {
		fmt.Printf("  %-8s %s\n", login.Role, login.Email)
	}
	return server.Serve(ctx)
}
