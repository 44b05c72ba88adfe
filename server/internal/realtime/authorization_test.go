package realtime_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dutyline/server/internal/testutil"
)

func openRecheckedSocket(t *testing.T) (manager testutil.Client, socket testutil.Socket) {
	server := testutil.NewServer(t)
	server.Realtime.AuthorizationInterval = 10 * time.Millisecond
	manager = server.CreateManager()
	return manager, manager.OpenSocket()
}

func TestRecheckClosesASocketWhoseTokenExpired(t *testing.T) {
	manager, socket := openRecheckedSocket(t)

	manager.Server.AdvanceClock(31 * 24 * time.Hour)

	requireClosedByServer(t, socket)
}

// The changes go straight to the database, as they appear to a replica that missed the order to disconnect.
func TestRecheckClosesASocketWhoseUserChanged(t *testing.T) {
	changesByName := map[string]map[string]any{
		"password reset": {"token_version": 1},
		"deactivation":   {"deactivated_at": testutil.StartTime},
		"role change":    {"role": "driver"},
	}
	for name, changes := range changesByName {
		t.Run(name, func(t *testing.T) {
			manager, socket := openRecheckedSocket(t)

			require.NoError(t, manager.Server.DB.Table("users").Where("id = ?", manager.User.ID).Updates(changes).Error)

			requireClosedByServer(t, socket)
		})
	}
}
