package demo

import (
	"net/http"
	"time"

	"dutyline/server/internal/apiclient"
	"dutyline/server/internal/contract"
)

type demoMessage struct {
	driverIndex  int
	minutesAgo   int
	isFromDriver bool
	isRead       bool
	text         string
}

var demoMessages = []demoMessage{
	{4, 2950, true, true, "Trailer 88 has a slow leak on the left rear. Aired it up for now."},
	{4, 2940, false, true, "The shop will look at it when you get in."},
	{3, 1560, false, true, "Your Friday pickup moved to 7 AM."},
	{3, 1540, true, true, "Got it"},
	{0, 1490, true, true, "Empty in Tulsa. Anything for tomorrow?"},
	{0, 1484, false, true, "Yes, a load for Amarillo. It is in your routes."},
	{0, 262, true, true, "Loaded and rolling"},
	{1, 95, false, true, "What is your ETA?"},
	{1, 48, true, false, "Backed up on I-40 near Clinton, about 30 minutes late."},
	{0, 24, false, false, "Amarillo moved you to door 14. Check in at the guard shack first."},
	{0, 23, false, false, "No need to answer until you stop."},
	{2, 9, true, false, "At the yard. Which trailer am I taking?"},
}

func (seed *seeder) seedMessages() {
	if seed.err != nil {
		return
	}
	seed.seedCancelledSos()
	seed.seedAcknowledgedSos()
	// The earlier seeds' notifications are history, so they do not count as unread.
	seed.call(seed.manager, http.MethodPost, "/inbox/read", nil, nil)
	for _, member := range seed.drivers {
		seed.call(member.session, http.MethodPost, "/inbox/read", nil, nil)
	}
	for _, message := range demoMessages {
		seed.runAt(seed.now.Add(-time.Duration(message.minutesAgo)*time.Minute), func() { seed.sendMessage(message) })
	}
}

func (seed *seeder) sendMessage(message demoMessage) {
	driverSession := seed.drivers[message.driverIndex].session
	sender, reader := seed.manager, driverSession
	if message.isFromDriver {
		sender, reader = reader, sender
	}
	driverID := driverSession.User.ID
	item := apiclient.BuildSyncItem(sender.User, "message", seed.clock.Now(), contract.MessagePayload{DriverID: driverID, Text: &message.text})
	seed.sync(sender, item)
	if message.isRead {
		seed.call(reader, http.MethodPost, "/conversations/"+driverID.String()+"/read", contract.ReadReceiptRequest{MessageID: item.ID}, nil)
	}
}

func (seed *seeder) seedCancelledSos() {
	member, occurredAt := seed.drivers[4], seed.now.AddDate(0, 0, -9)
	cancelledAt := occurredAt.Add(4 * time.Second)
	flag := apiclient.BuildSyncItem(member.session.User, "sosFlag", occurredAt, contract.SosFlagPayload{
		VehicleID: &member.vehicle.ID, Lat: new(36.154), Lon: new(-95.993), LocationName: new("Tulsa, OK"),
	})
	cancellation := apiclient.BuildSyncItem(member.session.User, "sosCancellation", cancelledAt, contract.SosCancellation{SosID: flag.ID})
	seed.runAt(cancelledAt, func() { seed.sync(member.session, flag, cancellation) })
}

func (seed *seeder) seedAcknowledgedSos() {
	member, occurredAt := seed.drivers[2], seed.now.AddDate(0, 0, -4)
	item := apiclient.BuildSyncItem(member.session.User, "sosFlag", occurredAt, contract.SosFlagPayload{
		VehicleID: &member.vehicle.ID, Lat: new(35.412), Lon: new(-99.475), LocationName: new("4 mi W Elk City, OK"),
	})
	seed.runAt(occurredAt, func() { seed.sync(member.session, item) })
	seed.runAt(occurredAt.Add(time.Minute), func() {
		seed.call(seed.manager, http.MethodPost, "/sos-flags/"+item.ID.String()+"/acknowledgement", nil, nil)
	})
}
