import type { VariableDeclaration, VariableValue } from '@spritefold/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { AppText, rowStyles } from '../shared';
import { VariableValueField } from './VariableValueField';

interface VariableRowProps {
  variable: VariableDeclaration;
  onChange: (value: VariableValue, mergeKey: string) => void;
  /** The button at the trailing edge. */
  children: ReactNode;
}

export function VariableRow({
  variable: { name, initialValue },
  onChange,
  children,
}: VariableRowProps) {
  return (
    <View style={[rowStyles.row, styles.row]}>
      <AppText variant="code" numberOfLines={1} style={styles.column}>
        {name}
      </AppText>
      <VariableValueField
        label={`Starting value of ${name}`}
        isLabelHidden
        value={initialValue}
        onChange={onChange}
        style={styles.column}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingRight: SPACING.xs },
  column: { flex: 1 },
});
