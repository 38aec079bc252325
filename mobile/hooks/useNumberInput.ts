import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseDecimal, type DecimalRule } from '@/domain/parseDecimal';

import { useFormat } from './useFormat';

const MAX_INPUT_DECIMALS = 4;

export type NumberInputRule = DecimalRule & { isOptional?: boolean };

export type NumberInput = {
  rule: NumberInputRule;
  text: string;
  /** Undefined while the text is empty or invalid. */
  value: number | undefined;
  /** The translated cause, present once the field has been left or validated. */
  error: string | undefined;
  isValid: boolean;
  /** Whether the text means something other than the initial value. */
  isDirty: boolean;
  setText: (text: string) => void;
  setValue: (value: number | undefined) => void;
  /** Reveals the error, if any, and returns `isValid`. */
  validate: () => boolean;
};

/** Holds the text of a `NumberField` and parses it by `rule`. */
export function useNumberInput(rule: NumberInputRule, initialValue?: number): NumberInput {
  const { t } = useTranslation();
  const { formatDecimal } = useFormat();
  const formatValue = (value: number | undefined): string =>
    value === undefined ? '' : formatDecimal(value, MAX_INPUT_DECIMALS);
  const [text, setText] = useState(() => formatValue(initialValue));
  const [isErrorVisible, setIsErrorVisible] = useState(false);

  const { value, error } = parseDecimal(text, rule);
  const cause = error === 'empty' && rule.isOptional ? undefined : error;
  const isValid = cause === undefined;
  const formatLimit = (limit: number): string => `${formatValue(limit)} ${rule.unit ?? ''}`.trim();

  function changeText(nextText: string): void {
    setText(nextText);
    setIsErrorVisible(false);
  }

  return {
    rule,
    text,
    value,
    error:
      cause && isErrorVisible
        ? t(`numberErrors.${cause}`, {
            min: formatLimit(rule.min),
            max: formatLimit(rule.max),
            unit: rule.unit,
            text: text.trim(),
          })
        : undefined,
    isValid,
    isDirty: (value === undefined ? text.trim() : formatValue(value)) !== formatValue(initialValue),
    setText: changeText,
    setValue: (nextValue) => changeText(formatValue(nextValue)),
    validate: () => {
      setIsErrorVisible(true);
      return isValid;
    },
  };
}
