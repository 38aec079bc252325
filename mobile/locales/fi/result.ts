import type { result as english } from '../en/result';

export const result: typeof english = {
  missing: 'Tämä mittaus on poistettu',
  steps: {
    uploading: 'Lähetetään videota',
    waiting: 'Aloitetaan analyysia',
    stitching: 'Kootaan panoraamaa',
    detecting: 'Etsitään puita',
    measuring: 'Mitataan runkoja',
  },
  pending: {
    saved: 'Kierros on tallessa',
    analysing: 'Puitasi luetaan',
    canLeave: 'Voit jatkaa matkaa. Tulos odottaa sinua Historiassa.',
    offline: 'Video on lähetetty. Tulos tulee näkyviin, kun verkkoyhteys palaa.',
    storageFull: 'Tulos on valmis. Vapauta tilaa, niin se tulee näkyviin.',
    measureNext: 'Mittaa seuraava piste',
  },
  failed: {
    retake: 'Kuvaa uusi',
    subscribe: 'Tutustu Pro-tilaukseen',
    nextAttempt: 'Hahlo yrittää itse uudelleen klo {{time}}.',
    notCounted: 'Tämä ei kuluttanut ilmaisia mittauksiasi.',
  },
  treeless: {
    question: 'Onko kohta todella puuton?',
    explanation:
      'Aukkokin kuuluu metsikköön. Jos se jätetään pois, metsikön tilavuus arvioidaan liian suureksi.',
    confirm: 'Kyllä, laske nollaksi',
    title: 'Puuton kohta',
    confirmed:
      'Vahvistit, ettei tässä ole luettavia puita. Kohta lasketaan puustoarviossa nollaksi.',
    undo: 'Älä laske nollaksi',
  },
  recalculation: {
    offline:
      'Muutoksesi on tallennettu, mutta ne eivät vielä näy luvuissa. Luvut päivittyvät, kun verkkoyhteys palaa.',
    delayed:
      'Muutoksesi on tallennettu, mutta ne eivät vielä näy luvuissa. Hahlo yrittää uudelleen.',
    measuredTree:
      'Mittaamasi koepuu on läpimittaansa nähden niin pitkä, että keskipituus olisi yli {{max}} m. Mittaa tyypillisempi puu tai anna keskipituus. Muut muutoksesi ovat tallessa.',
    correctHeight: 'Korjaa pituus',
  },
  warnings: {
    unknown: {
      title: 'Tulos on tavallista epävarmempi',
      message: 'Tarkista luetut puut. Näet syyn, kun päivität Hahlon.',
    },
    steep_ground: {
      title: 'Jyrkkä tai epätasainen maasto',
      message:
        'Läpimitat ja runkoluku ovat tavallista epävarmempia. Älä seiso mättäällä tai painanteessa, ja mittaa myös toisesta kohdasta.',
    },
    hidden_bases: {
      title: 'Monen puun tyvi jäi piiloon',
      message:
        'Läpimitat ja runkoluku ovat tavallista epävarmempia. Mittaa myös toisesta kohdasta.',
    },
    blocked_view: {
      title: 'Rungot tai oksat peittivät näkymää',
      message:
        'Niiden taakse on voinut jäädä puita, joten pohjapinta-ala ja tilavuus voivat olla liian pieniä. Lisää puuttuvat puut tai mittaa uudelleen muutaman askeleen päästä.',
    },
    motion_blur: {
      title: 'Kääntyminen sumensi videota',
      message:
        'Runkojen leveydet ja puulajit ovat tavallista epävarmempia. Käänny hämärässä hitaammin: käytä kierrokseen noin 40 sekuntia.',
    },
    few_trees: {
      title: 'Luettuja puita on vähän',
      message: 'Yksikin puu muuttaa lukuja paljon. Mittaa metsiköstä lisää pisteitä.',
    },
  },
  prices: {
    caption: 'Luken hinnat, {{source}}',
    stale: 'Hinnat päivältä {{date}}',
    title: 'Käytetyt kantohinnat',
    published: 'Julkaistu {{date}}',
    note: 'Kaikkien pystykauppojen keskimääräiset kantohinnat ilman arvonlisäveroa. Lähde: Luonnonvarakeskus (Luke).',
  },
  trees: {
    counted_one: '{{count}} luettu puu',
    counted_other: '{{count}} luettua puuta',
    borderline_one: 'ja {{count}} rajapuu',
    borderline_other: 'ja {{count}} rajapuuta',
    check: 'Tarkista puut',
  },
  species: {
    share: 'Osuus',
    fixedShares:
      'Tukkiosuus on tässä puulajeittain kiinteä, mikä aliarvioi järeiden puiden tukkimäärän. Puukauppa-arvio katkoo jokaisen rungon sen koon mukaan.',
  },
  area: {
    label: 'Metsikön pinta-ala',
    hint: 'Anna ala, niin näet koko puumäärän ja arvon.',
    totals: '{{volume}}\u00A0m³ · {{value}}',
  },
  basis: {
    title: 'Mihin arvo perustuu',
    height: 'Keskipituus {{height}} m',
    speciesConfirmed: 'Itse vahvistamasi',
  },
  links: {
    compare: 'Vertaa',
    sale: 'Puukauppa-arvio',
    saleHint: 'Hakkuun tuotto ja ostotarjousten vertailu',
    standsHint: 'Yhdistä useita pisteitä varmemmaksi arvioksi',
    video: 'Katso video',
    delete: 'Poista mittaus',
  },
};
