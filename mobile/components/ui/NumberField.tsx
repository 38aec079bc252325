import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NumberInput } from '@/hooks/useNumberInput';

import { TextField, type TextFieldProps } from './TextField';

type NumberFieldProps = Omit<TextFieldProps, 'value' | 'onChangeText'> & { input: NumberInput };

/** A field for `useNumberInput`. Leaving it with invalid text shows the cause. */
export function NumberField({
  input,
  onBlur,
  error,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      value={input.text}
      onChangeText={input.setText}
      onBlur={(event) => {
        if (input.text !== '') input.validate();
        onBlur?.(event);
      }}
      error={input.error ?? error}
      unit={input.rule.unit}
      inputMode={input.rule.isInteger ? 'numeric' : 'decimal'}
      returnKeyType="done"
      inputAccessoryViewButtonLabel={t('actions.done')}
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
