import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScreenParams } from '@/app/navigation/routes';
import { useStartRecording } from '@/app/recording/useStartRecording';
import { LocationStatusRow } from '@/components/location/LocationStatusRow';
import { Panorama } from '@/components/panorama/Panorama';
import { DeletedPointScreen } from '@/components/point/DeletedPointScreen';
import { PointEditorSheet } from '@/components/point/PointEditorSheet';
import { Button, Card, ListCard, ListRow, Screen, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { getDistanceM } from '@/domain/geodesy';
import { isOutOfRange, NEARBY_RADIUS_M } from '@/domain/nearbyPoints';
import { useFormat } from '@/hooks/useFormat';
import { useLocation } from '@/hooks/useLocation';
import { useMeasurements, usePoint } from '@/hooks/useRecords';

import { DirectionCard } from './DirectionCard';

const PANORAMA_HEIGHT = 180;

function LatestPanorama({ pointId }: ScreenParams['FindPoint']): ReactElement | null {
  const { t } = useTranslation('point');
  const { formatDate } = useFormat();
  const latest = useMeasurements(pointId).find(({ status }) => status === 'done');
  if (!latest) return null;

  return (
    <Card style={styles.panoramaCard}>
      <Panorama measurementId={latest.id} height={PANORAMA_HEIGHT} />
      <View style={styles.panoramaCaption}>
        <Text variant="bodyStrong">
          {t('find.viewTitle', { date: formatDate(latest.recordedAt) })}
        </Text>
        <Text variant="caption" color="secondary">
          {t('find.viewHint')}
        </Text>
      </View>
    </Card>
  );
}

export function FindPointScreen({ pointId }: ScreenParams['FindPoint']): ReactElement {
  const { t } = useTranslation('point');
  const startRecording = useStartRecording();
  const point = usePoint(pointId);
  const location = useLocation();
  const [isEditing, setIsEditing] = useState(false);
  if (!point) return <DeletedPointScreen />;

  const { fix } = location;
  const isTooFar = fix && isOutOfRange(getDistanceM(fix.position, point), fix.accuracyM);

  return (
    <Screen
      title={t('find.title')}
      subtitle={point.name}
      footer={
        <>
          {isTooFar && (
            <Text variant="caption" color="secondary" align="center">
              {t('find.tooFar', { radius: NEARBY_RADIUS_M })}
            </Text>
          )}
          <Button
            icon="videocam"
            label={t('measureAgain')}
            isDisabled={isTooFar}
            onPress={() => startRecording({ pointId, fix })}
          />
        </>
      }
    >
      {fix ? (
        <DirectionCard fix={fix} destination={point} />
      ) : (
        <ListCard>
          <LocationStatusRow location={location} />
        </ListCard>
      )}
      <ListCard>
        <ListRow
          icon="flag-outline"
          title={point.markerNote || t('marker.add')}
          subtitle={point.markerNote ? t('marker.label') : t('marker.hint')}
          onPress={() => setIsEditing(true)}
        />
      </ListCard>
      <LatestPanorama pointId={pointId} />
      {isEditing && <PointEditorSheet point={point} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panoramaCard: { gap: 0, overflow: 'hidden', padding: 0 },
  panoramaCaption: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
