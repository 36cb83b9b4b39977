import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useAppServices } from '../../services/AppServicesContext';
import { RefreshableTab } from '../remoteList/RefreshableTab';
import { EmptyState } from '../shared';
import { Catalog } from './Catalog';
import { CatalogSkeleton } from './CatalogSkeleton';
import { HelpLinks } from './HelpLinks';

export function Learn() {
  const { catalogStore } = useAppServices();
  const status = useStore(catalogStore, (state) => state.status);
  const items = useStore(catalogStore, (state) => state.items);
  const refreshCatalog = useStore(catalogStore, (state) => state.refreshCatalog);
  useFocusEffect(useCallback(() => void refreshCatalog(), [refreshCatalog]));

  const isEmpty = items.length === 0;
  return (
    <RefreshableTab
      title="Learn"
      status={status}
      cacheDescription={isEmpty ? undefined : 'What you’ve downloaded still works.'}
      onRefresh={refreshCatalog}
    >
      {isEmpty && status === 'loading' && <CatalogSkeleton />}
      {isEmpty && status === 'loaded' && (
        <EmptyState
          icon="school-outline"
          title="Nothing to download yet"
          message="Sample games and tutorials will appear here."
        />
      )}
      {!isEmpty && <Catalog items={items} />}
      <HelpLinks />
    </RefreshableTab>
  );
}
