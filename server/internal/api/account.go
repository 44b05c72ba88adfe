package api

import (
	"context"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
)

// SignIn implements POST /auth/login.
func (server *Server) SignIn(ctx context.Context, request contract.SignInRequestObject) (contract.SignInResponseObject, error) {
	session, err := server.accounts.SignIn(ctx, *request.Body)
	return contract.SignIn200JSONResponse(session), err
}

// RefreshSession implements POST /auth/refresh.
func (server *Server) RefreshSession(ctx context.Context, _ contract.RefreshSessionRequestObject) (contract.RefreshSessionResponseObject, error) {
	session, err := server.accounts.RefreshSession(ctx, auth.GetCaller(ctx))
	return contract.RefreshSession200JSONResponse(session), err
}

// RequestResetCode implements POST /auth/reset-codes.
func (server *Server) RequestResetCode(ctx context.Context, request contract.RequestResetCodeRequestObject) (contract.RequestResetCodeResponseObject, error) {
	return contract.RequestResetCode204Response{}, server.accounts.RequestResetCode(ctx, request.Body.Email)
}

// ResetPassword implements POST /auth/password-reset.
func (server *Server) ResetPassword(ctx context.Context, request contract.ResetPasswordRequestObject) (contract.ResetPasswordResponseObject, error) {
	session, err := server.accounts.ResetPassword(ctx, *request.Body)
	return contract.ResetPassword200JSONResponse(session), err
}

// CreateFleet implements POST /fleets.
func (server *Server) CreateFleet(ctx context.Context, request contract.CreateFleetRequestObject) (contract.CreateFleetResponseObject, error) {
	session, err := server.accounts.CreateFleet(ctx, *request.Body, server.fleetCreationHooks)
	return contract.CreateFleet200JSONResponse(session), err
}

// JoinFleet implements POST /fleets/join.
func (server *Server) JoinFleet(ctx context.Context, request contract.JoinFleetRequestObject) (contract.JoinFleetResponseObject, error) {
	session, err := server.accounts.JoinFleet(ctx, *request.Body)
	return contract.JoinFleet200JSONResponse(session), err
}

// UpdateProfile implements PUT /me.
func (server *Server) UpdateProfile(ctx context.Context, request contract.UpdateProfileRequestObject) (contract.UpdateProfileResponseObject, error) {
	user, err := server.accounts.UpdateProfile(ctx, auth.GetCaller(ctx).UserID, *request.Body)
	return contract.UpdateProfile200JSONResponse(user), err
}

// GetInviteCode implements GET /fleet/invite-code.
func (server *Server) GetInviteCode(ctx context.Context, _ contract.GetInviteCodeRequestObject) (contract.GetInviteCodeResponseObject, error) {
	invitation, err := server.accounts.GetInviteCode(ctx, auth.GetCaller(ctx).FleetID)
	return contract.GetInviteCode200JSONResponse(invitation), err
}

// ReplaceInviteCode implements POST /fleet/invite-code.
func (server *Server) ReplaceInviteCode(ctx context.Context, _ contract.ReplaceInviteCodeRequestObject) (contract.ReplaceInviteCodeResponseObject, error) {
	invitation, err := server.accounts.ReplaceInviteCode(ctx, auth.GetCaller(ctx).FleetID)
	return contract.ReplaceInviteCode200JSONResponse(invitation), err
}

// SendInvitation implements POST /fleet/invitations.
func (server *Server) SendInvitation(ctx context.Context, request contract.SendInvitationRequestObject) (contract.SendInvitationResponseObject, error) {
	return contract.SendInvitation204Response{}, server.accounts.SendInvitation(ctx, auth.GetCaller(ctx), request.Body.Email)
}

// ListUsers implements GET /users.
func (server *Server) ListUsers(ctx context.Context, _ contract.ListUsersRequestObject) (contract.ListUsersResponseObject, error) {
	users, err := server.accounts.ListUsers(ctx, auth.GetCaller(ctx).FleetID)
	return contract.ListUsers200JSONResponse(users), err
}

// UpdateMembership implements PATCH /users/{userId}.
func (server *Server) UpdateMembership(ctx context.Context, request contract.UpdateMembershipRequestObject) (contract.UpdateMembershipResponseObject, error) {
	user, err := server.accounts.UpdateMembership(ctx, auth.GetCaller(ctx).FleetID, request.UserID, *request.Body)
	return contract.UpdateMembership200JSONResponse(user), err
}

// ChangePassword implements PUT /me/password.
func (server *Server) ChangePassword(ctx context.Context, request contract.ChangePasswordRequestObject) (contract.ChangePasswordResponseObject, error) {
	session, err := server.accounts.ChangePassword(ctx, auth.GetCaller(ctx).UserID, *request.Body)
	return contract.ChangePassword200JSONResponse(session), err
}

// GetFleetDetails implements GET /fleet.
func (server *Server) GetFleetDetails(ctx context.Context, _ contract.GetFleetDetailsRequestObject) (contract.GetFleetDetailsResponseObject, error) {
	details, err := server.accounts.GetFleetDetails(ctx, auth.GetCaller(ctx).FleetID)
	return contract.GetFleetDetails200JSONResponse(details), err
}

// UpdateFleetDetails implements PUT /fleet.
func (server *Server) UpdateFleetDetails(ctx context.Context, request contract.UpdateFleetDetailsRequestObject) (contract.UpdateFleetDetailsResponseObject, error) {
	fleet, err := server.accounts.UpdateFleetDetails(ctx, auth.GetCaller(ctx).FleetID, *request.Body)
	return contract.UpdateFleetDetails200JSONResponse(fleet), err
}
