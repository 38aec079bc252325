/** Spaces, dashes, the minus sign and the invisible characters of pasted text. */
const SEPARATOR_PATTERN = /[\s\u00ad\u200b-\u2015\u202a-\u202e\u2060\u2212-]+/;
const SEPARATED_PATTERN = /^(\d{1,3})-(\d{1,3})-(\d{1,4})-(\d{1,4})$/;
const FOURTEEN_DIGIT_PATTERN = /^(\d{3})(\d{3})(\d{4})(\d{4})$/;
const UNSEPARATED_PARCEL_SUFFIX = /-?M-?\d{1,4}$/i;

export type PropertyIdResult =
  | { id: string; errorCode?: undefined }
  | { id?: undefined; errorCode: 'invalid_property_id' | 'unseparated_parcel' };

/** Converts a property ID as people write it to the short form, such as 91-403-2-15. */
export function parsePropertyId(text: string): PropertyIdResult {
  const normalized = text.split(SEPARATOR_PATTERN).filter(Boolean).join('-');
  const withoutSuffix = normalized.replace(UNSEPARATED_PARCEL_SUFFIX, '');
  const match = SEPARATED_PATTERN.exec(withoutSuffix) ?? FOURTEEN_DIGIT_PATTERN.exec(withoutSuffix);
  if (!match) return { errorCode: 'invalid_property_id' };
  // Dropping the suffix would show the whole parent property as the user's own.
  if (withoutSuffix !== normalized) return { errorCode: 'unseparated_parcel' };
  return { id: match.slice(1).map(Number).join('-') };
}
