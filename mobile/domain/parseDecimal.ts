export type DecimalRule = {
  min: number;
  max: number;
  /** The unit that may follow the number, such as `m`, `ha` or `€/m³`. */
  unit?: string;
  isInteger?: boolean;
};

export type DecimalError =
  'empty' | 'not_a_number' | 'ambiguous' | 'wrong_unit' | 'not_integer' | 'too_small' | 'too_large';

export type ParsedDecimal =
  { value: number; error?: undefined } | { value?: undefined; error: DecimalError };

/** Captures the sign, the integer digits (spaces group thousands), the fraction and the unit. */
const DECIMAL_PATTERN = /^([+-]?) ?(\d{1,3}(?: \d{3})+|\d*)(?: ?[.,] ?(\d*))? ?([a-zäö€%°].*)?$/;

/** NFKC turns no-break spaces into spaces and `³` into `3`. */
function normalizeText(text: string): string {
  return text.normalize('NFKC').replace(/[−–]/g, '-').replace(/\s+/g, ' ').trim().toLowerCase();
}

/** Accepts the usual short forms too: `€` or `e` for `€/m³`, and `°` or `N` for `°N`. */
function matchesUnit(typedUnit: string, unit: string): boolean {
  const expected = normalizeText(unit);
  const actual = typedUnit.replace(/[ .]/g, '');
  if (expected.startsWith('°')) return [expected, '°', expected.slice(1)].includes(actual);
  return [expected, expected.split('/')[0]].includes(actual.replace(/^(euroa?|eur|e)\b/, '€'));
}

/**
 * Parses a number as people type it: with a decimal comma or point, spaces and a trailing unit.
 * `1,250` is ambiguous when `rule` allows both 1.25 and 1250.
 */
export function parseDecimal(text: string, rule: DecimalRule): ParsedDecimal {
  const normalizedText = normalizeText(text);
  if (normalizedText === '') return { error: 'empty' };

  const [, sign = '', integer = '', fraction = '', typedUnit] =
    DECIMAL_PATTERN.exec(normalizedText) ?? [];
  if (integer === '' && fraction === '') return { error: 'not_a_number' };
  if (typedUnit !== undefined) {
    if (rule.unit === undefined) return { error: 'not_a_number' };
    if (!matchesUnit(typedUnit, rule.unit)) return { error: 'wrong_unit' };
  }

  const canBeThousands = /^[1-9]\d{0,2}$/.test(integer) && fraction.length === 3;
  if (canBeThousands && Number(integer + fraction) <= rule.max) return { error: 'ambiguous' };

  const value = Number(`${sign}0${integer.replaceAll(' ', '')}.${fraction}`);
  if (value < rule.min) return { error: 'too_small' };
  if (value > rule.max) return { error: 'too_large' };
  if (rule.isInteger && !Number.isInteger(value)) return { error: 'not_integer' };
  return { value };
}
