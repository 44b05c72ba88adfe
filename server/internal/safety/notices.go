package safety

import (
	"dutyline/server/internal/contract"
	"dutyline/server/internal/notification"
)

const noticeCategory = "safety"

var eventNames = map[contract.SafetyEventType]notification.Text{
	contract.SafetyEventTypeHarshBrake:  {En: "Harsh braking", Es: "Frenado brusco"},
	contract.SafetyEventTypeHarshAccel:  {En: "Harsh acceleration", Es: "Aceleración brusca"},
	contract.SafetyEventTypeHarshTurn:   {En: "Harsh turn", Es: "Giro brusco"},
	contract.SafetyEventTypeSpeeding:    {En: "Speeding", Es: "Exceso de velocidad"},
	contract.SafetyEventTypePhoneUse:    {En: "Phone use", Es: "Uso del teléfono"},
	contract.SafetyEventTypeRollingStop: {En: "Rolling stop", Es: "Alto incompleto"},
	contract.SafetyEventTypeCollision:   {En: "Collision", Es: "Colisión"},
}

func buildEventNotice(event Event) notification.Notice {
	return notification.Notice{
		Category: noticeCategory, Screen: "Safety",
		Title: notification.Text{En: "A safety event to review", Es: "Un evento de seguridad por revisar"},
		Body:  eventNames[event.Type],
	}
}

func buildVoidNotice(event Event) notification.Notice {
	return notification.Notice{
		Category: noticeCategory, Screen: "Safety",
		Title: notification.Text{En: "A safety event no longer counts", Es: "Un evento de seguridad ya no cuenta"},
		Body:  eventNames[event.Type],
	}
}

func buildCommentNotice(event Event, comment string) notification.Notice {
	return notification.Notice{
		Category: noticeCategory, SubjectID: &event.DriverID,
		Screen: "SafetyEventReview", Params: map[string]string{"safetyEventId": event.ID.String()},
		Title: notification.Text{En: event.DriverName + " commented on a safety event", Es: event.DriverName + " comentó un evento de seguridad"},
		Body:  notification.Text{En: comment, Es: comment},
	}
}

func buildCoachingNotice(task CoachingTask) notification.Notice {
	return notification.Notice{
		Category: noticeCategory,
		Screen:   "Coaching", Params: map[string]string{"coachingTaskId": task.ID.String()},
		Title: notification.Text{En: "New coaching", Es: "Nueva asesoría"},
		Body:  notification.Text{En: task.Note, Es: task.Note},
	}
}
