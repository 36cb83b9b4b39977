import type { InspectedVariable } from '@spritefold/engine';
import { View } from 'react-native';

import { BORDER_WIDTH, createThemedStyles, SPACING } from '../../../theme';
import { AppText } from '../../shared';

const MAX_COLUMN_CHARACTER_COUNT = 16;

/** Lists variables in two columns. One with a long name or value takes the whole width. */
export function VariableRows({ variables }: { variables: readonly InspectedVariable[] }) {
  const styles = useStyles();
  return (
    <View style={styles.rows}>
      {variables.map(({ name, text }, index) => (
        <View
          key={index}
          accessible
          aria-label={`${name} = ${text}`}
          style={[
            styles.variable,
            name.length + text.length > MAX_COLUMN_CHARACTER_COUNT && styles.wideVariable,
          ]}
        >
          <AppText variant="codeSmall" color="textSecondary" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="codeSmall" numberOfLines={4} style={styles.value}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rows: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  variable: {
    width: '47%',
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingVertical: 6,
    borderBottomWidth: BORDER_WIDTH,
    borderColor: colors.border,
  },
  wideVariable: { width: '100%' },
  name: { maxWidth: '75%' },
  value: { flexShrink: 1, textAlign: 'right' },
}));
