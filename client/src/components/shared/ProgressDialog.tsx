import { Dialog } from './Dialog';
import type { IconName } from './Icon';
import { ProgressBar } from './ProgressBar';

/** A task that ends sooner would only flash its progress. */
export const PROGRESS_DELAY_MS = 300;

interface ProgressDialogProps {
  isOpen: boolean;
  icon: IconName;
  /** Such as "Importing". */
  verb: string;
  /** The name of what the task works on. */
  subject: string;
  /** Between 0 and 1. */
  fraction: number;
  onCancel: () => void;
}

/** An accidental tap outside the dialog must not cancel a long task. */
function ignoreCloseRequest(): void {}

export function ProgressDialog({
  isOpen,
  icon,
  verb,
  subject,
  fraction,
  onCancel,
}: ProgressDialogProps) {
  return (
    <Dialog
      isOpen={isOpen}
      icon={icon}
      title={`${verb}…`}
      message={subject}
      buttons={[{ label: 'Cancel', variant: 'secondary', onPress: onCancel }]}
      onClose={ignoreCloseRequest}
    >
      <ProgressBar label={`${verb} ${subject}`} fraction={fraction} />
    </Dialog>
  );
}
