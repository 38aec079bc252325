import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button, ButtonRow } from '@/components/ui';
import { spacing } from '@/constants/theme';

import type { RecordingStore } from '../recordingSession';
import { selectHasEnoughCoverage } from './selectors';

type RecordActionsProps = {
  store: RecordingStore;
  isHandsFree: boolean;
  onToggleHandsFree: () => void;
  onSave: () => void;
};

export function RecordActions({
  store,
  isHandsFree,
  onToggleHandsFree,
  onSave,
}: RecordActionsProps): ReactElement {
  const { t } = useTranslation(['record', 'common']);
  const phase = useStore(store, (state) => state.phase);
  const canSave = useStore(store, selectHasEnoughCoverage);
  const hasToggle = phase === 'recording' ? isHandsFree : phase !== 'ended';
  const startLabel = phase === 'paused' ? t('handsFree.resume') : t('handsFree.start');

  return (
    <View style={styles.actions}>
      <ButtonRow>
        {hasToggle && (
          <View testID="hands-free">
            <Button
              variant="secondary"
              icon={isHandsFree ? 'pause' : 'play'}
              label={isHandsFree ? t('handsFree.pause') : startLabel}
              onPress={onToggleHandsFree}
            />
          </View>
        )}
        {phase === 'paused' && (
          <Button label={t('common:actions.save')} isDisabled={!canSave} onPress={onSave} />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row keeps its height while it is empty, so that the straps do not move.
  actions: { minHeight: 54, paddingHorizontal: spacing.gutter },
});
