import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';

/** A row of a `RowGroup` that holds fields of equal width. */
export function FieldRow({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.map(children, (field) => field && <View style={styles.field}>{field}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md },
  field: { flex: 1 },
});
