import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useAppNavigation } from '../../navigation/routes';
import { useAppServices } from '../../services/AppServicesContext';
import { formatPastDate } from '../../text/formatting';
import { RefreshableTab } from '../remoteList/RefreshableTab';
import { EmptyState, Skeleton } from '../shared';
import { NewsCard } from './NewsCard';

const SKELETON_KEYS = [1, 2, 3];

export function News() {
  const navigation = useAppNavigation();
  const { newsStore } = useAppServices();
  const status = useStore(newsStore, (state) => state.status);
  const items = useStore(newsStore, (state) => state.items);
  const fetchedAt = useStore(newsStore, (state) => state.fetchedAt);
  const refreshNews = useStore(newsStore, (state) => state.refreshNews);
  const markItemRead = useStore(newsStore, (state) => state.markItemRead);
  useEffect(() => void refreshNews(), [refreshNews]);

  const isEmpty = items.length === 0;
  const cacheDescription = `Showing news from ${fetchedAt ? formatPastDate(fetchedAt) : 'earlier'}.`;

  return (
    <RefreshableTab
      title="News"
      status={status}
      cacheDescription={isEmpty ? undefined : cacheDescription}
      onRefresh={refreshNews}
    >
      {isEmpty &&
        status === 'loading' &&
        SKELETON_KEYS.map((key) => <Skeleton key={key} style={styles.skeleton} />)}
      {isEmpty && status === 'loaded' && (
        <EmptyState
          icon="newspaper-variant-outline"
          title="No news yet"
          message="New features and samples will be announced here."
        />
      )}
      {items.map((item) => (
        <NewsCard
          key={item.id}
          item={item}
          onPress={() => {
            navigation.navigate('NewsArticle', { item });
            void markItemRead(item.id);
          }}
        />
      ))}
    </RefreshableTab>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: 132 },
});
