import type { PropsWithChildren } from 'react';

import { answerDialog, dismissToast, useFeedbackStore } from '../../stores/feedbackStore';
import type { ButtonProps } from './Button';
import { Dialog } from './Dialog';
import { OverlayHost } from './Overlay';
import { Toast } from './Toast';

/** Displays the dialogs and toasts of the feedback store above every screen. */
export function FeedbackProvider({ children }: PropsWithChildren) {
  const toast = useFeedbackStore((state) => state.toast);
  const dialog = useFeedbackStore((state) => state.dialogs.at(0));

  const buttons: ButtonProps[] = [];
  if (dialog?.cancelLabel !== undefined) {
    buttons.push({
      label: dialog.cancelLabel,
      variant: 'secondary',
      onPress: () => answerDialog(false),
    });
  }
  if (dialog) {
    const variant = dialog.isDestructive ? 'destructive' : 'primary';
    buttons.push({ label: dialog.confirmLabel, variant, onPress: () => answerDialog(true) });
  }

  return (
    <OverlayHost>
      {children}
      {toast && <Toast toast={toast} onDismiss={dismissToast} />}
      <Dialog
        isOpen={dialog !== undefined}
        title={dialog?.title ?? ''}
        message={dialog?.message}
        icon={dialog?.icon}
        iconColor={dialog?.isDestructive ? 'error' : dialog?.iconColor}
        buttons={buttons}
        onClose={() => answerDialog(false)}
      />
    </OverlayHost>
  );
}
