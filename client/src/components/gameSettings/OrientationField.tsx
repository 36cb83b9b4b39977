import type { Orientation } from '@spritefold/core';

import { FormField, SegmentedControl, type SegmentOption } from '../shared';

const OPTIONS: SegmentOption<Orientation>[] = [
  { value: 'landscape', label: 'Landscape', icon: 'crop-landscape' },
  { value: 'portrait', label: 'Portrait', icon: 'crop-portrait' },
];

interface OrientationFieldProps {
  value: Orientation;
  hint?: string;
  onChange: (orientation: Orientation) => void;
}

export function OrientationField({ hint, ...controlProps }: OrientationFieldProps) {
  return (
    <FormField label="Screen" hint={hint}>
      <SegmentedControl label="Screen" options={OPTIONS} {...controlProps} />
    </FormField>
  );
}
