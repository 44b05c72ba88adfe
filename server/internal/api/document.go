package api

import (
	"context"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
)

// ListDocuments implements GET /documents.
func (server *Server) ListDocuments(ctx context.Context, request contract.ListDocumentsRequestObject) (contract.ListDocumentsResponseObject, error) {
	page, err := server.documents.List(ctx, auth.GetCaller(ctx).FleetID, request.Params.Cursor)
	return contract.ListDocuments200JSONResponse(page), err
}

// CreateDocument implements POST /documents.
func (server *Server) CreateDocument(ctx context.Context, request contract.CreateDocumentRequestObject) (contract.CreateDocumentResponseObject, error) {
	document, err := server.documents.Create(ctx, auth.GetCaller(ctx), *request.Body)
	return contract.CreateDocument200JSONResponse(document), err
}

// DeleteDocument implements DELETE /documents/{documentId}.
func (server *Server) DeleteDocument(ctx context.Context, request contract.DeleteDocumentRequestObject) (contract.DeleteDocumentResponseObject, error) {
	return contract.DeleteDocument204Response{}, server.documents.Delete(ctx, auth.GetCaller(ctx).FleetID, request.DocumentID)
}

// ListAssignedDocuments implements GET /me/documents.
func (server *Server) ListAssignedDocuments(ctx context.Context, _ contract.ListAssignedDocumentsRequestObject) (contract.ListAssignedDocumentsResponseObject, error) {
	documents, err := server.documents.ListAssigned(ctx, auth.GetCaller(ctx))
	return contract.ListAssignedDocuments200JSONResponse(documents), err
}
