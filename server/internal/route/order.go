package route

import (
	"slices"

	"github.com/samber/lo"

	"dutyline/server/internal/contract"
)

// minimumSavingKm keeps rounding errors from counting as improvements.
const minimumSavingKm = 0.001

// ShortenOrder returns the stops in an order that is never longer. The first stop stays first,
// and so does the last of a round trip. It is a local search, so the result may not be the shortest.
func ShortenOrder(requests []contract.StopRequest) contract.StopOrder {
	original := buildStops(requests)
	movableEnd := len(original)
	if estimateRoadKm(original[0].Position, original[len(original)-1].Position) < sameSiteKm {
		movableEnd--
	}
	best := original
	for shorter, found := findShorterOrder(best, movableEnd); found; shorter, found = findShorterOrder(best, movableEnd) {
		best = shorter
	}
	return contract.StopOrder{
		Stops:   lo.Map(best, func(stop Stop, _ int) contract.StopRequest { return requests[stop.Sequence-1] }),
		SavedKm: estimateRouteKm(original) - estimateRouteKm(best),
	}
}

// findShorterOrder returns the best result of one change within stops[1:movableEnd]:
// reversing a range (2-opt), or moving the stop at one end of a range to its other end.
func findShorterOrder(stops []Stop, movableEnd int) (shorter []Stop, found bool) {
	shortestKm := estimateRouteKm(stops) - minimumSavingKm
	for first := 1; first < movableEnd; first++ {
		for last := first + 1; last < movableEnd; last++ {
			reversed := slices.Clone(stops)
			slices.Reverse(reversed[first : last+1])
			for _, candidate := range [][]Stop{reversed, moveStop(stops, first, last), moveStop(stops, last, first)} {
				if distanceKm := estimateRouteKm(candidate); distanceKm < shortestKm {
					shorter, shortestKm = candidate, distanceKm
				}
			}
		}
	}
	return shorter, shorter != nil
}

func moveStop(stops []Stop, fromIndex, toIndex int) []Stop {
	return slices.Insert(slices.Delete(slices.Clone(stops), fromIndex, fromIndex+1), toIndex, stops[fromIndex])
}
