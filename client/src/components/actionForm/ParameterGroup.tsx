import type { ActionParameter } from '@spritefold/core';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { RowGroup } from '../shared';
import { DirectionField } from './DirectionField';
import { ExpressionField } from './ExpressionField';
import type { FormState } from './formState';
import { ParameterField } from './ParameterField';
import { isPickerParameter } from './parameterGroups';

const AXIS_HINTS = ['Pixels to the right.', 'Pixels down.'];

interface ParameterGroupProps {
  /** One group from `groupParameters`. */
  parameters: readonly ActionParameter[];
  form: FormState;
}

export function ParameterGroup({ parameters, form }: ParameterGroupProps) {
  const [first] = parameters;
  const second = parameters.at(1);

  if (isPickerParameter(first)) {
    return (
      <RowGroup>
        {parameters.map((parameter) => (
          <ParameterField key={parameter.name} parameter={parameter} form={form} />
        ))}
      </RowGroup>
    );
  }
  if (first.kind === 'direction') {
    return (
      <DirectionField parameter={first} form={form}>
        {second && <ExpressionField parameter={second} form={form} />}
      </DirectionField>
    );
  }
  if (!second) return <ParameterField parameter={first} form={form} />;
  return (
    <View style={styles.pair}>
      {parameters.map((parameter, index) => (
        <View key={parameter.name} style={styles.column}>
          <ExpressionField parameter={parameter} form={form} unitHint={AXIS_HINTS[index]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1 },
});
