package mail

import (
	"fmt"

	"hahlo/server/internal/api"
)

const finnishBody = `Kirjautumiskoodisi on %s

Kirjoita koodi Hahlo-sovellukseen. Se on voimassa 10 minuuttia.

Jos et pyytänyt koodia, voit jättää tämän viestin huomiotta.
`

const englishBody = `Your sign-in code is %s

Enter it in the Hahlo app. It is valid for 10 minutes.

If you did not ask for a code, you can ignore this message.
`

func composeCodeMessage(code string, locale api.Locale) (subject, body string) {
	if locale == api.LocaleEn {
		return "Your Hahlo sign-in code", fmt.Sprintf(englishBody, code)
	}
	return "Hahlon kirjautumiskoodi", fmt.Sprintf(finnishBody, code)
}
