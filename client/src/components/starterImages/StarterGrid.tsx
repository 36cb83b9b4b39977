import { STARTER_CATEGORY_LABELS } from '@spritefold/content/starter';
import { useState } from 'react';
import { SectionList, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { StarterImage } from '../../services/images/starterImages';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING, SPACING } from '../../theme';
import { AppText, NoMatches, SearchField } from '../shared';
import { CategoryChips } from './CategoryChips';
import {
  groupIntoSections,
  listCategories,
  searchStarters,
  type StarterCategory,
} from './starterSections';
import { StarterTile } from './StarterTile';

const MIN_TILE_WIDTH = 76;
const MIN_SCENE_WIDTH = 140;
const TILE_GAP = SPACING.sm;

interface StarterGridProps {
  starters: readonly StarterImage[];
  onSelect: (starter: StarterImage) => void;
}

export function StarterGrid({ starters, onSelect }: StarterGridProps) {
  // A search covers every category, so typing resets and hides the chips.
  const [filter, setFilter] = useState<{ query: string; category?: StarterCategory }>({
    query: '',
  });
  const gridWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SCREEN_PADDING;
  const matches = filter.category
    ? starters.filter(({ category }) => category === filter.category)
    : searchStarters(starters, filter.query);

  function getColumnCount(category: StarterCategory): number {
    const minWidth = category === 'scenes' ? MIN_SCENE_WIDTH : MIN_TILE_WIDTH;
    return Math.max(1, Math.floor((gridWidth + TILE_GAP) / (minWidth + TILE_GAP)));
  }

  return (
    <>
      <SearchField
        label="Search the library"
        query={filter.query}
        onChange={(query) => setFilter({ query })}
        style={styles.search}
      />
      {filter.query === '' && (
        <CategoryChips
          categories={listCategories(starters)}
          selectedCategory={filter.category}
          onSelect={(category) => setFilter({ query: '', category })}
        />
      )}
      <SectionList
        key={filter.category}
        sections={groupIntoSections(matches, getColumnCount)}
        keyExtractor={(row) => row[0].name}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={<NoMatches query={filter.query} />}
        renderSectionHeader={({ section }) => (
          <AppText variant="heading" role="heading" style={styles.heading}>
            {STARTER_CATEGORY_LABELS[section.key]}
          </AppText>
        )}
        renderItem={({ item: row }) => (
          <View style={styles.row}>
            {row.map((starter) => (
              <StarterTile
                key={starter.name}
                starter={starter}
                width={(gridWidth + TILE_GAP) / getColumnCount(starter.category) - TILE_GAP}
                onPress={() => onSelect(starter)}
              />
            ))}
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_PADDING },
  list: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING },
  heading: { marginVertical: SPACING.sm },
  row: { flexDirection: 'row', gap: TILE_GAP, marginBottom: SPACING.md },
});
