import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile, STATUS_TONES, type IconName } from '@/components/ui';
import { radius } from '@/constants/theme';
import { useThumbnail } from '@/hooks/useMedia';
import type { MeasurementStatus } from '@/types/api';

const SIZE = 56;

const STATUS_ICONS: Record<MeasurementStatus, IconName> = {
  queued: 'videocam-outline',
  uploading: 'cloud-upload-outline',
  analysing: 'scan-outline',
  done: 'leaf-outline',
  failed: 'alert-circle-outline',
};

type MeasurementThumbnailProps = { measurementId: string; status: MeasurementStatus };

/** A cut from the panorama, or the status's icon while there is none. */
export function MeasurementThumbnail({
  measurementId,
  status,
}: MeasurementThumbnailProps): ReactElement {
  const { uri } = useThumbnail(measurementId);
  if (!uri) return <IconTile icon={STATUS_ICONS[status]} tone={STATUS_TONES[status]} size={SIZE} />;
  return <Image source={uri} recyclingKey={measurementId} alt="" style={styles.image} />;
}

const styles = StyleSheet.create({
  image: { width: SIZE, height: SIZE, borderRadius: radius.tile },
});
