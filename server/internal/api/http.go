package api

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/recover"
	"github.com/gofiber/fiber/v3/middleware/requestid"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/contract"
)

const (
	handlerTimeout   = 14 * time.Second
	readTimeout      = 30 * time.Second
	idleTimeout      = 2 * time.Minute
	maximumBodyBytes = 2 << 20
)

// NewHTTPApp returns the Fiber app that serves the API.
func (server *Server) NewHTTPApp() (*fiber.App, error) {
	guard, err := newGuard(server.dependencies)
	if err != nil {
		return nil, err
	}
	proxies := server.dependencies.Config.TLSProxies
	app := fiber.New(fiber.Config{
		Immutable:                    true,
		CaseSensitive:                true,
		StrictRouting:                true,
		DisablePreParseMultipartForm: true,
		BodyLimit:                    maximumBodyBytes,
		ReadTimeout:                  readTimeout,
		IdleTimeout:                  idleTimeout,
		TrustProxy:                   true,
		TrustProxyConfig:             fiber.TrustProxyConfig{Proxies: proxies},
		ProxyHeader:                  fiber.HeaderXForwardedFor,
		EnableIPValidation:           true,
		ErrorHandler:                 server.handleError,
	})
	server.allowLargeUploads(app)
	app.Use(requestid.New(), server.logRequest, recover.New(), setDeadline)
	// The handshake precedes the guard and authenticates itself, because its token can be a subprotocol.
	app.Get("/socket", server.authenticateHandshake, server.newSocketHandler())
	app.Use(guard.findRoute, guard.newRateLimiter(), guard.authorize, guard.validate)
	contract.RegisterHandlers(app, contract.NewStrictHandler(server, nil))
	return app, nil
}

// setDeadline bounds a handler's queries, because Fiber never cancels its own context.
func setDeadline(c fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(c.Context(), handlerTimeout)
	defer cancel()
	c.SetContext(ctx)
	return c.Next()
}

func (server *Server) handleError(c fiber.Ctx, err error) error {
	response, isKnown := errors.AsType[*apperror.Error](err)
	if fiberError, found := errors.AsType[*fiber.Error](err); found && fiberError.Code < http.StatusInternalServerError {
		code := strings.ReplaceAll(strings.ToLower(http.StatusText(fiberError.Code)), " ", "_")
		response = apperror.New(fiberError.Code, code, "%s", fiberError.Message)
	} else if !isKnown {
		requestID := requestid.FromContext(c)
		server.dependencies.Logger.Error("request failed", "requestId", requestID, "method", c.Method(), "path", c.Path(), "error", err)
		response = apperror.New(http.StatusInternalServerError, "internal_error", "request %s failed", requestID)
	}
	return c.Status(response.Status).JSON(response.ToBody())
}
