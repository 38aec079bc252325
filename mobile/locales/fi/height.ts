import type { height as english } from '../en/height';

export const height: typeof english = {
  title: 'Pituus',
  current: 'Keskipituus nyt',
  introduction: 'Pituus on tilavuuden epävarmin lähtötieto. Oma lukusi tarkentaa arviota.',
  methods: { label: 'Pituuden antotapa', typed: 'Anna luku', sighted: 'Mittaa puu' },
  meanHeightHint: 'Esimerkiksi tuoreesta metsäsuunnitelmasta tai omasta mittauksesta.',
  save: 'Tallenna',
  reset: 'Palauta arvioitu pituus',
  aim: 'Tähtää puuhun',
  aimAgain: 'Uusi tähtäys',
  tree: {
    title: 'Puu {{number}}: {{species}}, {{diameter}} cm',
    location: 'Pisteeltä {{direction}}',
    choose: 'Valitse koepuu',
    advice: 'Valitse tyypillinen puu, jonka latva näkyy.',
  },
  distance: {
    label: 'Etäisyytesi puusta',
    hint: 'Asetu noin puun pituuden päähän. Askella tai mittaa vaakamatka huolella, sillä pituus lasketaan siitä.',
  },
  sighting: {
    angle: 'Kulma {{angle}}°',
    base: {
      title: '1. Tähtää tyveen',
      message: 'Kohtaan, jossa runko nousee maasta.',
      action: 'Merkitse tyvi',
    },
    top: {
      title: '2. Tähtää latvaan',
      message: 'Pidä puhelin samalla korkeudella.',
      action: 'Merkitse latva',
    },
  },
  measured: {
    title: 'Puun pituus on {{height}} m',
    message: 'Kun tallennat, muiden puiden pituudet korjataan samassa suhteessa.',
  },
  problems: {
    topBelowBase: 'Latva ei ollut tyven yläpuolella. Tähtää ensin tyveen ja sitten latvaan.',
    tooClose: 'Olet liian lähellä puuta. Siirry kauemmas, anna uusi etäisyys ja tähtää uudelleen.',
    outOfRange: 'Pituus ei ole välillä {{min}}–{{max}} m. Tarkista etäisyys ja tähtää uudelleen.',
  },
};
