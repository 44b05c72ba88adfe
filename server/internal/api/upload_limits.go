package api

import (
	"bytes"
	"context"
	"errors"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/valyala/fasthttp"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/file"
)

const (
	multipartOverheadBytes = 64 << 10
	uploadReadTimeout      = 10 * time.Minute
)

// allowLargeUploads raises the body limit and the read timeout for the upload route alone.
func (server *Server) allowLargeUploads(app *fiber.App) {
	app.Server().HeaderReceived = func(header *fasthttp.RequestHeader) fasthttp.RequestConfig {
		if !header.IsPost() || !bytes.HasPrefix(header.RequestURI(), []byte("/files?")) || server.isAnonymous(header) {
			return fasthttp.RequestConfig{}
		}
		return fasthttp.RequestConfig{ReadTimeout: uploadReadTimeout, MaxRequestBodySize: file.MaximumSizeBytes + multipartOverheadBytes}
	}
}

// isAnonymous checks the token before the body is read, because the server buffers a body before any middleware runs.
func (server *Server) isAnonymous(header *fasthttp.RequestHeader) bool {
	ctx, cancel := context.WithTimeout(context.Background(), handlerTimeout)
	defer cancel()
	dependencies := server.dependencies
	token := strings.TrimPrefix(string(header.Peek(fiber.HeaderAuthorization)), "Bearer ")
	_, err := auth.Authenticate(dependencies.DB.WithContext(ctx), dependencies.Config.JWTSecret, token, dependencies.Now())
	_, isRefused := errors.AsType[*apperror.Error](err)
	return isRefused
}
