export const compare = {
  title: 'Compare',
  loading: 'Fetching the official data…',
  showOnMap: 'Show on the map',
  measureAnother: 'Measure another point',
  basis: {
    label: 'Figures to compare',
    point: 'This point',
    stand: 'Mean of {{plotCount}} points',
  },
  headline: {
    above: '{{difference}} above the official figure',
    below: '{{difference}} below the official figure',
    same: 'Same as the official figure',
    missing: 'No official volume to compare with',
  },
  yourMeasurement: 'Your measurement',
  yourMean: 'Mean of your points',
  forestCentre: 'Forest Centre',
  columns: { measured: 'Yours', official: 'Official', difference: 'Diff.' },
  speciesShares: 'Species shares of the volume',
  dates: {
    measured: 'You measured on {{date}}.',
    inventory: 'The Forest Centre’s inventory is from {{date}}.',
    growth: 'Its figures include growth up to {{date}}.',
  },
  advice: {
    measureMore: 'One point describes one spot. Measure a few more to judge the whole compartment.',
    useMean:
      'One point describes one spot. The mean of your points says more about the whole compartment.',
    stand: 'The more points you measure, the more reliable the mean.',
  },
  tolerance:
    'A green difference is within the accuracy that the Forest Centre states for eight stands in ten: volume ±20%, basal area ±3\u00A0m²/ha, diameter ±3\u00A0cm and height ±2\u00A0m.',
  border: {
    title: 'Which compartment did you measure?',
    message: 'The point is near a border. It counts for the compartment that you choose.',
  },
  noData: {
    title: 'No official data here',
    message:
      'The Forest Centre has no compartment at this point. Its data covers mainly private forests.',
  },
  offline: {
    title: 'You are offline',
    message:
      'The official data for this point is not on your phone yet. It is fetched as soon as you are back online.',
  },
  noResult: {
    title: 'Nothing to compare',
    message: 'This measurement has been deleted or has no result yet.',
  },
};
