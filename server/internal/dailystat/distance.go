package dailystat

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dutyline/server/internal/hos"
)

// Distances maps a log date to kilometres.
type Distances map[string]float64

// LoadDistances returns each driver's distances from the log day that contains since.
// A day without GPS distance takes the span of its DVIR odometer readings, per vehicle.
func LoadDistances(db *gorm.DB, driverIDs []uuid.UUID, since time.Time, location *time.Location) (map[uuid.UUID]Distances, error) {
	var readings []struct {
		DriverID, VehicleID uuid.UUID
		SignedAt            time.Time
		OdometerKm          float64
	}
	err := db.Table("dvirs").Where("driver_id IN ? AND signed_at >= ?", driverIDs, hos.GetDayStart(since, location, 0)).
		Select("driver_id, vehicle_id, signed_at, odometer_km").Order("signed_at, id").Scan(&readings).Error
	if err != nil {
		return nil, fmt.Errorf("load odometer readings: %w", err)
	}
	var gpsDays []struct {
		DriverID   uuid.UUID
		Date       string
		DistanceKm float64
	}
	err = db.Table("daily_distances").Where("driver_id IN ? AND date >= ?", driverIDs, hos.FormatLogDate(since, location)).
		Select("driver_id, to_char(date, 'YYYY-MM-DD') AS date, sum(distance_km) AS distance_km").
		Group("driver_id, daily_distances.date").Having("sum(distance_km) > 0").Scan(&gpsDays).Error
	if err != nil {
		return nil, fmt.Errorf("load GPS distances: %w", err)
	}

	distancesByDriver := make(map[uuid.UUID]Distances, len(driverIDs))
	for _, driverID := range driverIDs {
		distancesByDriver[driverID] = Distances{}
	}
	type vehicleDay struct {
		driverID, vehicleID uuid.UUID
		date                string
	}
	previousKm := map[vehicleDay]float64{}
	for _, reading := range readings {
		key := vehicleDay{reading.DriverID, reading.VehicleID, hos.FormatLogDate(reading.SignedAt, location)}
		if startKm, found := previousKm[key]; found && isPlausibleDistance(reading.OdometerKm-startKm) {
			distancesByDriver[key.driverID][key.date] += reading.OdometerKm - startKm
		}
		previousKm[key] = reading.OdometerKm
	}
	for _, day := range gpsDays {
		distancesByDriver[day.DriverID][day.Date] = day.DistanceKm
	}
	return distancesByDriver, nil
}

// isPlausibleDistance keeps a mistyped odometer reading from earning a badge or hiding safety events.
func isPlausibleDistance(distanceKm float64) bool {
	const maximumDailyKm = 2500
	return distanceKm > 0 && distanceKm <= maximumDailyKm
}
