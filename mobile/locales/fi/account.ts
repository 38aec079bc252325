import type { account as english } from '../en/account';

export const account: typeof english = {
  noAccount: 'Et ole kirjautunut',
  plan: {
    free: 'Ilmaisversio · {{remaining}}/{{limit}} jäljellä',
    pro: 'Pro',
    proUntil: 'Pro · maksettu {{date}} asti',
  },
  signIn: { label: 'Kirjaudu', hint: 'Saat koodin sähköpostiisi' },
  sync: {
    title: 'Synkronointi',
    titles: {
      accountDeleted: 'Tämä tili on poistettu',
      signInRequired: 'Kirjaudu uudelleen',
      needsAccount: 'Aloita varmuuskopiointi kirjautumalla',
      needsPro: 'Tallessa vain tässä puhelimessa',
      lapsed: 'Pro-tilaus on päättynyt',
      failed: 'Ei onnistunut',
      incomplete: 'Onnistui osittain',
      offline: 'Ei verkkoyhteyttä',
      syncing: 'Synkronoidaan…',
      upToDate: 'Ajan tasalla',
    },
    hints: {
      accountDeleted:
        'Tilin mittaukset ovat yhä tässä puhelimessa. Voit viedä tai poistaa ne alta.',
      signInRequired:
        'Lähetys ja synkronointi ovat tauolla. Mittauksesi ovat tallessa puhelimessa.',
      needsAccount: 'Siihen asti mittaukset ovat vain tässä puhelimessa.',
      needsPro: 'Pro tuo varmuuskopion ja synkronoinnin',
      lapsed: 'Näet mittauksesi edelleen. Synkronointi jatkuu, kun tilaat uudelleen.',
    },
    now: 'Synkronoi',
    never: 'Ei vielä synkronoitu',
    lastSynced: 'Viimeksi {{time}}',
    lastSyncedToday: 'Viimeksi klo {{time}}',
    waiting_one: '{{count}} muutos odottaa varmuuskopiointia',
    waiting_other: '{{count}} muutosta odottaa varmuuskopiointia',
    rejected_one: 'Alla oleva muutos on vain tässä puhelimessa',
    rejected_other: 'Alla olevat {{count}} muutosta ovat vain tässä puhelimessa',
    rejectedDeletion: 'Palvelu ei hyväksynyt poistoa',
    rejectionCauses: {
      point: 'Palvelu ei hyväksynyt pistettä. Kirjoita sen nimi ja maastomerkki uudelleen.',
      measurement: 'Palvelu ei hyväksynyt mittausta. Tarkista sen pinta-ala, puut ja pituus.',
      stand: 'Palvelu ei hyväksynyt metsikköä. Tarkista sen nimi, pinta-ala ja arvion perusteet.',
      offer: 'Palvelu ei hyväksynyt tarjousta. Kirjoita ostaja ja hinnat uudelleen.',
      tooLarge: 'Tämä on liian suuri palveluun. Päivitä Hahlo ja synkronoi uudelleen.',
    },
  },
  settings: {
    title: 'Asetukset',
    language: 'Kieli',
    languageName: 'Suomi',
    phoneHeight: 'Puhelimen korkeus',
    notSet: 'Ei asetettu',
    method: 'Menetelmä ja tietolähteet',
  },
  dataTitle: 'Omat tiedot',
  export: {
    label: 'Vie kaikki tiedot',
    hint: 'Taulukot avautuvat Excelissä',
    running: 'Kootaan tietojasi…',
  },
  signOut: {
    label: 'Kirjaudu ulos',
    title: 'Kirjaudutaanko ulos?',
    message:
      'Mittauksesi säilyvät puhelimessa ja tulevat näkyviin, kun kirjaudut tälle tilille uudelleen.',
    pending_one: '{{count}} keskeneräinen mittaus odottaa siihen asti.',
    pending_other: '{{count}} keskeneräistä mittausta odottaa siihen asti.',
  },
  deletion: {
    label: 'Poista tietoni',
    title: 'Poistetaanko kaikki tietosi?',
    message: 'Kaikki tallentamasi poistetaan tästä puhelimesta ja Hahlon palvelusta.',
    accountMessage:
      'Tilisi ja kaikki sen tiedot poistetaan tästä puhelimesta ja Hahlon palvelusta.',
    measurements_one: 'Samalla poistuu {{count}} mittaus.',
    measurements_other: 'Samalla poistuu {{count}} mittausta.',
    irreversible: 'Poistoa ei voi perua.',
    subscription: 'Lopeta Pro-tilaus erikseen puhelimesi sovelluskaupassa.',
    confirm: 'Poista kaikki',
    done: 'Tietosi on poistettu puhelimesta. Pilvestä ne poistuvat 30 päivän kuluessa.',
    doneOffline:
      'Tietosi on poistettu puhelimesta. Pilvestä ne poistuvat, kun avaat Hahlon verkossa.',
    signInTitle: 'Kirjaudu ensin',
    signInMessage:
      'Kirjautumisesi on vanhentunut. Kirjaudu uudelleen, jotta tiedot poistuvat myös pilvestä.',
  },
};
