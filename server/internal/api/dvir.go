package api

import (
	"context"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
)

// ListDvirs implements GET /dvirs.
func (server *Server) ListDvirs(ctx context.Context, request contract.ListDvirsRequestObject) (contract.ListDvirsResponseObject, error) {
	page, err := server.dvirs.List(ctx, auth.GetCaller(ctx), request.Params)
	return contract.ListDvirs200JSONResponse(page), err
}

// GetDvir implements GET /dvirs/{dvirId}.
func (server *Server) GetDvir(ctx context.Context, request contract.GetDvirRequestObject) (contract.GetDvirResponseObject, error) {
	dvir, err := server.dvirs.Get(ctx, auth.GetCaller(ctx), request.DvirID)
	return contract.GetDvir200JSONResponse(dvir), err
}

// ListDefects implements GET /defects.
func (server *Server) ListDefects(ctx context.Context, request contract.ListDefectsRequestObject) (contract.ListDefectsResponseObject, error) {
	page, err := server.dvirs.ListDefects(ctx, auth.GetCaller(ctx).FleetID, request.Params)
	return contract.ListDefects200JSONResponse(page), err
}

// ResolveDefect implements POST /defects/{defectId}/resolution.
func (server *Server) ResolveDefect(ctx context.Context, request contract.ResolveDefectRequestObject) (contract.ResolveDefectResponseObject, error) {
	err := server.dvirs.ResolveDefect(ctx, auth.GetCaller(ctx), request.DefectID, *request.Body)
	return contract.ResolveDefect204Response{}, err
}

// GetFleetCondition implements GET /fleet/condition.
func (server *Server) GetFleetCondition(ctx context.Context, _ contract.GetFleetConditionRequestObject) (contract.GetFleetConditionResponseObject, error) {
	condition, err := server.dvirs.GetFleetCondition(ctx, auth.GetCaller(ctx))
	return contract.GetFleetCondition200JSONResponse(condition), err
}
