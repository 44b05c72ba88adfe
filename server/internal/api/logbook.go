package api

import (
	"context"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
)

// ListViolationDays implements GET /drivers/{driverId}/violations.
func (server *Server) ListViolationDays(ctx context.Context, request contract.ListViolationDaysRequestObject) (contract.ListViolationDaysResponseObject, error) {
	days, err := server.logbooks.ListViolationDays(ctx, auth.GetCaller(ctx), request.DriverID, request.Params)
	return contract.ListViolationDays200JSONResponse(days), err
}
