package task

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"dutyline/server/internal/contract"
)

type translation struct{ en, es string }

func (text translation) getText(locale contract.Locale) string {
	if locale == contract.LocaleEs {
		return text.es
	}
	return text.en
}

type starterTile struct {
	id         string
	kind       contract.FormTileKind
	label      translation
	isRequired bool
}

type starterForm struct {
	name  translation
	tiles []starterTile
}

var starterForms = []starterForm{
	{translation{"Proof of delivery", "Comprobante de entrega"}, []starterTile{
		{"seal", contract.FormTileKindScan, translation{"Scan the seal", "Escanea el sello"}, true},
		{"cargo", contract.FormTileKindPhoto, translation{"Photo of the cargo", "Foto de la carga"}, true},
		{"pallets", contract.FormTileKindNumber, translation{"Pallets delivered", "Tarimas entregadas"}, true},
		{"receiver", contract.FormTileKindSignature, translation{"Receiver signature", "Firma de quien recibe"}, true},
	}},
	{translation{"Load pickup", "Recogida de carga"}, []starterTile{
		{"billOfLading", contract.FormTileKindScan, translation{"Scan the bill of lading", "Escanea la carta de porte"}, true},
		{"weight", contract.FormTileKindNumber, translation{"Cargo weight (lb)", "Peso de la carga (lb)"}, true},
		{"secured", contract.FormTileKindCheck, translation{"The load is secured", "La carga está asegurada"}, true},
		{"load", contract.FormTileKindPhoto, translation{"Photo of the load", "Foto de la carga"}, true},
		{"damage", contract.FormTileKindText, translation{"Damage or shortages", "Daños o faltantes"}, false},
		{"shipper", contract.FormTileKindSignature, translation{"Shipper signature", "Firma del remitente"}, true},
	}},
	{translation{"Fuel receipt", "Recibo de combustible"}, []starterTile{
		{"gallons", contract.FormTileKindNumber, translation{"Gallons", "Galones"}, true},
		{"station", contract.FormTileKindText, translation{"Station and state", "Gasolinera y estado"}, true},
		{"receipt", contract.FormTileKindPhoto, translation{"Photo of the receipt", "Foto del recibo"}, true},
	}},
	{translation{"Incident report", "Reporte de incidente"}, []starterTile{
		{"description", contract.FormTileKindText, translation{"What happened?", "¿Qué pasó?"}, true},
		{"scene", contract.FormTileKindPhoto, translation{"Photos of the scene", "Fotos del lugar"}, false},
		{"police", contract.FormTileKindCheck, translation{"Police were called", "Se llamó a la policía"}, false},
		{"driver", contract.FormTileKindSignature, translation{"Your signature", "Tu firma"}, true},
	}},
}

// CreateStarterContent adds the starter forms in the first manager's language. It is an account.FleetCreationHook.
func (service Service) CreateStarterContent(tx *gorm.DB, fleetID uuid.UUID, locale contract.Locale) error {
	forms := lo.Map(starterForms, func(form starterForm, _ int) Form {
		tiles := lo.Map(form.tiles, func(tile starterTile, _ int) contract.FormTile {
			return contract.FormTile{ID: tile.id, Kind: tile.kind, Label: tile.label.getText(locale), Required: tile.isRequired}
		})
		return Form{ID: uuid.New(), FleetID: fleetID, Name: form.name.getText(locale), Tiles: tiles}
	})
	if err := tx.Create(&forms).Error; err != nil {
		return fmt.Errorf("insert starter forms of fleet %s: %w", fleetID, err)
	}
	return nil
}
