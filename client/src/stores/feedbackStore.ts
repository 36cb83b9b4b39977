import { describeValidationError, ValidationError } from '@spritefold/core';
import { create } from 'zustand';

import type { IconName } from '../components/shared/Icon';
import type { ColorName } from '../theme';
import { UnsavedProjectError } from './projectStore';

export interface ToastRequest {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface DialogRequest {
  title: string;
  message: string;
  icon?: IconName;
  iconColor?: ColorName;
  confirmLabel: string;
  /** Without it the dialog has one button. */
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface PendingDialog extends DialogRequest {
  onAnswer: (isConfirmed: boolean) => void;
}

interface FeedbackState {
  toast?: ToastRequest;
  /** A queue: the first one is displayed. */
  dialogs: readonly PendingDialog[];
}

export const useFeedbackStore = create<FeedbackState>(() => ({ dialogs: [] }));

export function showToast(message: string, action?: ToastRequest['action']): void {
  useFeedbackStore.setState({ toast: { message, action } });
}

export function dismissToast(): void {
  useFeedbackStore.setState({ toast: undefined });
}

/** Resolves to true if the user confirms. */
export function showDialog(request: DialogRequest): Promise<boolean> {
  return new Promise((onAnswer) => {
    useFeedbackStore.setState(({ dialogs }) => ({
      dialogs: [...dialogs, { ...request, onAnswer }],
    }));
  });
}

export function answerDialog(isConfirmed: boolean): void {
  const { dialogs } = useFeedbackStore.getState();
  useFeedbackStore.setState({ dialogs: dialogs.slice(1) });
  dialogs.at(0)?.onAnswer(isConfirmed);
}

export function showAlert(title: string, message: string): void {
  void showDialog({
    title,
    message,
    icon: 'alert-outline',
    iconColor: 'error',
    confirmLabel: 'OK',
  });
}

/** Explains a broken rule of the model. Any other `error` is taken for a storage failure. */
export function showError(title: string, error: unknown): void {
  showAlert(title, describeError(error));
}

export function describeError(error: unknown): string {
  if (error instanceof ValidationError) return describeValidationError(error);
  if (error instanceof UnsavedProjectError) {
    return `“${error.projectName}” has changes that aren’t saved yet. Free some space on your phone, then tap Retry.`;
  }
  return 'A file couldn’t be read or saved. Check that your phone has free space, then try again.';
}
