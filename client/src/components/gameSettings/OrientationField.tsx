import type { Orientation } from '@spritefold/core';

import { FormField, SegmentedControl, type SegmentOption } from '../shared';

const OPTIONS: SegmentOption<Orientation>[] = [
  { value: 'landscape', label: 'Landscape', icon: 'crop-landscape' },
  { value: 'portrait', label: 'Portrait', icon: 'crop-portrait' },
];

interface OrientationFieldProps {
  value: Orientation;
  onChange: (orientation: Orientation) => void;
}

export function OrientationField(controlProps: OrientationFieldProps) {
  return (
    <FormField label="Screen">
      <SegmentedControl label="Screen" options={OPTIONS} {...controlProps} />
    </FormField>
  );
}
