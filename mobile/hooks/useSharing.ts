import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { attachTrees, listAnalysisIds, type TallyPlot } from '@/domain/stand/plots';
import { createArchive, type ArchiveContent } from '@/reports/csv/archive';
import { createMeasurementsCsv, createTreesCsv } from '@/reports/csv/measurementTables';
import { createBaseName } from '@/reports/fileName';
import { renderReport } from '@/reports/pdf/renderReport';
import type { Report, ReportContext } from '@/reports/pdf/types';

import { useActions } from './useActions';
import { usePriceLookup } from './usePrices';
import { useServices } from './useServices';

export type ReportFactory = (context: ReportContext) => Promise<Report>;
export type CsvTable = 'measurements' | 'trees';

/** Each function resolves when the share sheet closes, and rejects when the file cannot be made. */
type Sharing = {
  shareReport: (createReport: ReportFactory) => Promise<void>;
  shareCsv: (table: CsvTable, subject: string, plots: readonly TallyPlot[]) => Promise<void>;
  shareArchive: (records: Omit<ArchiveContent, 'tallyPlots' | 'getPrices'>) => Promise<void>;
};

export function useSharing(): Sharing {
  const { t } = useTranslation('report');
  const { clock, documents } = useServices();
  const { readAnalyses, readPanoramaDataUri } = useActions();
  const getPrices = usePriceLookup();

  return {
    async shareReport(createReport) {
      const now = clock.now();
      const report = await createReport({ now, readPanoramaDataUri });
      await documents.sharePdf(
        createBaseName([report.kind, report.subject], now),
        renderReport(report, now),
      );
    },

    async shareCsv(table, subject, plots) {
      const content =
        table === 'trees' ? createTreesCsv(plots) : createMeasurementsCsv(plots, getPrices);
      await documents.shareFile(
        createBaseName([t(`files.${table}`), subject], clock.now()),
        'csv',
        content,
      );
    },

    async shareArchive(records) {
      const analyses = await readAnalyses(listAnalysisIds(records.plots));
      const { plots: tallyPlots, exclusions } = attachTrees(
        { plots: [...records.plots], exclusions: [] },
        analyses,
      );
      const content = createArchive({ ...records, tallyPlots, getPrices });
      await documents.shareFile(createBaseName([t('files.all')], clock.now()), 'zip', content);
      if (exclusions.length > 0) {
        showToast({
          tone: 'warning',
          message: t('share.unreadable', { count: exclusions.length }),
        });
      }
    },
  };
}
