import { lightFormat } from 'date-fns/lightFormat';
import Papa from 'papaparse';

import { i18n } from '@/locales/i18n';

/** Text that a user typed must pass through `protectText`. */
export type CsvValue = string | number | boolean | null | undefined;
export type CsvColumn<Row> = readonly [title: string, getValue: (row: Row) => CsvValue];

/** Text that Excel could read as a formula, number or date: all that starts with a non-letter. */
const NON_LETTER_START = /^[^a-zà-öø-ÿ]/i;
/** Words that Excel reads as a Boolean, or with a number as a date, such as "Kesä 2026". */
const RESERVED_WORDS =
  /^(tosi|epätosi|true|false)\s*$|^(tam|hel|maa|huh|tou|kes|hei|elo|syy|lok|mar|jou)[a-zäö]*[\s./-]*\d[\d\s.,/-]*$/i;

/** Prefixes an apostrophe where a spreadsheet would otherwise evaluate or convert `text`. */
export function protectText(text = ''): string {
  return NON_LETTER_START.test(text) || RESERVED_WORDS.test(text) ? `'${text}` : text;
}

/** Returns the local calendar date, which Excel reads as a date in every language. */
export function formatCsvDate(timestamp: string): string {
  return lightFormat(timestamp, 'yyyy-MM-dd');
}

function formatCell(value: CsvValue): string {
  if (typeof value === 'number') return String(Number(value.toFixed(6))).replace('.', ',');
  if (typeof value === 'boolean') return i18n.t(value ? 'report:csv.yes' : 'report:csv.no');
  return value ?? '';
}

/** Encodes a table for Finnish Excel: semicolons, decimal commas and UTF-8 with a byte order mark. */
export function encodeCsv<Row>(
  columns: readonly CsvColumn<Row>[],
  rows: readonly Row[],
): Uint8Array {
  const text = Papa.unparse(
    [
      columns.map(([title]) => title),
      ...rows.map((row) => columns.map(([, getValue]) => formatCell(getValue(row)))),
    ],
    { delimiter: ';' },
  );
  return new TextEncoder().encode(`${Papa.BYTE_ORDER_MARK}${text}\r\n`);
}
