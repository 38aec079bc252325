import { getFormatter } from './format';

test.each([
  ['formatNumber', [12510], '12 510', '12 510'],
  ['formatNumber', [21, 1], '21.0', '21,0'],
  ['formatNumber', [null], '—', '—'],
  ['formatDecimal', [24.64], '24.6', '24,6'],
  ['formatDecimal', [100], '100', '100'],
  ['formatDecimal', [4.2, 3], '4.2', '4,2'],
  ['formatSigned', [6.4, 1], '+6.4', '+6,4'],
  ['formatSignedPercent', [-4], '−4%', '−4 %'],
  ['formatSignedPercent', [-0.2], '0%', '0 %'],
  ['formatEuros', [63.5, 2], '63.50 €', '63,50 €'],
  ['formatEuros', [undefined], '—', '—'],
  ['formatDate', ['2027-01-09'], '9 Jan 2027', '9.1.2027'],
  ['formatMonth', ['2026-11'], 'November 2026', 'marraskuu 2026'],
  ['formatDateTime', ['2027-01-09T14:41:00'], '9 Jan 2027, 14:41', '9.1.2027 klo 14.41'],
])('%s(%j) is %p in English and %p in Finnish', (method, parameters, ...expected) => {
  const actual = ['en', 'fi'].map((locale) =>
    getFormatter(locale)
      [method](...parameters)
      .replace(/\s/g, ' '),
  );

  expect(actual).toEqual(expected);
});

test('a half rounds up even where Intl rounds it to even', () => {
  const { NumberFormat } = Intl;
  const numberFormatSpy = jest
    .spyOn(Intl, 'NumberFormat')
    .mockImplementation(
      (tag, options) => new NumberFormat(tag, { ...options, roundingMode: 'halfEven' }),
    );
  let actual;

  jest.isolateModules(() => {
    actual = jest.requireActual('./format').getFormatter('en').formatNumber(22.5);
  });
  numberFormatSpy.mockRestore();

  expect(actual).toBe('23');
});
