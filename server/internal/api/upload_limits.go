package api

import (
	"bytes"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/valyala/fasthttp"

	"dutyline/server/internal/file"
)

const (
	multipartOverheadBytes = 64 << 10
	uploadReadTimeout      = 10 * time.Minute
)

// allowLargeUploads raises the body limit and the read timeout for the upload route alone.
func (server *Server) allowLargeUploads(app *fiber.App) {
	app.Server().HeaderReceived = func(header *fasthttp.RequestHeader) fasthttp.RequestConfig {
		if !header.IsPost() || !bytes.HasPrefix(header.RequestURI(), []byte("/files?")) {
			return fasthttp.RequestConfig{}
		}
		return fasthttp.RequestConfig{ReadTimeout: uploadReadTimeout, MaxRequestBodySize: file.MaximumSizeBytes + multipartOverheadBytes}
	}
}
