import { getBounds, listVertices } from '@/domain/geometry';
import type { Position } from '@/types/api';
import type { PropertyDetails } from '@/types/property';

import type { Api } from './api';
import { ignoreNotFound } from './errors';

export type PropertyQuery = { propertyId: string } | Position;

/** Resolves to undefined when no property has the ID or lies at the position. */
export async function fetchProperty(
  api: Api,
  query: PropertyQuery,
): Promise<PropertyDetails | undefined> {
  const lookup = await api
    .request((client) => client.GET('/compartments', { params: { query } }))
    .catch(ignoreNotFound);
  if (!lookup?.property) return undefined;
  const { property, compartments, fetchedAt, isStale } = lookup;
  const bounds = getBounds(listVertices(property.boundary));
  return { ...property, bounds, compartments, fetchedAt, isStale };
}
