import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/ui';
import { useSharing } from '@/hooks/useSharing';
import { useShareTask } from '@/hooks/useShareTask';

import { ShareSheet, type ShareContent } from './ShareSheet';

/** A header button that offers every format. */
export function ShareIconButton(content: ShareContent): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="share-outline" label={t('actions.share')} onPress={() => setIsOpen(true)} />
      <ShareSheet {...content} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

/** A screen's main button. It shares the only report at once, or asks which of several. */
export function SharePdfButton({ subject, reports }: Omit<ShareContent, 'plots'>): ReactElement {
  const { t } = useTranslation('report');
  const { shareReport } = useSharing();
  const { run, isRunning } = useShareTask();
  const [isOpen, setIsOpen] = useState(false);
  const onlyReport = reports.length === 1 ? reports[0] : undefined;
  return (
    <>
      <Button
        icon="document-outline"
        label={t('share.button')}
        isLoading={isRunning}
        onPress={() => (onlyReport ? run(() => shareReport(onlyReport.create)) : setIsOpen(true))}
      />
      <ShareSheet
        subject={subject}
        reports={reports}
        plots={[]}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
