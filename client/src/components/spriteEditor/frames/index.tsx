import { assertFrameCount, catchValidationError, type Sprite } from '@spritefold/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { showError } from '../../../stores/feedbackStore';
import { MIN_TARGET_SIZE, SPACING } from '../../../theme';
import type { ImageImporter } from '../../imageImport';
import { AddTile, AppText } from '../../shared';
import { FrameMenu } from './FrameMenu';
import { FrameStrip } from './FrameStrip';
import { type FrameCommand, FrameToolbar } from './FrameToolbar';
import { TILE_GAP, TILE_SIZE, TILE_STRIDE } from './stripLayout';
import { useFrameCommands } from './useFrameCommands';

interface FrameSectionProps {
  sprite: Sprite;
  selectedIndex: number;
  importer: ImageImporter;
  onSelect: (index: number) => void;
  onAdd: () => void;
}

export function FrameSection({
  sprite,
  selectedIndex,
  importer,
  onSelect,
  onAdd,
}: FrameSectionProps) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [rowWidth, setRowWidth] = useState(Infinity);
  // A narrower Add tile reveals part of the next frame, which shows that the strip scrolls.
  const isOverflowing = sprite.frames.length * TILE_STRIDE + TILE_SIZE > rowWidth;
  const { commands, applyMove } = useFrameCommands(sprite, selectedIndex, onSelect);
  const menuCommand: FrameCommand = {
    text: 'More',
    label: 'More frame options',
    icon: 'dots-horizontal',
    onPress: () => setIsMenuOpen(true),
  };

  function handleAddPress(): void {
    const error = catchValidationError(() => assertFrameCount(sprite.frames.length + 1));
    if (error) showError('Can’t add another frame', error);
    else onAdd();
  }

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText variant="heading" role="heading">
          Frames
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {sprite.frames.length > 1 ? 'Hold and drag to reorder' : 'Add more to animate'}
        </AppText>
      </View>
      <View
        onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
        style={styles.tiles}
      >
        <FrameStrip
          sprite={sprite}
          selectedIndex={selectedIndex}
          onSelect={onSelect}
          onMove={applyMove}
        />
        <AddTile
          label="Add frames"
          width={isOverflowing ? MIN_TARGET_SIZE : TILE_SIZE}
          height={TILE_SIZE}
          onPress={handleAddPress}
        />
      </View>
      <FrameToolbar commands={[...commands, menuCommand]} />
      <FrameMenu
        isOpen={isMenuOpen}
        sprite={sprite}
        index={selectedIndex}
        importer={importer}
        onMove={applyMove}
        onClose={() => setIsMenuOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingVertical: SPACING.xs,
  },
  tiles: { flexDirection: 'row', gap: TILE_GAP },
});
