// Package demo seeds a fictional fleet through the API.
package demo

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"sync/atomic"
	"time"

	"dutyline/server/internal/account"
	"dutyline/server/internal/apiclient"
	"dutyline/server/internal/app"
	"dutyline/server/internal/contract"
)

// Clock is the real clock, except while seeding moves it into the past.
type Clock struct {
	override atomic.Pointer[time.Time]
}

// Now returns the current time of the clock.
func (clock *Clock) Now() time.Time {
	if override := clock.override.Load(); override != nil {
		return *override
	}
	return time.Now()
}

// seeder holds the demo fleet while it is built. After a failure, err is set and later calls do nothing.
type seeder struct {
	server   *app.App
	clock    *Clock
	now      time.Time
	location *time.Location
	err      error

	manager contract.Session
	drivers []*driver
}

// SeedOnce creates the demo fleet, with history up to now, unless its manager exists.
func SeedOnce(ctx context.Context, server *app.App, clock *Clock, now time.Time) error {
	var managerCount int64
	err := server.DB.WithContext(ctx).Model(&account.User{}).Where("email = ?", managerEmail).Count(&managerCount).Error
	if err != nil || managerCount > 0 {
		return err
	}
	location, err := time.LoadLocation(timezone)
	if err != nil {
		return err
	}
	seed := &seeder{server: server, clock: clock, now: now, location: location}
	seed.seedFleet()
	seed.seedDutyEvents()
	seed.seedDistances()
	seed.seedCertifications()
	seed.seedDocuments()
	seed.seedTraining()
	seed.seedInspections()
	seed.seedTasks()
	seed.seedRoutes()
	seed.seedSafety()
	seed.seedMessages()
	// Back-dated syncs leave an old time of last contact.
	for _, member := range seed.drivers {
		seed.sync(member.session)
	}
	for _, job := range server.JobDefinitions {
		if seed.err == nil {
			seed.err = job.Run(ctx)
		}
	}
	if seed.err != nil {
		return fmt.Errorf("seed demo fleet (start again with `npm run dev:server -- -reset`): %w", seed.err)
	}
	return nil
}

// runAt calls action with the server's clock set to instant.
func (seed *seeder) runAt(instant time.Time, action func()) {
	seed.clock.override.Store(&instant)
	defer seed.clock.override.Store(nil)
	action()
}

// call sends a JSON request as user, and decodes the response into result unless that is nil.
func (seed *seeder) call(user contract.Session, method, path string, body, result any) {
	if seed.err != nil {
		return
	}
	var request *http.Request
	if request, seed.err = apiclient.NewJSONRequest(method, path, body); seed.err == nil {
		seed.send(user, request, result)
	}
}

func (seed *seeder) send(user contract.Session, request *http.Request, result any) {
	if seed.err != nil {
		return
	}
	response, err := apiclient.Send(seed.server.HTTP, user.Token, request)
	switch {
	case err != nil:
		seed.err = err
	case response.Status >= http.StatusMultipleChoices:
		seed.err = fmt.Errorf("%s %s returned %d: %s", request.Method, request.URL, response.Status, response.Body)
	case result != nil:
		seed.err = json.Unmarshal(response.Body, result)
	}
}

func (seed *seeder) sync(user contract.Session, items ...apiclient.SyncItem) {
	var response contract.SyncResponse
	seed.call(user, http.MethodPost, "/sync", apiclient.BuildSyncRequest(0, items...), &response)
	for _, result := range response.Results {
		if result.Error != nil {
			seed.err = fmt.Errorf("sync item %s was rejected: %s", result.ID, result.Error.Message)
		}
	}
}
