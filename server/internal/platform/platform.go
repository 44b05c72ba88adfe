// Package platform holds the infrastructure that every feature service receives.
package platform

import (
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"dutyline/server/internal/config"
	"dutyline/server/internal/jobs"
	"dutyline/server/internal/push"
	"dutyline/server/internal/realtime"
	"dutyline/server/internal/storage"
)

// Dependencies is built once per process. Feature services embed it and keep no other state.
type Dependencies struct {
	Config   config.Config
	DB       *gorm.DB
	Redis    *redis.Client
	Jobs     *jobs.Queue
	Realtime *realtime.Hub
	Push     push.Gateway
	Storage  storage.Store
	Logger   *slog.Logger
	Now      func() time.Time
}
