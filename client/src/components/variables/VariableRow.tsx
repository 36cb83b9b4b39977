import type { VariableDeclaration, VariableValue } from '@spritefold/core';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { AppText, IconButton, rowStyles } from '../shared';
import { VariableValueField } from './VariableValueField';

interface VariableRowProps {
  variable: VariableDeclaration;
  onChange: (value: VariableValue, mergeKey: string) => void;
  onRemove: () => void;
}

export function VariableRow({
  variable: { name, initialValue },
  onChange,
  onRemove,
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
      <IconButton
        icon="trash-can-outline"
        label={`Delete variable ${name}`}
        color="textSecondary"
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingRight: SPACING.xs },
  column: { flex: 1 },
});
