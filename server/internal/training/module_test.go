package training_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

func TestInvalidContentNamesItsField(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	pdfID := manager.CreateFile(testutil.PDFContent)
	testCases := []struct {
		expectedField string
		change        func(content *contract.TrainingContent)
	}{
		{"cards", func(content *contract.TrainingContent) { content.Cards = content.Cards[:0] }},
		{"cards", func(content *contract.TrainingContent) { content.Cards = slices.Repeat(content.Cards, 6) }},
		{"cards.0.fileId", func(content *contract.TrainingContent) { content.Cards[0].Kind = contract.TrainingCardKindVideo }},
		{"cards.0.fileId", func(content *contract.TrainingContent) {
			content.Cards[0].Kind, content.Cards[0].FileID = contract.TrainingCardKindImage, &pdfID
		}},
		{"quiz.0.answerIndex", func(content *contract.TrainingContent) { content.Quiz[0].AnswerIndex = 2 }},
	}

	for _, testCase := range testCases {
		content := buildContent(1)
		testCase.change(&content)

		response := manager.Call(http.MethodPost, "/training/modules", content)

		assert.Equal(t, testCase.expectedField, response.RequireError(http.StatusBadRequest).FieldErrors[0].Field)
	}
}

func TestDriverCanReadACardsFileOnlyWhileTheCardExists(t *testing.T) {
	assigned := createFixture(t, 0)
	videoID, content := assigned.manager.CreateFile(testutil.MP4Content), buildContent(0)
	content.Cards[0].Kind, content.Cards[0].FileID = contract.TrainingCardKindVideo, &videoID

	assigned.manager.Call(http.MethodPut, assigned.path, content).RequireSuccess()
	assert.Equal(t, http.StatusOK, assigned.driver.DownloadFile(videoID).Status)

	assigned.manager.Call(http.MethodPut, assigned.path, buildContent(0)).RequireSuccess()
	assert.Equal(t, http.StatusNotFound, assigned.driver.DownloadFile(videoID).Status)
}

func TestAssigningAgainKeepsTheProgress(t *testing.T) {
	assigned := createFixture(t, 1)
	assigned.takeQuiz(1)

	assigned.assignTo(assigned.driver).RequireSuccess()

	expected := contract.TrainingModuleSummary{ID: assigned.moduleID, Title: "Backing", CardCount: 1, QuestionCount: 1, AssignedCount: 1, PassedCount: 1}
	assert.Contains(t, listModules(assigned.manager), expected)
}

func TestAssignmentRefusesAnotherFleetsDriver(t *testing.T) {
	assigned := createFixture(t, 0)

	assert.Equal(t, http.StatusNotFound, assigned.assignTo(assigned.manager.Server.CreateManager().CreateDriver()).Status)
}

func TestUnassignedModuleLeavesTheDriversList(t *testing.T) {
	assigned := createFixture(t, 1)

	assigned.manager.Call(http.MethodDelete, assigned.path+"/assignments/"+assigned.driver.User.ID.String(), nil).RequireSuccess()

	assert.Empty(t, assigned.listDriversModules())
}

func TestPassedModuleCannotBeUnassigned(t *testing.T) {
	assigned := createFixture(t, 1)
	assigned.takeQuiz(1)

	response := assigned.manager.Call(http.MethodDelete, assigned.path+"/assignments/"+assigned.driver.User.ID.String(), nil)

	assert.Equal(t, "module_passed", response.RequireError(http.StatusConflict).Code)
}

func TestArchivedModuleLeavesTheLibraryButStaysAssigned(t *testing.T) {
	assigned := createFixture(t, 0)
	moduleCount := len(listModules(assigned.manager))

	assigned.manager.Call(http.MethodDelete, assigned.path, nil).RequireSuccess()

	assert.Len(t, listModules(assigned.manager), moduleCount-1)
	assert.Len(t, assigned.listDriversModules(), 1)
}

func TestStarterModulesAreValidInEachLanguage(t *testing.T) {
	server := testutil.NewServer(t)

	for _, locale := range []contract.Locale{contract.LocaleEn, contract.LocaleEs} {
		request := testutil.BuildCreateFleetRequest()
		request.Locale = locale
		manager := server.NewAnonymousClient()
		manager.Session = testutil.Decode[contract.Session](manager.Call(http.MethodPost, "/fleets", request))
		summaries := listModules(manager)
		require.Len(t, summaries, 4)

		for _, summary := range summaries {
			module := testutil.Decode[contract.TrainingModule](manager.Call(http.MethodGet, "/training/modules/"+summary.ID.String(), nil))
			manager.Call(http.MethodPost, "/training/modules", module.Content).RequireSuccess()
		}
	}
}

func TestDriverReadsAStarterModuleInTheirLanguageUntilItIsEdited(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	assigned := assignToNewDriver(manager, listModules(manager)[0].ID)
	assigned.driver.Call(http.MethodPut, "/me", contract.ProfileRequest{DisplayName: "Maya Reyes", Locale: contract.LocaleEs}).RequireSuccess()
	assert.Equal(t, "Una buena inspección previa al viaje", assigned.listDriversModules()[0].Title)

	manager.Call(http.MethodPut, assigned.path, buildContent(0)).RequireSuccess()

	assert.Equal(t, "Backing", assigned.listDriversModules()[0].Title)
}
