import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { StoredMeasurement, StoredPoint } from '@/types/records';

import type { Collection } from './collection';

/** The points and measurements that the user sees. */
export type History = {
  /** Oldest first. */
  points: StoredPoint[];
  pointsById: ReadonlyMap<string, StoredPoint>;
  /** Newest first. */
  measurements: StoredMeasurement[];
};

/**
 * Gives a measurement a point when the point's record is corrupt, has not been synced yet, or is
 * the `tombstone` from a phone that did not know of the measurement.
 */
function createFallbackPoint(
  { pointId, lat, lon, recordedAt }: StoredMeasurement,
  tombstone: StoredPoint | undefined,
): StoredPoint {
  return {
    id: pointId,
    name: `${lat.toFixed(5)}, ${lon.toFixed(5)}`,
    lat,
    lon,
    createdAt: recordedAt,
    updatedAt: tombstone?.updatedAt ?? recordedAt,
    deleted: false,
    isDirty: false,
  };
}

function sortByKey<Item>(items: Item[], getKey: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => first.key - second.key)
    .map(({ item }) => item);
}

function buildHistory(
  points: Collection<StoredPoint>,
  measurements: Collection<StoredMeasurement>,
): History {
  const visibleMeasurements = sortByKey(
    measurements.list().filter((measurement) => !measurement.deleted),
    (measurement) => -Date.parse(measurement.recordedAt),
  );
  const visiblePoints = points.list().filter((point) => !point.deleted);
  const pointsById = new Map(visiblePoints.map((point) => [point.id, point]));
  for (const measurement of visibleMeasurements) {
    const { pointId } = measurement;
    if (pointsById.has(pointId)) continue;
    pointsById.set(pointId, createFallbackPoint(measurement, points.get(pointId)));
  }
  return {
    points: sortByKey([...pointsById.values()], (point) => Date.parse(point.createdAt)),
    pointsById,
    measurements: visibleMeasurements,
  };
}

/** Creates a store that follows both collections. An array changes only when its items do. */
export function createHistoryStore(
  points: Collection<StoredPoint>,
  measurements: Collection<StoredMeasurement>,
): StoreApi<History> {
  const store = createStore(() => buildHistory(points, measurements));
  const reuseIfEqual = <Items>(previous: Items, next: Items): Items =>
    shallow(previous, next) ? previous : next;

  function updateHistory(): void {
    const next = buildHistory(points, measurements);
    store.setState((previous) => ({
      points: reuseIfEqual(previous.points, next.points),
      pointsById: next.pointsById,
      measurements: reuseIfEqual(previous.measurements, next.measurements),
    }));
  }

  points.store.subscribe(updateHistory);
  measurements.store.subscribe(updateHistory);
  return store;
}
