package task

import (
	"fmt"

	"github.com/samber/lo"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/contract"
)

// validateAnswers fails unless each answer fits a different tile, and each required tile has one.
func validateAnswers(tiles []contract.FormTile, answers []contract.TaskAnswer) error {
	unansweredTiles := lo.KeyBy(tiles, func(tile contract.FormTile) string { return tile.ID })
	for index, answer := range answers {
		field := fmt.Sprintf("payload.answers.%d", index)
		tile, found := unansweredTiles[answer.TileID]
		if !found {
			return apperror.NewInvalidField(field+".tileId", "enum", "tileId %q is repeated or not in the task", answer.TileID)
		}
		if !isValidAnswer(tile, answer) {
			return apperror.NewInvalidField(field, "type", "the answer to tile %q is not valid for kind %s", tile.ID, tile.Kind)
		}
		delete(unansweredTiles, tile.ID)
	}
	for _, tile := range tiles {
		if tile.Required && lo.HasKey(unansweredTiles, tile.ID) {
			return apperror.NewInvalidField("payload.answers", "required", "required tile %q has no answer", tile.ID)
		}
	}
	return nil
}

func isValidAnswer(tile contract.FormTile, answer contract.TaskAnswer) bool {
	valueCount := lo.Count([]bool{answer.Text != nil, answer.Number != nil, answer.FileIds != nil, answer.Checked != nil}, true)
	if valueCount != 1 {
		return false
	}
	switch tile.Kind {
	case contract.FormTileKindText, contract.FormTileKindScan:
		return answer.Text != nil
	case contract.FormTileKindNumber:
		return answer.Number != nil
	case contract.FormTileKindPhoto:
		return answer.FileIds != nil
	case contract.FormTileKindSignature:
		return len(lo.FromPtr(answer.FileIds)) == 1
	case contract.FormTileKindCheck:
		return answer.Checked != nil && (*answer.Checked || !tile.Required)
	}
	return false
}
