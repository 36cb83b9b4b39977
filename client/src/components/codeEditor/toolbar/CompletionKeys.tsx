import { StyleSheet } from 'react-native';

import { SPACING } from '../../../theme';
import { SYNTAX_COLORS } from '../../code';
import { AppText } from '../../shared';
import type { Completion } from '../editing/completions';
import { KeyRow } from './KeyRow';
import { ToolbarKey } from './ToolbarKey';

interface CompletionKeysProps {
  completions: readonly Completion[];
  onSelect: (completion: Completion) => void;
}

export function CompletionKeys({ completions, onSelect }: CompletionKeysProps) {
  return (
    <KeyRow>
      {completions.map((completion) => (
        <ToolbarKey
          key={completion.name}
          label={`Insert ${completion.name}`}
          onPress={() => onSelect(completion)}
        >
          <AppText variant="codeSmall" color={SYNTAX_COLORS[completion.kind]} style={styles.name}>
            {completion.name}
          </AppText>
        </ToolbarKey>
      ))}
    </KeyRow>
  );
}

const styles = StyleSheet.create({
  name: { fontSize: 14, paddingHorizontal: SPACING.xs },
});
