import { View } from 'react-native';

import { createThemedStyles, SPACING } from '../../theme';
import { AppText, Icon } from '../shared';

interface CodeSampleProps {
  code: string;
  isDone?: boolean;
}

export function CodeSample({ code, isDone }: CodeSampleProps) {
  const styles = useStyles();
  return (
    <View style={styles.sample}>
      <AppText variant="codeSmall" selectable style={styles.code}>
        {code}
      </AppText>
      {isDone && <Icon name="check-circle" size={16} color="success" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sample: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: 4,
    backgroundColor: colors.surfaceVariant,
  },
  code: { flex: 1 },
}));
