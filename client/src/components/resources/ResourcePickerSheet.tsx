import { getResources, type ResourceType } from '@spritefold/core';
import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useProject } from '../../stores/useProject';
import { SCREEN_PADDING, SPACING } from '../../theme';
import { EmptyState, filterByName, Icon, ListRow, NoMatches, SearchField, Sheet } from '../shared';
import { ResourceRow, ROW_PICTURE_SIZE } from './ResourceRow';
import { RESOURCE_TYPE_INFO } from './resourceTypeInfo';

const MIN_SEARCHABLE_COUNT = 8;

export interface ResourceChoiceProps {
  type: ResourceType;
  selectedId?: string;
  /** Offers a first row that selects nothing, such as "No sprite". */
  noneLabel?: string;
  isNoneSelected?: boolean;
  /** Leaves out the resources for which it returns false. */
  isSelectable?: (resourceId: string) => boolean;
  onSelect: (resourceId: string | undefined) => void;
}

interface ResourcePickerSheetProps extends ResourceChoiceProps {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  onClose: () => void;
}

/** Lists the project's resources of one type, and closes when one is chosen. */
export function ResourcePickerSheet({
  isOpen,
  title,
  subtitle,
  footer,
  onClose,
  onSelect,
  ...choiceProps
}: ResourcePickerSheetProps) {
  const resourceCount = useProject((project) => getResources(project, choiceProps.type).length);
  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      subtitle={subtitle}
      footer={footer}
      layout={resourceCount < MIN_SEARCHABLE_COUNT ? 'shortList' : 'list'}
      onClose={onClose}
    >
      <ResourceChoices
        {...choiceProps}
        onSelect={(resourceId) => {
          onClose();
          onSelect(resourceId);
        }}
      />
    </Sheet>
  );
}

function ResourceChoices({
  type,
  selectedId,
  noneLabel,
  isNoneSelected = false,
  isSelectable,
  onSelect,
}: ResourceChoiceProps) {
  const [query, setQuery] = useState('');
  const resources = useProject((project) => getResources(project, type)).filter(
    ({ id }) => isSelectable?.(id) ?? true,
  );
  const { noun, icon, explanation } = RESOURCE_TYPE_INFO[type];

  const checkIcon = <Icon name="check" color="accent" />;
  const noneRow = noneLabel !== undefined && (
    <ListRow
      title={noneLabel}
      titleVariant="body"
      leading={
        <View style={styles.noneIcon}>
          <Icon name="cancel" color="textSecondary" />
        </View>
      }
      trailing={isNoneSelected && checkIcon}
      onPress={() => onSelect(undefined)}
    />
  );
  const emptyState =
    resources.length > 0 ? (
      <NoMatches query={query} />
    ) : (
      <EmptyState icon={icon} title={`No ${noun}s to choose yet`} message={explanation} />
    );

  return (
    <>
      {resources.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField
          label={`Search ${noun}s`}
          query={query}
          onChange={setQuery}
          style={styles.search}
        />
      )}
      <FlatList
        data={filterByName(resources, query)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={noneRow || null}
        ListEmptyComponent={emptyState}
        renderItem={({ item }) => (
          <ResourceRow
            type={type}
            resource={item}
            trailing={item.id === selectedId && checkIcon}
            onPress={() => onSelect(item.id)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_PADDING, marginBottom: SPACING.sm },
  list: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  noneIcon: { width: ROW_PICTURE_SIZE, alignItems: 'center' },
});
