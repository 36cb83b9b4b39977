import { getResources, type Resource, type ResourceType } from '@spritefold/core';
import { FlatList, StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../navigation/routes';
import { useEditorNavigation } from '../../navigation/useEditorNavigation';
import { useProject } from '../../stores/useProject';
import { MIN_TARGET_SIZE, SCREEN_PADDING, SPACING } from '../../theme';
import { RESOURCE_TYPE_INFO } from '../resources';
import { AddTile, AppText, TextButton } from '../shared';
import { ResourceTile } from './ResourceTile';
import { useTileSize } from './useTileSize';

interface ResourceSectionProps {
  type: ResourceType;
  onAdd: () => void;
  onOpenMenu: (resource: Resource) => void;
}

export function ResourceSection({ type, onAdd, onOpenMenu }: ResourceSectionProps) {
  const navigation = useAppNavigation();
  const { openResource } = useEditorNavigation();
  const resources = useProject((project) => getResources(project, type));
  const { noun, title, explanation } = RESOURCE_TYPE_INFO[type];
  const { height, pictureWidth } = useTileSize(type);
  const squareTileSize = useTileSize('objects').height;
  const isEmpty = resources.length === 0;

  const addTile = (
    <AddTile
      label={`Add ${noun}`}
      width={squareTileSize}
      height={height}
      hasCaption={!isEmpty && pictureWidth !== undefined}
      onPress={onAdd}
    />
  );

  return (
    <View>
      <View style={styles.header}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" style={styles.count}>
          {resources.length}
        </AppText>
        {!isEmpty && (
          <TextButton
            text="See all"
            label={`See all ${noun}s`}
            onPress={() => navigation.navigate('ResourceList', { resourceType: type })}
          />
        )}
      </View>
      {isEmpty ? (
        <View style={styles.emptyRow}>
          {addTile}
          <AppText variant="caption" color="textSecondary" style={styles.explanation}>
            {explanation}
          </AppText>
        </View>
      ) : (
        <FlatList
          horizontal
          data={resources}
          initialNumToRender={5}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.tiles}
          ListHeaderComponent={addTile}
          renderItem={({ item }) => (
            <ResourceTile
              type={type}
              resource={item}
              onPress={() => openResource(type, item.id)}
              onLongPress={() => onOpenMenu(item)}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
  },
  count: { flex: 1 },
  tiles: { gap: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
  emptyRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_PADDING,
  },
  explanation: { flex: 1 },
});
