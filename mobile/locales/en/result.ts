export const result = {
  missing: 'This measurement has been deleted',
  steps: {
    uploading: 'Sending the video',
    waiting: 'Starting the analysis',
    stitching: 'Building the panorama',
    detecting: 'Finding the trees',
    measuring: 'Measuring the trunks',
  },
  pending: {
    saved: 'Your recording is saved',
    analysing: 'Counting your trees',
    canLeave: 'You can move on. The result will be waiting in History.',
    offline: 'The video has been sent. The result appears when you are back online.',
    storageFull: 'The result is ready. Free some space, and it appears here.',
    measureNext: 'Measure the next point',
  },
  failed: {
    retake: 'Retake',
    subscribe: 'See Hahlo Pro',
    nextAttempt: 'Hahlo tries again by itself at {{time}}.',
    notCounted: 'This did not use any of your free measurements.',
  },
  treeless: {
    question: 'Is this spot really treeless?',
    explanation:
      'A gap is part of the stand too. Leaving it out would make the stand’s volume too high.',
    confirm: 'Yes, count it as zero',
    title: 'Treeless spot',
    confirmed:
      'You confirmed that there are no trees to count here. The spot counts as zero in stand estimates.',
    undo: 'Do not count as zero',
  },
  recalculation: {
    offline:
      'Your changes are saved, but the figures do not include them yet. They update when you are back online.',
    delayed: 'Your changes are saved, but the figures do not include them yet. Hahlo keeps trying.',
    measuredTree:
      'The tree that you measured is so tall for its diameter that the mean height would be over {{max}} m. Measure a more typical tree, or type the mean height. Your other changes are kept.',
    correctHeight: 'Correct the height',
  },
  warnings: {
    unknown: {
      title: 'The result is less certain than usual',
      message: 'Check the counted trees. Update Hahlo to see the cause.',
    },
    steep_ground: {
      title: 'Steep or uneven ground',
      message:
        'Diameters and trunks per hectare are less certain here. Avoid standing on a hummock or in a hollow, and measure another spot too.',
    },
    hidden_bases: {
      title: 'Many tree bases were hidden',
      message: 'Diameters and trunks per hectare are less certain. Measure another spot too.',
    },
    blocked_view: {
      title: 'Trunks or branches blocked the view',
      message:
        'Trees behind them may be missing, so basal area and volume can be too low. Add any missing trees, or measure again a few steps away.',
    },
    motion_blur: {
      title: 'Turning blurred the video',
      message:
        'Trunk widths and species are less certain. In dim light, turn more slowly: take about 40 seconds for the circle.',
    },
    few_trees: {
      title: 'Only a few trees were counted',
      message:
        'One tree more or less changes the figures a lot. Measure more points in this stand.',
    },
  },
  prices: {
    caption: 'Luke prices, {{source}}',
    stale: 'Prices from {{date}}',
    title: 'Prices used',
    published: 'Published {{date}}',
    note: 'Average stumpage prices of all standing sales, without VAT. Source: Natural Resources Institute Finland (Luke).',
  },
  trees: {
    counted_one: '{{count}} tree counted',
    counted_other: '{{count}} trees counted',
    borderline_one: 'and {{count}} borderline tree',
    borderline_other: 'and {{count}} borderline trees',
    check: 'Check trees',
  },
  species: {
    share: 'Share',
    fixedShares:
      'Logs are a fixed share of each species here, which understates large trees. The sale estimate cuts each tree by its size.',
  },
  area: {
    label: 'Stand area',
    hint: 'Enter it to see the total volume and value.',
    totals: '{{volume}}\u00A0m³ · {{value}}',
  },
  basis: {
    title: 'What the value rests on',
    height: 'Mean height {{height}} m',
    speciesConfirmed: 'Confirmed by you',
  },
  links: {
    compare: 'Compare',
    sale: 'Sale estimate',
    saleHint: 'What a felling would bring, and how offers compare',
    standsHint: 'Combine several points for a surer estimate',
    video: 'Watch the video',
    delete: 'Delete measurement',
  },
};
