import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTabScreen } from '@/app/navigation';
import { shadows, spacing, type Colors } from '@/constants/theme';
import { useColors, useStyles } from '@/hooks/useTheme';

import { FormScrollView } from './FormScrollView';
import { ScreenHeader } from './ScreenHeader';
import { StatusBarBackdrop } from './StatusBarBackdrop';

type ScreenProps = PropsWithChildren<{
  /** Adds a fixed header with a Back button. */
  title?: string;
  subtitle?: string;
  headerAction?: ReactNode;
  /** A `Hero` in place of `title`. It scrolls with the content. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** When false, the children fill the body without padding. */
  isScrollable?: boolean;
}>;

export function Screen({
  title,
  subtitle,
  headerAction,
  header,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles(createStyles);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isTab = useIsTabScreen();
  const bottomInset = isTab ? 0 : insets.bottom;
  const hasHero = Boolean(header);
  const hasFooter = Boolean(footer);

  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the footer's padding includes.
      keyboardVerticalOffset={hasFooter ? -bottomInset : 0}
      style={styles.screen}
    >
      {title === undefined ? (
        !hasHero && <View style={{ height: insets.top }} />
      ) : (
        <ScreenHeader title={title} subtitle={subtitle} action={headerAction} />
      )}
      {isScrollable ? (
        <FormScrollView
          // A bounce would open a gap between the status bar and the hero.
          bounces={!hasHero}
          style={styles.body}
          contentContainerStyle={styles.scrollContent}
        >
          {header}
          <View
            style={[
              styles.content,
              title === undefined && styles.untitledContent,
              { paddingBottom: spacing.gutter + (hasFooter ? 0 : bottomInset) },
            ]}
          >
            {children}
          </View>
        </FormScrollView>
      ) : (
        <View style={styles.body}>
          {header}
          {children}
        </View>
      )}
      {hasHero && <StatusBarBackdrop color={colors.brand} />}
      {hasFooter && (
        <View
          style={[
            styles.footer,
            !isTab && styles.raisedFooter,
            { paddingBottom: spacing.md + bottomInset },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    body: { flex: 1 },
    scrollContent: { flexGrow: 1 },
    content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
    untitledContent: { paddingTop: spacing.md },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
    raisedFooter: { backgroundColor: colors.card, ...shadows.bottomBar },
  });
