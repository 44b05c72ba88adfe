package training

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/database"
	"dutyline/server/internal/datasync"
	"dutyline/server/internal/realtime"
)

const passingScorePct = 80

// ListSyncHandlers returns the handlers of this feature's sync kinds.
func (service Service) ListSyncHandlers() []datasync.Handler {
	return []datasync.Handler{
		{Kind: "trainingView", Roles: []contract.Role{contract.RoleDriver}, Store: datasync.StoreEach(service.storeView)},
	}
}

// storeView records that a driver finished the cards. Without a quiz, that passes the module at the time of the view.
func (service Service) storeView(batch *datasync.Batch, item datasync.Item) (bool, error) {
	view, err := datasync.DecodePayload[contract.TrainingView](item)
	if err != nil {
		return false, err
	}
	assignment, err := lockAssignment(batch.Tx, batch.Caller, view.ModuleID)
	if _, isUnassigned := errors.AsType[*apperror.Error](err); isUnassigned {
		// The module may have been withdrawn while the driver had no signal. Only an unknown one is refused.
		_, err := loadModule(batch.Tx, batch.Caller.FleetID, view.ModuleID)
		return false, err
	}
	if err != nil {
		return false, err
	}
	viewedAt, err := datasync.ClampTime("occurredAt", item.OccurredAt, batch.ReceivedAt)
	if err != nil {
		return false, err
	}
	if assignment.ViewedAt != nil && !viewedAt.After(*assignment.ViewedAt) {
		return false, nil
	}
	assignment.ViewedAt = &viewedAt
	if len(assignment.Module.Quiz) == 0 && assignment.PassedAt == nil {
		assignment.PassedAt = &viewedAt
	}
	if err := saveProgress(batch.Tx, assignment); err != nil {
		return false, err
	}
	batch.AfterCommit(func(ctx context.Context) { service.publishProgress(ctx, batch.Caller) })
	return true, nil
}

// GradeAttempt scores driver's answers. It keeps the best score and the time of the first pass.
func (service Service) GradeAttempt(ctx context.Context, driver auth.Principal, moduleID uuid.UUID, request contract.QuizAttemptRequest) (contract.QuizResult, error) {
	var result contract.QuizResult
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		assignment, err := lockAssignment(tx, driver, moduleID)
		if err != nil {
			return err
		}
		if request.QuizVersion != assignment.Module.QuizVersion {
			return apperror.New(http.StatusConflict, "quiz_changed", "quizVersion is %d; expected %d", request.QuizVersion, assignment.Module.QuizVersion)
		}
		if result, err = gradeAnswers(assignment.Module.getContent(driver.Locale).Quiz, request.AnswerIndexes); err != nil {
			return err
		}
		assignment.AttemptCount++
		assignment.ScorePct = new(max(result.ScorePct, lo.FromPtr(assignment.ScorePct)))
		if result.Passed && assignment.PassedAt == nil {
			assignment.PassedAt, result.IsFirstPass = new(service.Now()), true
		}
		return saveProgress(tx, assignment)
	})
	if err == nil {
		service.publishProgress(ctx, driver)
	}
	return result, err
}

func gradeAnswers(quiz []contract.QuizQuestion, answerIndexes []int) (contract.QuizResult, error) {
	if len(answerIndexes) != len(quiz) {
		return contract.QuizResult{}, apperror.NewInvalidField("answerIndexes", "length",
			"answerIndexes has %d items; expected %d", len(answerIndexes), len(quiz))
	}
	correctCount := 0
	for index, question := range quiz {
		if answerIndexes[index] >= len(question.Options) {
			return contract.QuizResult{}, apperror.NewInvalidField(fmt.Sprintf("answerIndexes.%d", index), "maximum",
				"answer %d is outside the %d options", answerIndexes[index], len(question.Options))
		}
		if answerIndexes[index] == question.AnswerIndex {
			correctCount++
		}
	}
	// Rounding down keeps a displayed 80% from ever being a failure.
	scorePct := 100 * correctCount / len(quiz)
	return contract.QuizResult{ScorePct: scorePct, CorrectCount: correctCount, Passed: scorePct >= passingScorePct, Quiz: quiz}, nil
}

func lockAssignment(tx *gorm.DB, driver auth.Principal, moduleID uuid.UUID) (Assignment, error) {
	var assignment Assignment
	err := tx.Clauses(clause.Locking{Strength: "UPDATE"}).Take(&assignment, "module_id = ? AND driver_id = ?", moduleID, driver.UserID).Error
	if err != nil {
		return Assignment{}, database.MapNotFound(err, "module", moduleID)
	}
	assignment.Module, err = loadModule(tx, driver.FleetID, moduleID)
	return assignment, err
}

func saveProgress(tx *gorm.DB, assignment Assignment) error {
	return tx.Select("viewed_at", "attempt_count", "score_pct", "passed_at").Updates(&assignment).Error
}

// publishProgress includes Safety because a view unlocks a coaching task, and Rewards because a pass earns points.
func (service Service) publishProgress(ctx context.Context, driver auth.Principal) {
	service.Realtime.PublishChange(ctx, realtime.ToManagersAnd(driver.FleetID, driver.UserID), "Training", "Rewards", "Safety")
}
