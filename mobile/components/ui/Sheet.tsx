import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsScreenOnTop } from '@/app/navigation';
import { radius, shadows, spacing, type Colors } from '@/constants/theme';
import { ColorsContext, useStyles } from '@/hooks/useTheme';

import { FeedbackHost } from './feedback/FeedbackHost';
import { dismissDialog } from './feedback/feedbackStore';
import { IconButton } from './IconButton';
import { FormScrollView } from './screen/FormScrollView';
import { SlideIn } from './SlideIn';
import { Text } from './Text';

type SheetPanelProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
}>;

/** A sheet's surface without a scrim. The parent positions it and limits its height. */
export function SheetPanel({
  title,
  subtitle,
  onClose,
  footer,
  style,
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <SlideIn offsetY={160} onAccessibilityEscape={onClose} style={[styles.panel, style]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="heading" isHeader>
            {title}
          </Text>
          {subtitle !== undefined && <Text color="secondary">{subtitle}</Text>}
        </View>
        <IconButton icon="close" variant="plain" label={t('actions.close')} onPress={onClose} />
      </View>
      <FormScrollView
        style={styles.body}
        contentContainerStyle={styles.content}
        alwaysBounceVertical={false}
      >
        {children}
      </FormScrollView>
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </SlideIn>
  );
}

/**
 * A modal bottom sheet, hidden while its screen is covered. iOS presents one native modal at a
 * time, so a flow with several steps changes the children of a single sheet.
 */
export function Sheet({
  isOpen,
  ...panelProps
}: Omit<SheetPanelProps, 'style'> & { isOpen: boolean }): ReactElement | null {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isOnTop = useIsScreenOnTop();
  const { onClose } = panelProps;
  if (!isOpen || !isOnTop) return null;

  function closeTopLayer(): void {
    if (!dismissDialog()) onClose();
  }

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={closeTopLayer}>
      <ColorsContext value={undefined}>
        <FeedbackHost isInModal>
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={styles.scrim}
          >
            <Pressable
              aria-hidden
              accessible={false}
              tabIndex={-1}
              onPress={() => onClose()}
              style={[styles.dismissArea, { minHeight: insets.top + spacing.xl }]}
            />
            <SheetPanel {...panelProps} style={{ paddingBottom: insets.bottom + spacing.md }} />
          </KeyboardAvoidingView>
        </FeedbackHost>
      </ColorsContext>
    </Modal>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    dismissArea: { flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0 },
    panel: {
      flexShrink: 1,
      paddingBottom: spacing.md,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.card,
      ...shadows.bottomBar,
    },
    header: { flexDirection: 'row', padding: spacing.sm, paddingStart: spacing.gutter },
    titles: { flex: 1, paddingTop: 10 },
    body: { flexGrow: 0 },
    content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  });
