import { ACTION_GROUP_LABELS, ACTION_GROUPS, type ActionGroup } from '@spritefold/core';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { SPACING, useColors } from '../../theme';
import { getGroupColor } from '../actionAppearance';
import { AppText, ScrollFade, Touchable } from '../shared';

interface GroupTabsProps {
  selectedGroup: ActionGroup | undefined;
  onSelect: (group: ActionGroup) => void;
}

export function GroupTabs({ selectedGroup, onSelect }: GroupTabsProps) {
  const colors = useColors();
  const fontSize = useIsNarrowWindow() ? 13 : 14;
  // At the normal text size, all tabs fit in 320 points.
  const isTextEnlarged = useWindowDimensions().fontScale > 1;
  return (
    <>
      <ScrollView
        horizontal
        role="tablist"
        aria-label="Action groups"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {ACTION_GROUPS.map((group) => {
          const isSelected = group === selectedGroup;
          const color = isSelected ? getGroupColor(group) : 'textSecondary';
          return (
            <Touchable
              key={group}
              role="tab"
              label={`${ACTION_GROUP_LABELS[group]} actions`}
              aria-selected={isSelected}
              onPress={() => onSelect(group)}
              style={[styles.tab, isTextEnlarged && styles.paddedTab]}
            >
              <AppText
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={color}
                style={{ fontSize }}
              >
                {ACTION_GROUP_LABELS[group]}
              </AppText>
              {isSelected && (
                <View style={[styles.indicator, { backgroundColor: colors[color] }]} />
              )}
            </Touchable>
          );
        })}
      </ScrollView>
      {isTextEnlarged && <ScrollFade edge="right" color="surface" />}
    </>
  );
}

const styles = StyleSheet.create({
  // With flexGrow on tabs that have a minWidth, Yoga takes the space from the widest label.
  tabs: { flexGrow: 1, justifyContent: 'space-around', paddingLeft: 2 },
  tab: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 2 },
  paddedTab: { paddingHorizontal: SPACING.xs },
  indicator: { position: 'absolute', left: SPACING.xs, right: SPACING.xs, bottom: 2, height: 2 },
});
