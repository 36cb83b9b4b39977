import { useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { useBottomInset } from '../../../hooks/useKeyboardHeight';
import { useEditorNavigation } from '../../../navigation/useEditorNavigation';
import { useEditHistory } from '../../../stores/useEditHistory';
import { useProjectGetter } from '../../../stores/useProject';
import { BORDER_WIDTH, createThemedStyles, SPACING } from '../../../theme';
import { IconButton } from '../../shared';
import { suggestArguments } from '../editing/argumentSuggestions';
import { findCompletions, listVariableNames } from '../editing/completions';
import { findEnclosingCall } from '../editing/enclosingCall';
import { getAdjacentOffset } from '../editing/getAdjacentOffset';
import { getLineSuffix } from '../editing/lines';
import type { TokenCache } from '../editing/TokenCache';
import { STATEMENT_ENTRIES } from '../reference/statementEntries';
import type { CodeEditing } from '../useCodeEditing';
import { CallHint } from './CallHint';
import { CompletionKeys } from './CompletionKeys';
import { SymbolKeys } from './SymbolKeys';

/** How many characters before the caret are searched for names and for the enclosing call. */
const CONTEXT_LENGTH = 3000;

interface KeyboardToolbarProps {
  code: string;
  editing: CodeEditing;
  tokenCache: TokenCache;
}

/** The rows above the keyboard: the current call, completions and symbols. */
export function KeyboardToolbar({ code, editing, tokenCache }: KeyboardToolbarProps) {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + SPACING.xs;
  const getProject = useProjectGetter();
  const { playGame } = useEditorNavigation();
  const { canRedo, redoEdit } = useEditHistory();
  const [variableNames] = useState(() => listVariableNames(getProject()));

  const caretOffset = editing.selection.end;
  const { call, completionList } = useMemo(() => {
    const lineEnd = caretOffset + getLineSuffix(code, caretOffset).length;
    const tokens = tokenCache
      .getTokens(code, { start: caretOffset - CONTEXT_LENGTH, end: lineEnd })
      .filter((token) => token.start < caretOffset);
    return {
      call: findEnclosingCall(tokens),
      completionList: findCompletions(getProject(), variableNames, tokens, caretOffset),
    };
  }, [code, caretOffset, tokenCache, variableNames, getProject]);

  return (
    <View role="toolbar" aria-label="Code keys" style={[styles.toolbar, { paddingBottom }]}>
      {call && <CallHint {...call} />}
      <View style={styles.row}>
        {completionList?.completions.length ? (
          <CompletionKeys
            key={completionList.completions[0].name}
            completions={completionList.completions}
            onSelect={({ name, snippet }) =>
              editing.insertText(
                code[caretOffset] === '(' ? { before: name } : snippet,
                completionList.range,
              )
            }
          />
        ) : (
          <>
            <CompletionKeys
              completions={call ? suggestArguments(getProject(), call) : STATEMENT_ENTRIES}
              onSelect={({ snippet }) => editing.insertText(snippet)}
            />
            <IconButton
              icon="keyboard-close-outline"
              label="Close keyboard"
              onPress={Keyboard.dismiss}
            />
            <IconButton icon="play" label="Play" color="accent" onPress={() => playGame()} />
          </>
        )}
        {canRedo && <IconButton icon="redo" label="Redo" onPress={redoEdit} />}
      </View>
      <View style={styles.row}>
        <SymbolKeys
          onType={editing.typeText}
          onMoveCaret={(step) =>
            editing.moveCaret(getAdjacentOffset(code, editing.selection, step))
          }
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    paddingTop: SPACING.xs,
    paddingHorizontal: 6,
    borderTopWidth: BORDER_WIDTH,
    borderTopColor: colors.border,
  },
  row: { flexDirection: 'row' },
}));
