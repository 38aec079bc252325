import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  offline: { title: 'Ei verkkoyhteyttä', message: 'Tarkista verkkoyhteys ja yritä uudelleen.' },
  timeout: {
    title: 'Yhteys on liian hidas',
    message: 'Yritä uudelleen paikassa, jossa kuuluvuus on parempi.',
  },
  device_storage_full: {
    title: 'Puhelimen tallennustila on täynnä',
    message: 'Vapauta tilaa ja yritä uudelleen. Aiemmat mittauksesi ovat tallessa.',
  },
  video_missing: {
    title: 'Video ei ole tässä puhelimessa',
    message: 'Mittausta ei voi analysoida ilman videota. Kuvaa kierros uudelleen.',
  },
  save_failed: {
    title: 'Tallennus epäonnistui',
    message: 'Tarkista, että puhelimessa on vapaata tilaa, ja yritä uudelleen.',
  },
  invalid_request: {
    title: 'Palvelu ei hyväksynyt tietoja',
    message: 'Päivitä Hahlo uusimpaan versioon ja yritä uudelleen.',
  },
  unauthorized: {
    title: 'Kirjautumisesi on vanhentunut',
    message: 'Kirjaudu uudelleen Tili-välilehdellä. Mittauksesi ovat yhä tässä puhelimessa.',
  },
  account_deleted: {
    title: 'Tämä tili on poistettu',
    message: 'Jatka ilman tiliä tai luo uusi tili kirjautumalla.',
  },
  not_found: {
    title: 'Tietoa ei löytynyt',
    message: 'Se on ehkä poistettu toisella laitteella. Palaa takaisin ja yritä uudelleen.',
  },
  method_not_allowed: {
    title: 'Hahlo on päivitettävä',
    message: 'Päivitä sovellus uusimpaan versioon ja yritä uudelleen.',
  },
  conflict: { title: 'Tiedot ehtivät muuttua', message: 'Odota hetki ja yritä uudelleen.' },
  request_too_large: {
    title: 'Lähetettävää on liikaa',
    message: 'Päivitä Hahlo ja yritä uudelleen. Jos kyse on videosta, kuvaa kierros uudelleen.',
  },
  rate_limited: {
    title: 'Liian monta yritystä',
    message: 'Odota muutama minuutti ja yritä uudelleen.',
  },
  internal_error: {
    title: 'Palvelussa tapahtui virhe',
    message: 'Yritä hetken kuluttua uudelleen.',
  },
  unavailable: {
    title: 'Palvelu ei vastaa',
    message: 'Yritä uudelleen muutaman minuutin kuluttua.',
  },
  invalid_email: {
    title: 'Tarkista sähköpostiosoite',
    message: 'Kirjoita se muodossa nimi@esimerkki.fi.',
  },
  invalid_code: {
    title: 'Koodi on väärin',
    message: 'Tarkista kuusi numeroa uusimmasta viestistä tai pyydä uusi koodi.',
  },
  expired_code: {
    title: 'Koodi on vanhentunut',
    message: 'Koodi on voimassa 10 minuuttia. Pyydä uusi koodi.',
  },
  too_many_attempts: {
    title: 'Liian monta väärää koodia',
    message: 'Pyydä uusi koodi ja yritä uudelleen.',
  },
  mail_unavailable: {
    title: 'Koodia ei voitu lähettää',
    message: 'Yritä hetken kuluttua uudelleen tai jatka ilman tiliä.',
  },
  invalid_receipt: {
    title: 'Ostosta ei voitu vahvistaa',
    message: 'Jos sinua on veloitettu, valitse Palauta ostos.',
  },
  pro_required: {
    title: 'Tähän tarvitaan Hahlo Pro',
    message: 'Tilaa Pro Tili-välilehdellä, niin voit varmuuskopioida ja synkronoida mittauksesi.',
  },
  quota_exceeded: {
    title: 'Ilmaiset mittaukset on käytetty',
    message: 'Tilaa Pro Tili-välilehdellä ja yritä sitten uudelleen. Video pysyy tallessa.',
  },
  video_too_large: {
    title: 'Video on liian suuri',
    message: 'Yläraja on 300 Mt. Kuvaa kierros uudelleen ilman pitkiä taukoja.',
  },
  upload_locked: {
    title: 'Videota lähetetään jo',
    message: 'Odota hetki. Lähetys jatkuu itsestään.',
  },
  storage_full: {
    title: 'Palvelu ei juuri nyt ota vastaan videoita',
    message: 'Video pysyy tallessa puhelimessasi. Yritä myöhemmin uudelleen.',
  },
  video_unreadable: {
    title: 'Video on vioittunut',
    message:
      'Kuvaus on voinut keskeytyä. Kuvaa kierros uudelleen ja pidä Hahlo auki, kunnes video on tallennettu.',
  },
  video_too_long: {
    title: 'Video on liian pitkä',
    message: 'Kuvaa kierros uudelleen ilman pitkiä taukoja. Noin 20 sekuntia riittää.',
  },
  resolution_unsupported: {
    title: 'Videon kuvakokoa ei tueta',
    message: 'Hahlo analysoi enintään 4K-videoita. Kuvaa kierros uudelleen.',
  },
  motion_invalid: {
    title: 'Puhelimen liike ei tallentunut',
    message: 'Sulje Hahlo, avaa se uudelleen ja kuvaa uusi kierros.',
  },
  motion_mismatch: {
    title: 'Video ja kompassi eivät täsmää',
    message:
      'Kuvaa uudelleen ja käänny paikallasi. Pysy etäällä autosta ja irrota magneettinen suojakuori.',
  },
  turn_incomplete: {
    title: 'Kierros jäi vajaaksi',
    message: 'Kuvaa uudelleen ja jatka kääntymistä, kunnes kehä on täynnä.',
  },
  too_dark: {
    title: 'Rungot eivät erotu pimeässä',
    message: 'Kuvaa uudelleen päivänvalossa ja tarkista, ettei mikään peitä linssiä.',
  },
  too_blurred: {
    title: 'Video on liian epätarkka',
    message: 'Pyyhi linssi ja kuvaa uudelleen hitaammin kääntyen.',
  },
  no_trees: {
    title: 'Puita ei löytynyt',
    message:
      'Videolla ei näkynyt yhtään riittävän paksua runkoa. Kuvaa uudelleen puiden keskellä puhelin pystyasennossa.',
  },
  analysis_failed: {
    title: 'Analyysi jäi kesken',
    message: 'Vika oli palvelussa, ei videossasi. Yritä uudelleen.',
  },
  invalid_correction: {
    title: 'Muutoksiasi ei voitu laskea',
    message: 'Tarkista antamasi puut, puulajit ja pituus tai palauta analyysin tulos.',
  },
  invalid_property_id: {
    title: 'Tarkista kiinteistötunnus',
    message: 'Tunnuksessa on neljä osaa, esimerkiksi 182-403-2-15.',
  },
  unseparated_parcel: {
    title: 'Tämä on määräalan tunnus',
    message: 'Määräalalla ei vielä ole omia rajoja kartalla. Hae tunnuksella ilman lopun M-osaa.',
  },
  property_not_found: {
    title: 'Tunnuksella ei löytynyt kiinteistöä',
    message: 'Tarkista tunnus kauppakirjasta tai kiinteistöverotuspäätöksestä.',
  },
  provider_unavailable: {
    title: 'Virallisia tietoja ei juuri nyt saada',
    message:
      'Metsäkeskuksen tai Maanmittauslaitoksen palvelu ei vastaa. Yritä myöhemmin uudelleen.',
  },
  prices_unavailable: {
    title: 'Kantohintoja ei vielä ole',
    message: 'Arvo tulee näkyviin, kun Hahlo on hakenut hinnat. Siihen tarvitaan verkkoyhteys.',
  },
};
