package api

import (
	"context"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
)

// RequestDeletion implements POST /me/deletion.
func (server *Server) RequestDeletion(ctx context.Context, request contract.RequestDeletionRequestObject) (contract.RequestDeletionResponseObject, error) {
	receipt, err := server.retention.RequestDeletion(ctx, auth.GetCaller(ctx), *request.Body)
	return contract.RequestDeletion200JSONResponse(receipt), err
}

// RequestDeletionWithCredentials implements POST /deletion-requests.
func (server *Server) RequestDeletionWithCredentials(ctx context.Context, request contract.RequestDeletionWithCredentialsRequestObject) (contract.RequestDeletionWithCredentialsResponseObject, error) {
	receipt, err := server.retention.RequestDeletionWithCredentials(ctx, *request.Body)
	return contract.RequestDeletionWithCredentials200JSONResponse(receipt), err
}
