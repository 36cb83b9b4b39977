import type { FrameRef } from '@spritefold/core';
import { useCallback, useEffect, useRef } from 'react';
import { FlatList } from 'react-native';

import {
  BORDER_WIDTH,
  CORNER_RADIUS,
  createThemedStyles,
  LIGHT_COLORS,
  MIN_TARGET_SIZE,
  SCREEN_PADDING,
  SPACING,
} from '../../theme';
import { MediaPicture } from '../resources';
import { Icon, Touchable } from '../shared';

const TAB_STRIDE = MIN_TARGET_SIZE + SPACING.xs;

interface FrameTabsProps {
  frames: readonly FrameRef[];
  /** The frame count adds a tab for the blank frame after the last. */
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function FrameTabs({ frames, selectedIndex, onSelect }: FrameTabsProps) {
  const styles = useStyles();
  const listRef = useRef<FlatList<FrameRef | 'blank'>>(null);
  const revealSelectedTab = useCallback(() => {
    listRef.current?.scrollToOffset({
      offset: Math.max(selectedIndex - 1, 0) * TAB_STRIDE,
      animated: false,
    });
  }, [selectedIndex]);
  useEffect(revealSelectedTab, [revealSelectedTab]);

  return (
    <FlatList<FrameRef | 'blank'>
      ref={listRef}
      horizontal
      role="tablist"
      aria-label="Frames"
      showsHorizontalScrollIndicator={false}
      data={selectedIndex === frames.length ? [...frames, 'blank'] : frames}
      extraData={selectedIndex}
      keyExtractor={(_frame, index) => String(index)}
      getItemLayout={(_frames, index) => ({
        index,
        length: TAB_STRIDE,
        offset: index * TAB_STRIDE,
      })}
      onContentSizeChange={revealSelectedTab}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <Touchable
          role="tab"
          label={`Frame ${index + 1}`}
          aria-selected={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={[
            styles.tab,
            item === 'blank' && styles.blankTab,
            index === selectedIndex && styles.selectedTab,
          ]}
        >
          {item === 'blank' ? (
            <Icon name="pencil-outline" color="textSecondary" />
          ) : (
            <MediaPicture fileUri={item.fileUri} />
          )}
        </Touchable>
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingLeft: SCREEN_PADDING },
  tab: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: SPACING.xs,
    padding: 4,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: CORNER_RADIUS,
    // Light in both themes, like the canvas.
    backgroundColor: LIGHT_COLORS.surface,
  },
  blankTab: {
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
  selectedTab: { padding: 2, borderWidth: 3, borderColor: LIGHT_COLORS.accent },
}));
