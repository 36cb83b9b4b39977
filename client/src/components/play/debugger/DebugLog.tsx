import { useRef } from 'react';
import { ScrollView } from 'react-native';

import { BORDER_WIDTH, createThemedStyles, SPACING } from '../../../theme';
import { AppText } from '../../shared';
import { DebuggerHint } from './DebuggerHint';

const MAX_LINE_LENGTH = 500;

/** Shows `lines`, scrolled to the last. */
export function DebugLog({ lines }: { lines: readonly string[] }) {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  if (lines.length === 0) {
    return (
      <DebuggerHint text="Nothing yet. What your code passes to show_debug_message appears here." />
    );
  }
  return (
    <ScrollView
      ref={scrollViewRef}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
    >
      {lines.map((line, index) => (
        <AppText key={index} variant="codeSmall" selectable style={styles.line}>
          {line.length > MAX_LINE_LENGTH ? `${line.slice(0, MAX_LINE_LENGTH)}…` : line}
        </AppText>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    paddingVertical: SPACING.xs,
    borderBottomWidth: BORDER_WIDTH,
    borderColor: colors.border,
  },
}));
