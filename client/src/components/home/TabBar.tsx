import { View } from 'react-native';

import { useBottomInset } from '../../hooks/useKeyboardHeight';
import { BORDER_WIDTH, CORNER_RADIUS, createThemedStyles, getTint, SPACING } from '../../theme';
import { AppText, Icon, Touchable } from '../shared';
import type { HomeTab } from './tabs';

interface TabBarProps {
  tabs: readonly HomeTab[];
  selectedTab: HomeTab;
  onSelect: (tab: HomeTab) => void;
}

export function TabBar({ tabs, selectedTab, onSelect }: TabBarProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), SPACING.sm);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom }]}>
      {tabs.map((tab) => {
        const isSelected = tab === selectedTab;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={tab.label}
            role="tab"
            label={tab.label}
            aria-selected={isSelected}
            onPress={() => onSelect(tab)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon name={isSelected ? tab.selectedIcon : tab.icon} color={color} />
            <AppText variant={isSelected ? 'captionStrong' : 'caption'} color={color}>
              {tab.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    borderTopWidth: BORDER_WIDTH,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    maxWidth: 200,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
  },
  selectedTab: { backgroundColor: getTint(colors.accent) },
}));
