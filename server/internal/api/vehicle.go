package api

import (
	"context"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
)

// ListVehicles implements GET /vehicles.
func (server *Server) ListVehicles(ctx context.Context, _ contract.ListVehiclesRequestObject) (contract.ListVehiclesResponseObject, error) {
	vehicles, err := server.vehicles.List(ctx, auth.GetCaller(ctx).FleetID)
	return contract.ListVehicles200JSONResponse(vehicles), err
}

// CreateVehicle implements POST /vehicles.
func (server *Server) CreateVehicle(ctx context.Context, request contract.CreateVehicleRequestObject) (contract.CreateVehicleResponseObject, error) {
	vehicle, err := server.vehicles.Create(ctx, auth.GetCaller(ctx).FleetID, *request.Body)
	return contract.CreateVehicle200JSONResponse(vehicle), err
}

// UpdateVehicle implements PUT /vehicles/{vehicleId}.
func (server *Server) UpdateVehicle(ctx context.Context, request contract.UpdateVehicleRequestObject) (contract.UpdateVehicleResponseObject, error) {
	vehicle, err := server.vehicles.Update(ctx, auth.GetCaller(ctx).FleetID, request.VehicleID, *request.Body)
	return contract.UpdateVehicle200JSONResponse(vehicle), err
}
