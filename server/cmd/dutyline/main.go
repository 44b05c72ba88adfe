// Command dutyline is the production server: `dutyline serve` or `dutyline migrate`.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"dutyline/server/internal/app"
	"dutyline/server/internal/config"
	"dutyline/server/internal/database"
	"dutyline/server/internal/mail"
)

func main() {
	if err := run(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(arguments []string) error {
	if len(arguments) != 1 || (arguments[0] != "serve" && arguments[0] != "migrate") {
		return errors.New("usage: dutyline serve | dutyline migrate")
	}
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	if arguments[0] == "migrate" {
		return migrate(ctx, settings, logger)
	}
	return serve(ctx, settings, logger)
}

func migrate(ctx context.Context, settings config.Config, logger *slog.Logger) error {
	db, err := database.Open(settings.DatabaseURL, settings.DatabasePoolSize, logger)
	if err != nil {
		return err
	}
	return errors.Join(database.Migrate(ctx, db), database.Close(db))
}

func serve(ctx context.Context, settings config.Config, logger *slog.Logger) error {
	if err := settings.ValidateForProduction(); err != nil {
		return err
	}
	server, err := app.New(app.Options{
		Config:     settings,
		Logger:     logger,
		Now:        time.Now,
		MailSender: mail.SMTPSender{Settings: settings.SMTP},
	})
	if err != nil {
		return err
	}
	logger.Info("listening", "address", settings.ListenAddress)
	return errors.Join(server.Serve(ctx), server.Close())
}
