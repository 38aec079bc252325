import type { ReactElement } from 'react';

import { listTallyTrees } from '@/domain/stand/plots';
import { useAnalysis } from '@/hooks/useAnalysis';
import { usePrices } from '@/hooks/usePrices';
import { useProperty } from '@/hooks/useProperty';
import { useMeasurement, usePoint } from '@/hooks/useRecords';
import { createResultReport } from '@/reports/pdf/resultReport';

import { ShareIconButton } from './ShareButtons';

/** Shares one measurement. It renders nothing for a measurement without a result. */
export function ResultShareButton({
  measurementId,
}: {
  measurementId: string;
}): ReactElement | null {
  const measurement = useMeasurement(measurementId);
  const point = usePoint(measurement?.pointId);
  const { analysis, isLoading } = useAnalysis(measurementId);
  const { property } = useProperty(point?.propertyId);
  const priceSet = usePrices(point?.priceRegion);
  if (!point || !measurement?.summary || isLoading) return null;

  const plot = { point, measurement, trees: listTallyTrees(analysis) };
  const input = {
    plot,
    summary: measurement.summary,
    priceSet,
    properties: property ? [property] : [],
    compartments: property?.compartments.filter(({ id }) => id === point.compartmentId) ?? [],
  };
  return (
    <ShareIconButton
      subject={point.name}
      reports={[{ name: 'pdf', create: (context) => createResultReport(input, context) }]}
      plots={[plot]}
    />
  );
}
