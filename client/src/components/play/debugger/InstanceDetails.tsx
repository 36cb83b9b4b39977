import type { InspectedInstance } from '@spritefold/engine';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../../theme';
import { AppText, IconButton } from '../../shared';
import { ObjectPicture } from './ObjectPicture';
import { VariableRows } from './VariableRows';

interface InstanceDetailsProps {
  instance: InspectedInstance;
  onClose: () => void;
}

export function InstanceDetails({ instance, onClose }: InstanceDetailsProps) {
  const { objectName, variables, builtinVariables } = instance;
  return (
    <ScrollView>
      <View style={styles.header}>
        <ObjectPicture objectName={objectName} />
        <AppText variant="code" numberOfLines={1} style={styles.name}>
          {objectName}
        </AppText>
        <IconButton icon="format-list-bulleted" label="Show all instances" onPress={onClose} />
      </View>
      <VariableRows variables={[...variables, ...builtinVariables]} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});
