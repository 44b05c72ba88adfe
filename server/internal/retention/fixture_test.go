package retention_test

import (
	"io/fs"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/apiclient"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

const (
	driverName    = "Zoraida Quintanilla"
	licenceNumber = "OK Z900112233"
	// personalText and legalText mark the text and the files that each stage must delete.
	personalText = "personal-marker"
	legalText    = "legal-marker"
)

type object = map[string]any

// fixture is a fleet whose driver has a row in every table that refers to users.
type fixture struct {
	*testutil.Server
	manager, driver testutil.Client
	openDefectID    uuid.UUID
}

func createFixture(t *testing.T) fixture {
	server := testutil.NewServer(t)
	manager := server.CreateManager()
	fleet := fixture{Server: server, manager: manager, driver: manager.CreateDriver()}
	fleet.driver.Call(http.MethodPut, "/me", object{"displayName": driverName, "licenceNo": licenceNumber, "locale": "en"}).RequireSuccess()
	fleet.openDefectID = fleet.createLegalRecords()
	fleet.createPersonalRecords()
	fleet.createAssignments()
	server.RunJobs()
	return fleet
}

func createMarkedFile(client testutil.Client, marker string) uuid.UUID {
	return client.CreateFile(slices.Concat(testutil.PNGContent, []byte(marker)))
}

func (fleet fixture) createLegalRecords() (openDefectID uuid.UUID) {
	driver := fleet.driver
	openDefect, resolvedDefect := apiclient.BuildDefectReport("Air leak", true), apiclient.BuildDefectReport(legalText, false)
	openDefect.PhotoFileIds = []uuid.UUID{createMarkedFile(driver, legalText)}
	report := apiclient.BuildDvirReport(fleet.manager.CreateVehicle("214").ID, map[contract.DvirItemCode]contract.DefectReport{"brakes": openDefect, "horn": resolvedDefect})
	report.SignatureFileID = createMarkedFile(driver, legalText)
	driving := driver.BuildStatusChange(contract.DutyStatusD, -12*time.Hour)
	driver.RequireSync(driving,
		driver.BuildItem("dvir", report),
		driver.BuildItem("distance", object{"date": "2026-06-10", "distanceKm": 400}),
		driver.BuildItem("logDayDetails", object{"date": "2026-06-10", "trailer": legalText}),
		driver.BuildItem("dutyNote", object{"date": "2026-06-10", "eventId": driving.ID, "note": legalText, "editReason": "Forgot"}),
		driver.BuildItem("certification", object{"date": "2026-06-09", "eventIds": []uuid.UUID{driving.ID}, "signatureFileId": createMarkedFile(driver, legalText)}),
	)
	fleet.manager.Call(http.MethodPost, "/defects/"+resolvedDefect.ID.String()+"/resolution", object{"outcome": "repaired"}).RequireSuccess()
	return openDefect.ID
}

func (fleet fixture) createPersonalRecords() {
	driver := fleet.driver
	driver.RequireSync(
		driver.BuildItem("message", object{"driverId": driver.User.ID, "text": personalText, "photoId": createMarkedFile(driver, personalText)}),
		driver.BuildItem("sosFlag", object{"locationName": personalText}),
	)
	createMarkedFile(driver, personalText)
	driver.Call(http.MethodPut, "/me/position", object{"lat": 35.2, "lon": -101.8, "occurredAt": fleet.Now()}).RequireSuccess()
	driver.Call(http.MethodPut, "/notification-preferences", object{"mutedCategories": []string{"reward"}}).RequireSuccess()
	driver.Call(http.MethodPost, "/auth/reset-codes", object{"email": driver.User.Email}).RequireSuccess()
}

func (fleet fixture) createAssignments() {
	manager, driver, driverID := fleet.manager, fleet.driver, fleet.driver.User.ID
	createRecord := func(path string, body object) uuid.UUID {
		return testutil.Decode[struct{ ID uuid.UUID }](manager.Call(http.MethodPost, path, body)).ID
	}
	task := manager.AssignForm(manager.CreateForm(contract.FormTile{ID: "cargo", Kind: "photo", Label: "Cargo"}), driver.User)
	routeID := createRecord("/routes", object{
		"driverId": driverID, "name": personalText, "startsAt": fleet.Now(),
		"stops": []object{{"name": personalText, "lat": 35.2, "lon": -101.8, "dwellMinutes": 10}},
	})
	eventID := createRecord("/safety-events", object{
		"id": uuid.New(), "driverId": driverID, "type": "speeding", "severity": 2, "occurredAt": fleet.Now(),
		"media": object{"fileId": createMarkedFile(manager, personalText), "kind": "image"},
	})
	moduleID := createRecord("/training/modules", object{"title": "Backing", "cards": []object{{"kind": "text", "heading": "Before you back", "body": "Get out and look."}}, "quiz": []object{}})
	for path, body := range map[string]object{
		"/coaching-tasks": {"id": uuid.New(), "driverId": driverID, "note": personalText, "dueDate": "2026-06-12"},
		"/training/modules/" + moduleID.String() + "/assignments": {"driverIds": []uuid.UUID{driverID}},
		"/kudos":     {"id": uuid.New(), "driverId": driverID, "text": personalText},
		"/documents": {"driverId": driverID, "title": personalText, "fileId": createMarkedFile(manager, personalText)},
	} {
		manager.Call(http.MethodPost, path, body).RequireSuccess()
	}
	driver.RequireSync(
		driver.BuildItem("taskCompletion", object{"taskId": task.ID, "answers": []object{{"tileId": "cargo", "fileIds": []uuid.UUID{createMarkedFile(driver, personalText)}}}}),
		driver.BuildItem("stopArrival", object{"routeId": routeID, "sequence": 1, "arrived": true}),
		driver.BuildItem("safetyComment", object{"eventId": eventID, "text": personalText}),
	)
}

// findTables returns the tables of the whole schema that have a row containing text, in any column.
func findTables(t *testing.T, server *testutil.Server, text string) []string {
	var tables []string
	require.NoError(t, server.DB.Raw("SELECT tablename FROM pg_tables WHERE schemaname = current_schema() ORDER BY 1").Scan(&tables).Error)
	return slices.DeleteFunc(tables, func(table string) bool {
		var isFound bool
		require.NoError(t, server.DB.Raw("SELECT EXISTS (SELECT FROM "+table+" stored WHERE strpos(stored::text, ?) > 0)", text).Scan(&isFound).Error)
		return !isFound
	})
}

// countFiles returns the number of files in the store that contain text.
func countFiles(t *testing.T, server *testutil.Server, text string) int {
	fileCount := 0
	require.NoError(t, filepath.WalkDir(server.Config.Storage.Directory, func(path string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		content, err := os.ReadFile(path)
		if strings.Contains(string(content), text) {
			fileCount++
		}
		return err
	}))
	return fileCount
}
