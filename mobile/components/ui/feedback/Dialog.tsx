import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { radius, shadows, spacing, type Colors } from '@/constants/theme';
import { useIsStackedLayout } from '@/hooks/useFontScale';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useStyles } from '@/hooks/useTheme';

import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { SlideIn } from '../SlideIn';
import { Text } from '../Text';
import { closeDialog, dismissDialog, type DialogRequest } from './feedbackStore';

const MAX_CENTERED_MESSAGE_LENGTH = 160;

export function Dialog({ request }: { request: DialogRequest }): ReactElement {
  const { title, message, confirmLabel, cancelLabel, isDestructive, icon } = request;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isCompact = useIsStackedLayout();
  useHardwareBack(dismissDialog);

  return (
    <View style={[styles.scrim, isCompact && styles.compactScrim]}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={dismissDialog}
        style={StyleSheet.absoluteFill}
      />
      <SlideIn
        offsetY={spacing.xl}
        role="alertdialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={dismissDialog}
        style={styles.dialog}
      >
        <ScrollView
          alwaysBounceVertical={false}
          persistentScrollbar
          contentContainerStyle={styles.content}
        >
          {!isCompact && (
            <IconTile
              icon={icon ?? (isDestructive ? 'trash-outline' : 'help')}
              tone={isDestructive ? 'danger' : 'success'}
              size={56}
              isRound
            />
          )}
          <Text
            variant={isCompact ? 'section' : 'heading'}
            align="center"
            isHeader
            style={styles.text}
          >
            {title}
          </Text>
          {message !== undefined && (
            <Text
              variant="bodyLarge"
              color="secondary"
              align={message.length > MAX_CENTERED_MESSAGE_LENGTH ? 'left' : 'center'}
              style={styles.text}
            >
              {message}
            </Text>
          )}
        </ScrollView>
        {confirmLabel === undefined ? (
          <Button label={t('actions.ok')} onPress={dismissDialog} />
        ) : (
          <View style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => closeDialog(true)}
            />
            <Button
              label={cancelLabel ?? t('actions.cancel')}
              variant="text"
              onPress={dismissDialog}
            />
          </View>
        )}
      </SlideIn>
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    scrim: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xl,
      backgroundColor: colors.scrim,
    },
    compactScrim: { paddingHorizontal: spacing.md },
    dialog: {
      width: '100%',
      maxWidth: 380,
      maxHeight: '90%',
      gap: spacing.xl,
      padding: spacing.xl,
      borderRadius: radius.sheet,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.darkSurface,
      ...shadows.floating,
    },
    content: { alignItems: 'center', gap: spacing.md },
    text: { alignSelf: 'stretch' },
    buttons: { gap: spacing.xs, marginBottom: -spacing.md },
  });
