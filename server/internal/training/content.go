package training

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/file"
)

func trimContent(content contract.TrainingContent) contract.TrainingContent {
	return contract.TrainingContent{
		Title: strings.TrimSpace(content.Title),
		Cards: lo.Map(content.Cards, func(card contract.TrainingCard, _ int) contract.TrainingCard {
			card.Heading, card.Body = strings.TrimSpace(card.Heading), strings.TrimSpace(card.Body)
			return card
		}),
		Quiz: lo.Map(content.Quiz, func(question contract.QuizQuestion, _ int) contract.QuizQuestion {
			question.Text, question.Explanation = strings.TrimSpace(question.Text), strings.TrimSpace(question.Explanation)
			question.Options = lo.Map(question.Options, func(option string, _ int) string { return strings.TrimSpace(option) })
			return question
		}),
	}
}

func listFileIDs(cards []contract.TrainingCard) []uuid.UUID {
	return lo.FilterMap(cards, func(card contract.TrainingCard, _ int) (uuid.UUID, bool) {
		return lo.FromPtr(card.FileID), card.FileID != nil
	})
}

// validateAndAttach checks the rules that the schema cannot express, and lets drivers read the cards' files.
func validateAndAttach(tx *gorm.DB, manager auth.Principal, content contract.TrainingContent) error {
	for index, card := range content.Cards {
		if err := validateCardFile(tx, manager.FleetID, card, fmt.Sprintf("cards.%d.fileId", index)); err != nil {
			return err
		}
	}
	for index, question := range content.Quiz {
		if question.AnswerIndex >= len(question.Options) {
			return apperror.NewInvalidField(fmt.Sprintf("quiz.%d.answerIndex", index), "maximum",
				"answerIndex %d is outside the %d options", question.AnswerIndex, len(question.Options))
		}
	}
	return file.Attach(tx, file.Attachment{
		FleetID: manager.FleetID, AttachedBy: manager.UserID, FileIDs: listFileIDs(content.Cards), IsFleetWide: true,
	})
}

func validateCardFile(tx *gorm.DB, fleetID uuid.UUID, card contract.TrainingCard, field string) error {
	if card.FileID == nil {
		if card.Kind == contract.TrainingCardKindText {
			return nil
		}
		return apperror.NewInvalidField(field, "required", "a card of kind %s needs a fileId", card.Kind)
	}
	media, err := file.LoadInFleet(tx, fleetID, *card.FileID)
	if err != nil {
		return err
	}
	if !strings.HasPrefix(media.MimeType, string(card.Kind)+"/") {
		return apperror.NewInvalidField(field, "fileType", "a card of kind %s cannot have a file of type %s", card.Kind, media.MimeType)
	}
	return nil
}
