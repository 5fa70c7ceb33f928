package punch

import (
	"cmp"
	"math"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/timecard"
)

const earthRadiusM = 6_371_000

// checkLocation sets the distance and the location exception of the pair's last punch, before it is stored.
func checkLocation(tx *database.Tx, member model.Member, pair timecard.Pair) error {
	punch := pair.GetLastPunch()
	if punch.Lat == nil {
		if tx.Organization.RequireLocationForClock && !punch.IsReported {
			setLocationException(punch, api.PunchExceptionNoLocation)
		}
		return nil
	}
	geofences, err := loadGeofences(tx, member, pair.Block)
	if err != nil || len(geofences) == 0 {
		return err
	}
	getDistanceToEdgeM := func(geofence *api.Geofence) float64 {
		return calculateDistanceM(*geofence, *punch.Lat, *punch.Lng) - geofence.RadiusM
	}
	nearest := lo.MinBy(geofences, func(a, b *api.Geofence) bool { return getDistanceToEdgeM(a) < getDistanceToEdgeM(b) })
	punch.DistanceM = new(math.Round(calculateDistanceM(*nearest, *punch.Lat, *punch.Lng)))
	if getDistanceToEdgeM(nearest) > 0 {
		setLocationException(punch, api.PunchExceptionOutsideArea)
	}
	return nil
}

func setLocationException(punch *timecard.Punch, exception api.PunchException) {
	punch.LocationException = &exception
	punch.Exceptions = append(punch.Exceptions, exception)
}

// loadGeofences returns the areas in which a punch of block is expected: those of its units, with the organization's
// as the default. Without a shift they are the organization's and those of the member's units.
func loadGeofences(tx *database.Tx, member model.Member, block timecard.Block) ([]*api.Geofence, error) {
	var geofences []*api.Geofence
	unitIDs := model.IDList(lo.Map(block, func(shift timecard.Shift, _ int) uuid.UUID { return shift.UnitID }))
	if len(block) == 0 {
		unitIDs, geofences = member.UnitIDs, append(geofences, tx.Organization.Geofence)
	}
	units, err := database.FindAll[model.Unit](tx.Query().Select("id", "geofence").Where("id = ANY(?)", unitIDs))
	for _, unit := range units {
		geofences = append(geofences, cmp.Or(unit.Geofence, tx.Organization.Geofence))
	}
	return lo.Compact(geofences), err
}

// calculateDistanceM returns the haversine distance from the centre of geofence.
func calculateDistanceM(geofence api.Geofence, lat, lng float64) float64 {
	const radiansPerDegree = math.Pi / 180
	latSine := math.Sin((lat - geofence.Lat) * radiansPerDegree / 2)
	lngSine := math.Sin((lng - geofence.Lng) * radiansPerDegree / 2)
	haversine := latSine*latSine + math.Cos(lat*radiansPerDegree)*math.Cos(geofence.Lat*radiansPerDegree)*lngSine*lngSine
	return 2 * earthRadiusM * math.Asin(math.Sqrt(min(haversine, 1)))
}
