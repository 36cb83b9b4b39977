import { ACTION_GROUP_LABELS, ACTION_GROUPS, type ActionGroup } from '@spritefold/core';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING, useColors } from '../../theme';
import { getGroupColor } from '../actionAppearance';
import { AppText, Touchable } from '../shared';

interface GroupTabsProps {
  selectedGroup: ActionGroup | undefined;
  onSelect: (group: ActionGroup) => void;
}

export function GroupTabs({ selectedGroup, onSelect }: GroupTabsProps) {
  const colors = useColors();
  return (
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
            style={styles.tab}
          >
            <AppText
              variant={isSelected ? 'bodyStrong' : 'body'}
              color={color}
              style={styles.label}
            >
              {ACTION_GROUP_LABELS[group]}
            </AppText>
            {isSelected && <View style={[styles.indicator, { backgroundColor: colors[color] }]} />}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 5 },
  label: { fontSize: 14 },
  indicator: { position: 'absolute', left: SPACING.xs, right: SPACING.xs, bottom: 2, height: 2 },
});
