package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dutyline/server/internal/config"
)

func buildProductionConfig() config.Config {
	return config.Config{
		JWTSecret:  "Zk3vQ8nLx0pT5rWb7yHc2mJd9sGf4aEu",
		TLSProxies: []string{"127.0.0.1"},
		SMTP:       config.SMTP{Host: "localhost", From: "dutyline@example.com"},
	}
}

func TestProductionAcceptsATLSProxy(t *testing.T) {
	assert.NoError(t, buildProductionConfig().ValidateForProduction())
}

func TestProductionRefusesAWeakSecret(t *testing.T) {
	for _, secret := range []string{"", "too-short-secret", strings.Repeat("ab", 32)} {
		settings := buildProductionConfig()
		settings.JWTSecret = secret

		assert.ErrorContains(t, settings.ValidateForProduction(), "JWT_SECRET")
	}
}

func TestProductionRefusesCleartext(t *testing.T) {
	settings := buildProductionConfig()
	settings.TLSProxies = nil

	assert.ErrorContains(t, settings.ValidateForProduction(), "TLS_PROXIES")
}
