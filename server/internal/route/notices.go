package route

import (
	"context"

	"dutyline/server/internal/notification"
	"dutyline/server/internal/realtime"
)

var (
	assignedTitle  = notification.Text{En: "New route", Es: "Nueva ruta"}
	changedTitle   = notification.Text{En: "Route changed", Es: "Ruta modificada"}
	cancelledTitle = notification.Text{En: "Route canceled", Es: "Ruta cancelada"}
)

func (service Service) publishChange(ctx context.Context, route Route) {
	service.Realtime.PublishChange(ctx, realtime.ToManagersAnd(route.FleetID, route.DriverID), "Routes")
}

func (service Service) announceAssignment(ctx context.Context, route Route, title notification.Text) {
	service.publishChange(ctx, route)
	notice := buildNotice(title, route)
	notice.Screen, notice.Params = "RouteDetail", map[string]string{"routeId": route.ID.String()}
	notification.Service{Dependencies: service.Dependencies}.SendToUsers(ctx, notice, route.DriverID)
}

func (service Service) announceCancellation(ctx context.Context, route Route) {
	service.publishChange(ctx, route)
	notice := buildNotice(cancelledTitle, route)
	notice.Screen = "Routes"
	notification.Service{Dependencies: service.Dependencies}.SendToUsers(ctx, notice, route.DriverID)
}

func (service Service) notifyCompletion(ctx context.Context, route Route, driverName string) {
	notice := buildNotice(notification.Text{En: driverName + " finished a route", Es: driverName + " terminó una ruta"}, route)
	notice.Screen, notice.Params = "RouteProgress", map[string]string{"routeId": route.ID.String()}
	notice.SubjectID = &route.DriverID
	notification.Service{Dependencies: service.Dependencies}.SendToManagers(ctx, notice, route.FleetID)
}

func buildNotice(title notification.Text, route Route) notification.Notice {
	return notification.Notice{Category: "work", Title: title, Body: notification.Text{En: route.Name, Es: route.Name}}
}
