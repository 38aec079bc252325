import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmDiscard } from '@/app/navigation';
import { Button, Sheet } from '@/components/ui';
import type { NumberInput } from '@/hooks/useNumberInput';
import { useSave } from '@/hooks/useSave';

type SettingSheetProps = PropsWithChildren<{
  title: string;
  inputs: readonly NumberInput[];
  /** Called when every input is valid. */
  onSave: () => Promise<void>;
  onClose: () => void;
}>;

/** A sheet of number fields with a Save button. Closing it asks before typed text is lost. */
export function SettingSheet({
  title,
  inputs,
  onSave,
  onClose,
  children,
}: SettingSheetProps): ReactElement {
  const { t } = useTranslation();
  const save = useSave();

  async function submitInputs(): Promise<void> {
    const invalidInputs = inputs.filter((input) => !input.validate());
    if (invalidInputs.length === 0 && (await save(onSave()))) onClose();
  }

  async function requestClose(): Promise<void> {
    if (!inputs.some((input) => input.isDirty) || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={() => void requestClose()}
      footer={<Button label={t('actions.save')} onPress={() => void submitInputs()} />}
    >
      {children}
    </Sheet>
  );
}
