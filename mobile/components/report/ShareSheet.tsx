import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, Sheet } from '@/components/ui';
import type { TallyPlot } from '@/domain/stand/plots';
import { useSharing, type CsvTable, type ReportFactory } from '@/hooks/useSharing';
import { useShareTask } from '@/hooks/useShareTask';

export type ShareContent = {
  subject: string;
  reports: readonly { name: 'pdf' | 'buyerPdf' | 'offersPdf'; create: ReportFactory }[];
  /** The content of the CSV files. */
  plots: readonly TallyPlot[];
};

type ShareSheetProps = ShareContent & { isOpen: boolean; onClose: () => void };

export function ShareSheet({
  subject,
  reports,
  plots,
  isOpen,
  onClose,
}: ShareSheetProps): ReactElement {
  const { t } = useTranslation('report');
  const { shareReport, shareCsv } = useSharing();
  const { run, isRunning } = useShareTask();
  const [activeName, setActiveName] = useState<string>();

  const csvTables: CsvTable[] = [];
  if (plots.length > 0) csvTables.push('measurements');
  if (plots.some(({ trees }) => trees.length > 0)) csvTables.push('trees');
  const options = [
    ...reports.map(({ name, create }) => ({
      name,
      icon: 'document-text-outline' as const,
      share: () => shareReport(create),
    })),
    ...csvTables.map((name) => ({
      name,
      icon: 'grid-outline' as const,
      share: () => shareCsv(name, subject, plots),
    })),
  ];

  // This sheet closes last, because iOS cannot present the share sheet from a closing modal.
  const shareOption = ({ name, share }: (typeof options)[number]): void =>
    run(async () => {
      setActiveName(name);
      await share();
      onClose();
    });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('share.title')} subtitle={subject}>
      <View>
        {options.map((option) => (
          <ListRow
            key={option.name}
            icon={option.icon}
            title={t(`share.${option.name}`)}
            subtitle={t(`share.${option.name}Hint`)}
            isLoading={isRunning && option.name === activeName}
            isDisabled={isRunning}
            onPress={() => shareOption(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}
