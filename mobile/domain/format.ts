import type { Locale, Position } from '@/types/api';

export const MISSING_VALUE = '—';

const NO_BREAK_SPACE = '\u00A0';
const COORDINATE_DECIMALS = 5;

type OptionalNumber = number | null | undefined;

/** Dates are ISO 8601 strings: a month, a calendar date or a timestamp. */
export type Formatter = {
  /** Shows exactly `decimals` decimals, none by default. */
  formatNumber: (value: OptionalNumber, decimals?: number) => string;
  /** Shows up to `maxDecimals` decimals, one by default, without trailing zeros. */
  formatDecimal: (value: OptionalNumber, maxDecimals?: number) => string;
  formatSigned: (value: OptionalNumber, decimals?: number) => string;
  formatPercent: (percent: OptionalNumber) => string;
  formatSignedPercent: (percent: OptionalNumber) => string;
  formatEuros: (euros: OptionalNumber, decimals?: number) => string;
  formatDate: (date: string) => string;
  /** Omits the year. */
  formatShortDate: (date: string) => string;
  formatTime: (date: string) => string;
  formatDateTime: (date: string) => string;
  formatMonth: (date: string) => string;
  formatCoordinates: (position: Position) => string;
};

const CONVENTIONS = {
  fi: {
    tag: 'fi-FI',
    decimalMark: ',',
    percent: `${NO_BREAK_SPACE}%`,
    month: 'numeric',
    at: ' klo ',
  },
  en: { tag: 'en-GB', decimalMark: '.', percent: '%', month: 'short', at: ', ' },
} as const;

/** Constructing an `Intl` formatter is slow on Hermes, so each one is created once. */
function memoizeByKey<Key, Value>(create: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    const value = cache.get(key) ?? create(key);
    cache.set(key, value);
    return value;
  };
}

// Both languages group thousands with a space, because a Finn reads "12,510" as a decimal.
const getNumberFormat = memoizeByKey(
  (decimals: number) =>
    new Intl.NumberFormat('fi-FI', {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    }),
);

/** Reads a month or a calendar date in local time; `new Date` alone would read it as UTC. */
function parseDate(date: string): Date {
  if (date.includes('T')) return new Date(date);
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  return new Date(year, month - 1, day);
}

function appendUnit(text: string, unit: string): string {
  return text === MISSING_VALUE ? text : text + unit;
}

function createFormatter(locale: Locale): Formatter {
  const { tag, decimalMark, percent, month, at } = CONVENTIONS[locale];

  function formatWithSign(value: OptionalNumber, decimals: number, positiveSign: string): string {
    if (value === null || value === undefined || !Number.isFinite(value)) return MISSING_VALUE;
    // Hermes on iOS would round a half to the nearest even digit.
    const magnitude = Math.round(Math.abs(value) * 10 ** decimals) / 10 ** decimals;
    const digits = getNumberFormat(decimals).format(magnitude).replace(',', decimalMark);
    if (!/[1-9]/.test(digits)) return digits;
    return (value < 0 ? '−' : positiveSign) + digits;
  }

  function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: string) => string {
    const dateFormat = new Intl.DateTimeFormat(tag, options);
    return (date) => dateFormat.format(parseDate(date));
  }

  const formatNumber: Formatter['formatNumber'] = (value, decimals = 0) =>
    formatWithSign(value, decimals, '');
  const formatSigned: Formatter['formatSigned'] = (value, decimals = 0) =>
    formatWithSign(value, decimals, '+');
  const formatDate = createDateFormatter({ day: 'numeric', month, year: 'numeric' });
  const formatTime = createDateFormatter({ hour: 'numeric', minute: '2-digit' });
  // Coordinates keep the decimal point in both languages, as map services expect.
  const formatDegrees = (degrees: number): string =>
    `${Math.abs(degrees).toFixed(COORDINATE_DECIMALS)}°`;

  return {
    formatNumber,
    formatDecimal: (value, maxDecimals = 1) =>
      formatNumber(value, maxDecimals).replace(/([.,]\d*[1-9])0+$|[.,]0+$/, '$1'),
    formatSigned,
    formatPercent: (value) => appendUnit(formatNumber(value), percent),
    formatSignedPercent: (value) => appendUnit(formatSigned(value), percent),
    formatEuros: (euros, decimals) =>
      appendUnit(formatNumber(euros, decimals), `${NO_BREAK_SPACE}€`),
    formatDate,
    formatShortDate: createDateFormatter({ day: 'numeric', month }),
    formatTime,
    formatDateTime: (date) => formatDate(date) + at + formatTime(date),
    formatMonth: createDateFormatter({ month: 'long', year: 'numeric' }),
    formatCoordinates: ({ lat, lon }) =>
      `${formatDegrees(lat)} ${lat < 0 ? 'S' : 'N'}, ${formatDegrees(lon)} ${lon < 0 ? 'W' : 'E'}`,
  };
}

export const getFormatter = memoizeByKey(createFormatter);
