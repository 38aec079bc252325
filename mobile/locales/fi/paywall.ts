import type { paywall as english } from '../en/paywall';

export const paywall: typeof english = {
  title: 'Hahlo Pro',
  tagline: 'Mittaa kaikki metsäsi, vuodesta toiseen.',
  limitReached:
    'Olet käyttänyt kaikki {{limit}} ilmaista mittausta. Pro-tilauksella mittaat rajatta.',
  limitReserved:
    'Jonossa olevat videot käyttävät viimeiset ilmaiset mittauksesi. Pro-tilauksella mittaat rajatta.',
  benefits: {
    unlimited: 'Rajattomasti mittauksia',
    backup: 'Varmuuskopio pilveen',
    sync: 'Samat tiedot kaikilla laitteillasi',
    history: 'Mittaushistoria tallessa pilvessä',
  },
  plans: {
    label: 'Tilausjakso',
    year: { name: 'Vuosi', note: '{{price}} kuukaudessa', subscribe: 'Aloita vuositilaus' },
    month: { name: 'Kuukausi', note: 'Peru milloin vain', subscribe: 'Aloita kuukausitilaus' },
  },
  restore: 'Palauta ostos',
  terms:
    'Tilaus jatkuu, kunnes perut sen puhelimesi sovelluskaupassa. Näet mittauksesi myös tilauksen päätyttyä.',
  loading: 'Haetaan hintoja…',
  unreachable: {
    title: 'Hintoja ei saatu haettua',
    message: 'Sovelluskauppa ei vastannut.',
    offlineMessage: 'Tilaamiseen tarvitaan verkkoyhteys.',
  },
  notOnSale: {
    title: 'Pro ei ole vielä myynnissä',
    message:
      'Tilaukset avautuvat Hahlon myöhemmässä versiossa. Tulokset, kartat, puukauppa-arviot ja raportit toimivat ilman tilausta.',
  },
  problems: {
    storeFailed: 'Sovelluskauppa ei saanut pyyntöä käsiteltyä. Yritä uudelleen.',
    nothingToRestore: 'Tämän puhelimen sovelluskauppatililtä ei löytynyt aiempaa ostosta.',
    expired: 'Aiempi tilauksesi on päättynyt. Jatka tekemällä uusi tilaus.',
    rejected: 'Ostosta ei voitu vahvistaa. Jos sinua veloitettiin, valitse Palauta ostos.',
    unconfirmed: 'Ostoksesi on tallessa. Pro alkaa heti, kun Hahlo saa yhteyden palveluun.',
  },
  active: {
    title: 'Pro on käytössä',
    message: 'Kiitos tilauksesta. Mittaa niin monta pistettä kuin haluat.',
    accountNeeded:
      'Varmuuskopiointi ja synkronointi alkavat, kun kirjaudut sähköpostiosoitteellasi.',
    signIn: 'Kirjaudu',
  },
};
