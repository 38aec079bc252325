export const method = {
  title: 'Method and data',
  sections: { measuring: 'How Hahlo measures', sources: 'Data sources', privacy: 'Your data' },
  licence:
    'These datasets are licensed under CC BY 4.0 (creativecommons.org/licenses/by/4.0). Their publishers are not responsible for Hahlo’s figures.',
  topics: {
    counting: {
      title: 'A relascope in your phone',
      text: 'Hahlo joins your video into one picture of the full circle and finds the trunks in it. A tree is counted when it looks wider at breast height than a relascope’s slot. Each counted tree is 1 m²/ha of basal area. A borderline tree is one that the picture leaves in doubt, and counts as half. Where the view is blocked, close cases are counted more readily, to make up for some of the hidden trees.',
    },
    diameter: {
      title: 'Diameter and species',
      text: 'The distance to a tree comes from where it meets the ground, how it moves against the background as you turn, and how high you hold the phone. Distance and width give the diameter, so keep your phone height setting right. The species is judged from the trunk. It is the least certain part, and Hahlo asks you to confirm it.',
    },
    volume: {
      title: 'Height and volume',
      text: 'Volume is basal area × height × a form factor: 0.5 for pine and spruce, 0.45 for broadleaves. Height is estimated unless you give it. Measuring one tree’s height is the best way to improve the volume.',
    },
    value: {
      title: 'Value',
      text: 'The result divides the volume into logs and pulpwood by fixed shares, and prices them at average stumpage prices. The sale estimate cuts each tree by its size instead, so use that one to judge an offer. Rot, crooks, harvesting conditions and taxes are not seen in the video.',
    },
    reliability: {
      title: 'How far to trust it',
      text: 'One turn describes one spot. Measure at least three points in a stand, and check the counted trees in the picture: a hidden trunk is missed, and a dead one may be counted. Hahlo’s accuracy has not yet been tested against plots measured in the field.',
    },
    prices: {
      title: 'Timber prices',
      text: 'Natural Resources Institute Finland (Luke), monthly statistics on the industrial roundwood trade. Hahlo uses your point’s price region when it is known, and otherwise the whole country.',
    },
    compartments: {
      title: 'Compartments',
      text: 'Finnish Forest Centre, open forest stand data. Hahlo cuts the compartments to the property’s boundary. Official data never changes your own measurement.',
    },
    boundaries: {
      title: 'Boundaries and maps',
      text: 'Property boundaries are from the National Land Survey of Finland’s open cadastral data. They are a guide, not a legal boundary. The background map comes from Google or Apple, who see which area you view.',
    },
    uploads: {
      title: 'What is sent',
      text: 'The analysis runs in Hahlo’s service, also without an account. It receives the video without sound, the phone’s movement, and the time and position. Your corrections, searched property IDs and points’ positions are sent to recalculate results and find compartments. If you sign in, it also has your e-mail address.',
    },
    freeStorage: {
      title: 'Without Pro',
      text: 'The service deletes the video when the analysis ends, and the result, picture and position once your phone has saved them. An unfinished upload is deleted after a week. The number of measurements used is kept. Your phone deletes its own copy of the video when the result is ready.',
    },
    proStorage: {
      title: 'With Pro',
      text: 'Videos, pictures, results, points and offers are kept in the service until you delete them, also after the subscription has ended.',
    },
    deletion: {
      title: 'Deleting',
      text: 'Deleting a measurement also deletes it from the service. “Delete my data” on the Account tab clears this phone at once, and removes your account and everything in the service within 30 days.',
    },
  },
};
