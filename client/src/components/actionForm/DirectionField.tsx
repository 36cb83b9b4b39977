import { getActionDefinition } from '@spritefold/core';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../theme';
import { getGroupColor } from '../actionAppearance';
import { DirectionDial } from './DirectionDial';
import { ExpressionField } from './ExpressionField';
import type { ParameterFieldProps } from './formState';
import { useNumberControl } from './useNumberControl';

const MAX_DIAL_SIZE = 164;
const MAX_DIAL_WIDTH_FRACTION = 0.425;

interface DirectionFieldProps extends ParameterFieldProps {
  /** Another field beside the dial. */
  children?: ReactNode;
}

export function DirectionField({ children, ...fieldProps }: DirectionFieldProps) {
  const { parameter, form } = fieldProps;
  const { storedNumber, previewValue, ...handlers } = useNumberControl(fieldProps);
  const windowWidth = useWindowDimensions().width;
  return (
    <View style={styles.row}>
      <DirectionDial
        {...handlers}
        label={parameter.label}
        angle={previewValue ?? storedNumber}
        size={Math.min(MAX_DIAL_SIZE, windowWidth * MAX_DIAL_WIDTH_FRACTION)}
        color={getGroupColor(getActionDefinition(form.action.type).group)}
      />
      <View style={styles.fields}>
        <ExpressionField
          {...fieldProps}
          previewValue={previewValue}
          unitHint="0 is right, 90 is up."
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  fields: { flex: 1, gap: SPACING.sm },
});
