package api

import (
	"context"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
)

// GetSafetySummary implements GET /drivers/{driverId}/safety.
func (server *Server) GetSafetySummary(ctx context.Context, request contract.GetSafetySummaryRequestObject) (contract.GetSafetySummaryResponseObject, error) {
	summary, err := server.safety.GetSummary(ctx, auth.GetCaller(ctx), request.DriverID)
	return contract.GetSafetySummary200JSONResponse(summary), err
}

// ListSafetyScores implements GET /safety-scores.
func (server *Server) ListSafetyScores(ctx context.Context, _ contract.ListSafetyScoresRequestObject) (contract.ListSafetyScoresResponseObject, error) {
	scores, err := server.safety.ListScores(ctx, auth.GetCaller(ctx))
	return contract.ListSafetyScores200JSONResponse(scores), err
}

// ListSafetyEvents implements GET /safety-events.
func (server *Server) ListSafetyEvents(ctx context.Context, request contract.ListSafetyEventsRequestObject) (contract.ListSafetyEventsResponseObject, error) {
	page, err := server.safety.ListEvents(ctx, auth.GetCaller(ctx), request.Params.Cursor)
	return contract.ListSafetyEvents200JSONResponse(page), err
}

// CreateSafetyEvent implements POST /safety-events.
func (server *Server) CreateSafetyEvent(ctx context.Context, request contract.CreateSafetyEventRequestObject) (contract.CreateSafetyEventResponseObject, error) {
	event, err := server.safety.CreateEvent(ctx, auth.GetCaller(ctx), *request.Body)
	return contract.CreateSafetyEvent200JSONResponse(event), err
}

// GetSafetyEvent implements GET /safety-events/{safetyEventId}.
func (server *Server) GetSafetyEvent(ctx context.Context, request contract.GetSafetyEventRequestObject) (contract.GetSafetyEventResponseObject, error) {
	event, err := server.safety.GetEvent(ctx, auth.GetCaller(ctx), request.SafetyEventID)
	return contract.GetSafetyEvent200JSONResponse(event), err
}

// VoidSafetyEvent implements POST /safety-events/{safetyEventId}/void.
func (server *Server) VoidSafetyEvent(ctx context.Context, request contract.VoidSafetyEventRequestObject) (contract.VoidSafetyEventResponseObject, error) {
	return contract.VoidSafetyEvent204Response{}, server.safety.VoidEvent(ctx, auth.GetCaller(ctx), request.SafetyEventID)
}

// SetSafetyEventMedia implements PUT /safety-events/{safetyEventId}/media.
func (server *Server) SetSafetyEventMedia(ctx context.Context, request contract.SetSafetyEventMediaRequestObject) (contract.SetSafetyEventMediaResponseObject, error) {
	return contract.SetSafetyEventMedia204Response{}, server.safety.SetEventMedia(ctx, auth.GetCaller(ctx), request.SafetyEventID, *request.Body)
}

// ListCoachingTasks implements GET /coaching-tasks.
func (server *Server) ListCoachingTasks(ctx context.Context, request contract.ListCoachingTasksRequestObject) (contract.ListCoachingTasksResponseObject, error) {
	page, err := server.safety.ListCoachingTasks(ctx, auth.GetCaller(ctx), request.Params.Cursor)
	return contract.ListCoachingTasks200JSONResponse(page), err
}

// CreateCoachingTask implements POST /coaching-tasks.
func (server *Server) CreateCoachingTask(ctx context.Context, request contract.CreateCoachingTaskRequestObject) (contract.CreateCoachingTaskResponseObject, error) {
	task, err := server.safety.CreateCoachingTask(ctx, auth.GetCaller(ctx), *request.Body)
	return contract.CreateCoachingTask200JSONResponse(task), err
}

// DeleteCoachingTask implements DELETE /coaching-tasks/{coachingTaskId}.
func (server *Server) DeleteCoachingTask(ctx context.Context, request contract.DeleteCoachingTaskRequestObject) (contract.DeleteCoachingTaskResponseObject, error) {
	return contract.DeleteCoachingTask204Response{}, server.safety.DeleteCoachingTask(ctx, auth.GetCaller(ctx), request.CoachingTaskID)
}
