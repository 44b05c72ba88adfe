package audit

import (
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"dutyline/server/internal/account"
)

const kilometersPerMile = 1.609344

var dvirHeader = []string{
	"Signed at", "Time zone", "Type", "Unit", "Plate", "Odometer (mi)", "Odometer (km)",
	"Defect", "Defect note", "Unsafe", "Resolution", "Resolution note", "Resolved by", "Resolved at", "DVIR ID",
}

var dvirLabels = map[string]string{
	"pre": "Pre-trip", "post": "Post-trip",
	"open": "Open", "repaired": "Repaired", "noRepairNeeded": "No repair needed",
	"none": "None", "brakes": "Brakes", "tyres": "Tires", "lights": "Lights", "coupling": "Coupling", "mirrors": "Mirrors",
	"horn": "Horn", "wipers": "Wipers", "fluids": "Fluids", "parkingBrake": "Parking brake", "steering": "Steering",
	"wheels": "Wheels and rims", "emergencyEquipment": "Emergency equipment",
}

type dvirRow struct {
	ID                                    uuid.UUID
	SignedAt                              time.Time
	Type, UnitNo, Plate                   string
	OdometerKm                            int
	Code, Note                            string
	Unsafe                                bool
	Outcome, ResolutionNote, ResolverName string
	ResolvedAt                            *time.Time
}

// dvirsQuery selects one row for each defect, and one for a report that has none.
const dvirsQuery = `
	SELECT dvirs.id, signed_at, type, unit_no, plate, odometer_km, coalesce(code, 'none') AS code, note, defects.unsafe,
		CASE WHEN defects.id IS NOT NULL THEN coalesce(outcome, 'open') END AS outcome,
		resolution_note, resolvers.display_name AS resolver_name, resolved_at
	FROM dvirs
	JOIN vehicles ON vehicles.id = dvirs.vehicle_id
	LEFT JOIN defects ON dvir_id = dvirs.id
	LEFT JOIN users resolvers ON resolvers.id = resolved_by
	WHERE driver_id = @driver AND signed_at >= @since AND signed_at < @until
	ORDER BY signed_at, dvirs.id, code`

func loadDvirRows(db *gorm.DB, driver account.User, days period) ([][]string, error) {
	var reports []dvirRow
	err := db.Raw(dvirsQuery, days.buildQueryArguments(driver)).Find(&reports).Error
	return lo.Map(reports, func(report dvirRow, _ int) []string {
		return []string{
			days.formatTime(&report.SignedAt), days.formatZone(report.SignedAt), dvirLabels[report.Type],
			escapeText(report.UnitNo), escapeText(report.Plate),
			fmt.Sprintf("%.0f", float64(report.OdometerKm)/kilometersPerMile), strconv.Itoa(report.OdometerKm),
			dvirLabels[report.Code], escapeText(report.Note), formatYesNo(report.Unsafe), dvirLabels[report.Outcome],
			escapeText(report.ResolutionNote), escapeText(report.ResolverName), days.formatTime(report.ResolvedAt), report.ID.String(),
		}
	}), err
}
