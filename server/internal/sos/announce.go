package sos

import (
	"context"

	"github.com/google/uuid"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/mail"
	"dutyline/server/internal/notification"
	"dutyline/server/internal/realtime"
)

func (service Service) announceFlag(ctx context.Context, fleetID, sosID uuid.UUID) error {
	flag, err := loadFlag(service.DB.WithContext(ctx), fleetID, sosID)
	// A manager who polls can acknowledge the flag first.
	if err != nil || flag.Status != contract.SosStatusSent {
		return err
	}
	service.publishFlag(ctx, realtime.SosFlag, flag)
	service.notifyManagers(ctx, flag, buildAlertTitle(flag), describeFlag(flag))
	if err := service.enqueueDueEmails(ctx, fleetID, sosID); err != nil {
		return err
	}
	service.Jobs.Trigger(ctx, mail.DeliveryJobName)
	return nil
}

func (service Service) announceCancellation(ctx context.Context, fleetID, sosID uuid.UUID) error {
	db := service.DB.WithContext(ctx)
	flag, err := loadFlag(db, fleetID, sosID)
	if err != nil {
		return err
	}
	service.publishFlag(ctx, realtime.SosFlag, flag)
	title := notification.Text{En: flag.DriverName + " canceled their SOS", Es: flag.DriverName + " canceló su SOS"}
	service.notifyManagers(ctx, flag, title, describeFlag(flag))
	if err := enqueueManagerEmails(db, flag, title, cancellationAdvice); err != nil {
		return err
	}
	service.Jobs.Trigger(ctx, mail.DeliveryJobName)
	return nil
}

func (service Service) announceAcknowledgement(ctx context.Context, flag Flag, manager auth.Principal) {
	service.publishFlag(ctx, realtime.SosAck, flag)
	notifications := notification.Service{Dependencies: service.Dependencies}
	notifications.MarkGroupRead(ctx, buildGroupKey(flag))
	notifications.SendToUsers(ctx, notification.Notice{
		Category:  "sos",
		Title:     notification.Text{En: manager.DisplayName + " has seen your SOS", Es: manager.DisplayName + " vio tu SOS"},
		Body:      notification.Text{En: "Tap to message dispatch.", Es: "Toca para escribir a despacho."},
		Screen:    "Messages",
		SubjectID: &manager.UserID,
	}, flag.DriverID)
}

func (service Service) publishFlag(ctx context.Context, eventType realtime.EventType, flag Flag) {
	service.Realtime.Publish(ctx, realtime.ToManagersAnd(flag.FleetID, flag.DriverID), eventType, flag.toContract())
}

func (service Service) notifyManagers(ctx context.Context, flag Flag, title, body notification.Text) {
	notification.Service{Dependencies: service.Dependencies}.SendToManagers(ctx, notification.Notice{
		Category: "sos", Title: title, Body: body, Screen: "Console", Params: map[string]string{"tab": "sos"},
		GroupKey: buildGroupKey(flag), SubjectID: &flag.DriverID,
	}, flag.FleetID)
}

func buildGroupKey(flag Flag) string { return "sos:" + flag.ID.String() }

func buildAlertTitle(flag Flag) notification.Text {
	return notification.Text{En: "SOS from " + flag.DriverName, Es: "SOS de " + flag.DriverName}
}

// describeFlag names the vehicle and the location.
func describeFlag(flag Flag) notification.Text {
	text := notification.Text{En: "No location", Es: "Sin ubicación"}
	if flag.LocationName != nil {
		text = notification.Text{En: *flag.LocationName, Es: *flag.LocationName}
	} else if flag.Lat != nil {
		text = notification.Text{En: formatCoordinates(flag), Es: formatCoordinates(flag)}
	}
	if flag.UnitNo != nil {
		text = notification.Text{En: "Unit " + *flag.UnitNo + " · " + text.En, Es: "Unidad " + *flag.UnitNo + " · " + text.Es}
	}
	return text
}
