import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmDiscard } from '@/app/navigation';
import { Button, Sheet, TextField } from '@/components/ui';
import { MAX_MARKER_NOTE_LENGTH, MAX_NAME_LENGTH } from '@/constants/inputRules';
import { useActions } from '@/hooks/useActions';
import { useSave } from '@/hooks/useSave';
import type { StoredPoint } from '@/types/records';

type PointEditorSheetProps = { point: StoredPoint; onClose: () => void };

/** Edits a point's name and marker note. Mount it only while it is open. */
export function PointEditorSheet({ point, onClose }: PointEditorSheetProps): ReactElement {
  const { t } = useTranslation(['point', 'common']);
  const { updatePoint } = useActions();
  const save = useSave();
  const [name, setName] = useState(point.name);
  const [markerNote, setMarkerNote] = useState(point.markerNote ?? '');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const changes = { name: name.trim(), markerNote: markerNote.trim() };

  async function handleSave(): Promise<void> {
    setHasSubmitted(true);
    if (changes.name !== '' && (await save(updatePoint(point.id, changes)))) onClose();
  }

  async function handleClose(): Promise<void> {
    const isUnchanged =
      changes.name === point.name && changes.markerNote === (point.markerNote ?? '');
    if (isUnchanged || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isOpen
      title={t('editor.title')}
      onClose={handleClose}
      footer={<Button label={t('common:actions.save')} onPress={handleSave} />}
    >
      <TextField
        label={t('editor.name')}
        value={name}
        onChangeText={setName}
        maxLength={MAX_NAME_LENGTH}
        error={hasSubmitted && changes.name === '' ? t('editor.emptyName') : undefined}
      />
      <TextField
        label={t('marker.label')}
        hint={t('marker.hint')}
        value={markerNote}
        onChangeText={setMarkerNote}
        maxLength={MAX_MARKER_NOTE_LENGTH}
      />
    </Sheet>
  );
}
