import type { Bounds } from '@/domain/geometry';

import type { CompartmentLookup, Property } from './api';

/** A property with its compartments, in order of number. */
export type PropertyDetails = Property &
  Pick<CompartmentLookup, 'compartments' | 'fetchedAt' | 'isStale'> & { bounds: Bounds };

/** What is known about a stored property without reading its file. */
export type PropertyIndexEntry = Pick<PropertyDetails, 'id' | 'areaHa' | 'bounds'> & {
  compartmentCount: number;
  storedAt: string;
  /** Absent unless the property is among the recent searches. */
  searchedAt?: string;
};
