// Package api adapts the feature services to the generated Fiber interface.
package api

import (
	"context"
	"slices"

	"dutyline/server/internal/account"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/datasync"
	"dutyline/server/internal/jobs"
	"dutyline/server/internal/logbook"
	"dutyline/server/internal/platform"
	"dutyline/server/internal/vehicle"
)

// Server implements contract.StrictServerInterface, with one file of handlers per resource.
type Server struct {
	dependencies       *platform.Dependencies
	fleetCreationHooks []account.FleetCreationHook

	accounts account.Service
	logbooks logbook.Service
	sync     datasync.Service
	vehicles vehicle.Service
}

// NewServer connects the feature services to each other.
func NewServer(dependencies *platform.Dependencies) *Server {
	server := &Server{
		dependencies: dependencies,
		accounts:     account.Service{Dependencies: dependencies},
		logbooks:     logbook.Service{Dependencies: dependencies},
		vehicles:     vehicle.Service{Dependencies: dependencies},
	}
	server.sync = datasync.Service{
		Dependencies: dependencies,
		Handlers:     slices.Concat(server.logbooks.ListSyncHandlers()),
		Sources:      []datasync.RecordSource{server.logbooks.ListSyncRecords},
	}
	return server
}

// ListJobs returns the background jobs of every feature.
func (server *Server) ListJobs() []jobs.Job {
	return slices.Concat(server.logbooks.ListJobs())
}

// GetHealth implements GET /health.
func (server *Server) GetHealth(context.Context, contract.GetHealthRequestObject) (contract.GetHealthResponseObject, error) {
	return contract.GetHealth204Response{}, nil
}
