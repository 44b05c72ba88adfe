package demo

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"dutyline/server/internal/apiclient"
	"dutyline/server/internal/contract"
)

type demoTask struct {
	driverIndex     int
	formName, title string
	dueInHours      int
	// completedTileCount is 4 for a completed proof of delivery.
	completedTileCount int
}

var demoTasks = []demoTask{
	{0, "Proof of delivery", "Deliver load 4438", -22, 4},
	{1, "Proof of delivery", "Deliver load 4452", -3, 4},
	{0, "Load pickup", "Pick up load 4490 in Tucumcari", 26, 0},
	{3, "Load pickup", "Pick up load 4486 in Amarillo", 6, 0},
	{4, "Fuel receipt", "Fuel receipt, Sayre", -5, 0},
	{0, "Fuel receipt", "Fuel receipt, Elk City", 1, 0},
	{1, "Proof of delivery", "Deliver load 4469", 2, 2},
	{0, "Proof of delivery", "Deliver load 4471", 3, 0},
}

func (seed *seeder) seedTasks() {
	var forms []contract.Form
	seed.call(seed.manager, http.MethodGet, "/forms", nil, &forms)
	formsByName := lo.KeyBy(forms, func(form contract.Form) string { return form.Name })

	for index, demo := range demoTasks {
		member := seed.drivers[demo.driverIndex]
		dueAt := seed.now.Truncate(time.Hour).Add(time.Duration(demo.dueInHours) * time.Hour)
		var tasks []contract.Task
		seed.runAt(seed.now.Add(time.Duration(index-30)*time.Hour), func() {
			seed.call(seed.manager, http.MethodPost, "/tasks", contract.TaskAssignmentRequest{
				FormID: formsByName[demo.formName].ID, Title: demo.title, DriverIds: []uuid.UUID{member.session.User.ID}, DueAt: &dueAt,
			}, &tasks)
		})
		switch task := lo.FirstOrEmpty(tasks); {
		case demo.completedTileCount == len(task.Tiles):
			seed.completeDelivery(member, task, dueAt.Add(-38*time.Minute))
		case demo.completedTileCount > 0:
			seed.sync(member.session, apiclient.BuildSyncItem(member.session.User, "taskProgress", seed.now,
				contract.TaskProgress{TaskID: task.ID, CompletedTileCount: demo.completedTileCount}))
		}
	}
}

func (seed *seeder) completeDelivery(member *driver, task contract.Task, completedAt time.Time) {
	completion := contract.TaskCompletion{TaskID: task.ID, Answers: []contract.TaskAnswer{
		{TileID: "seal", Text: new("SL-2208317")},
		{TileID: "cargo", FileIds: &[]uuid.UUID{seed.createPhotoFile(member.session)}},
		{TileID: "pallets", Number: new(22.0)},
		{TileID: "receiver", FileIds: &[]uuid.UUID{seed.createSignatureFile(member.session)}},
	}}
	seed.runAt(completedAt, func() {
		seed.sync(member.session, apiclient.BuildSyncItem(member.session.User, "taskCompletion", completedAt, completion))
	})
}
