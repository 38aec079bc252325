import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberField, Text } from '@/components/ui';
import {
  DEFAULT_PHONE_HEIGHT_CM,
  MAX_PHONE_HEIGHT_CM,
  MIN_PHONE_HEIGHT_CM,
} from '@/domain/recording/limits';
import { type NumberInput, useNumberInput } from '@/hooks/useNumberInput';
import { useSave } from '@/hooks/useSave';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

const RULE = { min: MIN_PHONE_HEIGHT_CM, max: MAX_PHONE_HEIGHT_CM, unit: 'cm' };

type PhoneHeightForm = {
  input: NumberInput;
  /** Stores the height and resolves to true, or shows why it was not stored. */
  saveHeight: () => Promise<boolean>;
};

export function usePhoneHeightForm(): PhoneHeightForm {
  const save = useSave();
  const updateSettings = useUpdateSettings();
  const input = useNumberInput(RULE, useSettings().phoneHeightCm ?? DEFAULT_PHONE_HEIGHT_CM);

  async function saveHeight(): Promise<boolean> {
    if (!input.validate() || input.value === undefined) return false;
    return save(updateSettings({ phoneHeightCm: Math.round(input.value) }));
  }

  return { input, saveHeight };
}

export function PhoneHeightFields({ input }: { input: NumberInput }): ReactElement {
  const { t } = useTranslation('record');
  return (
    <>
      <Text color="secondary">{t('phoneHeight.instruction')}</Text>
      <NumberField label={t('phoneHeight.label')} hint={t('phoneHeight.hint')} input={input} />
    </>
  );
}
