import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Figure } from '@/components/ui';
import type { Interval } from '@/domain/stand/sampling';
import { formatMargin } from '@/locales/descriptions/quantities';

export function SamplingErrorFigure({
  interval,
}: {
  interval: Interval | undefined;
}): ReactElement {
  const { t } = useTranslation('stand');
  return (
    <Figure
      name={t('interval.name')}
      value={formatMargin(interval)}
      explanation={t('interval.explanation')}
    />
  );
}
