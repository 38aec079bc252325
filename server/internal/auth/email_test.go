package auth

import (
	"strings"
	"testing"
)

var invalidEmails = []string{
	"", "aino", "aino@", "aino@example", "aino@example,com", "ai no@example.com", "Aino <aino@example.com>",
	"aino@example.com, eino@example.com", "aino@example.com\r\nBcc: eino@example.com", strings.Repeat("a", 250) + "@example.com",
}

func TestParseEmailRejectsAllButOnePlainAddress(t *testing.T) {
	for _, input := range invalidEmails {
		if email, err := parseEmail(input); err == nil {
			t.Errorf("parseEmail(%q) is %q, expected an error", input, email)
		}
	}
}

func FuzzParseEmail(f *testing.F) {
	for _, seed := range append(invalidEmails, " Aino.Mäkelä+metsä@Example.COM\n") {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		email, err := parseEmail(input)
		if err != nil {
			return
		}
		if strings.ContainsAny(email, "\x00\r\n <>,") || strings.Count(email, "@") != 1 {
			t.Errorf("%q is not safe in a mail header", email)
		}
		if reparsed, _ := parseEmail(email); reparsed != email {
			t.Errorf("%q is not canonical: it parses to %q", email, reparsed)
		}
	})
}
