import { useTranslation } from 'react-i18next';

import { getFormatter, type Formatter } from '@/domain/format';

/** Returns the number and date formatter of the current language. */
export function useFormat(): Formatter {
  const { i18n } = useTranslation();
  return getFormatter(i18n.language === 'fi' ? 'fi' : 'en');
}
