import type { InspectedVariable } from '@spritefold/engine';
import { View } from 'react-native';

import { BORDER_WIDTH, createThemedStyles, SPACING } from '../../../theme';
import { AppText } from '../../shared';

/** Lists variables in two columns. One with a long name or value takes the whole width. */
export function VariableRows({ variables }: { variables: readonly InspectedVariable[] }) {
  const styles = useStyles();
  return (
    <View style={styles.rows}>
      {variables.map(({ name, text }, index) => (
        <View key={index} accessible aria-label={`${name} = ${text}`} style={styles.variable}>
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
  rows: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  variable: {
    flexGrow: 1,
    minWidth: '46%',
    maxWidth: '100%',
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingVertical: 6,
    borderBottomWidth: BORDER_WIDTH,
    borderColor: colors.border,
  },
  name: { maxWidth: 160 },
  value: { flexShrink: 1, textAlign: 'right' },
}));
