import { useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OnDark } from '../OnDark';
import { Dialog } from './Dialog';
import { useFeedbackStore } from './feedbackStore';
import { Toast } from './Toast';

function changeModalHostCount(delta: number): void {
  useFeedbackStore.setState((state) => ({ modalHostCount: state.modalHostCount + delta }));
}

/**
 * Draws the dialog and the toast above its children as plain views. The app has one host at its
 * root, and an open sheet has another, because nothing outside a native modal can cover it.
 */
export function FeedbackHost({
  isInModal = false,
  children,
}: PropsWithChildren<{ isInModal?: boolean }>): ReactElement {
  const { dialog, toast, modalHostCount } = useFeedbackStore();
  const isActive = isInModal || modalHostCount === 0;

  useLayoutEffect(() => {
    if (!isInModal) return;
    changeModalHostCount(1);
    return () => changeModalHostCount(-1);
  }, [isInModal]);

  return (
    <View style={styles.fill}>
      <View aria-hidden={isActive && dialog !== undefined} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {isActive && (
        <OnDark>
          {dialog && <Dialog request={dialog} />}
          {toast && <Toast request={toast} />}
        </OnDark>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
