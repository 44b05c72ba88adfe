package route

import "math"

const (
	earthRadiusKm = 6371.0088
	// roadFactor is the assumed ratio of road distance to great-circle distance.
	roadFactor = 1.2
	// speedKmh is the assumed average speed, 55 mph.
	speedKmh = 88.5
	// sameSiteKm is the road distance below which two positions count as one site.
	sameSiteKm = 0.5
)

// Position is a point in decimal degrees.
type Position struct {
	Lat, Lon float64
}

func estimateRoadKm(from, to Position) float64 {
	const radiansPerDegree = math.Pi / 180
	latSine := math.Sin((to.Lat - from.Lat) * radiansPerDegree / 2)
	lonSine := math.Sin((to.Lon - from.Lon) * radiansPerDegree / 2)
	haversine := latSine*latSine + math.Cos(from.Lat*radiansPerDegree)*math.Cos(to.Lat*radiansPerDegree)*lonSine*lonSine
	return roadFactor * 2 * earthRadiusKm * math.Asin(math.Sqrt(min(1, haversine)))
}

func estimateRouteKm(stops []Stop) float64 {
	var distanceKm float64
	for index := 1; index < len(stops); index++ {
		distanceKm += estimateRoadKm(stops[index-1].Position, stops[index].Position)
	}
	return distanceKm
}

// estimateDrivingSeconds rounds to whole minutes, the precision that the app shows.
func estimateDrivingSeconds(distanceKm float64) int64 {
	return int64(math.Round(distanceKm/speedKmh*60)) * 60
}
