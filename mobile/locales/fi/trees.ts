import type { trees as english } from '../en/trees';

export const trees: typeof english = {
  title: 'Luetut puut',
  save: 'Tallenna',
  totals: {
    counted_one: '{{count}} puu',
    counted_other: '{{count}} puuta',
    borderline_one: '{{count}} rajapuu',
    borderline_other: '{{count}} rajapuuta',
    basalArea: '{{value}}\u00A0m²/ha',
  },
  views: { label: 'Näkymä', panorama: 'Panoraama', grid: 'Puulajeittain' },
  panorama: {
    label: 'Kierroksen panoraama, johon luetut puut on merkitty',
    unavailable: 'Panoraama ei ole tässä puhelimessa.',
  },
  map: 'Puut ylhäältä katsottuina',
  tree: {
    number: 'Puu {{number}}',
    unnumbered: 'Jätetty pois',
    title: '{{species}}, {{diameter}}\u00A0cm',
    position: '{{distance}} m {{direction}}',
    added: 'Itse lisäämäsi',
    species: 'Puulaji',
    previous: 'Edellinen puu',
    next: 'Seuraava puu',
  },
  tally: {
    label: 'Miten puu luetaan',
    counted: 'Luetaan',
    borderline: 'Rajapuu',
    notCounted: 'Ei lueta',
    explanation:
      'Luettu puu lisää pohjapinta-alaa 1\u00A0m²/ha ja rajapuu puolet siitä. Kuolleita puita ei lueta.',
  },
  diameter: {
    open: 'Läpimitta {{diameter}} cm',
    title: 'Muuta läpimittaa',
    label: 'Läpimitta',
    hint: 'Kuoren päältä 1,3 metrin korkeudelta.',
  },
  add: {
    open: 'Lisää puuttuva puu',
    title: 'Mikä puu jäi lukematta?',
    message:
      'Napauta runkoa tai vedä kuvaa, kunnes viiva on sen kohdalla. Sen jälkeen voit antaa puulajin ja läpimitan.',
    confirm: 'Lisää puu',
  },
  grid: {
    hint: 'Epävarmimmat rungot ovat ensin. Valitse väärässä ryhmässä olevat ja anna niille oikea puulaji.',
    empty: 'Luettuja puita ei ole. Lisää puu tai ota jokin takaisin mukaan panoraamassa.',
    caption: '{{diameter}} cm',
    count_one: '{{count}} runko',
    count_other: '{{count}} runkoa',
    move_one: 'Siirrä {{count}} runko puulajiin',
    move_other: 'Siirrä {{count}} runkoa puulajiin',
    clear: 'Tyhjennä valinta',
  },
  reset: {
    open: 'Palauta analyysin tulos',
    title: 'Palautetaanko analyysin tulos?',
    message: 'Kaikki tähän tulokseen tekemäsi muutokset poistetaan: puut, puulajit ja pituus.',
    confirm: 'Palauta',
  },
  unreadable: {
    title: 'Puita ei voitu avata',
    message:
      'Mittauksen puuluettelo on vioittunut, mutta luvut ovat tallessa. Mittaa piste uudelleen, jos haluat tarkistaa puut.',
    backupMessage: 'Mittauksen puuluettelo on vioittunut tässä puhelimessa.',
    action: 'Takaisin tulokseen',
  },
};
