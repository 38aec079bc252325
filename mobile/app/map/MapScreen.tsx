import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { pushScreen, useBackInterceptor } from '@/app/navigation';
import type { TabParams } from '@/app/navigation/routes';
import { ForestMap } from '@/components/map/ForestMap';
import { usePropertySearch } from '@/components/map/usePropertySearch';
import { ScreenStatusBar } from '@/components/ui';
import { radius } from '@/constants/theme';
import { usePoints } from '@/hooks/useRecords';
import { useSettings } from '@/hooks/useSettings';
import type { Compartment } from '@/types/api';

import { CompartmentPanel } from './CompartmentPanel';
import { PropertyPanel } from './PropertyPanel';
import { useMapSelection } from './useMapSelection';

export function MapScreen(params: NonNullable<TabParams['Map']>): ReactElement {
  const { top } = useSafeAreaInsets();
  const { mapLayer } = useSettings();
  const selection = useMapSelection(params);
  const { property, compartment } = selection;
  const search = usePropertySearch(selection.propertyId ?? '', selection.selectProperty);
  const hasPanel = property !== undefined && !search.isActive;

  const pins = usePoints().map((point) => ({
    id: point.id,
    position: point,
    name: point.name,
    isHighlighted: point.id === params.pointId,
    onPress: () => pushScreen('PointDetail', { pointId: point.id }),
  }));

  function openCompartment(pressed: Compartment): void {
    search.deactivate();
    selection.selectCompartment(pressed);
  }

  function closeTopLayer(): void {
    if (search.isActive) search.deactivate();
    else selection.selectCompartment(undefined);
  }

  function closeProperty(): void {
    search.setText('');
    selection.selectProperty(undefined);
  }

  useBackInterceptor(search.isActive || compartment ? closeTopLayer : undefined);

  return (
    <View style={styles.screen}>
      <ScreenStatusBar style={mapLayer === 'satellite' ? 'light' : 'dark'} />
      <ForestMap
        property={property}
        selectedCompartmentId={compartment?.id}
        focus={selection.focus}
        pins={pins}
        search={search}
        insets={{ top, bottom: hasPanel ? radius.sheet : 0 }}
        onCompartmentPress={openCompartment}
        onBackgroundPress={closeTopLayer}
      />
      {hasPanel && (
        <View style={styles.panel}>
          {compartment ? (
            <CompartmentPanel compartment={compartment} onClose={closeTopLayer} />
          ) : (
            <PropertyPanel
              property={property}
              onCompartmentPress={openCompartment}
              onClose={closeProperty}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  // The map continues behind the rounded corners.
  panel: { maxHeight: '62%', marginTop: -radius.sheet },
});
