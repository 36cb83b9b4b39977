import { Dialog, ProgressBar } from '../shared';

export interface ImportProgressDialogProps {
  isOpen: boolean;
  fileName: string;
  /** Between 0 and 1. */
  fraction: number;
  onCancel: () => void;
}

/** A stray tap outside the dialog must not throw away a long import. */
function keepOpen(): void {}

export function ImportProgressDialog({
  isOpen,
  fileName,
  fraction,
  onCancel,
}: ImportProgressDialogProps) {
  return (
    <Dialog
      isOpen={isOpen}
      icon="tray-arrow-down"
      title="Importing…"
      message={fileName}
      buttons={[{ label: 'Cancel', variant: 'secondary', onPress: onCancel }]}
      onClose={keepOpen}
    >
      <ProgressBar label={`Importing ${fileName}`} fraction={fraction} />
    </Dialog>
  );
}
