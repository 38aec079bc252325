export const common = {
  tabs: { Measure: 'Measure', Map: 'Map', History: 'History', Account: 'Account' },
  actions: {
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    save: 'Save',
    delete: 'Delete',
    retry: 'Retry',
    continue: 'Continue',
    done: 'Done',
    undo: 'Undo',
    ok: 'OK',
    share: 'Share',
    openSettings: 'Open settings',
  },
  loading: 'Loading…',
  explainHint: 'Explains this figure',
  species: {
    pine: 'Pine',
    spruce: 'Spruce',
    birch: 'Birch',
    other_broadleaf: 'Other broadleaf',
    broadleaf: 'Broadleaf',
    other_conifer: 'Other conifer',
  },
  assortments: { log: 'Log', pulp: 'Pulp' },
  units: {
    m: 'm',
    cm: 'cm',
    ha: 'ha',
    m3: 'm³',
    m3PerHa: 'm³/ha',
    trunksPerHa: 'trunks/ha',
    eur: '€',
    eurPerHa: '€/ha',
    eurPerM3: '€/m³',
  },
  figures: {
    volume: {
      name: 'Volume',
      unit: 'm³/ha',
      explanation:
        'How much stem wood stands on one hectare, bark included. It is calculated from the basal area and height of each species.',
    },
    basalArea: {
      name: 'Basal area',
      unit: 'm²/ha',
      explanation:
        'How dense the forest is: the combined cross-section of the trunks on one hectare, at breast height. Each counted tree adds 1\u00A0m²/ha.',
    },
    meanDiameter: {
      name: 'Mean diameter',
      unit: 'cm',
      explanation:
        'The thickness of a typical trunk 1.3 m above the ground. Thick trees weigh more in the mean, as in the Forest Centre’s data.',
    },
    meanHeight: {
      name: 'Mean height',
      unit: 'm',
      explanation:
        'The height of a typical tree, with thick trees weighing more. If it is 10% off, so is the volume.',
    },
    trunks: {
      name: 'Trunks',
      unit: '/ha',
      explanation:
        'How many trees stand on one hectare. One thin counted tree stands for many, so this figure varies the most from spot to spot.',
    },
    age: {
      name: 'Age',
      unit: 'years',
      explanation: 'The mean age of the trees in the Forest Centre’s data.',
    },
    value: {
      name: 'Stumpage value',
      unit: '€/ha',
      explanation:
        'What the standing trees on one hectare would fetch at the average prices of the Natural Resources Institute (Luke), before taxes. It does not include the land.',
    },
  },
  statuses: {
    queued: 'Queued',
    uploading: 'Uploading',
    analysing: 'Analysing',
    done: 'Done',
    failed: 'Failed',
  },
  heightSources: {
    user: 'Given by you',
    analysis: 'Estimated from the video',
    curve: 'Estimated from the diameters',
  },
  directions: {
    north: 'north',
    northEast: 'north-east',
    east: 'east',
    southEast: 'south-east',
    south: 'south',
    southWest: 'south-west',
    west: 'west',
    northWest: 'north-west',
  },
  priceRegions: {
    FI: 'whole country',
    MPKH01: 'Etelä-Suomi',
    MPKH02: 'Keski-Suomi',
    MPKH03: 'Savo-Karjala',
    MPKH04: 'Kymi-Savo',
    MPKH05: 'Etelä-Pohjanmaa',
    MPKH06: 'Pohjois-Pohjanmaa',
    MPKH07: 'Kainuu-Koillismaa',
    MPKH08: 'Lappi',
  },
  marks: {
    edited: 'Edited',
    awaitingRecalculation: 'Waiting for recalculation',
    rejected: 'Edit needs correcting',
  },
  counts: {
    measurements_one: '{{count}} measurement',
    measurements_other: '{{count}} measurements',
    points_one: '{{count}} point',
    points_other: '{{count}} points',
  },
  disclaimer: 'The figures are estimates, not an official appraisal.',
  numberErrors: {
    empty: 'Enter a number.',
    not_a_number: 'Enter one number, in digits.',
    ambiguous:
      '“{{text}}” could mean thousands or decimals. Leave out the separator, or use at most two decimals.',
    wrong_unit: 'Enter the number in {{unit}}.',
    not_integer: 'Enter a whole number.',
    too_small: 'Enter at least {{min}}.',
    too_large: 'Enter at most {{max}}.',
  },
  unsaved: {
    title: 'Discard your changes?',
    message: 'Your changes have not been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },
  recovery: {
    title: 'Something went wrong',
    message: 'Hahlo could not show this screen. Your saved measurements are still on the phone.',
    restart: 'Back to the start',
  },
};
