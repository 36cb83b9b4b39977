import { ACTION_DEFINITIONS, type ActionGroup, searchActions } from '@spritefold/core';
import { memo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useBackButton } from '../../hooks/useBackButton';
import { useBottomInset } from '../../hooks/useKeyboardHeight';
import {
  createThemedStyles,
  getFloatingShadow,
  SCREEN_PADDING,
  SHEET_CORNER_RADIUS,
  SPACING,
} from '../../theme';
import { IconButton, SearchField, TextButton } from '../shared';
import { GroupTabs } from './GroupTabs';
import { PaletteGrid } from './PaletteGrid';
import type { AddActionHandler } from './PaletteTile';

/** In a narrower window, the search button moves into the grid so that every tab is visible. */
const MIN_FULL_TAB_BAR_WIDTH = 375;

type PaletteMode = 'collapsed' | 'browsing' | 'searching';

interface ActionPaletteProps {
  maxGridHeight: number;
  onAdd: AddActionHandler;
}

/** Every action, by group or by search, to tap or to drag into the list. */
export const ActionPalette = memo(function ActionPalette({
  maxGridHeight,
  onAdd,
}: ActionPaletteProps) {
  const styles = useStyles();
  const [mode, setMode] = useState<PaletteMode>('browsing');
  const [group, setGroup] = useState<ActionGroup>('move');
  const [query, setQuery] = useState('');
  const isCollapsed = mode === 'collapsed';
  const paddingBottom = Math.max(useBottomInset(), isCollapsed ? 0 : SPACING.sm);
  const definitions =
    query.trim() === ''
      ? ACTION_DEFINITIONS.filter((definition) => definition.group === group)
      : searchActions(query);

  function showGroup(nextGroup: ActionGroup): void {
    setGroup(nextGroup);
    setQuery('');
    setMode('browsing');
  }

  useBackButton(() => showGroup(group), mode === 'searching');

  const isSearchInTabBar = useWindowDimensions().width >= MIN_FULL_TAB_BAR_WIDTH;
  const searchButton = (
    <IconButton
      icon="magnify"
      label="Search actions"
      color="textSecondary"
      onPress={() => setMode('searching')}
    />
  );

  return (
    <View style={[styles.palette, { paddingBottom }]}>
      {mode === 'searching' ? (
        <View style={styles.searchBar}>
          <SearchField
            label="Search actions"
            autoFocus
            query={query}
            onChange={setQuery}
            style={styles.searchField}
          />
          <TextButton text="Cancel" label="Cancel search" onPress={() => showGroup(group)} />
        </View>
      ) : (
        <View style={styles.tabBar}>
          <GroupTabs selectedGroup={isCollapsed ? undefined : group} onSelect={showGroup} />
          {isSearchInTabBar && searchButton}
          <IconButton
            icon={isCollapsed ? 'chevron-up' : 'chevron-down'}
            label={isCollapsed ? 'Show the palette' : 'Hide the palette'}
            color="textSecondary"
            onPress={() => setMode(isCollapsed ? 'browsing' : 'collapsed')}
          />
        </View>
      )}
      {!isCollapsed && (
        <PaletteGrid
          key={`${group}/${query}`}
          definitions={definitions}
          maxHeight={maxGridHeight}
          leadingButton={mode === 'browsing' && !isSearchInTabBar ? searchButton : undefined}
          onAdd={onAdd}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  palette: {
    paddingTop: SPACING.xs,
    borderTopLeftRadius: SHEET_CORNER_RADIUS,
    borderTopRightRadius: SHEET_CORNER_RADIUS,
    backgroundColor: colors.surface,
    boxShadow: getFloatingShadow(colors.shadow),
  },
  tabBar: { flexDirection: 'row' },
  searchBar: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
  },
  searchField: { flex: 1 },
}));
