package demo

import (
	"net/http"
	"time"

	"dutyline/server/internal/apiclient"
	"dutyline/server/internal/contract"
)

// Password is the password of every demo login.
const Password = "dutyline-demo"

const (
	managerName  = "Dana Cole"
	managerEmail = "dana@redmesa.example"
	timezone     = "America/Chicago"
	historyDays  = 12
)

// Login is a demo account.
type Login struct {
	Name     string        `json:"name"`
	Role     contract.Role `json:"role"`
	Email    string        `json:"email"`
	Password string        `json:"password"`
}

type driverProfile struct {
	name, email, licenceNo, unitNo, plate string
	// shiftElapsed is how long ago the driver's latest shift started.
	shiftElapsed time.Duration
}

type driver struct {
	driverProfile
	session    contract.Session
	vehicle    contract.Vehicle
	dutyEvents []apiclient.SyncItem
}

var driverProfiles = []driverProfile{
	{"Maya Reyes", "maya@redmesa.example", "OK R082214470", "214", "OK 4TR-881", 4*time.Hour + 36*time.Minute},
	{"Dev Okafor", "dev@redmesa.example", "TX 38114902", "302", "OK 7KD-204", 9*time.Hour + 20*time.Minute},
	{"Luis Torres", "luis@redmesa.example", "NM 509331877", "108", "OK 2MX-517", 20 * time.Minute},
	{"Hana Kim", "hana@redmesa.example", "OK K417730025", "221", "OK 9PL-336", 15 * time.Hour},
	{"Sam Boyd", "sam@redmesa.example", "AR 920448163", "117", "OK 5WB-740", 23 * time.Hour},
}

// ListLogins returns the demo accounts, drivers first.
func ListLogins() []Login {
	var logins []Login
	for _, profile := range driverProfiles {
		logins = append(logins, Login{profile.name, contract.RoleDriver, profile.email, Password})
	}
	return append(logins, Login{managerName, contract.RoleManager, managerEmail, Password})
}

func (seed *seeder) seedFleet() {
	seed.runAt(seed.now.AddDate(0, 0, -historyDays-2), func() {
		seed.call(contract.Session{}, http.MethodPost, "/fleets", contract.CreateFleetRequest{
			FleetName: "Red Mesa Freight", Timezone: timezone, CycleRule: contract.CycleRuleUS708,
			OfficeAddress: "4100 Depot Road, Tulsa, OK 74107", UsdotNumber: new("0000000"),
			DisplayName: managerName, Email: managerEmail, Password: Password, Locale: contract.LocaleEn,
		}, &seed.manager)
		var invitation contract.Invitation
		seed.call(seed.manager, http.MethodGet, "/fleet/invite-code", nil, &invitation)

		for _, profile := range driverProfiles {
			member := &driver{driverProfile: profile}
			seed.call(contract.Session{}, http.MethodPost, "/fleets/join", contract.JoinFleetRequest{
				InviteCode: invitation.InviteCode, DisplayName: profile.name, LicenceNo: &profile.licenceNo,
				Email: profile.email, Password: Password, Locale: contract.LocaleEn,
			}, &member.session)
			seed.call(seed.manager, http.MethodPost, "/vehicles",
				contract.VehicleRequest{UnitNo: profile.unitNo, Plate: profile.plate}, &member.vehicle)
			seed.sync(member.session, apiclient.BuildSyncItem(member.session.User, "vehicleSelection", seed.clock.Now(),
				contract.VehicleSelection{VehicleID: &member.vehicle.ID}))
			seed.drivers = append(seed.drivers, member)
		}
	})
}
