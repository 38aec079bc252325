import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AREA_RULE } from '@/constants/inputRules';
import { useNumberInput, type NumberInput } from '@/hooks/useNumberInput';
import type { MeasurementPoint, Stand } from '@/types/api';

const MAX_POINT_COUNT = 500;

export type GroupForm = {
  name: string;
  setName: (name: string) => void;
  area: NumberInput;
  /** The selected points that still exist. */
  pointIds: string[];
  togglePoint: (pointId: string) => void;
  nameError: string | undefined;
  pointsError: string | undefined;
  isDirty: boolean;
  /** Reveals the errors and returns whether there are none. */
  validate: () => boolean;
};

export function useGroupForm(
  group: Stand | undefined,
  points: readonly MeasurementPoint[],
): GroupForm {
  const { t } = useTranslation('stand');
  const [name, setName] = useState(group?.name ?? '');
  const [selectedIds, setSelectedIds] = useState(group?.pointIds ?? []);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const area = useNumberInput({ ...AREA_RULE, isOptional: false }, group?.areaHa);

  const listExisting = (ids: readonly string[] = []): string[] =>
    points.map(({ id }) => id).filter((id) => ids.includes(id));
  const pointIds = listExisting(selectedIds);
  const nameError = name.trim() === '' ? t('editor.nameMissing') : undefined;

  function getPointsError(): string | undefined {
    if (pointIds.length === 0) return t('editor.pointsMissing');
    if (pointIds.length > MAX_POINT_COUNT)
      return t('editor.tooManyPoints', { max: MAX_POINT_COUNT });
    return undefined;
  }

  return {
    name,
    setName,
    area,
    pointIds,
    togglePoint: (pointId) =>
      setSelectedIds((ids) =>
        ids.includes(pointId) ? ids.filter((id) => id !== pointId) : [...ids, pointId],
      ),
    nameError: isSubmitted ? nameError : undefined,
    pointsError: isSubmitted ? getPointsError() : undefined,
    isDirty:
      name.trim() !== (group?.name ?? '') ||
      area.isDirty ||
      pointIds.join() !== listExisting(group?.pointIds).join(),
    validate: () => {
      setIsSubmitted(true);
      return area.validate() && !nameError && !getPointsError();
    },
  };
}
