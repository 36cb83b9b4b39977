import { type Ref, useEffect, useMemo, useState } from 'react';
import { ScrollView, type TextInput, View } from 'react-native';

import { usePlatform } from '../../../platform/PlatformContext';
import { BORDER_WIDTH, createThemedStyles, getTint, SPACING, useColors } from '../../../theme';
import { highlightCode, useResourceNames } from '../../code';
import {
  countColumns,
  countMaxColumns,
  getLineIndex,
  getLinePrefix,
  listLineStarts,
} from '../editing/lines';
import type { TokenCache } from '../editing/TokenCache';
import type { CodeEditing } from '../useCodeEditing';
import { LineNumbers } from './LineNumbers';
import { getStyledLines, LINES_PER_PAGE } from './styledLines';
import { useCodeMetrics } from './useCodeMetrics';
import { useColoredLines } from './useColoredLines';
import { useScrollAxis } from './useScrollAxis';

const VERTICAL_PADDING = SPACING.sm;

/** How much of the line before the caret stays in view. */
const PRECEDING_TEXT_WIDTH = 120;

// The input is wider than its longest line, so that neither rounded glyph widths nor a keystroke
// that has not been rendered yet can wrap that line.
const WIDTH_SAFETY_FACTOR = 1.05;
const SPARE_COLUMN_COUNT = 3;

interface CodeAreaProps {
  code: string;
  editing: CodeEditing;
  tokenCache: TokenCache;
  /** Starts at 1. */
  markedLine?: number;
  inputRef: Ref<TextInput>;
  onFocusChange: (isFocused: boolean) => void;
}

/** The scrolling text with its line numbers. It keeps the caret in view. */
export function CodeArea({
  code,
  editing,
  tokenCache,
  markedLine,
  inputRef,
  onFocusChange,
}: CodeAreaProps) {
  const { HighlightedTextInput } = usePlatform();
  const styles = useStyles();
  const colors = useColors();
  const metrics = useCodeMetrics();
  const resourceNames = useResourceNames();
  const { lineHeight, characterWidth } = metrics;

  const [topPageIndex, setTopPageIndex] = useState(0);
  const vertical = useScrollAxis('y', (offset) =>
    setTopPageIndex(Math.trunc(offset / lineHeight / LINES_PER_PAGE)),
  );
  const horizontal = useScrollAxis('x');

  const lineStarts = useMemo(() => listLineStarts(code), [code]);
  const columnCount = useMemo(() => countMaxColumns(code), [code]);
  const styledLines = getStyledLines(
    topPageIndex,
    Math.ceil(vertical.viewportSize / lineHeight),
    lineStarts.length,
  );
  const { firstIndex, endIndex } = useColoredLines(styledLines, editing.selection);
  const spans = useMemo(() => {
    const range = { start: lineStarts[firstIndex], end: lineStarts[endIndex] ?? code.length };
    return highlightCode(code, tokenCache.getTokens(code, range), resourceNames).map(
      ({ text, color }) => ({ text, style: color && { color: colors[color] } }),
    );
  }, [code, lineStarts, firstIndex, endIndex, tokenCache, resourceNames, colors]);

  const { selection, hasSelection } = editing;
  const caretTop = VERTICAL_PADDING + getLineIndex(lineStarts, selection.start) * lineHeight;
  const caretLeft = countColumns(getLinePrefix(code, selection.start)) * characterWidth;
  const { revealRange: revealRow } = vertical;
  const { revealRange: revealColumn } = horizontal;
  useEffect(() => {
    // Scrolling while a range is selected would conflict with a drag of its selection handle.
    if (!hasSelection || selection.start !== selection.end) return;
    revealRow(caretTop, caretTop + lineHeight, lineHeight);
    revealColumn(Math.max(0, caretLeft - PRECEDING_TEXT_WIDTH), caretLeft, SPACING.xxl);
  }, [selection, hasSelection, caretTop, caretLeft, lineHeight, revealRow, revealColumn]);

  const inputSize = {
    width: Math.max(
      (columnCount * WIDTH_SAFETY_FACTOR + SPARE_COLUMN_COUNT) * characterWidth,
      horizontal.viewportSize,
    ),
    minHeight: lineStarts.length * lineHeight,
  };
  return (
    <ScrollView
      {...vertical.scrollViewProps}
      style={styles.area}
      contentContainerStyle={styles.content}
    >
      {markedLine !== undefined && markedLine <= lineStarts.length && (
        <View
          style={[
            styles.markedLine,
            { top: VERTICAL_PADDING + (markedLine - 1) * lineHeight, height: lineHeight },
          ]}
        />
      )}
      <LineNumbers
        lineCount={lineStarts.length}
        {...styledLines}
        markedLine={markedLine}
        metrics={metrics}
      />
      <ScrollView
        {...horizontal.scrollViewProps}
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
      >
        <View style={inputSize}>
          <HighlightedTextInput
            ref={inputRef}
            aria-label="Code"
            spans={spans}
            placeholder="// Tap here to write code"
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.accent}
            allowFontScaling={false}
            scrollEnabled={false}
            selection={editing.isSelectionRequested ? selection : undefined}
            onChangeText={editing.handleChangeText}
            onSelectionChange={({ nativeEvent }) =>
              editing.handleSelectionChange(nativeEvent.selection)
            }
            onFocus={() => onFocusChange(true)}
            onBlur={() => onFocusChange(false)}
            style={[metrics.textStyle, styles.input]}
          />
        </View>
      </ScrollView>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: {
    flex: 1,
    backgroundColor: colors.surface,
    borderTopWidth: BORDER_WIDTH,
    borderTopColor: colors.border,
  },
  content: { flexGrow: 1, flexDirection: 'row', paddingVertical: VERTICAL_PADDING },
  markedLine: { position: 'absolute', left: 0, right: 0, backgroundColor: getTint(colors.error) },
  input: {
    flexGrow: 1,
    padding: 0,
    paddingTop: 0,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
