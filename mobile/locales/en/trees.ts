export const trees = {
  title: 'Counted trees',
  save: 'Save changes',
  totals: {
    counted_one: '{{count}} tree',
    counted_other: '{{count}} trees',
    borderline_one: '{{count}} borderline',
    borderline_other: '{{count}} borderline',
    basalArea: '{{value}}\u00A0m²/ha',
  },
  views: { label: 'View', panorama: 'Panorama', grid: 'By species' },
  panorama: {
    label: 'Panorama of the turn, with the counted trees marked',
    unavailable: 'The panorama is not on this phone.',
  },
  map: 'The trees seen from above',
  tree: {
    number: 'Tree {{number}}',
    unnumbered: 'Left out',
    title: '{{species}}, {{diameter}}\u00A0cm',
    position: '{{distance}} m away, {{direction}}',
    added: 'Added by you',
    species: 'Species',
    previous: 'Previous tree',
    next: 'Next tree',
  },
  tally: {
    label: 'How the tree counts',
    counted: 'Counted',
    borderline: 'Borderline',
    notCounted: 'Not counted',
    explanation:
      'A counted tree adds 1\u00A0m²/ha and a borderline tree half of that. Do not count dead trees.',
  },
  diameter: {
    open: 'Diameter {{diameter}} cm',
    title: 'Change the diameter',
    label: 'Diameter',
    hint: 'Over the bark, 1.3 m above the ground.',
  },
  add: {
    open: 'Add a missed tree',
    title: 'Which tree was missed?',
    message:
      'Tap the trunk, or drag the picture until the line is on it. You can set its species and diameter next.',
    confirm: 'Add tree',
  },
  grid: {
    hint: 'The least certain trunks come first. Select the ones in the wrong group, then choose their species.',
    empty: 'No trees are counted. Add one, or count one again in the panorama.',
    caption: '{{diameter}} cm',
    count_one: '{{count}} trunk',
    count_other: '{{count}} trunks',
    move_one: 'Move {{count}} trunk to',
    move_other: 'Move {{count}} trunks to',
    clear: 'Clear the selection',
  },
  reset: {
    open: 'Reset to the analysis',
    title: 'Reset to the analysis?',
    message: 'This removes all your changes to this result: trees, species and height.',
    confirm: 'Reset',
  },
  unreadable: {
    title: 'The trees could not be opened',
    message:
      'This measurement’s tree list is damaged, but its figures are intact. Measure the point again to check its trees.',
    backupMessage: 'This measurement’s tree list is damaged on this phone.',
    action: 'Back to the result',
  },
};
