package route_test

import (
	"flag"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/route"
)

func TestShortenOrderRemovesBacktracking(t *testing.T) {
	order := route.ShortenOrder([]contract.StopRequest{tulsa, tucumcari, elkCity, amarillo})

	assert.Equal(t, []contract.StopRequest{tulsa, elkCity, amarillo, tucumcari}, order.Stops)
}

func TestShortenOrderKeepsTheEndOfARoundTrip(t *testing.T) {
	order := route.ShortenOrder([]contract.StopRequest{tulsa, tucumcari, elkCity, amarillo, tulsa})

	assert.Equal(t, tulsa, order.Stops[4])
}

func TestShortenOrderIsAPermutationThatIsNeverLonger(t *testing.T) {
	require.NoError(t, flag.Set("rapid.seed", "395"))
	stopGenerator := rapid.Custom(func(t *rapid.T) contract.StopRequest {
		return contract.StopRequest{Lat: rapid.Float64Range(-90, 90).Draw(t, "lat"), Lon: rapid.Float64Range(-180, 180).Draw(t, "lon")}
	})
	rapid.Check(t, func(t *rapid.T) {
		stops := rapid.SliceOfN(stopGenerator, 1, 25).Draw(t, "stops")

		order := route.ShortenOrder(stops)

		assert.ElementsMatch(t, stops, order.Stops)
		assert.Equal(t, stops[0], order.Stops[0])
		assert.GreaterOrEqual(t, order.SavedKm, 0.0)
	})
}
