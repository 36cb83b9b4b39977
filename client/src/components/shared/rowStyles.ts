import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';

/** The layout that all rows of a `RowGroup` share. */
export const rowStyles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  flush: { paddingHorizontal: 0, paddingVertical: 0 },
  labels: { flexGrow: 1, flexShrink: 1 },
});
