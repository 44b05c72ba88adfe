package dvir

import (
	"context"
	"fmt"

	"github.com/samber/lo"

	"dutyline/server/internal/notification"
	"dutyline/server/internal/realtime"
	"dutyline/server/internal/vehicle"
)

func (service Service) publishReport(ctx context.Context, dvir Dvir, defects []Defect, inspectedVehicle vehicle.Vehicle) {
	service.Realtime.PublishChange(ctx, realtime.ToManagersAnd(dvir.FleetID, dvir.DriverID), "Inspections", "Defects", "Rewards", "Overview")
	if len(defects) == 0 {
		return
	}
	service.Realtime.PublishChange(ctx, realtime.ToFleet(dvir.FleetID), "Vehicles", "Defects")
	for _, defect := range defects {
		service.Realtime.PublishDefect(ctx, dvir.FleetID, defect.ID)
	}
	title := notification.Text{En: "Defect reported on Unit " + inspectedVehicle.UnitNo, Es: "Defecto reportado en la unidad " + inspectedVehicle.UnitNo}
	if dvir.Unsafe {
		title = notification.Text{
			En: fmt.Sprintf("Unit %s is out of service", inspectedVehicle.UnitNo),
			Es: fmt.Sprintf("La unidad %s está fuera de servicio", inspectedVehicle.UnitNo),
		}
	}
	worstDefect := lo.FindOrElse(defects, defects[0], func(defect Defect) bool { return defect.Unsafe })
	body := dvir.DriverName + ": " + worstDefect.Note
	if len(defects) > 1 {
		body += fmt.Sprintf(" (+%d)", len(defects)-1)
	}
	notification.Service{Dependencies: service.Dependencies}.SendToManagers(ctx, notification.Notice{
		Category: "fleet", Title: title, Body: notification.Text{En: body, Es: body},
		Screen: "Console", Params: map[string]string{"tab": "defects"}, SubjectID: &dvir.DriverID,
	}, dvir.FleetID)
}

func (service Service) publishResolution(ctx context.Context, defect Defect, affectedVehicle vehicle.Vehicle) {
	service.Realtime.PublishChange(ctx, realtime.ToFleet(defect.FleetID), "Vehicles", "Defects", "Inspections", "Overview")
	if defect.ReportedBy == nil || defect.DvirID == nil {
		return
	}
	title := notification.Text{En: "Defect resolved on Unit " + affectedVehicle.UnitNo, Es: "Defecto resuelto en la unidad " + affectedVehicle.UnitNo}
	if defect.Unsafe && !affectedVehicle.OutOfService {
		title = notification.Text{
			En: fmt.Sprintf("Unit %s is back in service", affectedVehicle.UnitNo),
			Es: fmt.Sprintf("La unidad %s vuelve a estar en servicio", affectedVehicle.UnitNo),
		}
	}
	notification.Service{Dependencies: service.Dependencies}.SendToUsers(ctx, notification.Notice{
		Category: "fleet", Title: title, Body: notification.Text{En: defect.Note, Es: defect.Note},
		Screen: "InspectionDetail", Params: map[string]string{"dvirId": defect.DvirID.String()},
	}, *defect.ReportedBy)
}
