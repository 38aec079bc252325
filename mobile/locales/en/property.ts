export const property = {
  title: 'Property summary',
  compartments_one: '{{count}} compartment',
  compartments_other: '{{count}} compartments',
  value: {
    name: 'Standing timber value',
    explanation:
      'The logs and pulpwood of every compartment at the Natural Resources Institute’s (Luke) average prices of all standing sales, before taxes. A sale estimate uses the prices of its felling method instead.',
  },
  volume: { name: 'Volume', explanation: 'The stem wood of all the compartments, bark included.' },
  area: {
    name: 'Forest area',
    explanation:
      'The area of the compartments, by your own figure where you gave one. The whole property, with any fields, yards and water, has {{area}}.',
  },
  measuredShare: {
    name: 'Measured',
    explanation:
      'The share of the forest area whose figures come from your own measurements of the past two years.',
  },
  notPrice: {
    title: 'Timber value is not the property’s price',
    message:
      'It leaves out land, seedlings, costs and taxes, and all the timber cannot be felled at once.',
  },
  unvalued_one: 'The total leaves out {{count}} compartment that lacks data or a price.',
  unvalued_other: 'The total leaves out {{count}} compartments that lack data or a price.',
  sources: { official: 'Official data', measured: 'Measured', none: 'No data' },
  sections: {
    official: 'Not measured yet',
    measured: 'Measured',
    none: 'No tree data',
  },
  mostValuableFirst: 'most valuable first',
  ownArea: 'your area',
  ownLogShares: 'your log shares',
  restricted: 'Felling restricted',
  empty: {
    title: 'No compartments on this property',
    message:
      'The Forest Centre has no data here. You can still measure, group the points and give them an area.',
  },
};
