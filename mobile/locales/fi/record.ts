import type { record as english } from '../en/record';

export const record: typeof english = {
  title: 'Kuvaus',
  retake: 'Kuvaa uusi',
  coverage: 'Kattavuus',
  ofFullTurn: '/ 360°',
  tilt: 'Kallistus {{tiltDeg}}°, tavoite {{min}}–{{max}}°',
  locating: 'Haetaan sijaintiasi…',
  openingCamera: 'Avataan kameraa…',
  storageNeeded:
    'Kuvaamiseen tarvitaan {{megabytes}} Mt vapaata tilaa. Vapauta tilaa ja yritä uudelleen. Aiemmat mittauksesi ovat tallessa.',
  tooFar: {
    title: 'Pisteelle on matkaa {{distance}}',
    message:
      'Voit mitata pisteen uudelleen enintään {{radius}} metrin päästä. Muualla tehty mittaus vääristäisi kasvun seurantaa.',
    confirm: 'Näytä suunta',
  },
  setup: {
    title: 'Ennen kuin aloitat',
    serverTitle: 'Video analysoidaan Hahlon palvelussa',
    serverMessage:
      'Video ja sen sijainti lähetetään sinne, kun puhelin on verkossa, myös ilman tiliä.',
    heightQuestion: 'Millä korkeudella puhelin on?',
  },
  phoneHeight: {
    title: 'Puhelimen korkeus',
    label: 'Kameran korkeus maasta',
    instruction:
      'Pidä puhelinta pystyssä rinnan korkeudella. Se on noin kolme neljäsosaa pituudestasi, mutta luku kannattaa tarkistaa kerran.',
    hint: '5 cm:n virhe muuttaa läpimittoja 4\u00A0%.',
  },
  unsupported: {
    title: 'Tätä puhelinta ei tueta',
    message:
      'Kameralla mittaamiseen tarvitaan kompassi ja liikeanturit, joita tässä puhelimessa ei ole. Voit silti käyttää karttaa ja katsoa tuloksia.',
  },
  permission: {
    title: 'Hahlo tarvitsee kameran',
    message: 'Puut mitataan kameran kuvasta. Jatka sallimalla kameran käyttö. Ääntä ei tallenneta.',
  },
  cameraFailed: {
    title: 'Kamera ei käynnistynyt',
    message: 'Sulje muut kameraa käyttävät sovellukset ja yritä uudelleen.',
  },
  help: {
    title: 'Näin kuvaat',
    message:
      'Asetu metsikölle tyypilliseen kohtaan vähintään metrin päähän rungoista. Pidä puhelin pystyssä rinnan korkeudella kyynärvarren mitan päässä, peukalot kahvoilla, ja käänny paikallasi kumpaan suuntaan tahansa. Käytä kierrokseen noin 20 sekuntia. Kuvaus päättyy itsestään.',
  },
  straps: {
    left: 'Vasen kahva',
    right: 'Oikea kahva',
    hold: 'Pidä',
    hint: 'Kuvaa pitämällä molemmista kahvoista tai käytä alla olevaa painiketta.',
  },
  handsFree: { start: 'Kuvaa ilman kahvoja', pause: 'Tauko', resume: 'Jatka' },
  cues: {
    starting: { title: 'Hetkinen', message: 'Kamera ja kompassi käynnistyvät.' },
    ready: { title: 'Peukalot kahvoille', message: 'Pidä kiinni ja käänny hitaasti paikallasi.' },
    aimHigher: { title: 'Tähtää ylemmäs', message: 'Pidä pallo mittarin keskellä.' },
    aimLower: { title: 'Tähtää alemmas', message: 'Pidä pallo mittarin keskellä.' },
    straighten: { title: 'Suorista puhelin', message: 'Se on kallellaan sivulle.' },
    slowDown: { title: 'Hidasta', message: 'Nopea liike sumentaa rungot.' },
    fillGap: { title: 'Osa jäi kuvaamatta', message: 'Käänny takaisin kehän aukon yli.' },
    keepTurning: { title: 'Jatka kääntymistä', message: 'Hyvä vauhti. Tauon saat irrottamalla.' },
    keepTurningHandsFree: {
      title: 'Jatka kääntymistä',
      message: 'Kuvaus päättyy, kun kierros on täysi.',
    },
    completeTurn: { title: 'Käänny täysi kierros', message: 'Tauko. Jatka pitämällä kahvoista.' },
    canSave: { title: 'Melkein täysi kierros', message: 'Käänny loppuun tai tallenna näin.' },
    finishing: { title: 'Voit pysähtyä', message: 'Viimeistellään videota…' },
  },
  discard: {
    title: 'Hylätäänkö video?',
    message: 'Sitä ei ole tallennettu.',
    confirm: 'Hylkää',
    cancel: 'Säilytä',
  },
  problems: {
    badTilt: {
      title: 'Pidä puhelin pystyssä rinnan korkeudella',
      message:
        'Puhelin oli kallellaan liian suuren osan kierroksesta. Kuvaa uudelleen ja pidä mittari vihreänä.',
    },
    incompleteTurn: {
      title: 'Käänny täysi kierros',
      message: 'Kierroksesta puuttuu liian suuri osa. Kuvaa uudelleen, kunnes kehä on täynnä.',
    },
    timeLimit: {
      title: 'Aika loppui',
      message:
        'Video saa kestää {{maxDurationS}} sekuntia. Kuvaa uudelleen ja käänny pysähtymättä.',
    },
    interrupted: {
      title: 'Kuvaus keskeytyi',
      message: 'Pidä Hahlo auki koko kierroksen ajan. Aiemmat mittauksesi ovat tallessa.',
    },
    storageFull: {
      title: 'Puhelimen tallennustila täyttyi',
      message: 'Vapauta tilaa ja kuvaa uudelleen. Aiemmat mittauksesi ovat tallessa.',
    },
  },
  review: {
    title: 'Tarkista video',
    coverageExplanation:
      'Kuinka suuren osan kierroksesta kuvasit. Mittaukseen tarvitaan vähintään {{min}}°.',
    duration: 'Kesto',
    durationExplanation:
      'Videon pituus. Sopiva kesto on noin 20 sekuntia ja yläraja {{max}} sekuntia.',
    gps: 'GPS-tarkkuus',
    gpsExplanation:
      'Kuinka kaukana piste voi olla paikasta, jossa seisoit. Tämä ei vaikuta puustotietoihin.',
    noGpsExplanation: 'Mittaus käyttää GPS:n sijaan pisteen paikkaa kartalla.',
    weakGpsTitle: 'Heikko GPS-signaali',
    weakGpsMessage: 'Pisteen paikka voi heittää {{accuracy}} m. Voit silti tallentaa mittauksen.',
    playbackFailed: 'Video voi olla vioittunut. Varmista tulos kuvaamalla kierros uudelleen.',
    pointName: 'Uuden pisteen nimi',
    defaultPointName: 'Piste {{number}}',
  },
  video: {
    title: 'Video',
    label: 'Video kierroksesta',
    failedTitle: 'Videota ei voitu toistaa',
    missingTitle: 'Video ei ole tallessa',
    missingMessage:
      'Video poistetaan puhelimesta analyysin jälkeen. Pro-tilauksella kuvatut videot säilyvät pilvessä.',
  },
};
