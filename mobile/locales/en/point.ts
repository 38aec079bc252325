export const point = {
  title: 'Point',
  measureAgain: 'Measure again',
  showOnMap: 'Show on the map',
  measurements: 'Measurements',
  showAll: 'Show all {{total}} in History',
  resultCount: 'Results',
  growth: {
    name: 'Growth a year',
    explanation:
      'The average yearly change in volume across all results. Forests grow about 5 m³/ha a year in southern Finland and 2 in the north, so it takes several years to tell growth from noise.',
  },
  change: {
    withinNoise: 'The change is within measuring noise',
    increase: 'The volume has clearly grown',
    decrease: 'The volume has clearly fallen',
    message:
      '{{change}}\u00A0m³/ha since the first result. Standing a few metres aside can change a result by {{noise}}\u00A0m³/ha.',
  },
  noTrend: {
    title: 'A trend needs two results',
    message: 'Mark the spot and measure it again next year to see how the forest grows.',
  },
  editor: { title: 'Edit point', name: 'Name', emptyName: 'Give the point a name.' },
  marker: {
    label: 'Marker on the ground',
    add: 'Describe the marker',
    hint: 'For example, “orange stake”.',
  },
  deletion: {
    action: 'Delete point',
    title: 'Delete “{{name}}”?',
    noMeasurements: 'The point has no measurements.',
    message_one: 'Its {{count}} measurement is deleted with it. This cannot be undone.',
    message_other: 'Its {{count}} measurements are deleted with it. This cannot be undone.',
    done: 'Point deleted',
  },
  missing: { title: 'This point has been deleted', action: 'Open History' },
  find: {
    title: 'Find this point',
    northLetter: 'N',
    followArrow: 'Follow the arrow.',
    noCompass: 'This phone has no compass, so north is up.',
    arrived: 'You are close',
    lookForMarker: 'Now look for the marker.',
    tooFar: 'You can measure within {{radius}} m of the point.',
    viewTitle: 'The view on {{date}}',
    viewHint: 'Stand where the nearest trunks line up the same way.',
  },
};
