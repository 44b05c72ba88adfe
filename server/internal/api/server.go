// Package api adapts the feature services to the generated Fiber interface.
package api

import (
	"context"
	"slices"

	"dutyline/server/internal/account"
	"dutyline/server/internal/audit"
	"dutyline/server/internal/certification"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/datasync"
	"dutyline/server/internal/document"
	"dutyline/server/internal/dvir"
	"dutyline/server/internal/file"
	"dutyline/server/internal/jobs"
	"dutyline/server/internal/logbook"
	"dutyline/server/internal/message"
	"dutyline/server/internal/notification"
	"dutyline/server/internal/overview"
	"dutyline/server/internal/platform"
	"dutyline/server/internal/retention"
	"dutyline/server/internal/reward"
	"dutyline/server/internal/route"
	"dutyline/server/internal/safety"
	"dutyline/server/internal/sos"
	"dutyline/server/internal/task"
	"dutyline/server/internal/tracking"
	"dutyline/server/internal/training"
	"dutyline/server/internal/vehicle"
)

// Server implements contract.StrictServerInterface, with one file of handlers per resource.
type Server struct {
	dependencies       *platform.Dependencies
	fleetCreationHooks []account.FleetCreationHook

	accounts       account.Service
	logbooks       logbook.Service
	sync           datasync.Service
	vehicles       vehicle.Service
	tracking       tracking.Service
	certifications certification.Service
	files          file.Service
	documents      document.Service
	training       training.Service
	notifications  notification.Service
	messages       message.Service
	sos            sos.Service
	dvirs          dvir.Service
	tasks          task.Service
	safety         safety.Service
	rewards        reward.Service
	routes         route.Service
	overview       overview.Service
	audits         audit.Service
	retention      retention.Service
}

// NewServer connects the feature services to each other.
func NewServer(dependencies *platform.Dependencies) *Server {
	server := &Server{
		dependencies:   dependencies,
		accounts:       account.Service{Dependencies: dependencies},
		logbooks:       logbook.Service{Dependencies: dependencies},
		vehicles:       vehicle.Service{Dependencies: dependencies},
		tracking:       tracking.Service{Dependencies: dependencies},
		certifications: certification.Service{Dependencies: dependencies},
		files:          file.Service{Dependencies: dependencies},
		documents:      document.Service{Dependencies: dependencies},
		training:       training.Service{Dependencies: dependencies},
		notifications:  notification.Service{Dependencies: dependencies},
		messages:       message.Service{Dependencies: dependencies},
		sos:            sos.Service{Dependencies: dependencies},
		dvirs:          dvir.Service{Dependencies: dependencies},
		tasks:          task.Service{Dependencies: dependencies},
		safety:         safety.Service{Dependencies: dependencies},
		rewards:        reward.Service{Dependencies: dependencies},
		routes:         route.Service{Dependencies: dependencies},
		overview:       overview.Service{Dependencies: dependencies},
		audits:         audit.Service{Dependencies: dependencies},
		retention:      retention.Service{Dependencies: dependencies},
	}
	server.fleetCreationHooks = []account.FleetCreationHook{
		server.training.CreateStarterContent,
		server.tasks.CreateStarterContent,
	}
	server.sync = datasync.Service{
		Dependencies: dependencies,
		Handlers: slices.Concat(
			server.logbooks.ListSyncHandlers(),
			server.tracking.ListSyncHandlers(),
			server.certifications.ListSyncHandlers(),
			server.messages.ListSyncHandlers(),
			server.sos.ListSyncHandlers(),
			server.dvirs.ListSyncHandlers(),
			server.tasks.ListSyncHandlers(),
			server.routes.ListSyncHandlers(),
			server.safety.ListSyncHandlers(),
			server.training.ListSyncHandlers(),
		),
		Sources: []datasync.RecordSource{server.logbooks.ListSyncRecords},
	}
	return server
}

// ListJobs returns the background jobs of every feature.
func (server *Server) ListJobs() []jobs.Job {
	return slices.Concat(
		server.logbooks.ListJobs(),
		server.files.ListJobs(),
		server.sos.ListJobs(),
		server.rewards.ListJobs(),
		server.retention.ListJobs(),
	)
}

// GetHealth implements GET /health.
func (server *Server) GetHealth(context.Context, contract.GetHealthRequestObject) (contract.GetHealthResponseObject, error) {
	return contract.GetHealth204Response{}, nil
}
