import { ScrollView, StyleSheet, View } from 'react-native';

import type { DebuggerSnapshot } from '../../../services/play/debuggerSnapshot';
import { showDialog } from '../../../stores/feedbackStore';
import { AppText, IconButton } from '../../shared';
import { VariableRows } from './VariableRows';

interface GameVariablesProps {
  snapshot: DebuggerSnapshot;
  onClearSavedValues: () => void;
}

export function GameVariables({ snapshot, onClearSavedValues }: GameVariablesProps) {
  const { globalVariables, savedValues } = snapshot;

  async function confirmClear(): Promise<void> {
    const isConfirmed = await showDialog({
      title: 'Clear saved values?',
      message: 'The game will forget them, as if it had never been played.',
      confirmLabel: 'Clear',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) onClearSavedValues();
  }

  return (
    <ScrollView>
      <VariableRows variables={globalVariables} />
      {savedValues.length > 0 && (
        <View style={styles.sectionHeader}>
          <AppText variant="bodyStrong" role="heading">
            Saved values
          </AppText>
          <IconButton icon="delete-outline" label="Clear saved values" onPress={confirmClear} />
        </View>
      )}
      <VariableRows variables={savedValues} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
