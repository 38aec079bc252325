import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { showExplanation } from './feedback/feedbackStore';
import { Touchable } from './Touchable';

type ExplainableProps = PropsWithChildren<{
  /** The figure's name, which heads the explanation. */
  title: string;
  /** The value and unit, which follow `title` in the accessible name. */
  details?: (string | undefined)[];
  explanation: string | undefined;
  style?: StyleProp<ViewStyle>;
}>;

/** Opens `explanation` on a tap. Without one, the children are plain content. */
export function Explainable({
  title,
  details = [],
  explanation,
  style,
  children,
}: ExplainableProps): ReactElement {
  const { t } = useTranslation();
  if (explanation === undefined) return <View style={style}>{children}</View>;
  return (
    <Touchable
      label={[title, ...details].filter(Boolean).join(' ')}
      accessibilityHint={t('explainHint')}
      onPress={() => showExplanation({ title, message: explanation })}
      style={style}
    >
      {children}
    </Touchable>
  );
}
