import { ProgressDialog } from '../shared';

export interface ImportProgressDialogProps {
  isOpen: boolean;
  fileName: string;
  /** Between 0 and 1. */
  fraction: number;
  onCancel: () => void;
}

export function ImportProgressDialog({ fileName, ...dialogProps }: ImportProgressDialogProps) {
  return (
    <ProgressDialog icon="tray-arrow-down" verb="Importing" subject={fileName} {...dialogProps} />
  );
}
