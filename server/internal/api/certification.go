package api

import (
	"context"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
)

// GetDriverLog implements GET /drivers/{driverId}/log.
func (server *Server) GetDriverLog(ctx context.Context, request contract.GetDriverLogRequestObject) (contract.GetDriverLogResponseObject, error) {
	driverLog, err := server.certifications.GetDriverLog(ctx, auth.GetCaller(ctx), request.DriverID, request.Params)
	return contract.GetDriverLog200JSONResponse(driverLog), err
}
