package api

import (
	"context"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
)

// SyncRecords implements POST /sync.
func (server *Server) SyncRecords(ctx context.Context, request contract.SyncRecordsRequestObject) (contract.SyncRecordsResponseObject, error) {
	response, err := server.sync.Sync(ctx, auth.GetCaller(ctx), *request.Body)
	return contract.SyncRecords200JSONResponse(response), err
}
