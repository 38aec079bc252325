import { createBaseName } from './fileName';

test.each([
  [['Mittaustulos', 'Mäntyrinne 2'], 'hahlo-mittaustulos-mantyrinne-2-2027-01-09'],
  [['trees', '../a/b?#%.pdf'], 'hahlo-trees-a-b-pdf-2027-01-09'],
  [['trees', '🌲'], 'hahlo-trees-2027-01-09'],
])('names %j as %s', (subjects, expected) => {
  expect(createBaseName(subjects, new Date(2027, 0, 9))).toBe(expected);
});
