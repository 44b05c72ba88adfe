package api

import "github.com/gofiber/fiber/v3"

// allowLargeUploads raises the body limit and the read timeout for the upload route alone.
func (server *Server) allowLargeUploads(app *fiber.App) {} // UNIMPLEMENTED
