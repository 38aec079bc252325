import type { sale as english } from '../en/sale';

export const sale: typeof english = {
  title: 'Puukauppa-arvio',
  fellingMethod: 'Hakkuutapa',
  methods: {
    final_felling: 'Uudistushakkuu',
    thinning: 'Harvennus',
    first_thinning: 'Ensiharvennus',
  },
  shortMethods: {
    final_felling: 'Uudistus',
    thinning: 'Harvennus',
    first_thinning: 'Ensiharvennus',
  },
  products: {
    pineLog: 'Mäntytukki',
    spruceLog: 'Kuusitukki',
    birchLog: 'Koivutukki',
    pinePulp: 'Mäntykuitu',
    sprucePulp: 'Kuusikuitu',
    birchPulp: 'Koivukuitu',
  },
  species: {
    title: 'Vahvista ensin puulajit',
    message: 'Puulaji ratkaisee hinnan, ja juuri siinä analyysi erehtyy useimmin.',
    progress: 'Piste {{number}}/{{total}}',
  },
  value: {
    name: 'Hakkuuarvo keskihinnoin',
    explanation:
      'Hakkuukertymän arvo Luonnonvarakeskuksen (Luke) tämän hakkuutavan keskimääräisillä kantohinnoilla, ilman arvonlisäveroa ja ennen tuloveroa. Ostaja maksaa toteutuneiden määrien mukaan.',
  },
  removal: {
    name: 'Kertymä',
    explanation:
      'Hakkuusta saatava tukki- ja kuitupuu. Latvat jäävät metsään, joten kertymä on kaadettujen puiden tilavuutta pienempi.',
    title: 'Kertymä puutavaralajeittain',
    total: 'Yhteensä',
    noPrice: 'Ei hintaa',
    broadleaves: 'Koivukuitu sisältää myös muut lehtipuut.',
  },
  difference: {
    final_felling:
      'Mittaustuloksen kaava antaa samalle alalle {{value}}, koska se käyttää kiinteitä tukkiosuuksia ja kaikkien hakkuiden keskihintoja, kun taas tämä arvio käyttää {{basis}} ja uudistushakkuun hintoja.',
    thinning:
      'Mittaustuloksen kaava antaa samalle alalle {{value}}, koska se laskee koko puuston arvon, kun taas tässä poistetaan harvennushinnoin {{share}} tilavuudesta pienimmistä puista alkaen.',
    taperBasis: 'kunkin puun runkokäyrää',
    ownBasis: 'antamiasi tukkiosuuksia',
  },
  prices: {
    source: 'Luken hinnat, {{region}}, {{month}}',
    noneTitle: 'Kantohintoja ei vielä ole',
    noneMessage: 'Ne haetaan, kun puhelin on verkossa.',
    missingTitle: 'Keskihinta puuttuu',
    missingMessage: 'Summaa ei voi laskea, koska Luken tilastosta puuttuu hinta: {{products}}.',
  },
  restriction: {
    title: 'Hakkuuta on rajoitettu',
    message_one:
      'Metsäkeskuksen metsävaratiedon mukaan kuviolla {{numbers}} on hakkuurajoitus. Tarkista se Metsään.fi-palvelusta ennen puukauppaa.',
    message_other:
      'Metsäkeskuksen metsävaratiedon mukaan kuvioilla {{numbers}} on hakkuurajoitus. Tarkista rajoitukset Metsään.fi-palvelusta ennen puukauppaa.',
    unknown: 'Hakkuurajoituksia ei ole tarkistettu, koska metsävaratietoa ei ole käytettävissä.',
  },
  settings: 'Arvion perusteet',
  thinning: {
    title: 'Poistettava osuus',
    summary: '{{share}} tilavuudesta, pienimmät puut ensin',
    label: 'Osuus tilavuudesta',
    hint: 'Harvennuksessa poistetaan yleensä noin 30\u00A0%. Pienimmät puut poistetaan ensin.',
  },
  logShare: {
    title: 'Tukkiosuus',
    name: 'Tukkiosuus',
    explanation:
      'Se osa kertymästä, joka täyttää tukin mitat ja laadun. Tukista maksetaan noin kolminkertainen hinta kuitupuuhun verrattuna.',
    fromTaper: 'Puiden koon mukaan',
    own: 'Itse antamasi: {{shares}}',
    intro:
      'Mutkat, laho ja paksut oksat pudottavat tukin kuitupuuksi. Jos tunnet puustosi laadun, anna tukin osuus kunkin puulajin kertymästä.',
    hint: 'Tyhjä kenttä: puiden koon mukaan {{share}}.',
    resetTitle: 'Vaihdetaanko hakkuutapa?',
    resetMessage:
      'Toisella hakkuutavalla kaadetaan eri puut, joten antamasi tukkiosuudet poistetaan.',
    reset: 'Vaihda',
  },
  standEstimate: 'Keskiarvot, läpimitat ja pisteet',
  offers: {
    title: 'Ostotarjoukset',
    add: 'Lisää tarjous',
    addHint: 'Vertaa ostajien hintoja samoilla määrillä',
    best: 'Paras tarjous',
    tied: 'Tasoissa parhaan kanssa',
    shortfall: '{{difference}} alle parhaan',
    versusMarket: 'vs. keskihinta',
    unpriced: 'Hinta puuttuu: {{products}}',
  },
  editor: {
    newTitle: 'Uusi tarjous',
    editTitle: 'Ostotarjous',
    buyer: 'Ostaja',
    buyerPlaceholder: 'Yritys tai henkilö',
    buyerMissing: 'Anna ostajan nimi.',
    intro:
      'Anna yksikköhinnat ilman arvonlisäveroa. Jätä tyhjäksi hinta, jota tarjouksessa ei ole.',
    pricesMissing: 'Anna ainakin yksi hinta.',
    pricesInvalid: 'Korjaa punaisella merkityt hinnat.',
    marketPrice: 'Keskihinta {{price}}',
    notFelled: 'Ei kerry tästä hakkuusta',
    total: 'Yhteensä {{value}}',
    unpriced_one: 'Summaan tarvitaan vielä {{count}} hinta',
    unpriced_other: 'Summaan tarvitaan vielä {{count}} hintaa',
    delete: 'Poista tarjous',
    deleteTitle: 'Poistetaanko tarjous?',
  },
};
