import type { compare as english } from '../en/compare';

export const compare: typeof english = {
  title: 'Vertailu',
  loading: 'Haetaan metsävaratietoa…',
  showOnMap: 'Näytä kartalla',
  measureAnother: 'Mittaa uusi piste',
  basis: {
    label: 'Verrattavat luvut',
    point: 'Tämä piste',
    stand: '{{plotCount}} pisteen keskiarvo',
  },
  headline: {
    above: '{{difference}} virallista suurempi',
    below: '{{difference}} virallista pienempi',
    same: 'Sama kuin virallinen luku',
    missing: 'Virallista vertailulukua ei ole',
  },
  yourMeasurement: 'Oma mittaus',
  yourMean: 'Pisteidesi keskiarvo',
  forestCentre: 'Metsäkeskus',
  columns: { measured: 'Oma', official: 'Virallinen', difference: 'Ero' },
  speciesShares: 'Puulajiosuudet tilavuudesta',
  dates: {
    measured: 'Mittasit {{date}}.',
    inventory: 'Metsäkeskus inventoi kuvion {{date}}.',
    growth: 'Sen luvuissa on mukana kasvu {{date}} asti.',
  },
  advice: {
    measureMore:
      'Yksi piste kertoo vain yhdestä kohdasta. Mittaa muutama lisää, niin saat kuvan koko kuviosta.',
    useMean:
      'Yksi piste kertoo vain yhdestä kohdasta. Pisteidesi keskiarvo kuvaa koko kuviota paremmin.',
    stand: 'Mitä useamman pisteen mittaat, sitä luotettavampi keskiarvo on.',
  },
  tolerance:
    'Vihreä ero mahtuu tarkkuuteen, jonka Metsäkeskus ilmoittaa kahdeksalle kuviolle kymmenestä: tilavuus ±20\u00A0%, pohjapinta-ala ±3\u00A0m²/ha, läpimitta ±3\u00A0cm ja pituus ±2\u00A0m.',
  border: {
    title: 'Mitä kuviota mittasit?',
    message: 'Piste on lähellä kuvion rajaa. Se lasketaan valitsemallesi kuviolle.',
  },
  noData: {
    title: 'Tästä kohdasta ei ole virallista tietoa',
    message:
      'Metsäkeskuksella ei ole kuviota tämän pisteen kohdalla. Sen tiedot kattavat lähinnä yksityismetsät.',
  },
  offline: {
    title: 'Ei verkkoyhteyttä',
    message:
      'Tämän pisteen metsävaratieto ei ole vielä puhelimessasi. Se haetaan heti, kun yhteys palaa.',
  },
  noResult: {
    title: 'Ei verrattavaa',
    message: 'Mittaus on poistettu tai sen tulos ei ole vielä valmis.',
  },
};
