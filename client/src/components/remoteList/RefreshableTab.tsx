import { type ReactNode, useState } from 'react';
import { ActivityIndicator, RefreshControl, ScrollView, StyleSheet } from 'react-native';

import type { ListStatus } from '../../services/content/ContentApi';
import { MIN_TARGET_SIZE, SCREEN_PADDING, SPACING, useColors } from '../../theme';
import { DoubleTapGuard, IconButton, TabHeader } from '../shared';
import { ListErrorState } from './ListErrorState';

interface RefreshableTabProps {
  title: string;
  status: ListStatus;
  /** Says what is shown instead of the server's list. Undefined if nothing is cached. */
  cacheDescription: string | undefined;
  onRefresh: () => Promise<void>;
  children: ReactNode;
}

/** A tab whose content comes from the server. Pulling it down, or its button, refreshes it. */
export function RefreshableTab({
  title,
  status,
  cacheDescription,
  onRefresh,
  children,
}: RefreshableTabProps) {
  const { accent, surface, textSecondary } = useColors();
  const [isPulled, setIsPulled] = useState(false);
  const hasFailed = status !== 'loading' && status !== 'loaded';

  async function handlePull(): Promise<void> {
    setIsPulled(true);
    await onRefresh();
    setIsPulled(false);
  }

  return (
    <>
      <TabHeader title={title}>
        {status === 'loading' && !isPulled ? (
          <ActivityIndicator
            aria-busy
            aria-label="Loading"
            color={textSecondary}
            style={styles.spinner}
          />
        ) : (
          <IconButton icon="refresh" label="Refresh" color="textSecondary" onPress={onRefresh} />
        )}
      </TabHeader>
      <ScrollView
        contentContainerStyle={styles.scrollContent}
        refreshControl={
          <RefreshControl
            refreshing={isPulled}
            onRefresh={handlePull}
            tintColor={accent}
            colors={[accent]}
            progressBackgroundColor={surface}
          />
        }
      >
        {/* Retry disappears when it is pressed, and an item moves to its position. */}
        <DoubleTapGuard contentKey={hasFailed ? 'error' : 'list'} style={styles.content}>
          {hasFailed && (
            <ListErrorState
              errorCode={status}
              cacheDescription={cacheDescription}
              onRetry={onRefresh}
            />
          )}
          {children}
        </DoubleTapGuard>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: MIN_TARGET_SIZE },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SPACING.lg,
  },
});
