import { useMemo, useState } from 'react';
import { ScrollView, SectionList, StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, SPACING } from '../../../theme';
import { AppText, Chip, NoMatches, SearchField } from '../../shared';
import type { Snippet } from '../editing/typing';
import { FunctionRow } from './FunctionRow';
import { REFERENCE_SECTIONS, type ReferenceSection, searchReference } from './referenceSections';

interface FunctionListProps {
  onInsert: (snippet: Snippet) => void;
}

export function FunctionList({ onInsert }: FunctionListProps) {
  const [query, setQuery] = useState('');
  const [family, setFamily] = useState<ReferenceSection>();
  const isSearching = query.trim() !== '';
  const sections = useMemo(() => {
    if (isSearching) return searchReference(query);
    return family ? [family] : REFERENCE_SECTIONS;
  }, [isSearching, query, family]);

  return (
    <>
      <SearchField
        label="Search functions"
        query={query}
        onChange={setQuery}
        style={styles.search}
      />
      {!isSearching && (
        <View>
          <ScrollView
            horizontal
            role="tablist"
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.families}
          >
            <Chip text="All" isSelected={!family} onPress={() => setFamily(undefined)} />
            {REFERENCE_SECTIONS.map((section) => (
              <Chip
                key={section.title}
                text={section.title}
                isSelected={section === family}
                onPress={() => setFamily(section)}
              />
            ))}
          </ScrollView>
        </View>
      )}
      {sections.length === 0 ? (
        <NoMatches query={query} />
      ) : (
        <SectionList
          key={isSearching ? query : family?.title}
          sections={sections}
          keyExtractor={(entry) => entry.name}
          keyboardShouldPersistTaps="handled"
          stickySectionHeadersEnabled={false}
          windowSize={7}
          renderSectionHeader={({ section }) => (
            <AppText variant="heading" role="heading" style={styles.heading}>
              {section.title}
            </AppText>
          )}
          renderItem={({ item }) => <FunctionRow entry={item} onInsert={onInsert} />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_PADDING, marginBottom: SPACING.xs },
  families: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
  heading: { marginHorizontal: SCREEN_PADDING, paddingTop: SPACING.md },
});
