import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';

export function Disclaimer(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="secondary" align="center">
      {t('disclaimer')}
    </Text>
  );
}
