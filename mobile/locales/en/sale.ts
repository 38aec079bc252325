export const sale = {
  title: 'Sale estimate',
  fellingMethod: 'Felling method',
  methods: {
    final_felling: 'Final felling',
    thinning: 'Thinning',
    first_thinning: 'First thinning',
  },
  shortMethods: {
    final_felling: 'Final felling',
    thinning: 'Thinning',
    first_thinning: 'First thinning',
  },
  products: {
    pineLog: 'Pine logs',
    spruceLog: 'Spruce logs',
    birchLog: 'Birch logs',
    pinePulp: 'Pine pulp',
    sprucePulp: 'Spruce pulp',
    birchPulp: 'Birch pulp',
  },
  species: {
    title: 'Confirm the species first',
    message: 'Species sets the price, and it is what the analysis gets wrong most often.',
    progress: 'Point {{number}} of {{total}}',
  },
  value: {
    name: 'At market prices',
    explanation:
      'The removal at the Natural Resources Institute’s (Luke) average stumpage prices for this felling method, without VAT and before income tax. A buyer pays for the volumes that are actually cut.',
  },
  removal: {
    name: 'Removal',
    explanation:
      'The logs and pulpwood that the felling yields. The treetops stay in the forest, so it is less than the volume of the felled trees.',
    title: 'Removal by assortment',
    total: 'Total',
    noPrice: 'No price',
    broadleaves: 'Birch pulp includes other broadleaves.',
  },
  difference: {
    final_felling:
      'Result’s formula gives {{value}} for the same area, because it uses fixed log shares and the mean prices of all fellings, while this estimate uses {{basis}} and final felling prices.',
    thinning:
      'Result’s formula gives {{value}} for the same area, because it values every tree, while this thinning takes {{share}} of the volume, smallest trees first, at thinning prices.',
    taperBasis: 'each tree’s taper',
    ownBasis: 'your own log shares',
  },
  prices: {
    source: 'Luke prices, {{region}}, {{month}}',
    noneTitle: 'No market prices yet',
    noneMessage: 'They are fetched when the phone is online.',
    missingTitle: 'A market price is missing',
    missingMessage: 'Luke has no price for {{products}}, so there is no total.',
  },
  restriction: {
    title: 'Felling is restricted',
    message_one:
      'The Forest Centre’s data has a felling restriction on compartment {{numbers}}. Check it in Metsään.fi before any sale.',
    message_other:
      'The Forest Centre’s data has felling restrictions on compartments {{numbers}}. Check them in Metsään.fi before any sale.',
    unknown: 'Felling restrictions were not checked, because there is no official data at hand.',
  },
  settings: 'What the estimate rests on',
  thinning: {
    title: 'Share removed',
    summary: '{{share}} of the volume, smallest trees first',
    label: 'Share of the volume',
    hint: 'A thinning usually takes about 30%. The smallest trees go first.',
  },
  logShare: {
    title: 'Log share',
    name: 'Logs',
    explanation:
      'The part of the removal that is thick and sound enough for sawlogs. Logs fetch about three times the price of pulpwood.',
    fromTaper: 'From the sizes of your trees',
    own: 'Set by you: {{shares}}',
    intro:
      'Crooks, rot and thick branches turn logs into pulpwood. If you know your trees’ quality, enter the log share of each species’ removal.',
    hint: 'Leave empty to use the trees’ sizes: {{share}}.',
    resetTitle: 'Change the felling method?',
    resetMessage:
      'Another method fells different trees, so the log shares that you set are cleared.',
    reset: 'Change',
  },
  standEstimate: 'Means, diameters and points',
  offers: {
    title: 'Offers',
    add: 'Add an offer',
    addHint: 'Compare buyers’ prices on the same volumes',
    best: 'Best offer',
    tied: 'Level with the best',
    shortfall: '{{difference}} below the best',
    versusMarket: 'vs. market',
    unpriced: 'No price for {{products}}',
  },
  editor: {
    newTitle: 'New offer',
    editTitle: 'Offer',
    buyer: 'Buyer',
    buyerPlaceholder: 'The company or person',
    buyerMissing: 'Enter the buyer’s name.',
    intro: 'Enter the unit prices without VAT. Leave a price empty if the offer has none.',
    pricesMissing: 'Enter at least one price.',
    pricesInvalid: 'Correct the prices marked in red.',
    marketPrice: 'Market {{price}}',
    notFelled: 'None in this felling',
    total: '{{value}} in total',
    unpriced_one: '{{count}} price is missing, so there is no total',
    unpriced_other: '{{count}} prices are missing, so there is no total',
    delete: 'Delete offer',
    deleteTitle: 'Delete this offer?',
  },
};
