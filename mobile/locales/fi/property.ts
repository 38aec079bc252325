import type { property as english } from '../en/property';

export const property: typeof english = {
  title: 'Kiinteistön puusto',
  compartments_one: '{{count}} kuvio',
  compartments_other: '{{count}} kuviota',
  value: {
    name: 'Puuston hakkuuarvo',
    explanation:
      'Kaikkien kuvioiden tukki- ja kuitupuu Luonnonvarakeskuksen (Luke) pystykauppojen keskihinnoilla ennen veroja. Puukauppa-arvio käyttää sen sijaan hakkuutavan hintoja.',
  },
  volume: { name: 'Tilavuus', explanation: 'Kaikkien kuvioiden runkopuu kuorineen.' },
  area: {
    name: 'Metsäala',
    explanation:
      'Kuvioiden yhteenlaskettu pinta-ala. Itse antamasi pinta-ala korvaa virallisen. Koko kiinteistö peltoineen, pihoineen ja vesineen on {{area}}.',
  },
  measuredShare: {
    name: 'Mitattu',
    explanation:
      'Se osa metsäalasta, jonka luvut perustuvat omiin, enintään kaksi vuotta vanhoihin mittauksiisi.',
  },
  notPrice: {
    title: 'Hakkuuarvo ei ole kiinteistön hinta',
    message:
      'Siitä puuttuvat maapohja, taimikot, kulut ja verot, eikä kaikkea puustoa voi hakata kerralla.',
  },
  unvalued_one: 'Summasta puuttuu {{count}} kuvio, jolta ei ole puustotietoja tai hintaa.',
  unvalued_other: 'Summasta puuttuu {{count}} kuviota, joilta ei ole puustotietoja tai hintaa.',
  sources: { official: 'Metsävaratieto', measured: 'Mitattu', none: 'Ei tietoja' },
  sections: {
    official: 'Vielä mittaamatta',
    measured: 'Mitatut',
    none: 'Ei puustotietoja',
  },
  mostValuableFirst: 'arvokkain ensin',
  ownArea: 'oma pinta-ala',
  ownLogShares: 'omat tukkiosuudet',
  restricted: 'Hakkuurajoitus',
  empty: {
    title: 'Kiinteistöstä ei ole kuviotietoja',
    message:
      'Metsäkeskuksella ei ole täältä metsävaratietoa. Voit silti mitata, koota pisteet ryhmäksi ja antaa sille pinta-alan.',
  },
};
