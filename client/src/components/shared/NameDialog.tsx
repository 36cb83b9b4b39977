import { type ReactNode, useState } from 'react';

import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface NameDialogProps {
  isOpen: boolean;
  title: string;
  initialName: string;
  confirmLabel: string;
  /** True for a name that scripts use. */
  isCode?: boolean;
  /** Whether the keyboard opens with the dialog. Defaults to true. */
  autoFocus?: boolean;
  /** Returns the message to show, or undefined when `name` is valid. */
  validateName: (name: string) => string | undefined;
  /** Receives the trimmed name, after the dialog has been asked to close. */
  onConfirm: (name: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

export function NameDialog({
  isOpen,
  title,
  initialName,
  confirmLabel,
  isCode,
  autoFocus = true,
  validateName,
  onConfirm,
  onClose,
  children,
}: NameDialogProps) {
  const [draft, setDraft] = useState<string>();
  if (!isOpen && draft !== undefined) setDraft(undefined);
  const text = draft ?? initialName;
  const name = text.trim();

  function confirmName(): void {
    if (validateName(name) !== undefined) {
      setDraft(text);
      return;
    }
    onClose();
    onConfirm(name);
  }

  return (
    <Dialog
      isOpen={isOpen}
      title={title}
      onClose={onClose}
      buttons={[
        { label: 'Cancel', variant: 'secondary', onPress: onClose },
        { label: confirmLabel, onPress: confirmName },
      ]}
    >
      <TextField
        label="Name"
        autoFocus={autoFocus}
        selectTextOnFocus
        isCode={isCode}
        returnKeyType="done"
        value={text}
        error={draft === undefined ? undefined : validateName(name)}
        onChangeText={setDraft}
        onSubmitEditing={confirmName}
      />
      {children}
    </Dialog>
  );
}
