package account

import (
	"fmt"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/mail"
)

func buildInvitationEmail(recipient string, manager auth.Principal, fleet Fleet) mail.Message {
	subject := "Join %s on Dutyline"
	body := "%s invited you to drive with %s.\n\nOpen the Dutyline app, tap \"Join a fleet\" and enter this code:\n\n%s\n"
	if manager.Locale == contract.LocaleEs {
		subject = "Únete a %s en Dutyline"
		body = "%s te invitó a conducir con %s.\n\nAbre la app Dutyline, toca \"Unirme a una flota\" y escribe este código:\n\n%s\n"
	}
	return mail.Message{
		Recipient: recipient,
		Subject:   fmt.Sprintf(subject, fleet.Name),
		Body:      fmt.Sprintf(body, manager.DisplayName, fleet.Name, fleet.InviteCode),
	}
}

func buildResetEmail(user User, code string) mail.Message {
	subject := "Your Dutyline reset code"
	body := "Enter this code in the Dutyline app to choose a new password:\n\n%s\n\nIt works once, for %.0f minutes. If you did not ask for it, you can ignore this email.\n"
	if user.Locale == contract.LocaleEs {
		subject = "Tu código de Dutyline"
		body = "Escribe este código en la app Dutyline para elegir una contraseña nueva:\n\n%s\n\nSirve una sola vez, durante %.0f minutos. Si no lo pediste, puedes ignorar este correo.\n"
	}
	return mail.Message{Recipient: user.Email, Subject: subject, Body: fmt.Sprintf(body, code, resetCodeLifetime.Minutes())}
}
