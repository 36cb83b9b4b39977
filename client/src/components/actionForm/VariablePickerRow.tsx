import { useState } from 'react';

import { ListRow, Sheet } from '../shared';
import { VariableSections } from './VariableSections';

interface VariablePickerRowProps {
  label: string;
  objectId: string | undefined;
  /** `''` when none is chosen. */
  variableName: string;
  onSelect: (variableName: string) => void;
}

export function VariablePickerRow({
  label,
  objectId,
  variableName,
  onSelect,
}: VariablePickerRowProps) {
  const [isOpen, setIsOpen] = useState(false);

  function selectVariable(name: string): void {
    setIsOpen(false);
    onSelect(name);
  }

  return (
    <>
      <ListRow title={label} value={variableName || 'Choose…'} onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        title={label}
        subtitle="A variable remembers a number or some text."
        onClose={() => setIsOpen(false)}
      >
        <VariableSections
          objectId={objectId}
          selectedName={variableName}
          onSelect={selectVariable}
        />
      </Sheet>
    </>
  );
}
