import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { useIsLandscapeWindow } from '../../hooks/useIsLandscapeWindow';
import { SCREEN_PADDING, SPACING } from '../../theme';
import { NoMatches } from '../shared';
import type { ListedProject } from './listedProjects';
import { ProjectCard } from './ProjectCard';

const CARD_GAP = SPACING.md;
const MIN_TABLET_CARD_WIDTH = 220;

interface ProjectGridProps {
  summaries: readonly ListedProject[];
  /** Undefined unless the user is searching. */
  query: string | undefined;
  unreadableIds: ReadonlySet<string>;
  onOpen: (projectId: string) => void;
  onPlay: (projectId: string) => void;
  onOpenMenu: (summary: ListedProject) => void;
}

/** The most recent project on a large card, and the others in columns below it. */
export function ProjectGrid({
  summaries,
  query,
  unreadableIds,
  onOpen,
  onPlay,
  onOpenMenu,
}: ProjectGridProps) {
  const contentWidth = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const columnCount = Math.max(2, Math.floor(contentWidth / MIN_TABLET_CARD_WIDTH));
  const columnWidth = (contentWidth - (columnCount - 1) * CARD_GAP) / columnCount;
  const latestSummary = query === undefined ? summaries.at(0) : undefined;
  // In landscape, the large card would fill the window.
  const featuredSummary = useIsLandscapeWindow() ? undefined : latestSummary;

  // Reveals a project that was just imported, duplicated or edited.
  const listRef = useRef<FlatList>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [latestSummary?.id]);

  function renderCard(summary: ListedProject) {
    const isFeatured = summary === featuredSummary;
    return (
      <ProjectCard
        key={summary.id}
        summary={summary}
        width={isFeatured ? contentWidth : columnWidth}
        isFeatured={isFeatured}
        isUnreadable={unreadableIds.has(summary.id)}
        onOpen={() => onOpen(summary.id)}
        onPlay={() => onPlay(summary.id)}
        onOpenMenu={() => onOpenMenu(summary)}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      key={columnCount}
      numColumns={columnCount}
      data={featuredSummary ? summaries.slice(1) : summaries}
      initialNumToRender={4}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      columnWrapperStyle={styles.row}
      ListHeaderComponent={featuredSummary && renderCard(featuredSummary)}
      ListEmptyComponent={query === undefined ? undefined : <NoMatches query={query} />}
      renderItem={({ item }) => renderCard(item)}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SPACING.lg,
  },
  row: { gap: CARD_GAP },
});
