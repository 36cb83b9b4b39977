import { type ReactNode, useState } from 'react';
import { ActivityIndicator, RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, SCREEN_PADDING, SPACING, useColors } from '../../theme';
import { IconButton, TabHeader } from '../shared';

interface RefreshableTabProps {
  title: string;
  isLoading: boolean;
  onRefresh: () => Promise<void>;
  children: ReactNode;
}

/** A tab whose content comes from the server. Pulling it down, or its button, refreshes it. */
export function RefreshableTab({ title, isLoading, onRefresh, children }: RefreshableTabProps) {
  const { accent, surface, textSecondary } = useColors();
  const [isPulled, setIsPulled] = useState(false);

  async function handlePull(): Promise<void> {
    setIsPulled(true);
    await onRefresh();
    setIsPulled(false);
  }

  return (
    <>
      <TabHeader title={title}>
        {isLoading && !isPulled ? (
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
        contentContainerStyle={styles.content}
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
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: MIN_TARGET_SIZE },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SPACING.lg,
  },
});
