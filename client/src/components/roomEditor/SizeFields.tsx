import { MAX_ROOM_SIZE, MIN_ROOM_SIZE, type Size } from '@spritefold/core';
import type { ReactNode } from 'react';

import { FieldRow, NumberField } from '../shared';

const SIZE_RULES = { isInteger: true, minimum: MIN_ROOM_SIZE, maximum: MAX_ROOM_SIZE };

interface SizeFieldsProps {
  labels: [width: string, height: string];
  size: Size;
  onChange: (size: Size, mergeKey: string) => void;
  /** A further field in the same row. */
  children?: ReactNode;
}

export function SizeFields({
  labels,
  size: { width, height },
  onChange,
  children,
}: SizeFieldsProps) {
  return (
    <FieldRow>
      <NumberField
        {...SIZE_RULES}
        label={labels[0]}
        value={width}
        onChange={(value, mergeKey) => onChange({ width: value, height }, mergeKey)}
      />
      <NumberField
        {...SIZE_RULES}
        label={labels[1]}
        value={height}
        onChange={(value, mergeKey) => onChange({ width, height: value }, mergeKey)}
      />
      {children}
    </FieldRow>
  );
}
