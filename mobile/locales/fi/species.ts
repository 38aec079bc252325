import type { species as english } from '../en/species';

export const species: typeof english = {
  inSentence: {
    pine: 'mäntyä',
    spruce: 'kuusta',
    birch: 'koivua',
    other_broadleaf: 'muuta lehtipuuta',
  },
  other: 'Muu',
  pure: 'Pelkästään {{main}}',
  mixed: 'Pääosin {{main}}, seassa {{others}}',
  list: '{{first}} ja {{last}}',
  question: '{{description}}. Pitääkö paikkansa?',
  yes: 'Kyllä',
  change: 'Korjaa',
  confirmed: 'Puulajit vahvistettu',
  suggestions: {
    official: 'Metsäkeskuksen mukaan kuvion pääpuulaji on {{species}}.',
    earlier: 'Vahvistit viimeksi, että tämän pisteen pääpuulaji on {{species}}.',
    use: 'Valitse ”{{description}}”',
  },
  sheet: {
    title: 'Mitä puita tässä kasvaa?',
    hint: '”Muu” on esimerkiksi haapa tai leppä.',
    main: 'Pääpuulaji',
    others: 'Muut puulajit, jos niitä on',
  },
};
