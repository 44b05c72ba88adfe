package account_test

import (
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

const newPassword = "a new password"

func requestResetCode(t *testing.T) (user testutil.Client, code string) {
	user = testutil.NewServer(t).CreateManager()
	user.Call(http.MethodPost, "/auth/reset-codes", contract.EmailRequest{Email: user.User.Email}).RequireSuccess()
	return user, regexp.MustCompile(`(?m)^[A-Z2-9]{6}$`).FindString(user.Server.DeliverMail()[0].Body)
}

func resetPassword(user testutil.Client, code string) testutil.Response {
	return user.Call(http.MethodPost, "/auth/password-reset",
		contract.ResetPasswordRequest{Email: user.User.Email, Code: code, Password: newPassword})
}

func TestResetSetsTheNewPassword(t *testing.T) {
	user, code := requestResetCode(t)

	resetPassword(user, code).RequireSuccess()

	assert.Equal(t, http.StatusOK, signIn(user, user.User.Email, newPassword).Status)
}

func TestResetRevokesEarlierTokens(t *testing.T) {
	user, code := requestResetCode(t)

	resetPassword(user, code).RequireSuccess()

	assert.Equal(t, http.StatusUnauthorized, user.Call(http.MethodGet, "/vehicles", nil).Status)
}

func TestResetCodeWorksOnce(t *testing.T) {
	user, code := requestResetCode(t)
	resetPassword(user, code).RequireSuccess()

	assert.Equal(t, http.StatusBadRequest, resetPassword(user, code).Status)
}

func TestResetCodeExpires(t *testing.T) {
	user, code := requestResetCode(t)
	user.Server.AdvanceClock(31 * time.Minute)

	assert.Equal(t, http.StatusBadRequest, resetPassword(user, code).Status)
}

func TestResetCodeStopsWorkingAfterFiveIncorrectAttempts(t *testing.T) {
	user, code := requestResetCode(t)
	for range 5 {
		resetPassword(user, "000000")
	}

	assert.Equal(t, http.StatusBadRequest, resetPassword(user, code).Status)
}

func TestResetRequestForAnUnknownAddressSendsNothing(t *testing.T) {
	server := testutil.NewServer(t)

	server.NewAnonymousClient().Call(http.MethodPost, "/auth/reset-codes", contract.EmailRequest{Email: "nobody@example.com"}).RequireSuccess()

	assert.Empty(t, server.DeliverMail())
}
