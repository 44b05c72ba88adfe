package main

import (
	"encoding/json"

	"github.com/gofiber/fiber/v3"
	"github.com/valyala/fasthttp"

	"dutyline/server/dev/demo"
	"dutyline/server/internal/app"
	"dutyline/server/internal/mail/mailtest"
)

// addDevelopmentRoutes serves the preview panel's data ahead of the API, which refuses undeclared routes.
func addDevelopmentRoutes(server *app.App, mailbox *mailtest.Recorder, pushes *pushRecorder) {
	bodiesByPath := map[string]func() any{
		"/dev/logins": func() any { return demo.ListLogins() },
		"/dev/pushes": func() any { return pushes.listPushes() },
		"/dev/mail":   func() any { return mailbox.ListMessages() },
	}
	serveAPI := server.HTTP.Handler()
	server.HTTP.Server().Handler = func(request *fasthttp.RequestCtx) {
		getBody, found := bodiesByPath[string(request.Path())]
		if !found {
			serveAPI(request)
			return
		}
		request.SetContentType(fiber.MIMEApplicationJSON)
		if err := json.NewEncoder(request).Encode(getBody()); err != nil {
			request.Error(err.Error(), fiber.StatusInternalServerError)
		}
	}
}
