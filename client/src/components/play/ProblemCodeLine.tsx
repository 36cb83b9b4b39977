import { View } from 'react-native';

import type { PlayProblem } from '../../services/play/loadPlaySession';
import { CORNER_RADIUS, createThemedStyles, SPACING } from '../../theme';
import { CodeText } from '../code';
import { AppText } from '../shared';

/** A longer start of a line is cut off, so that the faulty part stays in view. */
const MAX_PREFIX_LENGTH = 48;

/** Shows the line of code that has a problem, with the faulty part underlined. */
export function ProblemCodeLine({ problem }: { problem: PlayProblem }) {
  const styles = useStyles();
  const { line, lineText, lineRange } = problem;
  if (!lineText?.trim() || !lineRange) return null;

  const prefix = lineText.slice(0, lineRange.start).trimStart();
  const visiblePrefix =
    prefix.length > MAX_PREFIX_LENGTH ? `…${prefix.slice(-MAX_PREFIX_LENGTH)}` : prefix;
  return (
    <View style={styles.line}>
      <AppText variant="codeSmall" color="textSecondary">
        {line}
      </AppText>
      <AppText variant="codeSmall" numberOfLines={3} style={styles.code}>
        <CodeText code={visiblePrefix} />
        <AppText variant="codeSmall" color="error" style={styles.faultyCode}>
          {lineText.slice(lineRange.start, lineRange.end)}
        </AppText>
        <CodeText code={lineText.slice(lineRange.end)} />
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    flexDirection: 'row',
    gap: SPACING.lg,
    padding: SPACING.md,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surfaceVariant,
  },
  code: { flex: 1 },
  faultyCode: { textDecorationLine: 'underline' },
}));
