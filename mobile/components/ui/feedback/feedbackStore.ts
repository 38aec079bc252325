import { AccessibilityInfo, Keyboard } from 'react-native';
import { create } from 'zustand';

import type { Tone } from '@/constants/theme';

import type { IconName } from '../Icon';

type Explanation = { title: string; message?: string };

type Confirmation = Explanation & {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  icon?: IconName;
};

/** A dialog without `confirmLabel` has a single button that closes it. */
export type DialogRequest = Explanation &
  Partial<Confirmation> & { onClose?: (isConfirmed: boolean) => void };

export type ToastRequest = { message: string; tone?: Tone };

type FeedbackState = {
  dialog?: DialogRequest;
  toast?: ToastRequest;
  /** While positive, the host inside the native modal draws the dialog and the toast. */
  modalHostCount: number;
};

export const useFeedbackStore = create<FeedbackState>(() => ({ modalHostCount: 0 }));

export function closeDialog(isConfirmed: boolean): void {
  const { dialog } = useFeedbackStore.getState();
  useFeedbackStore.setState({ dialog: undefined });
  dialog?.onClose?.(isConfirmed);
}

/** Cancels the open dialog and returns whether there was one. */
export function dismissDialog(): boolean {
  const isOpen = useFeedbackStore.getState().dialog !== undefined;
  if (isOpen) closeDialog(false);
  return isOpen;
}

function openDialog(dialog: DialogRequest): void {
  dismissDialog();
  Keyboard.dismiss();
  AccessibilityInfo.announceForAccessibility(dialog.title);
  useFeedbackStore.setState({ dialog });
}

/** Resolves to true when the user confirms, and to false when the dialog is dismissed. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  return new Promise((resolve) => openDialog({ ...confirmation, onClose: resolve }));
}

export function showExplanation(explanation: Explanation): void {
  openDialog({ ...explanation, icon: 'information' });
}

export function showToast(toast: ToastRequest): void {
  AccessibilityInfo.announceForAccessibility(toast.message);
  useFeedbackStore.setState({ toast });
}

export function hideToast(): void {
  useFeedbackStore.setState({ toast: undefined });
}
