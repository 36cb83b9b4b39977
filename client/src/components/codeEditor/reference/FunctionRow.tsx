import { useState } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH, createThemedStyles, SCREEN_PADDING, SPACING } from '../../../theme';
import { CodePanel, SYNTAX_COLORS } from '../../code';
import { AppText, IconButton, Touchable } from '../../shared';
import type { Snippet } from '../editing/typing';
import type { ReferenceEntry } from './statementEntries';

interface FunctionRowProps {
  entry: ReferenceEntry;
  onInsert: (snippet: Snippet) => void;
}

export function FunctionRow({ entry, onInsert }: FunctionRowProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const { name, kind, usage, description, example, snippet } = entry;
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <Touchable
          label={`${usage}. ${description}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.texts}
        >
          <AppText variant="codeSmall" color="textSecondary">
            <AppText variant="code" color={SYNTAX_COLORS[kind]}>
              {name}
            </AppText>
            {usage.slice(name.length)}
          </AppText>
          <AppText variant="caption">{description}</AppText>
        </Touchable>
        <IconButton
          icon="plus"
          label={`Insert ${name}`}
          variant="secondary"
          color="accent"
          onPress={() => onInsert(snippet)}
        />
      </View>
      {isExpanded && example !== undefined && <CodePanel title="Example" code={example} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    gap: SPACING.sm,
    marginHorizontal: SCREEN_PADDING,
    paddingVertical: SPACING.md,
    borderBottomWidth: BORDER_WIDTH,
    borderBottomColor: colors.border,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
}));
