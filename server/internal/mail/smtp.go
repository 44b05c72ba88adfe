package mail

import (
	"context"
	"errors"
	"fmt"

	gomail "github.com/wneessen/go-mail"

	"dutyline/server/internal/config"
)

const implicitTLSPort = 465

// SMTPSender delivers email through an SMTP server.
type SMTPSender struct {
	Settings config.SMTP
}

// Send delivers message over a new connection.
func (sender SMTPSender) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg()
	if err := errors.Join(email.From(sender.Settings.From), email.To(message.Recipient)); err != nil {
		return fmt.Errorf("set email addresses: %w", err)
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Body)

	client, err := gomail.NewClient(sender.Settings.Host, sender.buildOptions()...)
	if err != nil {
		return fmt.Errorf("configure SMTP client: %w", err)
	}
	if err := client.DialAndSendWithContext(ctx, email); err != nil {
		return fmt.Errorf("send email through %s: %w", sender.Settings.Host, err)
	}
	return nil
}

func (sender SMTPSender) buildOptions() []gomail.Option {
	settings := sender.Settings
	options := []gomail.Option{gomail.WithPort(settings.Port)}
	if !settings.UseTLS {
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	} else if settings.Port == implicitTLSPort {
		options = append(options, gomail.WithSSL())
	}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	return options
}
