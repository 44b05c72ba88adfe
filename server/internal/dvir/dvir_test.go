package dvir_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/apiclient"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

type fixture struct {
	manager, driver testutil.Client
	vehicleID       uuid.UUID
}

func createFixture(t *testing.T) fixture {
	manager := testutil.NewServer(t).CreateManager()
	return fixture{manager, manager.CreateDriver(), manager.CreateVehicle("214").ID}
}

func (fleet fixture) isOutOfService() bool {
	return testutil.Decode[[]contract.Vehicle](fleet.driver.Call(http.MethodGet, "/vehicles", nil))[0].OutOfService
}

func (fleet fixture) resolveDefect(defectID uuid.UUID, outcome contract.DefectOutcome) testutil.Response {
	return fleet.manager.Call(http.MethodPost, "/defects/"+defectID.String()+"/resolution", contract.DefectResolutionRequest{Outcome: outcome})
}

func (fleet fixture) acknowledgeDefect(defectID uuid.UUID) {
	report := apiclient.BuildDvirReport(fleet.vehicleID, nil)
	report.AcknowledgedDefectIds = []uuid.UUID{defectID}
	fleet.driver.RequireSync(fleet.driver.BuildItem("dvir", report))
}

func getCondition(client testutil.Client) contract.FleetCondition {
	return testutil.Decode[contract.FleetCondition](client.Call(http.MethodGet, "/fleet/condition", nil))
}

func listDvirs(client testutil.Client) []contract.Dvir {
	return testutil.Decode[contract.DvirPage](client.Call(http.MethodGet, "/dvirs", nil)).Items
}

func TestMinorDefectKeepsTheVehicleInService(t *testing.T) {
	fleet := createFixture(t)

	fleet.driver.ReportDefect(fleet.vehicleID, false)

	assert.False(t, fleet.isOutOfService())
}

func TestTwoUnsafeDefectsNeedTwoResolutions(t *testing.T) {
	fleet := createFixture(t)
	firstID, secondID := fleet.driver.ReportDefect(fleet.vehicleID, true), fleet.driver.ReportDefect(fleet.vehicleID, true)

	fleet.resolveDefect(firstID, contract.DefectOutcomeRepaired).RequireSuccess()
	require.True(t, fleet.isOutOfService())
	fleet.resolveDefect(secondID, contract.DefectOutcomeRepaired).RequireSuccess()

	assert.False(t, fleet.isOutOfService())
}

func TestCleanReportDoesNotClearAnOpenDefect(t *testing.T) {
	fleet := createFixture(t)
	defectID := fleet.driver.ReportDefect(fleet.vehicleID, true)

	fleet.acknowledgeDefect(defectID)

	assert.True(t, fleet.isOutOfService())
	assert.Len(t, getCondition(fleet.driver).Defects, 1)
}

func TestConcurrentResolutionsReturnTheVehicleToService(t *testing.T) {
	fleet := createFixture(t)
	var defectIDs []uuid.UUID
	for range 8 {
		defectIDs = append(defectIDs, fleet.driver.ReportDefect(fleet.vehicleID, true))
	}

	var group sync.WaitGroup
	for _, defectID := range defectIDs {
		group.Go(func() { fleet.resolveDefect(defectID, contract.DefectOutcomeRepaired) })
	}
	group.Wait()

	assert.False(t, fleet.isOutOfService())
}

func TestReportDuringAResolutionKeepsTheVehicleOutOfService(t *testing.T) {
	fleet := createFixture(t)
	openDefectID := fleet.driver.ReportDefect(fleet.vehicleID, true)

	for range 10 {
		previousDefectID := openDefectID
		var group sync.WaitGroup
		group.Go(func() { fleet.resolveDefect(previousDefectID, contract.DefectOutcomeRepaired) })
		openDefectID = fleet.driver.ReportDefect(fleet.vehicleID, true)
		group.Wait()

		require.True(t, fleet.isOutOfService())
	}
}

func TestRepeatedSyncStoresOneReport(t *testing.T) {
	fleet := createFixture(t)
	item := fleet.driver.BuildItem("dvir", apiclient.BuildDvirReport(fleet.vehicleID, nil))

	fleet.driver.RequireSync(item)
	fleet.driver.RequireSync(item)

	assert.Len(t, listDvirs(fleet.manager), 1)
}

func TestInvalidReportIsRejected(t *testing.T) {
	fleet := createFixture(t)
	otherVehicleID := fleet.manager.Server.CreateManager().CreateVehicle("1").ID
	changesByName := map[string]func(report *contract.DvirReport){
		"negative odometer":       func(report *contract.DvirReport) { report.OdometerKm = -1 },
		"odometer above limit":    func(report *contract.DvirReport) { report.OdometerKm = 3_000_001 },
		"missing item":            func(report *contract.DvirReport) { report.Items = report.Items[1:] },
		"repeated item":           func(report *contract.DvirReport) { report.Items[1] = report.Items[0] },
		"failure with no defect":  func(report *contract.DvirReport) { report.Items[0].Passed = false },
		"another fleet's vehicle": func(report *contract.DvirReport) { report.VehicleID = otherVehicleID },
		"blank note": func(report *contract.DvirReport) {
			report.Items[0].Passed, report.Items[0].Defect = false, new(apiclient.BuildDefectReport(" ", true))
		},
	}

	for name, change := range changesByName {
		report := apiclient.BuildDvirReport(fleet.vehicleID, nil)
		change(&report)

		assert.NotNil(t, fleet.driver.Sync(fleet.driver.BuildItem("dvir", report)).Results[0].Error, name)
	}
}

func TestNoRepairNeededRequiresANote(t *testing.T) {
	fleet := createFixture(t)

	response := fleet.resolveDefect(fleet.driver.ReportDefect(fleet.vehicleID, true), contract.DefectOutcomeNoRepairNeeded)

	assert.Equal(t, []contract.FieldError{{Field: "note", Code: "required"}}, response.RequireError(http.StatusBadRequest).FieldErrors)
}

func TestSecondResolutionIsAConflict(t *testing.T) {
	fleet := createFixture(t)
	defectID := fleet.driver.ReportDefect(fleet.vehicleID, true)
	fleet.resolveDefect(defectID, contract.DefectOutcomeRepaired).RequireSuccess()

	response := fleet.resolveDefect(defectID, contract.DefectOutcomeRepaired)

	assert.Equal(t, "defect_resolved", response.RequireError(http.StatusConflict).Code)
}

func TestResolutionIsShownUntilAPreTripAcknowledgesIt(t *testing.T) {
	fleet := createFixture(t)
	defectID := fleet.driver.ReportDefect(fleet.vehicleID, true)
	fleet.resolveDefect(defectID, contract.DefectOutcomeRepaired).RequireSuccess()
	require.Equal(t, new("Dana Cole"), getCondition(fleet.driver).Defects[0].Resolution.ResolverName)
	fleet.manager.Server.AdvanceClock(time.Minute)

	fleet.acknowledgeDefect(defectID)

	condition := getCondition(fleet.driver)
	assert.Empty(t, condition.Defects)
	assert.Contains(t, condition.OwnResolutions, defectID.String())
}

func TestResolutionThatThePhoneShowedAsOpenIsShownAgain(t *testing.T) {
	fleet := createFixture(t)
	defectID := fleet.driver.ReportDefect(fleet.vehicleID, false)
	fleet.resolveDefect(defectID, contract.DefectOutcomeRepaired).RequireSuccess()
	fleet.manager.Server.AdvanceClock(time.Minute)
	report := apiclient.BuildDvirReport(fleet.vehicleID, nil)
	report.AcknowledgedDefectIds, report.OpenDefectIds = []uuid.UUID{defectID}, &[]uuid.UUID{defectID}

	fleet.driver.RequireSync(fleet.driver.BuildItem("dvir", report))

	assert.Len(t, getCondition(fleet.driver).Defects, 1)
}

func TestOutOfServiceNotificationQuotesTheUnsafeDefect(t *testing.T) {
	fleet := createFixture(t)

	fleet.driver.SubmitDvir(fleet.vehicleID, map[contract.DvirItemCode]contract.DefectReport{
		contract.DvirItemCodeLights:   apiclient.BuildDefectReport("Marker light is out", false),
		contract.DvirItemCodeSteering: apiclient.BuildDefectReport("Loose steering box", true),
	})

	notifications := testutil.Decode[contract.InboxPage](fleet.manager.Call(http.MethodGet, "/notifications", nil)).Items
	assert.Equal(t, fleet.driver.User.DisplayName+": Loose steering box (+1)", notifications[0].Body)
}

func TestLateReportDoesNotReplaceTheLatestOdometerReading(t *testing.T) {
	fleet := createFixture(t)
	latestReport, lateReport := apiclient.BuildDvirReport(fleet.vehicleID, nil), apiclient.BuildDvirReport(fleet.vehicleID, nil)
	latestReport.OdometerKm, lateReport.OdometerKm = 1500, 1000
	fleet.driver.RequireSync(fleet.driver.BuildItem("dvir", latestReport))

	fleet.driver.RequireSync(apiclient.BuildSyncItem(fleet.driver.User, "dvir", fleet.driver.Server.Now().Add(-time.Hour), lateReport))

	assert.Equal(t, 1500, getCondition(fleet.driver).OdometerReadings[0].OdometerKm)
}

func TestDriverCannotReadAnotherDriversReport(t *testing.T) {
	fleet := createFixture(t)
	dvirID := fleet.driver.SubmitDvir(fleet.vehicleID, nil)
	otherDriver := fleet.manager.CreateDriver()

	assert.Equal(t, http.StatusNotFound, otherDriver.Call(http.MethodGet, "/dvirs/"+dvirID.String(), nil).Status)
	assert.Empty(t, listDvirs(otherDriver))
}

func TestAnotherDriverSeesADefectWithoutItsReporter(t *testing.T) {
	fleet := createFixture(t)
	fleet.driver.ReportDefect(fleet.vehicleID, true)

	defect := getCondition(fleet.manager.CreateDriver()).Defects[0]

	assert.Equal(t, "Air leak at left rear chamber", defect.Note)
	assert.Nil(t, defect.ReporterName)
}

func TestOpenDefectOutlivesItsDriver(t *testing.T) {
	fleet := createFixture(t)
	fleet.driver.ReportDefect(fleet.vehicleID, true)

	require.NoError(t, fleet.manager.Server.DB.Exec("DELETE FROM users WHERE id = ?", fleet.driver.User.ID).Error)

	defects := testutil.Decode[contract.DefectPage](fleet.manager.Call(http.MethodGet, "/defects?resolved=false", nil)).Items
	require.Len(t, defects, 1)
	assert.Nil(t, defects[0].ReporterName)
}
