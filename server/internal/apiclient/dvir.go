package apiclient

import (
	"github.com/google/uuid"

	"dutyline/server/internal/contract"
)

var dvirItemCodes = []contract.DvirItemCode{
	contract.DvirItemCodeBrakes, contract.DvirItemCodeTyres, contract.DvirItemCodeLights, contract.DvirItemCodeCoupling,
	contract.DvirItemCodeMirrors, contract.DvirItemCodeHorn, contract.DvirItemCodeWipers, contract.DvirItemCodeFluids,
	contract.DvirItemCodeParkingBrake, contract.DvirItemCodeSteering, contract.DvirItemCodeWheels, contract.DvirItemCodeEmergencyEquipment,
}

// BuildDefectReport returns a defect with a new ID and no photos.
func BuildDefectReport(note string, isUnsafe bool) contract.DefectReport {
	return contract.DefectReport{ID: uuid.New(), Note: note, Unsafe: isUnsafe, PhotoFileIds: []uuid.UUID{}}
}

// BuildDvirReport returns a pre-trip report in which every item that is not in defects has passed.
func BuildDvirReport(vehicleID uuid.UUID, defects map[contract.DvirItemCode]contract.DefectReport) contract.DvirReport {
	report := contract.DvirReport{
		VehicleID: vehicleID, Type: contract.DvirTypePre, OdometerKm: 200_000, SignatureFileID: uuid.New(), AcknowledgedDefectIds: []uuid.UUID{},
	}
	for _, code := range dvirItemCodes {
		item := contract.DvirItem{Code: code, Passed: true}
		if defect, found := defects[code]; found {
			item.Passed, item.Defect = false, &defect
		}
		report.Items = append(report.Items, item)
	}
	return report
}
