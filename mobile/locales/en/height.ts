export const height = {
  title: 'Height',
  current: 'Mean height now',
  introduction: 'Height is the least certain part of the volume. Your own figure makes it firmer.',
  methods: { label: 'How to give the height', typed: 'Type it', sighted: 'Measure a tree' },
  meanHeightHint: 'From a recent forest plan, say, or your own measurement.',
  save: 'Save changes',
  reset: 'Go back to the estimate',
  aim: 'Aim at the tree',
  aimAgain: 'Aim again',
  tree: {
    title: 'Tree {{number}}: {{diameter}} cm {{species}}',
    location: '{{direction}} of the point',
    choose: 'Choose a tree',
    advice: 'Pick a typical one whose top you can see.',
  },
  distance: {
    label: 'Your distance from the tree',
    hint: 'Stand about a tree’s length away. Pace or measure the level distance with care: the height depends on it.',
  },
  sighting: {
    angle: 'Angle {{angle}}°',
    base: {
      title: '1. Aim at the base',
      message: 'Where the trunk meets the ground.',
      action: 'Mark the base',
    },
    top: {
      title: '2. Aim at the top',
      message: 'Keep the phone at the same height.',
      action: 'Mark the top',
    },
  },
  measured: {
    title: 'The tree is {{height}} m tall',
    message: 'Saving scales the other trees’ heights to match.',
  },
  problems: {
    topBelowBase: 'The top was not above the base. Aim at the base first, then tilt up to the top.',
    tooClose:
      'You are too close for a reliable angle. Step back, enter the new distance and aim again.',
    outOfRange:
      'The height is not between {{min}} and {{max}} m. Check the distance and aim again.',
  },
};
