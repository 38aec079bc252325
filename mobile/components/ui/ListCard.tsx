import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

import type { Colors } from '@/constants/theme';
import { useStyles } from '@/hooks/useTheme';

import { Card } from './Card';

/** A card with a divider between each two of its rows. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    card: { gap: 0, paddingVertical: 2 },
    divider: { height: 1, backgroundColor: colors.divider },
  });
