import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { BORDER_WIDTH, createThemedStyles, SCREEN_PADDING, SPACING } from '../../theme';
import { Chip } from '../shared';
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
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const selectedChipRef = useRef<View>(null);
  const viewportWidthRef = useRef(0);

  function centerSelectedChip(): void {
    if (!contentRef.current) return;
    selectedChipRef.current?.measureLayout(contentRef.current, (left, _top, width) => {
      const x = Math.max(0, left - Math.max(SPACING.sm, (viewportWidthRef.current - width) / 2));
      scrollViewRef.current?.scrollTo({ x });
    });
  }

  useEffect(centerSelectedChip, [selectedKey]);

  return (
    <View style={styles.row}>
      <Chip text="Event" label="New event" icon="plus" isDashed onPress={onAdd} />
      {entries.length > 0 && <View style={styles.divider} />}
      <ScrollView
        ref={scrollViewRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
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
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flex: 1, flexDirection: 'row' },
  divider: { width: BORDER_WIDTH, marginLeft: SPACING.sm, backgroundColor: colors.border },
  chips: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingRight: SCREEN_PADDING,
  },
}));
