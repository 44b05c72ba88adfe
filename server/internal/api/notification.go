package api

import (
	"context"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
)

// ListNotifications implements GET /notifications.
func (server *Server) ListNotifications(ctx context.Context, request contract.ListNotificationsRequestObject) (contract.ListNotificationsResponseObject, error) {
	page, err := server.notifications.List(ctx, auth.GetCaller(ctx), request.Params.Cursor)
	return contract.ListNotifications200JSONResponse(page), err
}

// MarkNotificationRead implements POST /notifications/{notificationId}/read.
func (server *Server) MarkNotificationRead(ctx context.Context, request contract.MarkNotificationReadRequestObject) (contract.MarkNotificationReadResponseObject, error) {
	return contract.MarkNotificationRead204Response{}, server.notifications.MarkRead(ctx, auth.GetCaller(ctx).UserID, request.NotificationID)
}

// MarkInboxRead implements POST /inbox/read.
func (server *Server) MarkInboxRead(ctx context.Context, _ contract.MarkInboxReadRequestObject) (contract.MarkInboxReadResponseObject, error) {
	return contract.MarkInboxRead204Response{}, server.notifications.MarkAllRead(ctx, auth.GetCaller(ctx).UserID)
}

// GetUnreadCounts implements GET /unread-counts.
func (server *Server) GetUnreadCounts(ctx context.Context, _ contract.GetUnreadCountsRequestObject) (contract.GetUnreadCountsResponseObject, error) {
	caller := auth.GetCaller(ctx)
	messageCount, err := server.messages.CountUnread(ctx, caller)
	if err != nil {
		return nil, err
	}
	notificationCount, err := server.notifications.CountUnread(ctx, caller.UserID)
	return contract.GetUnreadCounts200JSONResponse{MessageCount: messageCount, NotificationCount: notificationCount}, err
}

// ListMissedPushes implements GET /missed-pushes.
func (server *Server) ListMissedPushes(ctx context.Context, request contract.ListMissedPushesRequestObject) (contract.ListMissedPushesResponseObject, error) {
	pushes, err := server.notifications.ListMissedPushes(ctx, auth.GetCaller(ctx), request.Params.Since)
	return contract.ListMissedPushes200JSONResponse(pushes), err
}

// GetNotificationPreferences implements GET /notification-preferences.
func (server *Server) GetNotificationPreferences(ctx context.Context, _ contract.GetNotificationPreferencesRequestObject) (contract.GetNotificationPreferencesResponseObject, error) {
	preferences, err := server.notifications.GetPreferences(ctx, auth.GetCaller(ctx).UserID)
	return contract.GetNotificationPreferences200JSONResponse(preferences), err
}

// UpdateNotificationPreferences implements PUT /notification-preferences.
func (server *Server) UpdateNotificationPreferences(ctx context.Context, request contract.UpdateNotificationPreferencesRequestObject) (contract.UpdateNotificationPreferencesResponseObject, error) {
	err := server.notifications.UpdatePreferences(ctx, auth.GetCaller(ctx).UserID, *request.Body)
	return contract.UpdateNotificationPreferences200JSONResponse(*request.Body), err
}
