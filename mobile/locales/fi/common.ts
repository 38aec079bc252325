import { common as english } from '../en/common';

export const common: typeof english = {
  tabs: { Measure: 'Mittaa', Map: 'Kartta', History: 'Historia', Account: 'Tili' },
  actions: {
    back: 'Takaisin',
    close: 'Sulje',
    cancel: 'Peruuta',
    save: 'Tallenna',
    delete: 'Poista',
    retry: 'Yritä uudelleen',
    continue: 'Jatka',
    done: 'Valmis',
    undo: 'Kumoa',
    ok: 'Selvä',
    share: 'Jaa',
    openSettings: 'Avaa asetukset',
  },
  loading: 'Ladataan…',
  explainHint: 'Kertoo, mitä luku tarkoittaa',
  species: {
    pine: 'Mänty',
    spruce: 'Kuusi',
    birch: 'Koivu',
    other_broadleaf: 'Muu lehtipuu',
    broadleaf: 'Lehtipuu',
    other_conifer: 'Muu havupuu',
  },
  assortments: { log: 'Tukki', pulp: 'Kuitu' },
  units: { ...english.units, trunksPerHa: 'kpl/ha' },
  figures: {
    volume: {
      name: 'Tilavuus',
      unit: 'm³/ha',
      explanation:
        'Runkopuun määrä hehtaarilla kuorineen. Se lasketaan kunkin puulajin pohjapinta-alasta ja pituudesta.',
    },
    basalArea: {
      name: 'Pohjapinta-ala',
      unit: 'm²/ha',
      explanation:
        'Kertoo metsän tiheyden: runkojen yhteenlaskettu poikkileikkausala rinnankorkeudelta hehtaaria kohti. Jokainen luettu puu lisää sitä 1\u00A0m²/ha.',
    },
    meanDiameter: {
      name: 'Keskiläpimitta',
      unit: 'cm',
      explanation:
        'Tyypillisen rungon paksuus 1,3 metrin korkeudelta. Paksut puut painavat keskiarvossa enemmän, kuten Metsäkeskuksen metsävaratiedossa.',
    },
    meanHeight: {
      name: 'Keskipituus',
      unit: 'm',
      explanation:
        'Tyypillisen puun pituus paksuja puita painottaen. Jos pituudessa on 10\u00A0%:n virhe, sama virhe on tilavuudessa.',
    },
    trunks: {
      name: 'Runkoluku',
      unit: 'kpl/ha',
      explanation:
        'Puiden määrä hehtaarilla. Yksi ohut luettu puu edustaa monta runkoa, joten tämä luku vaihtelee eniten paikasta toiseen.',
    },
    age: {
      name: 'Ikä',
      unit: 'v',
      explanation: 'Puuston keski-ikä Metsäkeskuksen metsävaratiedon mukaan.',
    },
    value: {
      name: 'Hakkuuarvo',
      unit: '€/ha',
      explanation:
        'Hehtaarin pystypuuston arvo Luonnonvarakeskuksen (Luke) keskimääräisillä kantohinnoilla ennen veroja. Maapohja ei sisälly arvoon.',
    },
  },
  statuses: {
    queued: 'Jonossa',
    uploading: 'Lähetetään',
    analysing: 'Analysoidaan',
    done: 'Valmis',
    failed: 'Epäonnistui',
  },
  heightSources: {
    user: 'Itse antamasi',
    analysis: 'Arvioitu videosta',
    curve: 'Arvioitu läpimitoista',
  },
  directions: {
    north: 'pohjoiseen',
    northEast: 'koilliseen',
    east: 'itään',
    southEast: 'kaakkoon',
    south: 'etelään',
    southWest: 'lounaaseen',
    west: 'länteen',
    northWest: 'luoteeseen',
  },
  priceRegions: { ...english.priceRegions, FI: 'koko maa' },
  marks: {
    edited: 'Muokattu',
    awaitingRecalculation: 'Odottaa uudelleenlaskentaa',
    rejected: 'Muokkaus korjattava',
  },
  counts: {
    measurements_one: '{{count}} mittaus',
    measurements_other: '{{count}} mittausta',
    points_one: '{{count}} piste',
    points_other: '{{count}} pistettä',
  },
  disclaimer: 'Luvut ovat arvioita, eivät virallinen metsäarvio.',
  numberErrors: {
    empty: 'Anna luku.',
    not_a_number: 'Anna yksi luku numeroina.',
    ambiguous:
      '”{{text}}” voi tarkoittaa tuhansia tai desimaaleja. Jätä erotin pois tai käytä enintään kahta desimaalia.',
    wrong_unit: 'Anna luku yksikössä {{unit}}.',
    not_integer: 'Anna kokonaisluku.',
    too_small: 'Anna vähintään {{min}}.',
    too_large: 'Anna enintään {{max}}.',
  },
  unsaved: {
    title: 'Hylätäänkö muutokset?',
    message: 'Muutoksiasi ei ole tallennettu.',
    discard: 'Hylkää',
    keepEditing: 'Jatka muokkaamista',
  },
  recovery: {
    title: 'Jokin meni vikaan',
    message:
      'Hahlo ei pystynyt näyttämään tätä näkymää. Tallennetut mittauksesi ovat yhä puhelimessa.',
    restart: 'Palaa alkuun',
  },
};
