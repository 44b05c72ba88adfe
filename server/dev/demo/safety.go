package demo

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"dutyline/server/internal/apiclient"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/hos"
)

type safetyIncident struct {
	driverIndex, daysAgo, severity int
	eventType                      contract.SafetyEventType
	locationName                   string
	// A driver who comments has also acknowledged the event and completed its coaching.
	comment, coachingNote string
}

var safetyIncidents = []safetyIncident{
	{0, 10, 2, contract.SafetyEventTypeSpeeding, "Clinton, OK", "",
		"The I-40 work zone at Clinton drops to 55. Ease off at the first orange sign and you will be fine."},
	{2, 8, 3, contract.SafetyEventTypePhoneUse, "Shamrock, TX", "My mount broke that morning. I have a new one now.",
		"Hands-free only, even at low speed. Dispatch can wait until you park."},
	{2, 2, 2, contract.SafetyEventTypeCollision, "Amarillo, TX", "", "Get out and look before every blind-side back."},
	{2, 6, 3, contract.SafetyEventTypeSpeeding, "Vega, TX", "", ""},
	{4, 3, 2, contract.SafetyEventTypeHarshBrake, "Weatherford, OK", "A pickup cut in ahead of me at the on-ramp.", ""},
	{3, 7, 1, contract.SafetyEventTypeRollingStop, "Tucumcari, NM", "Understood.", ""},
}

var kudosMessages = []struct {
	driverIndex int
	age         time.Duration
	text        string
}{
	{0, 6 * 24 * time.Hour, "The receiver in Amarillo asked for you by name."},
	{3, 26 * time.Hour, "Good catch on that trailer light."},
	{1, 5 * time.Hour, "On time at every stop. Thank you!"},
	{0, 2 * time.Hour, "Smooth run through the ice."},
}

func (seed *seeder) seedSafety() {
	var modules []contract.TrainingModuleSummary
	seed.call(seed.manager, http.MethodGet, "/training/modules", nil, &modules)
	speedModule, _ := lo.Find(modules, func(module contract.TrainingModuleSummary) bool {
		return module.Title == "Speed and following distance"
	})
	for _, incident := range safetyIncidents {
		seed.seedIncident(incident, lo.Ternary(incident.eventType == contract.SafetyEventTypeSpeeding, &speedModule.ID, nil))
	}
	for _, kudos := range kudosMessages {
		seed.runAt(seed.now.Add(-kudos.age), func() {
			seed.call(seed.manager, http.MethodPost, "/kudos", contract.KudosRequest{
				ID: uuid.New(), DriverID: seed.drivers[kudos.driverIndex].session.User.ID, Text: kudos.text,
			}, nil)
		})
	}
}

func (seed *seeder) seedIncident(incident safetyIncident, moduleID *uuid.UUID) {
	member := seed.drivers[incident.driverIndex]
	// Every shift is Driving two hours after it starts.
	occurredAt := seed.now.Add(2*time.Hour-member.shiftElapsed).AddDate(0, 0, -incident.daysAgo)
	var event contract.SafetyEvent
	seed.runAt(occurredAt.Add(time.Hour), func() {
		seed.call(seed.manager, http.MethodPost, "/safety-events", contract.SafetyEventRequest{
			ID: uuid.New(), DriverID: member.session.User.ID, Type: incident.eventType, Severity: incident.severity,
			OccurredAt: occurredAt, LocationName: &incident.locationName,
		}, &event)
	})
	var responses []apiclient.SyncItem
	respondedAt := occurredAt.Add(10 * time.Hour)
	addResponse := func(kind string, payload any) {
		responses = append(responses, apiclient.BuildSyncItem(member.session.User, kind, respondedAt, payload))
	}
	if incident.coachingNote != "" {
		var task contract.CoachingTask
		seed.runAt(occurredAt.Add(2*time.Hour), func() {
			seed.call(seed.manager, http.MethodPost, "/coaching-tasks", contract.CoachingTaskRequest{
				ID: uuid.New(), DriverID: member.session.User.ID, EventID: &event.ID, ModuleID: moduleID,
				Note: incident.coachingNote, DueDate: hos.FormatLogDate(seed.now.AddDate(0, 0, 4), seed.location),
			}, &task)
		})
		addResponse("coachingCompletion", contract.CoachingCompletion{CoachingTaskID: task.ID})
	}
	if incident.comment != "" {
		addResponse("safetyAcknowledgement", contract.SafetyAcknowledgement{EventID: event.ID})
		addResponse("safetyComment", contract.SafetyComment{EventID: event.ID, Text: incident.comment})
		seed.runAt(respondedAt, func() { seed.sync(member.session, responses...) })
	}
}
