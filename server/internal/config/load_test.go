package config

import (
	"slices"
	"strings"
	"testing"
	"time"
)

func TestLoadIgnoresSpacesInRetryDelays(t *testing.T) {
	var worker Worker

	err := Load(map[string]string{"ANALYSIS_RETRY_DELAYS": "1m, 5m "}, &worker)

	if expected := []time.Duration{time.Minute, 5 * time.Minute}; err != nil || !slices.Equal(worker.RetryDelays, expected) {
		t.Errorf("got %v, %v, expected %v", worker.RetryDelays, err, expected)
	}
}

func TestLoadNamesTheMalformedVariable(t *testing.T) {
	for name, value := range map[string]string{"ANALYSIS_LEASE": "30", "ANALYSIS_RETRY_DELAYS": "1m,five", "SMTP_PORT": "smtp"} {
		err := Load(map[string]string{name: value}, &Worker{}, &API{})

		if err == nil || !strings.Contains(err.Error(), name+" has the value") {
			t.Errorf("error is %v, expected it to name %s", err, name)
		}
	}
}

func TestListTrustedProxiesIgnoresSpaces(t *testing.T) {
	proxies := API{TrustedProxies: "192.0.2.0/24, ::1"}.ListTrustedProxies()

	if expected := []string{"192.0.2.0/24", "::1"}; !slices.Equal(proxies, expected) {
		t.Errorf("got %q, expected %q", proxies, expected)
	}
}
