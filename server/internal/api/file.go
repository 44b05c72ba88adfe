package api

import (
	"context"
	"fmt"
	"net/http"

	"github.com/gofiber/fiber/v3"
	"github.com/valyala/fasthttp"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/file"
)

// UploadFile implements POST /files.
func (server *Server) UploadFile(ctx context.Context, request contract.UploadFileRequestObject) (contract.UploadFileResponseObject, error) {
	storedFile, err := server.files.Upload(ctx, auth.GetCaller(ctx), request.Params.FileID, request.Body)
	return contract.UploadFile200JSONResponse(storedFile), err
}

// DownloadFile implements GET /files/{fileId}.
func (server *Server) DownloadFile(ctx context.Context, request contract.DownloadFileRequestObject) (contract.DownloadFileResponseObject, error) {
	storedFile, err := server.files.LoadReadable(ctx, auth.GetCaller(ctx), request.FileID)
	return fileResponse{server.files, storedFile, request.Params.Range}, err
}

// fileResponse streams a file. The generated response types buffer the body and ignore Range.
type fileResponse struct {
	files     file.Service
	file      file.File
	byteRange *string
}

func (response fileResponse) VisitDownloadFileResponse(c fiber.Ctx) error {
	size := int(response.file.SizeBytes)
	first, last := 0, size-1
	if response.byteRange != nil {
		var err error
		first, last, err = fasthttp.ParseByteRange([]byte(*response.byteRange), size)
		if err != nil || first > last {
			c.Set(fiber.HeaderContentRange, fmt.Sprintf("bytes */%d", size))
			return apperror.New(http.StatusRequestedRangeNotSatisfiable, "invalid_range",
				"Range %q is not one range within %d bytes", *response.byteRange, size)
		}
		c.Status(http.StatusPartialContent).Set(fiber.HeaderContentRange, fmt.Sprintf("bytes %d-%d/%d", first, last, size))
	}
	length := last - first + 1
	content, err := response.files.OpenRange(c.Context(), response.file, int64(first), int64(length))
	if err != nil {
		return err
	}
	c.Set(fiber.HeaderContentType, response.file.MimeType)
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	c.Set(fiber.HeaderAcceptRanges, "bytes")
	c.Set(fiber.HeaderCacheControl, "private, no-store")
	return c.SendStream(content, length)
}
