import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { SCREEN_PADDING, SPACING } from '../../theme';
import { Chip, ScrollFade } from '../shared';
import type { ActionProblems } from './actionProblems';
import { EventChip } from './EventChip';
import type { EventEntry } from './eventEntries';

interface EventChipsProps {
  entries: readonly EventEntry[];
  selectedKey: string | undefined;
  problems: ActionProblems;
  onSelect: (eventKey: string) => void;
  onAdd: () => void;
}

export function EventChips({ entries, selectedKey, problems, onSelect, onAdd }: EventChipsProps) {
  const isNarrowWindow = useIsNarrowWindow();
  const isMotionReduced = useReducedMotion();
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const selectedChipRef = useRef<View>(null);
  const viewportWidthRef = useRef(0);

  function centerSelectedChip(): void {
    if (!contentRef.current) return;
    selectedChipRef.current?.measureLayout(contentRef.current, (left, _top, width) => {
      const x = Math.max(0, left - Math.max(SPACING.lg, (viewportWidthRef.current - width) / 2));
      scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
    });
  }

  useEffect(centerSelectedChip, [selectedKey, isMotionReduced]);

  return (
    <View style={styles.row}>
      <View style={styles.addChip}>
        <Chip
          text="Event"
          label="New event"
          icon="plus"
          isTextHidden={isNarrowWindow && entries.length > 1}
          isDashed
          onPress={onAdd}
        />
      </View>
      {isScrolled && <ScrollFade edge="left" />}
      <ScrollView
        ref={scrollViewRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={1}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.x > SPACING.xs)}
        onLayout={({ nativeEvent }) => {
          viewportWidthRef.current = nativeEvent.layout.width;
          centerSelectedChip();
        }}
      >
        <View ref={contentRef} role="tablist" aria-label="Events" style={styles.chips}>
          {entries.map((entry) => {
            const isSelected = entry.eventKey === selectedKey;
            return (
              <View
                key={entry.eventKey}
                ref={isSelected ? selectedChipRef : null}
                collapsable={false}
              >
                <EventChip
                  entry={entry}
                  problems={problems}
                  isSelected={isSelected}
                  onPress={() => onSelect(entry.eventKey)}
                />
              </View>
            );
          })}
        </View>
      </ScrollView>
      <ScrollFade edge="right" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  addChip: { marginRight: SPACING.xs },
  chips: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SCREEN_PADDING,
  },
});
