package demo

import (
	"net/http"

	"github.com/google/uuid"

	"dutyline/server/internal/contract"
)

// trainingPlan is one module's history: the count of wrong answers of each driver who took its quiz, by driver index.
type trainingPlan struct {
	assignedDaysAgo int
	mistakeCounts   map[int]int
}

var trainingPlansByTitle = map[string]trainingPlan{
	"Hours of Service basics":        {11, map[int]int{0: 0, 1: 1, 2: 0, 3: 1, 4: 2}},
	"A thorough pre-trip inspection": {7, map[int]int{0: 1, 1: 0, 3: 0}},
	"Backing into a dock":            {2, map[int]int{1: 0, 2: 1}},
	"Distraction and fatigue":        {1, nil},
}

func (seed *seeder) seedTraining() {
	seed.call(seed.manager, http.MethodPost, "/training/modules", buildBackingModule(seed.createPhotoFile(seed.manager)), nil)
	var summaries []contract.TrainingModuleSummary
	seed.call(seed.manager, http.MethodGet, "/training/modules", nil, &summaries)
	for _, summary := range summaries {
		if plan, found := trainingPlansByTitle[summary.Title]; found {
			seed.seedTrainingPlan("/training/modules/"+summary.ID.String(), plan)
		}
	}
}

func (seed *seeder) seedTrainingPlan(modulePath string, plan trainingPlan) {
	var module contract.TrainingModule
	seed.call(seed.manager, http.MethodGet, modulePath, nil, &module)
	var driverIDs []uuid.UUID
	for _, member := range seed.drivers {
		driverIDs = append(driverIDs, member.session.User.ID)
	}
	seed.runAt(seed.now.AddDate(0, 0, -plan.assignedDaysAgo), func() {
		seed.call(seed.manager, http.MethodPost, modulePath+"/assignments", map[string]any{"driverIds": driverIDs}, nil)
	})
	for driverIndex, mistakeCount := range plan.mistakeCounts {
		request := contract.QuizAttemptRequest{QuizVersion: 1}
		for questionIndex, question := range module.Content.Quiz {
			answerIndex := question.AnswerIndex
			if questionIndex < mistakeCount {
				answerIndex = (answerIndex + 1) % len(question.Options)
			}
			request.AnswerIndexes = append(request.AnswerIndexes, answerIndex)
		}
		seed.runAt(seed.now.AddDate(0, 0, 1-plan.assignedDaysAgo), func() {
			seed.call(seed.drivers[driverIndex].session, http.MethodPost, modulePath+"/attempts", request, nil)
		})
	}
}

func buildBackingModule(imageID uuid.UUID) contract.TrainingContent {
	return contract.TrainingContent{
		Title: "Backing into a dock",
		Cards: []contract.TrainingCard{
			{Kind: contract.TrainingCardKindImage, FileID: &imageID, Heading: "Get out and look",
				Body: "Walk the whole path before you back. Check the sides, the ground and the clearance above the trailer."},
			{Kind: contract.TrainingCardKindText, Heading: "Back toward your own side",
				Body: "Set up so that the trailer turns toward the driver's side, where you can see it.\n\nGo around the block if you have to."},
			{Kind: contract.TrainingCardKindText, Heading: "Slow, with a spotter",
				Body: "Use the lowest reverse gear, and agree on a hand signal for stop.\n\nIf you lose sight of your spotter, stop."},
		},
		Quiz: []contract.QuizQuestion{
			{Text: "Which way is safest to back?", Options: []string{"Toward the passenger side", "Toward the driver's side"},
				AnswerIndex: 1, Explanation: "You can watch the trailer through your own window."},
			{Text: "You lose sight of your spotter. What do you do?", Options: []string{"Stop", "Slow down", "Sound the horn and go on"},
				AnswerIndex: 0, Explanation: "Move again only when you can see them."},
		},
	}
}
