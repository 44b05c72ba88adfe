package demo

import (
	"net/http"
	"time"

	"github.com/google/uuid"

	"dutyline/server/internal/apiclient"
	"dutyline/server/internal/contract"
)

const (
	inspectedDayCount = 4
	dailyDistanceKm   = 725
)

type demoDefect struct {
	unitNo   string
	daysAgo  int
	code     contract.DvirItemCode
	note     string
	isUnsafe bool
	// repairNote is empty for a defect that stays open.
	repairNote string
}

var demoDefects = []demoDefect{
	{"214", 2, contract.DvirItemCodeLights, "Right rear marker light is out", false, "Replaced the lamp and its connector."},
	{"214", 0, contract.DvirItemCodeWipers, "Passenger blade leaves streaks", false, ""},
	{"302", 1, contract.DvirItemCodeMirrors, "Crack in the lower convex mirror", false, ""},
	{"117", 0, contract.DvirItemCodeBrakes, "Air leak at the left rear chamber. Pressure drops 8 psi a minute.", true, ""},
}

func (seed *seeder) seedInspections() {
	for driverIndex, member := range seed.drivers {
		signatureID := seed.createSignatureFile(member.session)
		for daysAgo := inspectedDayCount - 1; daysAgo >= 0; daysAgo-- {
			report := apiclient.BuildDvirReport(member.vehicle.ID, nil)
			report.OdometerKm = 412_300 + driverIndex*88_410 - daysAgo*dailyDistanceKm
			report.SignatureFileID = signatureID
			signedAt := seed.now.Add(-member.shiftElapsed+15*time.Minute).AddDate(0, 0, -daysAgo)
			// An unsafe defect is found after the shift, so that no demo driver drives a vehicle that is out of service.
			defect, hasDefect := findDemoDefect(member.unitNo, daysAgo)
			if defect.isUnsafe {
				report.Type, signedAt = contract.DvirTypePost, signedAt.Add(10*time.Hour)
			}
			defectID := uuid.New()
			if hasDefect {
				report.Items = apiclient.BuildDvirReport(member.vehicle.ID, map[contract.DvirItemCode]contract.DefectReport{
					defect.code: {ID: defectID, Note: defect.note, Unsafe: defect.isUnsafe, PhotoFileIds: []uuid.UUID{seed.createPhotoFile(member.session)}},
				}).Items
			}
			seed.runAt(signedAt, func() {
				seed.sync(member.session, apiclient.BuildSyncItem(member.session.User, "dvir", signedAt, report))
			})
			if defect.repairNote != "" {
				seed.runAt(signedAt.Add(11*time.Hour), func() {
					seed.call(seed.manager, http.MethodPost, "/defects/"+defectID.String()+"/resolution",
						contract.DefectResolutionRequest{Outcome: contract.DefectOutcomeRepaired, Note: &defect.repairNote}, nil)
				})
			}
		}
	}
}

func findDemoDefect(unitNo string, daysAgo int) (demoDefect, bool) {
	for _, defect := range demoDefects {
		if defect.unitNo == unitNo && defect.daysAgo == daysAgo {
			return defect, true
		}
	}
	return demoDefect{}, false
}
