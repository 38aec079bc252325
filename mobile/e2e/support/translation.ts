import { i18n } from '@/locales/i18n';
import type { Locale } from '@/types/api';

export function translateKey(
  locale: Locale,
  key: string,
  values?: Record<string, unknown>,
): string {
  const options = { ...values, lng: locale };
  if (!i18n.exists(key, options)) throw new Error(`No translation has the key ${key}.`);
  return i18n.t(key, options);
}
