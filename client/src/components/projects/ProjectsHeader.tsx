import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TARGET_SIZE, SCREEN_PADDING, SPACING } from '../../theme';
import { Button, IconButton, SearchField, TabHeader, TextButton } from '../shared';

/** Below this width the title leaves no room for the New button's text. */
const MIN_LABELED_BUTTON_WIDTH = 360;

interface ProjectsHeaderProps {
  /** Undefined while the search field is closed. */
  query: string | undefined;
  onQueryChange: (query: string | undefined) => void;
  onNew: () => void;
  onImport: () => void;
}

export function ProjectsHeader({ query, onQueryChange, onNew, onImport }: ProjectsHeaderProps) {
  const { width, fontScale } = useWindowDimensions();

  if (query !== undefined) {
    return (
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
    );
  }

  return (
    <TabHeader title="Projects">
      <IconButton icon="magnify" label="Search projects" onPress={() => onQueryChange('')} />
      <IconButton icon="tray-arrow-down" label="Import package" onPress={onImport} />
      {width / fontScale < MIN_LABELED_BUTTON_WIDTH ? (
        <IconButton icon="plus" label="New" variant="primary" onPress={onNew} />
      ) : (
        <Button label="New" icon="plus" onPress={onNew} style={styles.newButton} />
      )}
    </TabHeader>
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
  newButton: {
    minHeight: MIN_TARGET_SIZE,
    gap: SPACING.xs,
    marginLeft: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
});
