package task

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/realtime"
)

// Form is the template of a workflow.
type Form struct {
	ID      uuid.UUID
	FleetID uuid.UUID
	Name    string
	Tiles   []contract.FormTile `gorm:"serializer:json"`
}

func (form Form) toContract() contract.Form {
	return contract.Form{ID: form.ID, Name: form.Name, Tiles: form.Tiles}
}

// ListForms returns the fleet's forms by name.
func (service Service) ListForms(ctx context.Context, fleetID uuid.UUID) ([]contract.Form, error) {
	var forms []Form
	err := service.DB.WithContext(ctx).Order("lower(name), id").Find(&forms, "fleet_id = ?", fleetID).Error
	return lo.Map(forms, func(form Form, _ int) contract.Form { return form.toContract() }), err
}

// CreateForm adds a form.
func (service Service) CreateForm(ctx context.Context, fleetID uuid.UUID, request contract.FormRequest) (contract.Form, error) {
	form, err := buildForm(fleetID, uuid.New(), request)
	if err != nil {
		return contract.Form{}, err
	}
	if err := service.DB.WithContext(ctx).Create(&form).Error; err != nil {
		return contract.Form{}, fmt.Errorf("insert form: %w", err)
	}
	service.Realtime.PublishChange(ctx, realtime.ToManagers(fleetID), "Forms")
	return form.toContract(), nil
}

// UpdateForm replaces a form. Assigned tasks keep their copy of its tiles.
func (service Service) UpdateForm(ctx context.Context, fleetID, formID uuid.UUID, request contract.FormRequest) (contract.Form, error) {
	form, err := buildForm(fleetID, formID, request)
	if err != nil {
		return contract.Form{}, err
	}
	result := service.DB.WithContext(ctx).Where("fleet_id = ?", fleetID).Select("name", "tiles").Updates(&form)
	if result.Error != nil {
		return contract.Form{}, fmt.Errorf("update form %s: %w", formID, result.Error)
	}
	if result.RowsAffected == 0 {
		return contract.Form{}, apperror.NewNotFound("form", formID)
	}
	service.Realtime.PublishChange(ctx, realtime.ToManagers(fleetID), "Forms")
	return form.toContract(), nil
}

// DeleteForm deletes a form. Assigned tasks keep their copy of its tiles.
func (service Service) DeleteForm(ctx context.Context, fleetID, formID uuid.UUID) error {
	result := service.DB.WithContext(ctx).Delete(&Form{}, "id = ? AND fleet_id = ?", formID, fleetID)
	if result.Error != nil {
		return fmt.Errorf("delete form %s: %w", formID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.NewNotFound("form", formID)
	}
	service.Realtime.PublishChange(ctx, realtime.ToManagers(fleetID), "Forms")
	return nil
}

func buildForm(fleetID, formID uuid.UUID, request contract.FormRequest) (Form, error) {
	if duplicates := lo.FindDuplicatesBy(request.Tiles, func(tile contract.FormTile) string { return tile.ID }); len(duplicates) > 0 {
		return Form{}, apperror.NewInvalidField("tiles", "uniqueItems", "tile id %q is repeated", duplicates[0].ID)
	}
	tiles := lo.Map(request.Tiles, func(tile contract.FormTile, _ int) contract.FormTile {
		tile.Label = strings.TrimSpace(tile.Label)
		return tile
	})
	return Form{ID: formID, FleetID: fleetID, Name: strings.TrimSpace(request.Name), Tiles: tiles}, nil
}
