import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet } from 'react-native';

import { popScreen, replaceScreen, useUnsavedGuard, type ScreenParams } from '@/app/navigation';
import { Button, EmptyState, IconButton, requestConfirmation, Screen } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { getGroupStandId } from '@/domain/stand/standId';
import { useActions } from '@/hooks/useActions';
import { usePoints, useStand } from '@/hooks/useRecords';
import { useSaveAndClose } from '@/hooks/useSaveAndClose';
import { useServices } from '@/hooks/useServices';

import { GroupFields } from './GroupFields';
import { PointCheckbox } from './PointCheckbox';
import { useGroupForm } from './useGroupForm';

/** An existing group's editor always opens from one of that group's screens. */
function closeDeletedGroup(): void {
  popScreen();
  popScreen();
}

export function StandEditorScreen({ standId }: ScreenParams['StandEditor']): ReactElement {
  const { t } = useTranslation(['stand', 'common']);
  const { createId } = useServices();
  const { saveStand, deleteStand } = useActions();
  const { isSaving, saveAndClose } = useSaveAndClose();
  const group = useStand(standId);
  const points = usePoints();
  const form = useGroupForm(group, points);
  const listRef = useRef<FlatList>(null);
  useUnsavedGuard(form.isDirty);

  function submitGroup(): void {
    if (!form.validate()) {
      // The keyboard would cover the errors of the area and the points.
      Keyboard.dismiss();
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
      return;
    }
    const id = standId ?? getGroupStandId(createId());
    saveAndClose(
      saveStand({
        logShares: [],
        ...group,
        id,
        name: form.name.trim(),
        areaHa: form.area.value,
        pointIds: form.pointIds,
      }),
      () => (standId ? popScreen() : replaceScreen('StandEstimate', { standId: id })),
    );
  }

  async function confirmDeletion(id: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('editor.deleteTitle'),
      message: t('editor.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) saveAndClose(deleteStand(id), closeDeletedGroup);
  }

  return (
    <Screen
      title={t(standId ? 'editor.editTitle' : 'editor.newTitle')}
      headerAction={
        group && (
          <IconButton
            icon="trash-outline"
            label={t('editor.delete')}
            onPress={() => void confirmDeletion(group.id)}
          />
        )
      }
      isScrollable={false}
      footer={
        <Button label={t('common:actions.save')} isLoading={isSaving} onPress={submitGroup} />
      }
    >
      <FlatList
        ref={listRef}
        data={[...points].reverse()}
        renderItem={({ item }) => (
          <PointCheckbox
            point={item}
            isChecked={form.pointIds.includes(item.id)}
            onPress={() => form.togglePoint(item.id)}
          />
        )}
        ListHeaderComponent={<GroupFields form={form} />}
        ListEmptyComponent={
          <EmptyState
            icon="location-outline"
            title={t('editor.noPointsTitle')}
            message={t('editor.noPointsMessage')}
          />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, padding: spacing.gutter, paddingTop: 0 },
});
