import type { measure as english } from '../en/measure';

export const measure: typeof english = {
  title: 'Valmiina mittaamaan',
  titleAtLimit: 'Ilmaiset mittaukset on käytetty',
  subtitle: 'Yksi kierros vie noin 20 sekuntia.',
  subtitleAtLimit: 'Tuloksesi säilyvät. Prolla voit mitata lisää.',
  subtitleOffline: 'Ei verkkoa. Kuvaaminen onnistuu silti.',
  start: 'Aloita',
  gps: { accuracy: 'GPS ±{{accuracy}} m', searching: 'Paikannetaan…', off: 'Ei sijaintia' },
  quota: {
    label: 'Ilmaisia mittauksia jäljellä',
    remaining: '{{remaining}}/{{limit}} jäljellä',
    pending_one: '{{count}} on varattu tulosta odottavalle mittaukselle.',
    pending_other: '{{count}} on varattu tulosta odottaville mittauksille.',
    upgrade: 'Hanki Pro',
    unlimited: 'Rajattomasti mittauksia',
    pro: 'Pro',
  },
  picker: { title: 'Missä mittaat?', newPoint: 'Uusi piste tähän' },
  placement: { title: 'Merkitse piste kartalle', message: 'Onnistuu ilman paikannusta.' },
  location: {
    undetermined: {
      title: 'Käytä sijaintiani',
      message: 'Sen avulla löydät saman paikan uudelleen.',
    },
    denied: {
      title: 'Salli sijainti asetuksissa',
      message: 'Hahlolla ei ole lupaa käyttää sijaintiasi.',
    },
    unavailable: {
      title: 'Paikannus on pois päältä',
      message: 'Ota se käyttöön puhelimen asetuksissa.',
    },
    searching: { title: 'Haetaan sijaintiasi…', message: 'Puiden alla tämä voi kestää hetken.' },
  },
  weakGps: {
    title: 'Heikko GPS-signaali',
    message: 'Voit mitata, mutta pisteen paikka voi heittää. Hetken odottaminen auttaa usein.',
  },
  steps: {
    title: 'Näin mittaat',
    upright: 'Puhelin pystyyn rinnan tasalle',
    straps: 'Peukalot molemmille kahvoille',
    turn: 'Käänny hitaasti täysi kierros',
  },
};
