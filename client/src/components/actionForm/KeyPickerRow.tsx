import { getKeyLabel } from '@spritefold/core';
import { useState } from 'react';

import { KeyChoices } from '../eventPicker';
import { ListRow, Sheet } from '../shared';

interface KeyPickerRowProps {
  label: string;
  keyName: string;
  onSelect: (keyName: string) => void;
}

export function KeyPickerRow({ label, keyName, onSelect }: KeyPickerRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow title={label} value={getKeyLabel(keyName)} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <KeyChoices
          value={keyName}
          onChange={(name) => {
            setIsOpen(false);
            onSelect(name);
          }}
        />
      </Sheet>
    </>
  );
}
