package record

import (
	"testing"
	"time"
)

var now = time.Date(2027, 6, 1, 12, 0, 0, 0, time.UTC)

func buildVersion(body string, offset time.Duration) Version {
	return Version{Body: []byte(body), EditedAt: now.Add(offset)}
}

func TestApplyChoosesWinner(t *testing.T) {
	// The versions of a case arrive in order, one second apart, starting at now.
	cases := map[string][]Version{
		"a later version wins":                   {buildVersion("loser", -time.Hour), buildVersion("winner", -time.Minute)},
		"an earlier version loses":               {buildVersion("winner", -time.Minute), buildVersion("loser", -time.Hour)},
		"the stored version wins a tie":          {buildVersion("winner", 0), buildVersion("loser", 0)},
		"a fast clock does not block later edit": {buildVersion("loser", time.Hour), buildVersion("winner", time.Second)},
		"a fast clock can edit again":            {buildVersion("loser", time.Hour), buildVersion("winner", time.Hour)},
		"a resent future version loses": {
			buildVersion("loser", time.Hour), buildVersion("winner", time.Second), buildVersion("loser", time.Hour),
		},
	}
	for name, versions := range cases {
		t.Run(name, func(t *testing.T) {
			var stored Record
			for index, version := range versions {
				stored.Apply(version, now.Add(time.Duration(index)*time.Second))
			}
			if string(stored.Body) != "winner" {
				t.Errorf("Body is %q", stored.Body)
			}
		})
	}
}

func TestClampedVersionIsLaterThanTheOneItReplaces(t *testing.T) {
	stored := Record{Version: buildVersion("first", 0)}

	stored.Apply(buildVersion("second", time.Hour), now)

	if expected := now.Add(time.Millisecond); !stored.EditedAt.Equal(expected) {
		t.Errorf("EditedAt is %v, expected %v", stored.EditedAt, expected)
	}
}
