import type { VariableOption } from '@spritefold/core';
import type { ReactNode } from 'react';

import { FormField, Icon, ListRow, RowGroup } from '../shared';

export interface OptionChoiceProps {
  selectedName?: string;
  onSelect: (name: string) => void;
}

interface OptionSectionProps extends OptionChoiceProps {
  title: string;
  options: readonly VariableOption[];
  /** A row after the options. */
  children?: ReactNode;
}

/** A titled list of variables or calculations to choose from. */
export function OptionSection({
  title,
  options,
  selectedName,
  onSelect,
  children,
}: OptionSectionProps) {
  return (
    <FormField label={title}>
      <RowGroup>
        {options.map(({ name, description }) => (
          <ListRow
            key={name}
            title={name}
            titleVariant="code"
            description={description}
            trailing={name === selectedName && <Icon name="check" color="accent" />}
            onPress={() => onSelect(name)}
          />
        ))}
        {children}
      </RowGroup>
    </FormField>
  );
}
