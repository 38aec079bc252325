import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';

import { useMeasurements, useOffers, usePoints, useStands } from './useRecords';
import { useSharing } from './useSharing';
import { useShareTask } from './useShareTask';

/** Shares all of the user's records as a ZIP file of CSV files. */
export function useDataExport(): { exportAllData: () => void; isExporting: boolean } {
  const { t } = useTranslation('report');
  const { shareArchive } = useSharing();
  const { run, isRunning } = useShareTask();
  const points = usePoints();
  const measurements = useMeasurements();
  const stands = useStands();
  const offers = useOffers();

  function exportAllData(): void {
    if (points.length + stands.length + offers.length === 0) {
      showToast({ message: t('share.nothingToExport') });
      return;
    }
    const pointsById = new Map(points.map((point) => [point.id, point]));
    const plots = measurements.flatMap((measurement) => {
      const point = pointsById.get(measurement.pointId);
      return point ? { point, measurement } : [];
    });
    run(() => shareArchive({ points, plots, stands, offers }));
  }

  return { exportAllData, isExporting: isRunning };
}
