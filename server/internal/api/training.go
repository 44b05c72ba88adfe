package api

import (
	"context"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
)

// ListTrainingModules implements GET /training/modules.
func (server *Server) ListTrainingModules(ctx context.Context, _ contract.ListTrainingModulesRequestObject) (contract.ListTrainingModulesResponseObject, error) {
	modules, err := server.training.ListModules(ctx, auth.GetCaller(ctx).FleetID)
	return contract.ListTrainingModules200JSONResponse(modules), err
}

// CreateTrainingModule implements POST /training/modules.
func (server *Server) CreateTrainingModule(ctx context.Context, request contract.CreateTrainingModuleRequestObject) (contract.CreateTrainingModuleResponseObject, error) {
	module, err := server.training.CreateModule(ctx, auth.GetCaller(ctx), *request.Body)
	return contract.CreateTrainingModule200JSONResponse(module), err
}

// GetTrainingModule implements GET /training/modules/{moduleId}.
func (server *Server) GetTrainingModule(ctx context.Context, request contract.GetTrainingModuleRequestObject) (contract.GetTrainingModuleResponseObject, error) {
	module, err := server.training.GetModule(ctx, auth.GetCaller(ctx), request.ModuleID)
	return contract.GetTrainingModule200JSONResponse(module), err
}

// UpdateTrainingModule implements PUT /training/modules/{moduleId}.
func (server *Server) UpdateTrainingModule(ctx context.Context, request contract.UpdateTrainingModuleRequestObject) (contract.UpdateTrainingModuleResponseObject, error) {
	module, err := server.training.UpdateModule(ctx, auth.GetCaller(ctx), request.ModuleID, *request.Body)
	return contract.UpdateTrainingModule200JSONResponse(module), err
}

// ArchiveTrainingModule implements DELETE /training/modules/{moduleId}.
func (server *Server) ArchiveTrainingModule(ctx context.Context, request contract.ArchiveTrainingModuleRequestObject) (contract.ArchiveTrainingModuleResponseObject, error) {
	return contract.ArchiveTrainingModule204Response{}, server.training.ArchiveModule(ctx, auth.GetCaller(ctx).FleetID, request.ModuleID)
}

// AssignTrainingModule implements POST /training/modules/{moduleId}/assignments.
func (server *Server) AssignTrainingModule(ctx context.Context, request contract.AssignTrainingModuleRequestObject) (contract.AssignTrainingModuleResponseObject, error) {
	return contract.AssignTrainingModule204Response{}, server.training.Assign(ctx, auth.GetCaller(ctx).FleetID, request.ModuleID, request.Body.DriverIds)
}

// UnassignTrainingModule implements DELETE /training/modules/{moduleId}/assignments/{driverId}.
func (server *Server) UnassignTrainingModule(ctx context.Context, request contract.UnassignTrainingModuleRequestObject) (contract.UnassignTrainingModuleResponseObject, error) {
	return contract.UnassignTrainingModule204Response{}, server.training.Unassign(ctx, auth.GetCaller(ctx), request.ModuleID, request.DriverID)
}

// CreateQuizAttempt implements POST /training/modules/{moduleId}/attempts.
func (server *Server) CreateQuizAttempt(ctx context.Context, request contract.CreateQuizAttemptRequestObject) (contract.CreateQuizAttemptResponseObject, error) {
	result, err := server.training.GradeAttempt(ctx, auth.GetCaller(ctx), request.ModuleID, *request.Body)
	return contract.CreateQuizAttempt200JSONResponse(result), err
}

// ListAssignedModules implements GET /me/training.
func (server *Server) ListAssignedModules(ctx context.Context, _ contract.ListAssignedModulesRequestObject) (contract.ListAssignedModulesResponseObject, error) {
	modules, err := server.training.ListAssigned(ctx, auth.GetCaller(ctx))
	return contract.ListAssignedModules200JSONResponse(modules), err
}

// ListDriverTrainingResults implements GET /drivers/{driverId}/training.
func (server *Server) ListDriverTrainingResults(ctx context.Context, request contract.ListDriverTrainingResultsRequestObject) (contract.ListDriverTrainingResultsResponseObject, error) {
	results, err := server.training.ListDriverResults(ctx, auth.GetCaller(ctx), request.DriverID)
	return contract.ListDriverTrainingResults200JSONResponse(results), err
}
