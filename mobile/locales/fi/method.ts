import type { method as english } from '../en/method';

export const method: typeof english = {
  title: 'Menetelmä ja tiedot',
  sections: { measuring: 'Näin Hahlo mittaa', sources: 'Tietolähteet', privacy: 'Omat tietosi' },
  licence:
    'Aineistojen lisenssi on CC BY 4.0 (creativecommons.org/licenses/by/4.0). Niiden julkaisijat eivät vastaa Hahlon luvuista.',
  topics: {
    counting: {
      title: 'Relaskooppi puhelimessa',
      text: 'Hahlo yhdistää videosi yhdeksi koko kierroksen kuvaksi ja etsii siitä rungot. Puu luetaan mukaan, jos se näyttää rinnankorkeudelta relaskoopin hahloa leveämmältä. Jokainen luettu puu lisää pohjapinta-alaa 1 m²/ha. Rajapuu on puu, josta kuva ei anna varmuutta, ja se lasketaan puolikkaana. Jos näkymä on peitteinen, rajatapaukset luetaan herkemmin mukaan, mikä korvaa osan piiloon jääneistä puista.',
    },
    diameter: {
      title: 'Läpimitta ja puulaji',
      text: 'Etäisyys puuhun lasketaan tyven paikasta, puhelimen korkeudesta ja siitä, miten runko liikkuu taustaansa vasten kääntyessäsi. Läpimitta saadaan etäisyydestä ja rungon leveydestä, joten pidä puhelimen korkeus asetuksissa oikeana. Puulaji päätellään rungosta. Se on tuloksen epävarmin osa, ja siksi Hahlo pyytää sinua vahvistamaan sen.',
    },
    volume: {
      title: 'Pituus ja tilavuus',
      text: 'Tilavuus on pohjapinta-ala × pituus × muotoluku, joka on männyllä ja kuusella 0,5 ja lehtipuilla 0,45. Pituus on arvio, ellet anna sitä itse. Tilavuus tarkentuu eniten, kun mittaat yhden puun pituuden.',
    },
    value: {
      title: 'Arvo',
      text: 'Tuloksessa tilavuus jaetaan tukiksi ja kuiduksi kiinteillä osuuksilla ja hinnoitellaan keskimääräisillä kantohinnoilla. Puukauppa-arvio katkoo jokaisen puun sen koon mukaan, joten vertaa tarjouksia siihen. Laho, mutkat, korjuuolot ja verot eivät näy videosta.',
    },
    reliability: {
      title: 'Kuinka luotettava tulos on',
      text: 'Yksi kierros kuvaa yhtä kohtaa. Mittaa kuviolta vähintään kolme pistettä ja tarkista luetut puut kuvasta: piiloon jäänyt runko puuttuu, ja kuollut puu voi tulla luetuksi. Hahlon tarkkuutta ei ole vielä verrattu maastossa mitattuihin koealoihin.',
    },
    prices: {
      title: 'Puun hinnat',
      text: 'Luonnonvarakeskuksen (Luke) kuukausitilasto Teollisuuspuun kauppa. Hahlo käyttää pisteesi hinta-aluetta, jos se on tiedossa, ja muuten koko maan hintoja.',
    },
    compartments: {
      title: 'Kuviot',
      text: 'Suomen metsäkeskuksen avoin metsävarakuvioaineisto. Hahlo rajaa kuviot kiinteistön rajoihin. Metsävaratieto ei koskaan muuta omaa mittaustasi.',
    },
    boundaries: {
      title: 'Rajat ja kartat',
      text: 'Kiinteistörajat ovat Maanmittauslaitoksen avoimesta kiinteistöaineistosta. Ne ovat suuntaa antavia, eivät virallisia rajoja. Taustakartan toimittaa Google tai Apple, joka näkee, mitä aluetta katsot.',
    },
    uploads: {
      title: 'Mitä lähetetään',
      text: 'Analyysi tehdään Hahlon palvelussa, myös ilman tiliä. Sinne lähetetään äänetön video, puhelimen liikkeet sekä aika ja paikka. Korjauksesi, hakemasi kiinteistötunnukset ja pisteiden sijainnit lähetetään tulosten laskemista ja kuvioiden hakua varten. Jos kirjaudut, palvelu saa myös sähköpostiosoitteesi.',
    },
    freeStorage: {
      title: 'Ilman Pro-tilausta',
      text: 'Palvelu poistaa videon analyysin päätyttyä ja tuloksen, kuvan ja sijainnin, kun puhelimesi on tallentanut ne. Kesken jäänyt lähetys poistetaan viikon kuluttua. Käytettyjen mittausten määrä säilytetään. Puhelin poistaa oman videonsa, kun tulos on valmis.',
    },
    proStorage: {
      title: 'Pro-tilauksella',
      text: 'Videot, kuvat, tulokset, pisteet ja tarjoukset säilyvät palvelussa, kunnes poistat ne, myös tilauksen päätyttyä.',
    },
    deletion: {
      title: 'Poistaminen',
      text: 'Kun poistat mittauksen, se poistuu myös palvelusta. Tili-välilehden ”Poista tietoni” poistaa tiedot tästä puhelimesta heti sekä tilisi ja kaikki tietosi palvelusta 30 päivän kuluessa.',
    },
  },
};
