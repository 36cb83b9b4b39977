import { STARTER_CATEGORY_LABELS } from '@spritefold/content/starter';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_PADDING, SPACING } from '../../theme';
import { Chip } from '../shared';
import type { StarterCategory } from './starterSections';

interface CategoryChipsProps {
  categories: readonly StarterCategory[];
  /** Undefined selects All. */
  selectedCategory: StarterCategory | undefined;
  onSelect: (category: StarterCategory | undefined) => void;
}

export function CategoryChips({ categories, selectedCategory, onSelect }: CategoryChipsProps) {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chips}
      contentContainerStyle={styles.content}
    >
      {[undefined, ...categories].map((category) => (
        <Chip
          key={category ?? 'all'}
          text={category ? STARTER_CATEGORY_LABELS[category] : 'All'}
          isSelected={category === selectedCategory}
          onPress={() => onSelect(category)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexGrow: 0, flexShrink: 0, marginVertical: SPACING.xs },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
});
