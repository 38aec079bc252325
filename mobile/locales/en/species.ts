export const species = {
  inSentence: {
    pine: 'pine',
    spruce: 'spruce',
    birch: 'birch',
    other_broadleaf: 'other broadleaves',
  },
  other: 'Other',
  pure: 'Only {{main}}',
  mixed: 'Mostly {{main}}, some {{others}}',
  list: '{{first}} and {{last}}',
  question: '{{description}}. Is that right?',
  yes: 'Yes',
  change: 'Change',
  confirmed: 'Species confirmed',
  suggestions: {
    official: 'The Forest Centre lists {{species}} as the main species here.',
    earlier: 'You last confirmed {{species}} as the main species at this point.',
    use: 'Use “{{description}}”',
  },
  sheet: {
    title: 'Which trees grow here?',
    hint: '“Other” means aspen, alder and the like.',
    main: 'Main species',
    others: 'Other species, if any',
  },
};
