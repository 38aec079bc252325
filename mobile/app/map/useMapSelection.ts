import { useMemo, useState } from 'react';

import type { TabParams } from '@/app/navigation/routes';
import { useDefaultArea, type MapArea } from '@/components/map/useDefaultArea';
import { findCompartmentById } from '@/domain/compartments';
import { getBoundsAround, listVertices } from '@/domain/geometry';
import { getSurroundings } from '@/domain/mapCamera';
import { useProperty } from '@/hooks/useProperty';
import { usePoint } from '@/hooks/useRecords';
import type { Compartment } from '@/types/api';
import type { PropertyDetails } from '@/types/property';

/** Shows enough of the neighbouring compartments to tap them. */
const COMPARTMENT_MARGIN_M = 40;

type Selection = MapArea & {
  compartmentId?: string;
  /** Fits the property once it has loaded, in place of `focus`. */
  isPropertyFitted?: boolean;
};

type MapSelection = MapArea & {
  property?: PropertyDetails;
  compartment?: Compartment;
  selectProperty: (property: PropertyDetails | undefined) => void;
  selectCompartment: (compartment: Compartment | undefined) => void;
};

/** Holds what the Map tab shows. Clearing a selection leaves the camera where it is. */
export function useMapSelection(params: NonNullable<TabParams['Map']>): MapSelection {
  const point = usePoint(params.pointId);
  const defaultArea = useDefaultArea();
  const [selection, setSelection] = useState((): Selection => {
    const { propertyId, compartmentId } = params;
    if (propertyId) return { propertyId, compartmentId, isPropertyFitted: true };
    return point ? { propertyId: point.propertyId, focus: getSurroundings([point]) } : defaultArea;
  });
  const { propertyId } = selection;
  const { property } = useProperty(propertyId);
  const compartment = findCompartmentById(property, selection.compartmentId);

  const focus = useMemo(() => {
    if (compartment)
      return getBoundsAround(listVertices(compartment.geometry), COMPARTMENT_MARGIN_M);
    // The copy makes a repeated search move the camera back.
    return selection.isPropertyFitted && property ? { ...property.bounds } : selection.focus;
  }, [selection, property, compartment]);

  return {
    propertyId,
    property,
    compartment,
    focus,
    selectProperty: (selected) =>
      setSelection({ propertyId: selected?.id, isPropertyFitted: true }),
    selectCompartment: (selected) => setSelection({ propertyId, compartmentId: selected?.id }),
  };
}
