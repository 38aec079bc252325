import type { point as english } from '../en/point';

export const point: typeof english = {
  title: 'Mittauspiste',
  measureAgain: 'Mittaa uudelleen',
  showOnMap: 'Näytä kartalla',
  measurements: 'Mittaukset',
  showAll: 'Näytä kaikki {{total}} historiassa',
  resultCount: 'Tuloksia',
  growth: {
    name: 'Vuosikasvu',
    explanation:
      'Tilavuuden keskimääräinen muutos vuodessa kaikkien tulosten perusteella. Metsä kasvaa Etelä-Suomessa noin 5 ja Pohjois-Suomessa noin 2 m³/ha vuodessa, joten kasvu erottuu mittausvirheestä vasta usean vuoden jälkeen.',
  },
  change: {
    withinNoise: 'Muutos mahtuu virhemarginaaliin',
    increase: 'Tilavuus on selvästi kasvanut',
    decrease: 'Tilavuus on selvästi pienentynyt',
    message:
      '{{change}}\u00A0m³/ha ensimmäisestä tuloksesta. Jo muutaman metrin ero paikassa voi muuttaa tulosta {{noise}}\u00A0m³/ha.',
  },
  noTrend: {
    title: 'Seurantaan tarvitaan kaksi tulosta',
    message: 'Merkitse paikka maastoon ja mittaa ensi vuonna uudelleen, niin näet metsän kasvun.',
  },
  editor: { title: 'Muokkaa pistettä', name: 'Nimi', emptyName: 'Anna pisteelle nimi.' },
  marker: {
    label: 'Maastomerkki',
    add: 'Kuvaile maastomerkki',
    hint: 'Esimerkiksi ”oranssi paalu”.',
  },
  deletion: {
    action: 'Poista piste',
    title: 'Poistetaanko ”{{name}}”?',
    noMeasurements: 'Pisteellä ei ole mittauksia.',
    message_one: 'Samalla poistetaan sen {{count}} mittaus. Poistoa ei voi perua.',
    message_other: 'Samalla poistetaan sen {{count}} mittausta. Poistoa ei voi perua.',
    done: 'Piste poistettu',
  },
  missing: { title: 'Tämä piste on poistettu', action: 'Avaa historia' },
  find: {
    title: 'Etsi piste',
    northLetter: 'P',
    followArrow: 'Kulje nuolen suuntaan.',
    noCompass: 'Puhelimessa ei ole kompassia, joten pohjoinen on ylhäällä.',
    arrived: 'Olet lähellä',
    lookForMarker: 'Etsi nyt merkki maastosta.',
    tooFar: 'Voit mitata enintään {{radius}} metrin päässä pisteestä.',
    viewTitle: 'Näkymä {{date}}',
    viewHint: 'Asetu niin, että lähimmät rungot näkyvät samoissa kohdissa.',
  },
};
