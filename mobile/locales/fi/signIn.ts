import type { signIn as english } from '../en/signIn';

export const signIn: typeof english = {
  headline: 'Pyörähdä kerran.\nTunne metsäsi.',
  tagline: 'Puuston määrä, puulajit ja arvo yhdellä kierroksella, pelkällä puhelimella.',
  signedIn: 'Olet kirjautunut osoitteella {{email}}',
  email: {
    label: 'Sähköpostiosoite',
    placeholder: 'nimi@esimerkki.fi',
    send: 'Lähetä kirjautumiskoodi',
    skip: 'Jatka ilman tiliä',
    later: 'Ei nyt',
    note: 'Tiliä tarvitaan vain pilvisynkronointiin. Videot analysoidaan aina Hahlon palvelussa.',
    expiredNote: 'Videoiden lähetys ja synkronointi jatkuvat, kun olet kirjautunut.',
    deletedNote:
      'Kirjautuminen luo tyhjän tilin, ja poistetun tilin mittaukset häviävät puhelimesta.',
  },
  code: {
    title: 'Katso sähköpostisi',
    message: 'Lähetimme koodin osoitteeseen {{email}}. Se on voimassa 10 minuuttia.',
    label: 'Kuusinumeroinen koodi',
    submit: 'Kirjaudu',
    resend: 'Pyydä uusi koodi',
    resent: 'Uusi koodi on lähetetty. Katso myös roskapostikansio.',
    changeEmail: 'Vaihda osoite',
  },
};
