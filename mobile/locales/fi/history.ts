import { history as english } from '../en/history';

export const history: typeof english = {
  stands: 'Metsiköt',
  filter: 'Rajaa mittauspisteen mukaan',
  allPoints: 'Kaikki pisteet',
  openPoint: 'Pisteen tiedot ja kehitys',
  today: 'Tänään',
  details: {
    ...english.details,
    uploaded: '{{sent}} / {{total}} Mt',
    treeless: 'Puuton kohta · 0\u00A0m³/ha',
  },
  queue: {
    title_one: '{{count}} video lähettämättä',
    title_other: '{{count}} videota lähettämättä',
    online: 'Pidä sovellus auki, kunnes lähetys päättyy.',
    offline: 'Ei verkkoyhteyttä. Lähetys alkaa, kun yhteys palaa ja Hahlo on auki.',
    signInRequired:
      'Kirjautumisesi on vanhentunut. Videot odottavat puhelimessa, kunnes kirjaudut.',
    signIn: 'Kirjaudu',
    accountDeleted:
      'Videoita ei voi enää analysoida. Vie tarvitsemasi tiedot ja poista ne sitten puhelimesta, niin voit aloittaa alusta.',
    openAccount: 'Avaa Tili-välilehti',
  },
  unreadable: {
    title_one: '{{count}} tallennettu tieto on vioittunut',
    title_other: '{{count}} tallennettua tietoa on vioittunut',
    message:
      'Mittaus, piste, metsikön asetus tai tarjous, jota ei voi avata, puuttuu luvuista. Kaikki muu on tallessa.',
    remove_one: 'Poista vioittunut tieto',
    remove_other: 'Poista vioittuneet tiedot',
  },
  restore: {
    action: 'Palauta varmuuskopiosta',
    started: 'Haetaan varmuuskopiota…',
    offline: 'Varmuuskopio haetaan, kun yhteys palaa.',
  },
  empty: {
    title: 'Ei vielä mittauksia – aloita Mittaa-välilehdeltä.',
    pointTitle: 'Tällä pisteellä ei ole mittauksia',
    message:
      'Jokainen kuvaamasi kierros tallentuu tänne, joten voit seurata metsääsi vuodesta toiseen.',
    action: 'Siirry mittaamaan',
  },
  delete: {
    title: 'Poistetaanko mittaus?',
    message: '{{point}}, {{date}}. Tulos ja video poistetaan pysyvästi.',
    offers_one: 'Myös {{count}} ostotarjous poistetaan.',
    offers_other: 'Myös {{count}} ostotarjousta poistetaan.',
  },
};
