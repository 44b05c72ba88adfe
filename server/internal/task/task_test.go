package task_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

var deliveryTiles = []contract.FormTile{
	{ID: "seal", Kind: contract.FormTileKindScan, Label: "Scan the seal", Required: true},
	{ID: "secured", Kind: contract.FormTileKindCheck, Label: "Doors are secured", Required: true},
	{ID: "receiver", Kind: contract.FormTileKindSignature, Label: "Receiver signature"},
}

var (
	sealAnswer    = contract.TaskAnswer{TileID: "seal", Text: new("SL-2209841")}
	securedAnswer = contract.TaskAnswer{TileID: "secured", Checked: new(true)}
)

type fixture struct {
	manager, driver testutil.Client
	form            contract.Form
	taskID          uuid.UUID
}

func createFixture(t *testing.T) fixture {
	manager := testutil.NewServer(t).CreateManager()
	driver, form := manager.CreateDriver(), manager.CreateForm(deliveryTiles...)
	return fixture{manager, driver, form, manager.AssignForm(form, driver.User).ID}
}

func (fleet fixture) getTask() contract.Task {
	return testutil.Decode[contract.Task](fleet.manager.Call(http.MethodGet, "/tasks/"+fleet.taskID.String(), nil))
}

func (fleet fixture) cancelTask() testutil.Response {
	return fleet.manager.Call(http.MethodDelete, "/tasks/"+fleet.taskID.String(), nil)
}

func completeTask(driver testutil.Client, taskID uuid.UUID, answers ...contract.TaskAnswer) *contract.ErrorBody {
	return driver.Sync(driver.BuildItem("taskCompletion", contract.TaskCompletion{TaskID: taskID, Answers: answers})).Results[0].Error
}

func listOwnTasks(driver testutil.Client) []contract.Task {
	return testutil.Decode[[]contract.Task](driver.Call(http.MethodGet, "/me/tasks", nil))
}

func TestStarterFormsUseTheManagersLanguage(t *testing.T) {
	server := testutil.NewServer(t)
	request := testutil.BuildCreateFleetRequest()
	request.Locale = contract.LocaleEs
	session := testutil.Decode[contract.Session](server.NewAnonymousClient().Call(http.MethodPost, "/fleets", request))

	forms := testutil.Decode[[]contract.Form](testutil.Client{Session: session, Server: server}.Call(http.MethodGet, "/forms", nil))

	assert.Contains(t, lo.Map(forms, func(form contract.Form, _ int) string { return form.Name }), "Comprobante de entrega")
}

func TestFormRefusesARepeatedTileID(t *testing.T) {
	request := contract.FormRequest{Name: "Delivery", Tiles: []contract.FormTile{deliveryTiles[0], deliveryTiles[0]}}

	response := testutil.NewServer(t).CreateManager().Call(http.MethodPost, "/forms", request)

	assert.Equal(t, "tiles", response.RequireError(http.StatusBadRequest).FieldErrors[0].Field)
}

func TestTaskKeepsItsTilesWhenTheFormChanges(t *testing.T) {
	fleet := createFixture(t)
	path := "/forms/" + fleet.form.ID.String()

	fleet.manager.Call(http.MethodPut, path, contract.FormRequest{Name: "Delivery", Tiles: deliveryTiles[:1]}).RequireSuccess()
	fleet.manager.Call(http.MethodDelete, path, nil).RequireSuccess()

	assert.Equal(t, deliveryTiles, fleet.getTask().Tiles)
}

func TestAssignmentGivesEachDriverATask(t *testing.T) {
	fleet := createFixture(t)
	first, second := fleet.manager.CreateDriver(), fleet.manager.CreateDriver()

	fleet.manager.Call(http.MethodPost, "/tasks", contract.TaskAssignmentRequest{
		FormID: fleet.form.ID, Title: "Deliver", DriverIds: []uuid.UUID{first.User.ID, second.User.ID},
	}).RequireSuccess()

	assert.Len(t, listOwnTasks(first), 1)
	assert.Len(t, listOwnTasks(second), 1)
}

func TestRepeatedAssignmentCreatesOneTask(t *testing.T) {
	fleet := createFixture(t)
	driver := fleet.manager.CreateDriver()
	request := contract.TaskAssignmentRequest{RequestID: new(uuid.New()), FormID: fleet.form.ID, Title: "Deliver", DriverIds: []uuid.UUID{driver.User.ID}}
	fleet.manager.Call(http.MethodPost, "/tasks", request).RequireSuccess()

	repeated := testutil.Decode[[]contract.Task](fleet.manager.Call(http.MethodPost, "/tasks", request))

	assert.Len(t, repeated, 1)
	assert.Equal(t, repeated, listOwnTasks(driver))
}

func TestRepeatedAssignmentNotifiesOnce(t *testing.T) {
	fleet := createFixture(t)
	driver := fleet.manager.CreateDriver()
	request := contract.TaskAssignmentRequest{RequestID: new(uuid.New()), FormID: fleet.form.ID, Title: "Deliver", DriverIds: []uuid.UUID{driver.User.ID}}
	fleet.manager.Call(http.MethodPost, "/tasks", request).RequireSuccess()

	fleet.manager.Call(http.MethodPost, "/tasks", request).RequireSuccess()

	assert.Len(t, testutil.Decode[contract.InboxPage](driver.Call(http.MethodGet, "/notifications", nil)).Items, 1)
}

func TestChangedAssignmentIsNotTakenForARetry(t *testing.T) {
	fleet := createFixture(t)
	driver := fleet.manager.CreateDriver()
	request := contract.TaskAssignmentRequest{RequestID: new(uuid.New()), FormID: fleet.form.ID, Title: "Deliver", DriverIds: []uuid.UUID{driver.User.ID}}
	fleet.manager.Call(http.MethodPost, "/tasks", request).RequireSuccess()

	request.Title = "Pick up"
	tasks := testutil.Decode[[]contract.Task](fleet.manager.Call(http.MethodPost, "/tasks", request))

	assert.Equal(t, "Pick up", tasks[0].Title)
}

func TestAssignmentRefusesAnotherFleetsRecords(t *testing.T) {
	fleet := createFixture(t)
	otherManager := fleet.manager.Server.CreateManager()
	requests := []contract.TaskAssignmentRequest{
		{FormID: fleet.form.ID, Title: "Deliver", DriverIds: []uuid.UUID{otherManager.CreateDriver().User.ID}},
		{FormID: otherManager.CreateForm(deliveryTiles...).ID, Title: "Deliver", DriverIds: []uuid.UUID{fleet.driver.User.ID}},
	}

	for _, request := range requests {
		assert.Equal(t, http.StatusNotFound, fleet.manager.Call(http.MethodPost, "/tasks", request).Status)
	}
}

func TestAssignmentRefusesADistantDueTime(t *testing.T) {
	fleet := createFixture(t)

	response := fleet.manager.Call(http.MethodPost, "/tasks", contract.TaskAssignmentRequest{
		FormID: fleet.form.ID, Title: "Deliver", DriverIds: []uuid.UUID{fleet.driver.User.ID}, DueAt: new(fleet.manager.Server.Now().AddDate(7000, 0, 0)),
	})

	assert.Equal(t, "dueAt", response.RequireError(http.StatusBadRequest).FieldErrors[0].Field)
}

func TestProgressNeverDecreases(t *testing.T) {
	fleet := createFixture(t)

	for _, tileCount := range []int{2, 1} {
		fleet.driver.RequireSync(fleet.driver.BuildItem("taskProgress", contract.TaskProgress{TaskID: fleet.taskID, CompletedTileCount: tileCount}))
	}

	task := fleet.getTask()
	assert.Equal(t, contract.TaskStatusInProgress, task.Status)
	assert.Equal(t, 2, task.CompletedTileCount)
}

func TestFirstCompletionIsKept(t *testing.T) {
	fleet := createFixture(t)
	require.Nil(t, completeTask(fleet.driver, fleet.taskID, sealAnswer, securedAnswer))

	require.Nil(t, completeTask(fleet.driver, fleet.taskID, contract.TaskAnswer{TileID: "seal", Text: new("SL-1")}, securedAnswer))

	assert.Equal(t, []contract.TaskAnswer{sealAnswer, securedAnswer}, fleet.getTask().Answers)
}

func TestInvalidAnswersAreRejected(t *testing.T) {
	fleet := createFixture(t)
	answersByName := map[string][]contract.TaskAnswer{
		"missing required tile":  {sealAnswer},
		"unchecked required box": {sealAnswer, {TileID: "secured", Checked: new(false)}},
		"blank text":             {{TileID: "seal", Text: new(" ")}, securedAnswer},
		"value of another kind":  {{TileID: "seal", Number: new(1.0)}, securedAnswer},
		"two values":             {{TileID: "seal", Text: new("SL-1"), Checked: new(true)}, securedAnswer},
		"two signatures":         {sealAnswer, securedAnswer, {TileID: "receiver", FileIds: &[]uuid.UUID{uuid.New(), uuid.New()}}},
		"repeated tile":          {sealAnswer, sealAnswer, securedAnswer},
		"unknown tile":           {sealAnswer, securedAnswer, {TileID: "other", Text: new("SL-1")}},
	}

	for name, answers := range answersByName {
		assert.NotNil(t, completeTask(fleet.driver, fleet.taskID, answers...), name)
	}
}

func TestDriverCannotCompleteAnotherDriversTask(t *testing.T) {
	fleet := createFixture(t)

	failure := completeTask(fleet.manager.CreateDriver(), fleet.taskID, sealAnswer, securedAnswer)

	require.NotNil(t, failure)
	assert.Equal(t, "not_found", failure.Code)
}

func TestCancelledTaskLeavesTheDriversList(t *testing.T) {
	fleet := createFixture(t)

	fleet.cancelTask().RequireSuccess()

	assert.Empty(t, listOwnTasks(fleet.driver))
}

func TestAnswersThatArriveAfterCancellationAreStored(t *testing.T) {
	fleet := createFixture(t)
	fleet.cancelTask().RequireSuccess()

	require.Nil(t, completeTask(fleet.driver, fleet.taskID, sealAnswer, securedAnswer))

	assert.Equal(t, contract.TaskStatusDone, fleet.getTask().Status)
}

func TestCompletedTaskCannotBeCancelled(t *testing.T) {
	fleet := createFixture(t)
	require.Nil(t, completeTask(fleet.driver, fleet.taskID, sealAnswer, securedAnswer))

	assert.Equal(t, "task_completed", fleet.cancelTask().RequireError(http.StatusConflict).Code)
}
