package training_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

// fixture is a module that is assigned to a driver.
type fixture struct {
	manager, driver testutil.Client
	moduleID        uuid.UUID
	path            string
}

// buildContent returns a module in which option 1 answers every question.
func buildContent(questionCount int) contract.TrainingContent {
	question := contract.QuizQuestion{Text: "Which side?", Options: []string{"Right", "Left"}, AnswerIndex: 1, Explanation: "You can see it."}
	return contract.TrainingContent{
		Title: "Backing",
		Cards: []contract.TrainingCard{{Kind: contract.TrainingCardKindText, Heading: "Get out and look", Body: "Walk the path."}},
		Quiz:  slices.Repeat([]contract.QuizQuestion{question}, questionCount),
	}
}

func createFixture(t *testing.T, questionCount int) fixture {
	manager := testutil.NewServer(t).CreateManager()
	module := testutil.Decode[contract.TrainingModule](manager.Call(http.MethodPost, "/training/modules", buildContent(questionCount)))
	return assignToNewDriver(manager, module.ID)
}

func assignToNewDriver(manager testutil.Client, moduleID uuid.UUID) fixture {
	assigned := fixture{manager, manager.CreateDriver(), moduleID, "/training/modules/" + moduleID.String()}
	assigned.assignTo(assigned.driver).RequireSuccess()
	return assigned
}

func (assigned fixture) assignTo(driver testutil.Client) testutil.Response {
	return assigned.manager.Call(http.MethodPost, assigned.path+"/assignments", map[string]any{"driverIds": []uuid.UUID{driver.User.ID}})
}

func (assigned fixture) sendAnswers(answerIndexes ...int) testutil.Response {
	return assigned.driver.Call(http.MethodPost, assigned.path+"/attempts", contract.QuizAttemptRequest{QuizVersion: 1, AnswerIndexes: answerIndexes})
}

func (assigned fixture) takeQuiz(answerIndexes ...int) contract.QuizResult {
	return testutil.Decode[contract.QuizResult](assigned.sendAnswers(answerIndexes...))
}

func (assigned fixture) listDriversModules() []contract.AssignedModule {
	return testutil.Decode[[]contract.AssignedModule](assigned.driver.Call(http.MethodGet, "/me/training", nil))
}

func (assigned fixture) getProgress() contract.TrainingProgress {
	return testutil.Decode[contract.TrainingModule](assigned.manager.Call(http.MethodGet, assigned.path, nil)).Results[0].Progress
}

func listModules(manager testutil.Client) []contract.TrainingModuleSummary {
	return testutil.Decode[[]contract.TrainingModuleSummary](manager.Call(http.MethodGet, "/training/modules", nil))
}
