import { SIMULATED_POSITION } from '@/dev/controls';
import {
  containsPosition,
  createLocalProjection,
  getBounds,
  listVertices,
} from '@/domain/geometry';
import type { Compartment, CompartmentLookup, MultiPolygon } from '@/types/api';
import type { PropertyDetails } from '@/types/property';

import { TEST_TIME } from './builders';
import type { createDataServices } from './dataServices';

/** Returns the position `x` metres east and `y` metres north of the simulated position. */
export function buildPosition(x: number, y: number) {
  return createLocalProjection(SIMULATED_POSITION).unproject({ x, y });
}

/** The sides are in metres from the simulated position. */
export function buildRectangle({
  west = -100,
  south = -50,
  east = 100,
  north = 50,
} = {}): MultiPolygon {
  const ring = [
    buildPosition(west, south),
    buildPosition(east, south),
    buildPosition(east, north),
    buildPosition(west, north),
    buildPosition(west, south),
  ];
  return { type: 'MultiPolygon', coordinates: [[ring.map(({ lat, lon }) => [lon, lat])]] };
}

/** Builds compartment 21: 200 × 100 m of mature pine, centred on the simulated position. */
export function buildCompartment(overrides: Partial<Compartment> = {}): Compartment {
  return {
    id: '31000021',
    propertyId: '182-403-2-15',
    number: '21',
    geometry: buildRectangle(),
    labelPosition: buildPosition(0, 0),
    areaHa: 2,
    mainSpecies: 'pine',
    speciesShares: { pinePct: 70, sprucePct: 20, otherPct: 10 },
    ageYears: 84,
    volumeM3Ha: 200,
    logM3Ha: 140,
    pulpM3Ha: 56,
    basalAreaM2Ha: 20,
    trunksPerHa: 450,
    meanDiameterCm: 26,
    meanHeightM: 21,
    developmentClass: 'mature',
    hasFellingRestriction: false,
    inventoryDate: '2024-06-19',
    dataDate: '2026-01-01',
    ...overrides,
  };
}

/** Builds a property of compartment 21 and, from 50 m north, the spruce compartment 22. */
export function buildProperty(overrides: Partial<PropertyDetails> = {}): PropertyDetails {
  const { boundary = buildRectangle({ north: 150 }) } = overrides;
  const northernCompartment = buildCompartment({
    id: '31000022',
    number: '22',
    geometry: buildRectangle({ south: 50, north: 150 }),
    labelPosition: buildPosition(0, 100),
    mainSpecies: 'spruce',
    speciesShares: { pinePct: 10, sprucePct: 80, otherPct: 10 },
    volumeM3Ha: 300,
    logM3Ha: 220,
    pulpM3Ha: 74,
  });
  return {
    id: '182-403-2-15',
    boundary,
    bounds: getBounds(listVertices(boundary)),
    areaHa: 4,
    priceRegion: 'MPKH02',
    compartments: [buildCompartment(), northernCompartment],
    fetchedAt: TEST_TIME,
    isStale: false,
    ...overrides,
  };
}

const COLUMN_COUNT = 25;
const SPACING_M = 160;
const VERTEX_COUNT = 40;

/** Lays round compartments out in rows. */
export function buildGridProperty(compartmentCount: number) {
  const compartments = Array.from({ length: compartmentCount }, (_, index) => {
    const x = SPACING_M * ((index % COLUMN_COUNT) + 0.5);
    const y = SPACING_M * (Math.floor(index / COLUMN_COUNT) + 0.5);
    const ring = Array.from({ length: VERTEX_COUNT + 1 }, (_, vertex) => {
      const angle = (2 * Math.PI * (vertex % VERTEX_COUNT)) / VERTEX_COUNT;
      const { lat, lon } = buildPosition(
        x + (SPACING_M / 2) * Math.cos(angle),
        y + (SPACING_M / 2) * Math.sin(angle),
      );
      return [lon, lat];
    });
    return buildCompartment({
      id: String(index + 1),
      number: String(index + 1),
      geometry: { type: 'MultiPolygon', coordinates: [[ring]] },
      labelPosition: buildPosition(x, y),
      logM3Ha: (index * 37) % 140,
    });
  });
  const north = SPACING_M * Math.ceil(compartmentCount / COLUMN_COUNT);
  return buildProperty({
    compartments,
    boundary: buildRectangle({ west: 0, south: 0, east: SPACING_M * COLUMN_COUNT, north }),
  });
}

/** Goes online and answers `/compartments`. The returned mock sees each of those requests. */
export function serveProperty(
  { server, network }: Pick<ReturnType<typeof createDataServices>, 'server' | 'network'>,
  { compartments, fetchedAt, isStale, bounds: _bounds, ...property } = buildProperty(),
) {
  const handleLookup = jest.fn(async (query: URLSearchParams) => {
    const lookup: CompartmentLookup = { property, compartments, fetchedAt, isStale };
    if (query.get('propertyId') === property.id) return Response.json(lookup);
    if (query.has('propertyId'))
      return Response.json({ errorCode: 'property_not_found' }, { status: 404 });
    const position = { lat: Number(query.get('lat')), lon: Number(query.get('lon')) };
    const isInside = containsPosition(property.boundary, position);
    return Response.json(isInside ? lookup : { compartments: [], fetchedAt, isStale });
  });
  const handleOtherRequest = server.handleRequest;
  server.handleRequest = (request) => {
    const { pathname, searchParams } = new URL(request.url);
    return pathname === '/compartments' ? handleLookup(searchParams) : handleOtherRequest(request);
  };
  network.set(true);
  return handleLookup;
}
