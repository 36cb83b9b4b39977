import { memo } from 'react';
import { Text, View } from 'react-native';

import { createThemedStyles, SPACING } from '../../../theme';
import type { CodeMetrics } from './useCodeMetrics';

const MIN_DIGIT_COUNT = 2;

interface LineNumbersProps {
  lineCount: number;
  /** Only the lines from `firstIndex` up to, but not including, `endIndex` get a number. */
  firstIndex: number;
  endIndex: number;
  markedLine?: number;
  metrics: CodeMetrics;
}

export const LineNumbers = memo(function LineNumbers({
  lineCount,
  firstIndex,
  endIndex,
  markedLine,
  metrics,
}: LineNumbersProps) {
  const styles = useStyles();
  const digitCount = Math.max(String(lineCount).length, MIN_DIGIT_COUNT);
  const lines = Array.from(
    { length: endIndex - firstIndex },
    (_element, index) => firstIndex + index + 1,
  );
  return (
    <View
      aria-hidden
      style={{ width: Math.ceil(digitCount * metrics.characterWidth) + SPACING.xl }}
    >
      {lines.map((line) => (
        <Text
          key={line}
          allowFontScaling={false}
          style={[
            metrics.textStyle,
            styles.number,
            line === markedLine && styles.markedNumber,
            { top: (line - 1) * metrics.lineHeight },
          ]}
        >
          {line}
        </Text>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  number: { position: 'absolute', right: SPACING.md, color: colors.textSecondary },
  markedNumber: { color: colors.error },
}));
