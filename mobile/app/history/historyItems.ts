import type { StoredMeasurement } from '@/types/records';

export type HistoryItem = {
  key: string;
  /** A heading stands before the first measurement of today and of each month. */
  type: 'heading' | 'measurement';
  measurement: StoredMeasurement;
  isToday: boolean;
};

/** Inserts section headings into `measurements`, which must be sorted newest first. */
export function buildHistoryItems(
  measurements: readonly StoredMeasurement[],
  now: Date,
): HistoryItem[] {
  const getMonthIndex = (date: Date): number => date.getFullYear() * 12 + date.getMonth();
  const items: HistoryItem[] = [];
  let previousSection: number | 'today' | undefined;

  for (const measurement of measurements) {
    const date = new Date(measurement.recordedAt);
    const isToday = getMonthIndex(date) === getMonthIndex(now) && date.getDate() === now.getDate();
    const section = isToday ? 'today' : getMonthIndex(date);
    if (section !== previousSection)
      items.push({ key: `heading:${measurement.id}`, type: 'heading', measurement, isToday });
    items.push({ key: measurement.id, type: 'measurement', measurement, isToday });
    previousSection = section;
  }
  return items;
}
