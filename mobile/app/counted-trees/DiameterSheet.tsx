import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, NumberField, Sheet } from '@/components/ui';
import { DIAMETER_RULE } from '@/domain/treeEdits';
import { useNumberInput } from '@/hooks/useNumberInput';

type DiameterSheetProps = { dbhCm: number; onChange: (dbhCm: number) => void; onClose: () => void };

/** Any way of closing the sheet keeps a valid diameter, which Undo can take back. */
export function DiameterSheet({ dbhCm, onChange, onClose }: DiameterSheetProps): ReactElement {
  const { t } = useTranslation(['trees', 'common']);
  const input = useNumberInput(DIAMETER_RULE, Number(dbhCm.toFixed(1)));

  function closeSheet(): void {
    if (input.isDirty && input.value !== undefined) onChange(input.value);
    onClose();
  }

  function submitDiameter(): void {
    if (input.validate()) closeSheet();
  }

  return (
    <Sheet
      isOpen
      title={t('diameter.title')}
      onClose={closeSheet}
      footer={<Button label={t('common:actions.done')} onPress={submitDiameter} />}
    >
      <NumberField
        label={t('diameter.label')}
        hint={t('diameter.hint')}
        input={input}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitDiameter}
      />
    </Sheet>
  );
}
