package api

import (
	"context"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
)

// ReportPosition implements PUT /me/position.
func (server *Server) ReportPosition(ctx context.Context, request contract.ReportPositionRequestObject) (contract.ReportPositionResponseObject, error) {
	return contract.ReportPosition204Response{}, server.tracking.ReportPosition(ctx, auth.GetCaller(ctx), *request.Body)
}
