package api

import (
	"context"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
)

// ListConversations implements GET /conversations.
func (server *Server) ListConversations(ctx context.Context, _ contract.ListConversationsRequestObject) (contract.ListConversationsResponseObject, error) {
	conversations, err := server.messages.ListConversations(ctx, auth.GetCaller(ctx))
	return contract.ListConversations200JSONResponse(conversations), err
}

// GetConversation implements GET /conversations/{driverId}.
func (server *Server) GetConversation(ctx context.Context, request contract.GetConversationRequestObject) (contract.GetConversationResponseObject, error) {
	conversation, err := server.messages.GetConversation(ctx, auth.GetCaller(ctx), request.DriverID)
	return contract.GetConversation200JSONResponse(conversation), err
}

// ListMessages implements GET /conversations/{driverId}/messages.
func (server *Server) ListMessages(ctx context.Context, request contract.ListMessagesRequestObject) (contract.ListMessagesResponseObject, error) {
	page, err := server.messages.List(ctx, auth.GetCaller(ctx), request.DriverID, request.Params.Cursor)
	return contract.ListMessages200JSONResponse(page), err
}

// MarkConversationRead implements POST /conversations/{driverId}/read.
func (server *Server) MarkConversationRead(ctx context.Context, request contract.MarkConversationReadRequestObject) (contract.MarkConversationReadResponseObject, error) {
	return contract.MarkConversationRead204Response{}, server.messages.MarkRead(ctx, auth.GetCaller(ctx), request.DriverID, request.Body.MessageID)
}
