package apiclient

import (
	"bytes"
	"errors"
	"fmt"
	"mime/multipart"
	"net/http"
	"net/http/httptest"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
)

// NewUploadRequest returns the POST /files request that stores content under fileID.
func NewUploadRequest(fileID uuid.UUID, content []byte) (*http.Request, error) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", "upload")
	if err != nil {
		return nil, fmt.Errorf("create part of file %s: %w", fileID, err)
	}
	_, err = part.Write(content)
	if err = errors.Join(err, form.Close()); err != nil {
		return nil, fmt.Errorf("write part of file %s: %w", fileID, err)
	}
	request := httptest.NewRequest(http.MethodPost, "/files?fileId="+fileID.String(), &body)
	request.Header.Set(fiber.HeaderContentType, form.FormDataContentType())
	return request, nil
}
