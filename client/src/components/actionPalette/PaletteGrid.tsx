import type { ActionDefinition } from '@spritefold/core';
import { clampNumber } from '@spritefold/engine';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, MIN_TARGET_SIZE, SCREEN_PADDING, SPACING } from '../../theme';
import { AppText } from '../shared';
import { arrangeColumns } from './arrangeColumns';
import { type AddActionHandler, PaletteTile } from './PaletteTile';

const TILE_GAP = SPACING.sm;
const MIN_TILE_WIDTH = 74;
const TILE_HEIGHT = 68;
/** The visible part of the last column, which shows that the grid scrolls sideways. */
const PARTIAL_COLUMN_FRACTION = 0.35;

interface PaletteGridProps {
  definitions: readonly ActionDefinition[];
  /** The grid has as many rows as fit in this height, and at least one. */
  maxHeight: number;
  /** An icon button before the first column. */
  leadingButton?: ReactElement;
  onAdd: AddActionHandler;
}

/** Scrolls sideways, which leaves an upward swipe free to drag a tile. */
export function PaletteGrid({ definitions, maxHeight, leadingButton, onAdd }: PaletteGridProps) {
  const { width, fontScale } = useWindowDimensions();
  const scale = clampNumber(fontScale, 1, MAX_FONT_SCALE);
  const leadingWidth = leadingButton ? MIN_TARGET_SIZE : SCREEN_PADDING;
  const availableWidth = width - leadingWidth;

  const fittingColumnCount = availableWidth / (MIN_TILE_WIDTH * scale + TILE_GAP);
  const wholeColumnCount = Math.max(1, Math.floor(fittingColumnCount - PARTIAL_COLUMN_FRACTION));
  const size = {
    width: Math.floor(availableWidth / (wholeColumnCount + PARTIAL_COLUMN_FRACTION)) - TILE_GAP,
    height: TILE_HEIGHT * scale,
  };
  const rowCount = Math.max(1, Math.floor(maxHeight / (size.height + TILE_GAP)));

  return (
    <View style={{ height: rowCount * (size.height + TILE_GAP) }}>
      <FlatList
        horizontal
        data={arrangeColumns(definitions, rowCount, wholeColumnCount)}
        keyExtractor={([first]) => first.type}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={[styles.leading, { width: leadingWidth }]}>{leadingButton}</View>
        }
        ListEmptyComponent={
          <AppText color="textSecondary" style={styles.emptyText}>
            No action matches. Try another word.
          </AppText>
        }
        renderItem={({ item: column }) => (
          <View style={styles.column}>
            {column.map((definition) => (
              <PaletteTile
                key={definition.type}
                definition={definition}
                size={size}
                onAdd={onAdd}
              />
            ))}
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingTop: TILE_GAP,
    paddingRight: SCREEN_PADDING - TILE_GAP,
  },
  leading: { flex: 1, justifyContent: 'center' },
  column: { gap: TILE_GAP, paddingRight: TILE_GAP },
  emptyText: { flex: 1, alignSelf: 'center', textAlign: 'center' },
});
