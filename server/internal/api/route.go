package api

import (
	"context"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/route"
)

// ListOwnRoutes implements GET /me/routes.
func (server *Server) ListOwnRoutes(ctx context.Context, _ contract.ListOwnRoutesRequestObject) (contract.ListOwnRoutesResponseObject, error) {
	routes, err := server.routes.ListOwn(ctx, auth.GetCaller(ctx))
	return contract.ListOwnRoutes200JSONResponse(routes), err
}

// ListRoutes implements GET /routes.
func (server *Server) ListRoutes(ctx context.Context, request contract.ListRoutesRequestObject) (contract.ListRoutesResponseObject, error) {
	page, err := server.routes.List(ctx, auth.GetCaller(ctx), request.Params)
	return contract.ListRoutes200JSONResponse(page), err
}

// GetRoute implements GET /routes/{routeId}.
func (server *Server) GetRoute(ctx context.Context, request contract.GetRouteRequestObject) (contract.GetRouteResponseObject, error) {
	found, err := server.routes.Get(ctx, auth.GetCaller(ctx), request.RouteID)
	return contract.GetRoute200JSONResponse(found), err
}

// AssignRoute implements POST /routes.
func (server *Server) AssignRoute(ctx context.Context, request contract.AssignRouteRequestObject) (contract.AssignRouteResponseObject, error) {
	assigned, err := server.routes.Assign(ctx, auth.GetCaller(ctx), *request.Body)
	return contract.AssignRoute200JSONResponse(assigned), err
}

// ReplaceRoute implements POST /routes/{routeId}/replacement.
func (server *Server) ReplaceRoute(ctx context.Context, request contract.ReplaceRouteRequestObject) (contract.ReplaceRouteResponseObject, error) {
	replacement, err := server.routes.Replace(ctx, auth.GetCaller(ctx), request.RouteID, *request.Body)
	return contract.ReplaceRoute200JSONResponse(replacement), err
}

// CancelRoute implements DELETE /routes/{routeId}.
func (server *Server) CancelRoute(ctx context.Context, request contract.CancelRouteRequestObject) (contract.CancelRouteResponseObject, error) {
	return contract.CancelRoute204Response{}, server.routes.Cancel(ctx, auth.GetCaller(ctx).FleetID, request.RouteID)
}

// PreviewRoute implements POST /route-previews.
func (server *Server) PreviewRoute(ctx context.Context, request contract.PreviewRouteRequestObject) (contract.PreviewRouteResponseObject, error) {
	schedule, err := server.routes.Preview(ctx, auth.GetCaller(ctx), *request.Body)
	return contract.PreviewRoute200JSONResponse(schedule), err
}

// ListSavedStops implements GET /saved-stops.
func (server *Server) ListSavedStops(ctx context.Context, _ contract.ListSavedStopsRequestObject) (contract.ListSavedStopsResponseObject, error) {
	stops, err := server.routes.ListSavedStops(ctx, auth.GetCaller(ctx).FleetID)
	return contract.ListSavedStops200JSONResponse(stops), err
}

// CreateSavedStop implements POST /saved-stops.
func (server *Server) CreateSavedStop(ctx context.Context, request contract.CreateSavedStopRequestObject) (contract.CreateSavedStopResponseObject, error) {
	stop, err := server.routes.CreateSavedStop(ctx, auth.GetCaller(ctx).FleetID, *request.Body)
	return contract.CreateSavedStop200JSONResponse(stop), err
}

// DeleteSavedStop implements DELETE /saved-stops/{savedStopId}.
func (server *Server) DeleteSavedStop(ctx context.Context, request contract.DeleteSavedStopRequestObject) (contract.DeleteSavedStopResponseObject, error) {
	return contract.DeleteSavedStop204Response{}, server.routes.DeleteSavedStop(ctx, auth.GetCaller(ctx).FleetID, request.SavedStopID)
}

// ShortenStopOrder implements POST /route-orders.
func (server *Server) ShortenStopOrder(_ context.Context, request contract.ShortenStopOrderRequestObject) (contract.ShortenStopOrderResponseObject, error) {
	return contract.ShortenStopOrder200JSONResponse(route.ShortenOrder(request.Body.Stops)), nil
}
