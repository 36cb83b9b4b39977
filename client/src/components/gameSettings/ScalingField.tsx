import type { ScalingMode } from '@spritefold/core';

import { FormField, SegmentedControl, type SegmentOption } from '../shared';

const OPTIONS: SegmentOption<ScalingMode>[] = [
  { value: 'crisp', label: 'Crisp', icon: 'checkerboard' },
  { value: 'smooth', label: 'Smooth', icon: 'blur' },
];

interface ScalingFieldProps {
  value: ScalingMode;
  onChange: (scaling: ScalingMode) => void;
}

export function ScalingField(controlProps: ScalingFieldProps) {
  return (
    <FormField label="Pictures" hint="Crisp suits pixel art. Smooth suits photos and drawings.">
      <SegmentedControl label="Pictures" options={OPTIONS} {...controlProps} />
    </FormField>
  );
}
