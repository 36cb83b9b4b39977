import type { GameObject } from '@spritefold/core';
import { useRef } from 'react';
import { FlatList, View } from 'react-native';

import {
  BORDER_WIDTH,
  CORNER_RADIUS,
  createThemedStyles,
  MIN_TARGET_SIZE,
  SCREEN_PADDING,
  SPACING,
} from '../../theme';
import { ResourcePicture } from '../resources';
import { AddTile, AppText, Touchable } from '../shared';

const ITEM_WIDTH = 74;
const TILE_HEIGHT = 60;
/** This many items fit on the narrowest phone. */
const MIN_VISIBLE_ITEM_COUNT = 3;

interface ObjectTrayProps {
  objects: readonly GameObject[];
  selectedId: string | undefined;
  onSelect: (objectId: string) => void;
  onAdd: () => void;
}

export function ObjectTray({ objects, selectedId, onSelect, onAdd }: ObjectTrayProps) {
  const styles = useStyles();
  const listRef = useRef<FlatList<GameObject>>(null);

  // With `initialScrollIndex`, a list that is too short to scroll never renders the items before it.
  function revealSelectedItem(): void {
    const selectedIndex = objects.findIndex(({ id }) => id === selectedId);
    const firstVisibleIndex = Math.max(0, selectedIndex - MIN_VISIBLE_ITEM_COUNT + 1);
    listRef.current?.scrollToOffset({ offset: firstVisibleIndex * ITEM_WIDTH, animated: false });
  }

  return (
    <View style={styles.tray}>
      <AddTile label="Add object" width={MIN_TARGET_SIZE} height={TILE_HEIGHT} onPress={onAdd} />
      <FlatList
        ref={listRef}
        horizontal
        role="radiogroup"
        aria-label="Object to place"
        data={objects}
        extraData={selectedId}
        onContentSizeChange={revealSelectedItem}
        getItemLayout={(_data, index) => ({
          index,
          length: ITEM_WIDTH,
          offset: index * ITEM_WIDTH,
        })}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.items}
        renderItem={({ item }) => (
          <Touchable
            role="radio"
            label={item.name}
            aria-checked={item.id === selectedId}
            onPress={() => onSelect(item.id)}
            style={styles.item}
          >
            <View style={[styles.tile, item.id === selectedId && styles.selectedTile]}>
              <ResourcePicture type="objects" id={item.id} height={40} />
            </View>
            <AppText variant="codeSmall" numberOfLines={1} style={styles.name}>
              {item.name}
            </AppText>
          </Touchable>
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tray: { flexDirection: 'row', gap: SPACING.xs, paddingLeft: SCREEN_PADDING },
  items: { paddingRight: SCREEN_PADDING - SPACING.xs },
  item: { width: ITEM_WIDTH, gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  tile: {
    height: TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.background,
  },
  selectedTile: { borderWidth: 2, borderColor: colors.accent },
  name: { fontSize: 12, textAlign: 'center' },
}));
