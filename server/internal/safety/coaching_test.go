package safety_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

func buildCoachingRequest(driver testutil.Client) contract.CoachingTaskRequest {
	return contract.CoachingTaskRequest{ID: uuid.New(), DriverID: driver.User.ID, Note: "Leave more room.", DueDate: "2026-06-12"}
}

func createCoachingTask(manager testutil.Client, request contract.CoachingTaskRequest) contract.CoachingTask {
	return testutil.Decode[contract.CoachingTask](manager.Call(http.MethodPost, "/coaching-tasks", request))
}

func completeCoachingTask(driver testutil.Client, task contract.CoachingTask) contract.SyncResult {
	return driver.Sync(driver.BuildItem("coachingCompletion", contract.CoachingCompletion{CoachingTaskID: task.ID})).Results[0]
}

func TestManagerSeesCompletedCoaching(t *testing.T) {
	manager, driver := createFleet(t)
	task := createCoachingTask(manager, buildCoachingRequest(driver))

	completeCoachingTask(driver, task)

	page := testutil.Decode[contract.CoachingTaskPage](manager.Call(http.MethodGet, "/coaching-tasks", nil))
	assert.NotNil(t, page.Items[0].CompletedAt)
}

func TestCoachingWithAnUnviewedModuleCannotBeCompleted(t *testing.T) {
	manager, driver := createFleet(t)
	request := buildCoachingRequest(driver)
	request.ModuleID = &testutil.Decode[[]contract.TrainingModuleSummary](manager.Call(http.MethodGet, "/training/modules", nil))[0].ID

	result := completeCoachingTask(driver, createCoachingTask(manager, request))

	require.NotNil(t, result.Error)
	assert.Equal(t, "coaching_not_viewed", result.Error.Code)
}

func TestCoachingOmitsAVoidedEvent(t *testing.T) {
	manager, driver := createFleet(t)
	event := manager.CreateSafetyEvent(driver.BuildSafetyEventRequest(0))
	request := buildCoachingRequest(driver)
	request.EventID = &event.ID
	require.NotNil(t, createCoachingTask(manager, request).Event)

	manager.VoidSafetyEvent(event)

	assert.Nil(t, getSummary(driver).CoachingTasks[0].Event)
}

func TestCoachingCannotLinkAnotherDriversEvent(t *testing.T) {
	manager, driver := createFleet(t)
	request := buildCoachingRequest(driver)
	request.EventID = new(manager.CreateSafetyEvent(manager.CreateDriver().BuildSafetyEventRequest(0)).ID)

	assert.Equal(t, http.StatusNotFound, manager.Call(http.MethodPost, "/coaching-tasks", request).Status)
}

func TestCoachingDueDateMustBeARealDateFromToday(t *testing.T) {
	manager, driver := createFleet(t)

	for _, dueDate := range []string{"2026-06-09", "2027-02-31"} {
		request := buildCoachingRequest(driver)
		request.DueDate = dueDate

		body := manager.Call(http.MethodPost, "/coaching-tasks", request).RequireError(http.StatusBadRequest)

		assert.Equal(t, "dueDate", body.FieldErrors[0].Field)
	}
}

func TestOpenCoachingCanBeWithdrawn(t *testing.T) {
	manager, driver := createFleet(t)
	task := createCoachingTask(manager, buildCoachingRequest(driver))

	manager.Call(http.MethodDelete, "/coaching-tasks/"+task.ID.String(), nil).RequireSuccess()

	assert.Empty(t, getSummary(driver).CoachingTasks)
}

func TestCompletedCoachingCannotBeWithdrawn(t *testing.T) {
	manager, driver := createFleet(t)
	task := createCoachingTask(manager, buildCoachingRequest(driver))
	completeCoachingTask(driver, task)

	response := manager.Call(http.MethodDelete, "/coaching-tasks/"+task.ID.String(), nil)

	assert.Equal(t, "coaching_completed", response.RequireError(http.StatusConflict).Code)
}

func TestCoachingCanBeCompletedOnceItsModuleIsViewed(t *testing.T) {
	manager, driver := createFleet(t)
	request := buildCoachingRequest(driver)
	request.ModuleID = &testutil.Decode[[]contract.TrainingModuleSummary](manager.Call(http.MethodGet, "/training/modules", nil))[0].ID
	task := createCoachingTask(manager, request)

	driver.RequireSync(driver.BuildItem("trainingView", contract.TrainingView{ModuleID: *request.ModuleID}))

	assert.Equal(t, contract.SyncOutcomeAccepted, completeCoachingTask(driver, task).Outcome)
}

func TestCoachingNamesAStarterModuleInTheDriversLanguage(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()
	driver.Call(http.MethodPut, "/me", contract.ProfileRequest{DisplayName: "Maya Reyes", Locale: contract.LocaleEs}).RequireSuccess()
	request := buildCoachingRequest(driver)
	request.ModuleID = &testutil.Decode[[]contract.TrainingModuleSummary](manager.Call(http.MethodGet, "/training/modules", nil))[0].ID

	createCoachingTask(manager, request)

	summary := testutil.Decode[contract.SafetySummary](driver.Call(http.MethodGet, "/drivers/"+driver.User.ID.String()+"/safety", nil))
	assert.Equal(t, "Una buena inspección previa al viaje", summary.CoachingTasks[0].Module.Title)
}
