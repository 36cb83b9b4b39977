import type { NumberRange } from '@spritefold/core';
import { View } from 'react-native';

import { Slider } from '../shared';
import { ExpressionField } from './ExpressionField';
import type { ParameterFieldProps } from './formState';
import { useNumberControl } from './useNumberControl';

interface RangeFieldProps extends ParameterFieldProps {
  range: NumberRange;
}

/** A number field above a slider. */
export function RangeField({ range, ...fieldProps }: RangeFieldProps) {
  const { storedNumber, previewValue, ...handlers } = useNumberControl(fieldProps);
  return (
    <View>
      <ExpressionField {...fieldProps} previewValue={previewValue} />
      <Slider
        {...handlers}
        label={fieldProps.parameter.label}
        minimum={range.min}
        maximum={range.max}
        step={range.step}
        value={storedNumber ?? range.min}
      />
    </View>
  );
}
