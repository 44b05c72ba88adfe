package app_test

import (
	"context"
	"errors"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/apiclient"
	"dutyline/server/internal/config"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/mail"
	"dutyline/server/internal/testutil"
)

// connectThroughPostgresProxy returns user's client on a replica whose database connection the proxy can cut.
func connectThroughPostgresProxy(t *testing.T, user testutil.Client) (testutil.Client, *testutil.Proxy) {
	proxy := testutil.NewProxy(t, user.Server.Config.DatabaseURL)
	user.Server = user.Server.NewReplica(func(settings *config.Config) { settings.DatabaseURL = proxy.URL })
	return user, proxy
}

func connectWithoutRedis(t *testing.T, user testutil.Client) testutil.Client {
	proxy := testutil.NewProxy(t, user.Server.Config.RedisURL)
	user.Server = user.Server.NewReplica(func(settings *config.Config) { settings.RedisURL = proxy.URL })
	proxy.Stop()
	return user
}

func TestSyncWithoutPostgresFailsInsteadOfRejecting(t *testing.T) {
	driver, proxy := connectThroughPostgresProxy(t, testutil.NewServer(t).CreateManager().CreateDriver())
	proxy.Stop()

	response := driver.Call(http.MethodPost, "/sync", apiclient.BuildSyncRequest(0, driver.BuildStatusChange(contract.DutyStatusD, 0)))

	assert.Equal(t, http.StatusInternalServerError, response.Status)
}

func TestSyncWorksAgainWhenPostgresReturns(t *testing.T) {
	driver, proxy := connectThroughPostgresProxy(t, testutil.NewServer(t).CreateManager().CreateDriver())
	item := driver.BuildStatusChange(contract.DutyStatusD, 0)
	proxy.Stop()
	driver.Call(http.MethodPost, "/sync", apiclient.BuildSyncRequest(0, item))

	proxy.Resume()

	assert.Equal(t, contract.SyncOutcomeAccepted, driver.Sync(item).Results[0].Outcome)
}

func TestReplicaCutOffMidSyncLosesAndDoublesNothing(t *testing.T) {
	driver := testutil.NewServer(t).CreateManager().CreateDriver()
	onFailingReplica, proxy := connectThroughPostgresProxy(t, driver)
	items := lo.Times(40, func(index int) apiclient.SyncItem {
		return driver.BuildStatusChange(contract.DutyStatusD, -time.Duration(index)*time.Minute)
	})
	responses := make(chan int, len(items))
	var group sync.WaitGroup

	for _, item := range items {
		group.Go(func() {
			status := onFailingReplica.Call(http.MethodPost, "/sync", apiclient.BuildSyncRequest(0, item)).Status
			responses <- status
			if status != http.StatusOK {
				driver.RequireSync(item)
			}
		})
	}
	<-responses
	proxy.Stop()
	group.Wait()

	assert.Len(t, driver.Sync().Records, len(items))
}

func TestSignInAndSyncWorkWithoutRedis(t *testing.T) {
	driver := connectWithoutRedis(t, testutil.NewServer(t).CreateManager().CreateDriver())

	credentials := contract.SignInRequest{Email: driver.User.Email, Password: testutil.Password}
	driver.Session = testutil.Decode[contract.Session](driver.Call(http.MethodPost, "/auth/login", credentials))

	assert.Equal(t, contract.SyncOutcomeAccepted, driver.Sync(driver.BuildStatusChange(contract.DutyStatusD, 0)).Results[0].Outcome)
}

func inviteDriver(manager testutil.Client) {
	manager.Call(http.MethodPost, "/fleet/invitations", contract.EmailRequest{Email: "maya@example.com"}).RequireSuccess()
}

func TestEmailQueuedWithoutRedisIsSentByTheNextRun(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()

	inviteDriver(connectWithoutRedis(t, manager))

	assert.Len(t, manager.Server.DeliverMail(), 1)
}

type unreachableSender struct{}

func (unreachableSender) Send(context.Context, mail.Message) error {
	return errors.New("connection refused")
}

func TestEmailSurvivesAnSMTPOutageAndIsSentOnce(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	inviteDriver(manager)
	require.Error(t, mail.NewDeliveryJob(manager.Server.DB, unreachableSender{}).Run(t.Context()))

	manager.Server.RunJobs()

	assert.Len(t, manager.Server.DeliverMail(), 1)
}
