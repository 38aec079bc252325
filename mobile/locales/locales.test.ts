import * as en from './en';
import * as fi from './fi';

function flattenTexts(node, prefix = '') {
  if (typeof node === 'string') return [[prefix, node]];
  return Object.entries(node).flatMap(([key, child]) => flattenTexts(child, `${prefix}/${key}`));
}

function mapPlaceholders(texts) {
  return Object.fromEntries(
    texts.map(([key, text]) => [key, new Set(text.match(/{{(?!count}})\w+/g))]),
  );
}

const englishTexts = flattenTexts(en);
const finnishTexts = flattenTexts(fi);

test('Finnish and English have the same keys, with the same placeholders', () => {
  expect(mapPlaceholders(finnishTexts)).toEqual(mapPlaceholders(englishTexts));
});

test('no text is empty', () => {
  expect([...englishTexts, ...finnishTexts].filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('every singular form has a plural form', () => {
  const keys = englishTexts.map(([key]) => key);
  const expectedKeys = keys
    .filter((key) => key.endsWith('_one'))
    .map((key) => key.replace(/_one$/, '_other'));

  expect(keys).toEqual(expect.arrayContaining(expectedKeys));
});
