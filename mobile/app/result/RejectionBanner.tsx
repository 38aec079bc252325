import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { pushScreen } from '@/app/navigation';
import { Banner } from '@/components/ui';
import { MAX_HEIGHT_M } from '@/domain/treeHeight';
import type { RejectedInput } from '@/types/records';

type RejectionBannerProps = { measurementId: string; rejectedInput: RejectedInput };

/** Says why the server rejected a correction, and links to the editor of that input. */
export function RejectionBanner({
  measurementId,
  rejectedInput,
}: RejectionBannerProps): ReactElement {
  const { t } = useTranslation(['result', 'errors']);
  const isHeight = rejectedInput === 'measuredTree';

  return (
    <Banner
      tone="danger"
      title={t('errors:invalid_correction.title')}
      message={
        isHeight
          ? t('recalculation.measuredTree', { max: MAX_HEIGHT_M })
          : t('errors:invalid_correction.message')
      }
      action={{
        label: t(isHeight ? 'recalculation.correctHeight' : 'trees.check'),
        onPress: () =>
          isHeight
            ? pushScreen('Height', { measurementId })
            : pushScreen('CountedTrees', { measurementId }),
      }}
    />
  );
}
