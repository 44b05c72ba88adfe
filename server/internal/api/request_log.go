package api

import (
	"log/slog"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/requestid"
)

// logRequest omits the query string, headers and body, which can hold credentials and personal data.
func (server *Server) logRequest(c fiber.Ctx) error {
	ctx, startTime := c.Context(), time.Now()
	err := c.Next()
	if err != nil {
		// The status is known only after the error is rendered.
		err = server.handleError(c, err)
	}
	server.dependencies.Logger.LogAttrs(ctx, slog.LevelInfo, "request",
		slog.String("requestId", requestid.FromContext(c)),
		slog.String("method", c.Method()),
		slog.String("path", c.Path()),
		slog.Int("status", c.Response().StatusCode()),
		slog.Int64("durationMs", time.Since(startTime).Milliseconds()))
	return err
}
