import fc from 'fast-check';
import Papa from 'papaparse';

import { encodeCsv, protectText, type CsvValue } from './csvFormat';

function encodeRow(...values: CsvValue[]) {
  const columns = values.map((value, index) => [`c${index}`, () => value] as const);
  return Buffer.from(encodeCsv(columns, [undefined]));
}

describe('encodeCsv', () => {
  test('starts with the UTF-8 byte order mark', () => {
    expect([...encodeRow('Mänty').subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  test('writes semicolons, decimal commas and ungrouped numbers', () => {
    expect(encodeRow('Mänty', 12_510.5, -0.25, 0.1 + 0.2).toString()).toBe(
      '\uFEFFc0;c1;c2;c3\r\nMänty;12510,5;-0,25;0,3\r\n',
    );
  });

  test('leaves an unknown value empty and keeps a zero', () => {
    expect(encodeRow(null, undefined, 0).toString()).toContain('\r\n;;0\r\n');
  });

  test('keeps any text in one cell', () => {
    const anyText = fc.string({
      unit: fc.constantFrom('a', 'ä', ';', '"', '\n', '\r\n', ',', ' '),
    });
    fc.assert(
      fc.property(anyText, (text) => {
        const { data } = Papa.parse(encodeRow(text, 1).toString(), {
          delimiter: ';',
          newline: '\r\n',
        });
        expect(data[1]).toEqual([text, '1']);
      }),
      { seed: 1 },
    );
  });
});

describe('protectText', () => {
  test.each([
    '=1+1',
    '+358',
    '-5',
    '@SUM(A1)',
    ' =1+1',
    '\t=1',
    '＝1',
    '1-2',
    '007',
    '21.1',
    'tosi',
    'Kesä 2026',
  ])('marks %j as text', (text) => {
    expect(protectText(text)).toBe(`'${text}`);
  });

  test.each(['', 'Piste 1', 'Äijänsuo', 'Kesämökin kuusikko'])('leaves %j unchanged', (text) => {
    expect(protectText(text)).toBe(text);
  });
});
