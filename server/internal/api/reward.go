package api

import (
	"context"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
)

// GetRewards implements GET /rewards.
func (server *Server) GetRewards(ctx context.Context, _ contract.GetRewardsRequestObject) (contract.GetRewardsResponseObject, error) {
	rewards, err := server.rewards.GetRewards(ctx, auth.GetCaller(ctx))
	return contract.GetRewards200JSONResponse(rewards), err
}

// GetLeaderboard implements GET /leaderboard.
func (server *Server) GetLeaderboard(ctx context.Context, _ contract.GetLeaderboardRequestObject) (contract.GetLeaderboardResponseObject, error) {
	entries, err := server.rewards.GetLeaderboard(ctx, auth.GetCaller(ctx))
	return contract.GetLeaderboard200JSONResponse(entries), err
}

// GetRecap implements GET /recap.
func (server *Server) GetRecap(ctx context.Context, _ contract.GetRecapRequestObject) (contract.GetRecapResponseObject, error) {
	recap, err := server.rewards.GetRecap(ctx, auth.GetCaller(ctx))
	return contract.GetRecap200JSONResponse(recap), err
}

// ListKudos implements GET /kudos.
func (server *Server) ListKudos(ctx context.Context, request contract.ListKudosRequestObject) (contract.ListKudosResponseObject, error) {
	page, err := server.rewards.ListKudos(ctx, auth.GetCaller(ctx), request.Params.Cursor)
	return contract.ListKudos200JSONResponse(page), err
}

// SendKudos implements POST /kudos.
func (server *Server) SendKudos(ctx context.Context, request contract.SendKudosRequestObject) (contract.SendKudosResponseObject, error) {
	kudos, err := server.rewards.SendKudos(ctx, auth.GetCaller(ctx), *request.Body)
	return contract.SendKudos200JSONResponse(kudos), err
}
