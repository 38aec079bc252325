import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { pushScreen } from '@/app/navigation';
import { ListCard, ListRow } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { usePoint } from '@/hooks/useRecords';
import { useStandDetails } from '@/hooks/useStandDetails';
import { joinFacts } from '@/locales/descriptions/quantities';
import { getStandTitle } from '@/locales/descriptions/stand';
import type { StoredMeasurement, StoredStand, SyncedRecord } from '@/types/records';

import { useRejectedRecords, type Rejected } from './useRejectedRecords';

const KIND_ICONS = {
  point: 'location-outline',
  measurement: 'leaf-outline',
  stand: 'layers-outline',
  offer: 'document-text-outline',
} as const;

type RecordRowProps = Rejected<SyncedRecord> & {
  kind: keyof typeof KIND_ICONS;
  name: string;
  onPress: () => void;
};

function RecordRow({ record, errorCode, kind, name, onPress }: RecordRowProps): ReactElement {
  const { t } = useTranslation(['account', 'errors']);
  const appearance = { icon: KIND_ICONS[kind], tone: 'warning' } as const;
  if (record.deleted) {
    return (
      <ListRow
        {...appearance}
        title={t('sync.rejectedDeletion')}
        subtitle={t('errors:invalid_request.message')}
      />
    );
  }
  const cause = errorCode === 'request_too_large' ? 'tooLarge' : kind;
  return (
    <ListRow
      {...appearance}
      title={name}
      subtitle={t(`sync.rejectionCauses.${cause}`)}
      onPress={onPress}
    />
  );
}

function RejectedMeasurementRow(rejected: Rejected<StoredMeasurement>): ReactElement {
  const { formatDate } = useFormat();
  const { id, pointId, recordedAt } = rejected.record;
  const point = usePoint(pointId);
  return (
    <RecordRow
      {...rejected}
      kind="measurement"
      name={joinFacts(point?.name, formatDate(recordedAt))}
      onPress={() => pushScreen('Result', { measurementId: id })}
    />
  );
}

function RejectedStandRow(rejected: Rejected<StoredStand>): ReactElement {
  const { stand } = useStandDetails(rejected.record.id);
  return (
    <RecordRow
      {...rejected}
      kind="stand"
      name={getStandTitle(stand)}
      onPress={() => pushScreen('StandEstimate', { standId: stand.id })}
    />
  );
}

/** The records that sync leaves out, each with its cause and a link to its screen. */
export function RejectedRecordList(): ReactElement | null {
  const { points, measurements, stands, offers, count } = useRejectedRecords();
  if (count === 0) return null;
  return (
    <ListCard>
      {points.map(({ record, errorCode }) => (
        <RecordRow
          key={record.id}
          record={record}
          errorCode={errorCode}
          kind="point"
          name={record.name}
          onPress={() => pushScreen('PointDetail', { pointId: record.id })}
        />
      ))}
      {measurements.map((rejected) => (
        <RejectedMeasurementRow key={rejected.record.id} {...rejected} />
      ))}
      {stands.map((rejected) => (
        <RejectedStandRow key={rejected.record.id} {...rejected} />
      ))}
      {offers.map(({ record, errorCode }) => (
        <RecordRow
          key={record.id}
          record={record}
          errorCode={errorCode}
          kind="offer"
          name={record.buyerName}
          onPress={() => pushScreen('OfferEditor', { standId: record.standId, offerId: record.id })}
        />
      ))}
    </ListCard>
  );
}
