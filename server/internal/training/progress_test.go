package training_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

func TestAnswersAreNotSentBeforeTheAttempt(t *testing.T) {
	body := string(createFixture(t, 1).driver.Call(http.MethodGet, "/me/training", nil).Body)

	assert.Contains(t, body, "Which side?")
	assert.NotContains(t, body, "answerIndex")
	assert.NotContains(t, body, "You can see it.")
}

func TestEightyPercentPasses(t *testing.T) {
	assigned := createFixture(t, 5)

	result := assigned.takeQuiz(1, 1, 1, 1, 0)

	assert.Equal(t, contract.QuizResult{ScorePct: 80, CorrectCount: 4, Passed: true, IsFirstPass: true, Quiz: buildContent(5).Quiz}, result)
	assert.NotNil(t, assigned.getProgress().PassedAt)
}

func TestSeventyFivePercentFails(t *testing.T) {
	assigned := createFixture(t, 4)

	assert.False(t, assigned.takeQuiz(1, 1, 1, 0).Passed)
	assert.Nil(t, assigned.getProgress().PassedAt)
}

func TestRetakesKeepTheFirstPassAndTheBestScore(t *testing.T) {
	assigned := createFixture(t, 5)
	assigned.takeQuiz(1, 1, 1, 1, 0)
	assigned.driver.Server.AdvanceClock(time.Hour)

	assert.False(t, assigned.takeQuiz(1, 1, 1, 1, 1).IsFirstPass)
	assigned.takeQuiz(0, 0, 0, 0, 0)

	progress := assigned.getProgress()
	assert.WithinDuration(t, testutil.StartTime, *progress.PassedAt, 0)
	assert.Equal(t, new(100), progress.ScorePct)
	assert.Equal(t, 3, progress.AttemptCount)
}

func TestAttemptNeedsOneValidAnswerPerQuestion(t *testing.T) {
	assigned := createFixture(t, 2)

	assert.Equal(t, "answerIndexes", assigned.sendAnswers(1).RequireError(http.StatusBadRequest).FieldErrors[0].Field)
	assert.Equal(t, "answerIndexes.1", assigned.sendAnswers(1, 2).RequireError(http.StatusBadRequest).FieldErrors[0].Field)
}

func TestAttemptAtAnEditedQuizIsRefused(t *testing.T) {
	assigned := createFixture(t, 1)
	content := buildContent(1)
	content.Quiz[0].Options = []string{"Left", "Right"}
	assigned.manager.Call(http.MethodPut, assigned.path, content).RequireSuccess()

	assert.Equal(t, "quiz_changed", assigned.sendAnswers(1).RequireError(http.StatusConflict).Code)
}

func TestAttemptNeedsAnAssignment(t *testing.T) {
	assigned := createFixture(t, 1)
	assigned.driver = assigned.manager.CreateDriver()

	assert.Equal(t, http.StatusNotFound, assigned.sendAnswers(1).Status)
}

func TestLateViewPassesAModuleWithoutAQuizAtTheTimeOfTheView(t *testing.T) {
	assigned := createFixture(t, 0)
	view := assigned.driver.BuildItem("trainingView", contract.TrainingView{ModuleID: assigned.moduleID})
	assigned.driver.Server.AdvanceClock(48 * time.Hour)

	assigned.driver.RequireSync(view)

	assert.WithinDuration(t, testutil.StartTime, *assigned.getProgress().PassedAt, 0)
}

func TestViewDoesNotPassAModuleWithAQuiz(t *testing.T) {
	assigned := createFixture(t, 1)

	assigned.driver.RequireSync(assigned.driver.BuildItem("trainingView", contract.TrainingView{ModuleID: assigned.moduleID}))

	assert.NotNil(t, assigned.getProgress().ViewedAt)
	assert.Nil(t, assigned.getProgress().PassedAt)
}

func TestViewOfAWithdrawnModuleIsAcceptedAndIgnored(t *testing.T) {
	assigned := createFixture(t, 0)
	assigned.manager.Call(http.MethodDelete, assigned.path+"/assignments/"+assigned.driver.User.ID.String(), nil).RequireSuccess()

	assigned.driver.RequireSync(assigned.driver.BuildItem("trainingView", contract.TrainingView{ModuleID: assigned.moduleID}))

	assert.Empty(t, assigned.listDriversModules())
}
