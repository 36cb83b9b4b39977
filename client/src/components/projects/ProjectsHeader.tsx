import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, SPACING } from '../../theme';
import {
  DoubleTapGuard,
  HeaderButton,
  IconButton,
  SearchField,
  TabHeader,
  TextButton,
} from '../shared';

interface ProjectsHeaderProps {
  /** Undefined while the search field is closed. */
  query: string | undefined;
  onQueryChange: (query: string | undefined) => void;
  onNew: () => void;
  onImport: () => void;
}

export function ProjectsHeader({ query, onQueryChange, onNew, onImport }: ProjectsHeaderProps) {
  const isSearching = query !== undefined;
  return (
    <DoubleTapGuard contentKey={isSearching ? 'search' : 'title'}>
      {isSearching ? (
        <View style={styles.searchRow}>
          <SearchField
            label="Search projects"
            autoFocus
            query={query}
            onChange={onQueryChange}
            style={styles.searchField}
          />
          <TextButton text="Cancel" onPress={() => onQueryChange(undefined)} />
        </View>
      ) : (
        <TabHeader title="Projects">
          <IconButton icon="magnify" label="Search projects" onPress={() => onQueryChange('')} />
          <IconButton icon="tray-arrow-down" label="Import package" onPress={onImport} />
          <HeaderButton icon="plus" label="New" onPress={onNew} />
        </TabHeader>
      )}
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
  },
  searchField: { flex: 1 },
});
