package retention

import (
	"fmt"
	"time"

	"dutyline/server/internal/account"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/mail"
)

const englishBody = `Your Dutyline account is closed, as you asked.

Deleted now: your email address, messages, tasks, routes, safety events, training and rewards, with their files.

Kept until %s, as the law requires, and then deleted: your duty logs and vehicle inspections, with your signatures, name and license number. A defect that is still open then stays without your name.

We no longer have your address, so this is our last email.
`

const spanishBody = `Tu cuenta de Dutyline está cerrada, como pediste.

Se borra ahora: tu correo, mensajes, tareas, rutas, eventos de seguridad, cursos y premios, con sus archivos.

Se conserva hasta el %s, como exige la ley, y luego se borra: tus registros de servicio e inspecciones, con tus firmas, nombre y número de licencia. Un defecto que siga abierto se conserva sin tu nombre.

Ya no tenemos tu dirección, así que este es nuestro último correo.
`

func buildDeletionEmail(user account.User, purgeAt time.Time) mail.Message {
	subject, body := "Your Dutyline data deletion", englishBody
	if user.Locale == contract.LocaleEs {
		subject, body = "Borrado de tus datos de Dutyline", spanishBody
	}
	return mail.Message{Recipient: user.Email, Subject: subject, Body: fmt.Sprintf(body, purgeAt.Format(time.DateOnly))}
}
