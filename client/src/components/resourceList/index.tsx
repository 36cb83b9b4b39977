import { getResources, type ResourceType } from '@spritefold/core';
import { useDeferredValue, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useEditorNavigation } from '../../navigation/useEditorNavigation';
import { useProject } from '../../stores/useProject';
import { formatCount } from '../../text/formatting';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING, SPACING } from '../../theme';
import {
  HistoryButtons,
  PlayButton,
  RESOURCE_TYPE_INFO,
  useAddResource,
  useResourceMenu,
} from '../resources';
import {
  BottomBar,
  Button,
  EmptyState,
  filterByName,
  Header,
  NoMatches,
  SearchField,
} from '../shared';
import { ResourceListItem } from './ResourceListItem';

interface ResourceListProps {
  type: ResourceType;
}

export function ResourceList({ type }: ResourceListProps) {
  const resources = useProject((project) => getResources(project, type));
  const { openResource } = useEditorNavigation();
  const { menuElement, openMenu } = useResourceMenu();
  const { adderElement, startAdding } = useAddResource();
  const [query, setQuery] = useState('');
  const matches = filterByName(resources, useDeferredValue(query));
  const { noun, title, icon, explanation } = RESOURCE_TYPE_INFO[type];

  return (
    <>
      <Header
        title={title}
        subtitle={type === 'rooms' ? 'In playing order' : formatCount(resources.length, noun)}
      >
        <HistoryButtons />
        <PlayButton />
      </Header>
      {resources.length > 0 && (
        <View style={styles.column}>
          <SearchField label={`Search ${noun}s`} query={query} onChange={setQuery} />
        </View>
      )}
      <FlatList
        data={matches}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.list]}
        ListEmptyComponent={
          resources.length > 0 ? (
            <NoMatches query={query} />
          ) : (
            <EmptyState icon={icon} title={`No ${noun}s yet`} message={explanation} />
          )
        }
        renderItem={({ item }) => (
          <ResourceListItem
            type={type}
            resource={item}
            onOpen={openResource}
            onOpenMenu={openMenu}
          />
        )}
      />
      <BottomBar>
        <Button
          label={`Add ${noun}`}
          icon="plus"
          onPress={() => startAdding(type)}
          style={styles.addButton}
        />
      </BottomBar>
      {adderElement}
      {menuElement}
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SPACING.md,
  },
  list: { flexGrow: 1, gap: SPACING.sm },
  addButton: { flex: 1 },
});
