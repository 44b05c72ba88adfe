package api

import (
	"context"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
)

// ListSosFlags implements GET /sos-flags.
func (server *Server) ListSosFlags(ctx context.Context, request contract.ListSosFlagsRequestObject) (contract.ListSosFlagsResponseObject, error) {
	page, err := server.sos.List(ctx, auth.GetCaller(ctx), request.Params.Cursor)
	return contract.ListSosFlags200JSONResponse(page), err
}

// ListOpenSosFlags implements GET /open-sos-flags.
func (server *Server) ListOpenSosFlags(ctx context.Context, _ contract.ListOpenSosFlagsRequestObject) (contract.ListOpenSosFlagsResponseObject, error) {
	flags, err := server.sos.ListOpen(ctx, auth.GetCaller(ctx).FleetID)
	return contract.ListOpenSosFlags200JSONResponse(flags), err
}

// AcknowledgeSosFlag implements POST /sos-flags/{sosId}/acknowledgement.
func (server *Server) AcknowledgeSosFlag(ctx context.Context, request contract.AcknowledgeSosFlagRequestObject) (contract.AcknowledgeSosFlagResponseObject, error) {
	flag, err := server.sos.Acknowledge(ctx, auth.GetCaller(ctx), request.SosID)
	return contract.AcknowledgeSosFlag200JSONResponse(flag), err
}
