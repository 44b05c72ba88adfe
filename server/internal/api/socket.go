package api

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/realtime"
)

// bearerSubprotocol precedes the token of a client that cannot set headers.
const bearerSubprotocol = "bearer"

type subscriberKey struct{}

func (server *Server) authenticateHandshake(c fiber.Ctx) error {
	token := getHandshakeToken(c)
	caller, err := server.authenticateActiveUser(c.Context(), token)
	if err != nil {
		return err
	}
	if pushToken := c.Query("pushToken"); pushToken != "" {
		if err := server.dependencies.Push.Register(c.Context(), caller.UserID, pushToken); err != nil {
			return fmt.Errorf("register push token of user %s: %w", caller.UserID, err)
		}
	}
	c.Locals(subscriberKey{}, realtime.Subscriber{Principal: caller, IsRevoked: func(ctx context.Context) bool {
		current, err := server.authenticateActiveUser(ctx, token)
		_, isRefused := errors.AsType[*apperror.Error](err)
		return isRefused || (err == nil && current.Role != caller.Role)
	}})
	return c.Next()
}

func (server *Server) newSocketHandler() fiber.Handler {
	return websocket.New(func(socket *websocket.Conn) {
		server.dependencies.Realtime.Serve(socket, socket.Locals(subscriberKey{}).(realtime.Subscriber))
	}, websocket.Config{Subprotocols: []string{bearerSubprotocol}})
}

func getHandshakeToken(c fiber.Ctx) string {
	if token, found := strings.CutPrefix(c.Get(fiber.HeaderSecWebSocketProtocol), bearerSubprotocol+","); found {
		return strings.TrimSpace(token)
	}
	return strings.TrimPrefix(c.Get(fiber.HeaderAuthorization), "Bearer ")
}

func (server *Server) authenticateActiveUser(ctx context.Context, token string) (auth.Principal, error) {
	dependencies := server.dependencies
	caller, err := auth.Authenticate(dependencies.DB.WithContext(ctx), dependencies.Config.JWTSecret, token, dependencies.Now())
	if err == nil && caller.DeactivatedAt != nil {
		return auth.Principal{}, auth.NewDeactivatedError()
	}
	return caller, err
}
