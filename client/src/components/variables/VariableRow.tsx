import type { VariableDeclaration, VariableValue } from '@spritefold/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { AppText, Icon, rowStyles, Touchable } from '../shared';
import { VariableValueField } from './VariableValueField';

interface VariableRowProps {
  variable: VariableDeclaration;
  onChange: (value: VariableValue, mergeKey: string) => void;
  /** Makes the name a button. */
  onRename?: () => void;
  /** The button at the trailing edge. */
  children: ReactNode;
}

export function VariableRow({
  variable: { name, initialValue },
  onChange,
  onRename,
  children,
}: VariableRowProps) {
  const nameText = (
    <AppText variant="codeSmall" numberOfLines={2} style={styles.nameText}>
      {name}
    </AppText>
  );
  return (
    <View style={[rowStyles.row, styles.row]}>
      {onRename ? (
        <Touchable label={`Rename variable ${name}`} onPress={onRename} style={styles.name}>
          {nameText}
          <Icon name="pencil-outline" size={16} color="textSecondary" />
        </Touchable>
      ) : (
        <View style={styles.name}>{nameText}</View>
      )}
      <VariableValueField
        label={`Starting value of ${name}`}
        isLabelHidden
        value={initialValue}
        onChange={onChange}
        style={styles.value}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingRight: 0 },
  name: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  nameText: { flexShrink: 1, minWidth: 0 },
  value: { width: '35%', marginLeft: SPACING.sm },
});
