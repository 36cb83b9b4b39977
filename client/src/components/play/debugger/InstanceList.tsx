import { FlatList, StyleSheet } from 'react-native';

import type { InstanceSummary } from '../../../services/play/debuggerSnapshot';
import { SPACING } from '../../../theme';
import { AppText, Divider, Icon, Touchable } from '../../shared';
import { DebuggerHint } from './DebuggerHint';
import { ObjectPicture } from './ObjectPicture';

interface InstanceListProps {
  instances: readonly InstanceSummary[];
  onSelect: (instanceId: number) => void;
}

export function InstanceList({ instances, onSelect }: InstanceListProps) {
  if (instances.length === 0) return <DebuggerHint text="There are no instances in this room." />;
  return (
    <FlatList
      data={instances}
      keyExtractor={({ id }) => String(id)}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={<DebuggerHint text="Tap an instance here or in the game." />}
      renderItem={({ item: { id, objectName, x, y } }) => (
        <Touchable label={`Inspect ${objectName}`} onPress={() => onSelect(id)} style={styles.row}>
          <ObjectPicture objectName={objectName} />
          <AppText variant="code" numberOfLines={1} style={styles.name}>
            {objectName}
          </AppText>
          <AppText
            variant="codeSmall"
            color="textSecondary"
          >{`${Math.round(x)}, ${Math.round(y)}`}</AppText>
          <Icon name="chevron-right" color="textSecondary" />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});
