package api

import (
	"context"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
)

// ListDriverStatuses implements GET /fleet/driver-statuses.
func (server *Server) ListDriverStatuses(ctx context.Context, _ contract.ListDriverStatusesRequestObject) (contract.ListDriverStatusesResponseObject, error) {
	statuses, err := server.overview.ListDriverStatuses(ctx, auth.GetCaller(ctx))
	return contract.ListDriverStatuses200JSONResponse(statuses), err
}

// GetFleetToday implements GET /fleet/today.
func (server *Server) GetFleetToday(ctx context.Context, _ contract.GetFleetTodayRequestObject) (contract.GetFleetTodayResponseObject, error) {
	today, err := server.overview.GetFleetToday(ctx, auth.GetCaller(ctx))
	return contract.GetFleetToday200JSONResponse(today), err
}
