import { buildOffer, buildStand, buildStoredMeasurement } from '@/testing/builders';
import { buildPlot } from '@/testing/stands';

import { chooseSaleStandId, createMemberLookup, listStandIds } from './membership';

const COMPARTMENT_STAND_ID = 'compartment:1-2-3-4:21';
const inside = buildPlot({}, { id: 'inside', propertyId: '1-2-3-4', compartmentId: '21' }).point;
const neighbour = buildPlot(
  {},
  { id: 'neighbour', propertyId: '1-2-3-5', compartmentId: '21' },
).point;
const unassigned = buildPlot({}, { id: 'unassigned' }).point;
const group = buildStand({ id: 'group:a', pointIds: ['inside', 'deleted'] });

describe('createMemberLookup', () => {
  const listMembers = createMemberLookup({
    points: [inside, neighbour, unassigned],
    measurements: ['new', 'old'].map((id) => buildStoredMeasurement({ id, pointId: 'inside' })),
    stands: [group],
  });

  test('a compartment leaves out the part on the neighbouring property', () => {
    expect(listMembers(COMPARTMENT_STAND_ID)).toMatchObject([{ point: inside }]);
  });

  test('a group leaves out its deleted points', () => {
    expect(listMembers(group.id)).toMatchObject([{ point: inside }]);
  });

  test('a single measurement leaves out the other measurements of its point', () => {
    expect(listMembers('measurement:old')).toMatchObject([{ measurements: [{ id: 'old' }] }]);
  });
});

describe('chooseSaleStandId', () => {
  const ownOffer = buildOffer({ standId: 'measurement:m' });
  test.each([
    ['the group before the compartment', inside, [group], [], group.id],
    ['the compartment without a group', inside, [], [], COMPARTMENT_STAND_ID],
    ['the measurement without either', unassigned, [group], [], 'measurement:m'],
    ['the measurement that already has offers', inside, [group], [ownOffer], 'measurement:m'],
  ])('chooses %s', (_name, point, stands, offers, expected) => {
    expect(chooseSaleStandId('m', point, { stands, offers })).toBe(expected);
  });
});

test('listStandIds lists groups, measured compartments and stands with offers once each', () => {
  const offers = [buildOffer({ standId: 'measurement:m' }), buildOffer({ standId: group.id })];
  expect(listStandIds([inside, unassigned], [group], offers)).toEqual([
    group.id,
    COMPARTMENT_STAND_ID,
    'measurement:m',
  ]);
});
