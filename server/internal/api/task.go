package api

import (
	"context"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
)

// ListForms implements GET /forms.
func (server *Server) ListForms(ctx context.Context, _ contract.ListFormsRequestObject) (contract.ListFormsResponseObject, error) {
	forms, err := server.tasks.ListForms(ctx, auth.GetCaller(ctx).FleetID)
	return contract.ListForms200JSONResponse(forms), err
}

// CreateForm implements POST /forms.
func (server *Server) CreateForm(ctx context.Context, request contract.CreateFormRequestObject) (contract.CreateFormResponseObject, error) {
	form, err := server.tasks.CreateForm(ctx, auth.GetCaller(ctx).FleetID, *request.Body)
	return contract.CreateForm200JSONResponse(form), err
}

// UpdateForm implements PUT /forms/{formId}.
func (server *Server) UpdateForm(ctx context.Context, request contract.UpdateFormRequestObject) (contract.UpdateFormResponseObject, error) {
	form, err := server.tasks.UpdateForm(ctx, auth.GetCaller(ctx).FleetID, request.FormID, *request.Body)
	return contract.UpdateForm200JSONResponse(form), err
}

// DeleteForm implements DELETE /forms/{formId}.
func (server *Server) DeleteForm(ctx context.Context, request contract.DeleteFormRequestObject) (contract.DeleteFormResponseObject, error) {
	err := server.tasks.DeleteForm(ctx, auth.GetCaller(ctx).FleetID, request.FormID)
	return contract.DeleteForm204Response{}, err
}

// ListTasks implements GET /tasks.
func (server *Server) ListTasks(ctx context.Context, request contract.ListTasksRequestObject) (contract.ListTasksResponseObject, error) {
	page, err := server.tasks.List(ctx, auth.GetCaller(ctx), request.Params)
	return contract.ListTasks200JSONResponse(page), err
}

// AssignTask implements POST /tasks.
func (server *Server) AssignTask(ctx context.Context, request contract.AssignTaskRequestObject) (contract.AssignTaskResponseObject, error) {
	tasks, err := server.tasks.Assign(ctx, auth.GetCaller(ctx).FleetID, *request.Body)
	return contract.AssignTask200JSONResponse(tasks), err
}

// GetTask implements GET /tasks/{taskId}.
func (server *Server) GetTask(ctx context.Context, request contract.GetTaskRequestObject) (contract.GetTaskResponseObject, error) {
	task, err := server.tasks.Get(ctx, auth.GetCaller(ctx).FleetID, request.TaskID)
	return contract.GetTask200JSONResponse(task), err
}

// CancelTask implements DELETE /tasks/{taskId}.
func (server *Server) CancelTask(ctx context.Context, request contract.CancelTaskRequestObject) (contract.CancelTaskResponseObject, error) {
	err := server.tasks.Cancel(ctx, auth.GetCaller(ctx).FleetID, request.TaskID)
	return contract.CancelTask204Response{}, err
}

// ListOwnTasks implements GET /me/tasks.
func (server *Server) ListOwnTasks(ctx context.Context, _ contract.ListOwnTasksRequestObject) (contract.ListOwnTasksResponseObject, error) {
	tasks, err := server.tasks.ListOwn(ctx, auth.GetCaller(ctx))
	return contract.ListOwnTasks200JSONResponse(tasks), err
}
