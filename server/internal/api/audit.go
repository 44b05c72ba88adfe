package api

import (
	"context"
	"io"
	"time"

	"github.com/gofiber/fiber/v3"

	"dutyline/server/internal/audit"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
)

const auditExportTimeout = 10 * time.Minute

// auditExportResponse replaces the generated response, which buffers the whole body.
type auditExportResponse struct {
	export audit.Export
}

// VisitExportAuditRecordsResponse streams the CSV. A failure aborts the connection, so a partial file never looks complete.
func (response auditExportResponse) VisitExportAuditRecordsResponse(c fiber.Ctx) error {
	// Fiber reads the body after the handler's context is cancelled.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(c.Context()), auditExportTimeout)
	reader, writer := io.Pipe()
	go func() {
		defer cancel()
		writer.CloseWithError(response.export.WriteCSV(ctx, writer))
	}()
	c.Attachment(response.export.FileName)
	c.Set(fiber.HeaderContentType, "text/csv; charset=utf-8")
	return c.SendStream(reader)
}

// ExportAuditRecords implements GET /fleet/audit-export.
func (server *Server) ExportAuditRecords(ctx context.Context, request contract.ExportAuditRecordsRequestObject) (contract.ExportAuditRecordsResponseObject, error) {
	export, err := server.audits.PrepareExport(ctx, auth.GetCaller(ctx), request.Params)
	return auditExportResponse{export}, err
}
