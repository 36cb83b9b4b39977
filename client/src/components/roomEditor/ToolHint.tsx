import { StyleSheet, View } from 'react-native';

import type { RoomToolName } from '../../editing/room/tools';
import { useEditorNavigation } from '../../navigation/useEditorNavigation';
import { SPACING } from '../../theme';
import { AppText, TextButton } from '../shared';

const TOOL_HINTS: Record<RoomToolName, string> = {
  place: 'Tap to place. Hold to remove.',
  paint: 'Drag to paint. Two fingers scroll.',
  select: 'Tap one, or drag a box.',
  erase: 'Tap or drag to erase.',
};

interface ToolHintProps {
  toolName: RoomToolName;
  objectId: string;
}

/** Explains the current tool, and links to the editor of the object that the tray has selected. */
export function ToolHint({ toolName, objectId }: ToolHintProps) {
  const { openResource } = useEditorNavigation();
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.hint}>
        {TOOL_HINTS[toolName]}
      </AppText>
      <TextButton text="Edit object" onPress={() => openResource('objects', objectId)} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The button's touch target replaces the panel's gaps.
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginVertical: -SPACING.md },
  hint: { flex: 1 },
});
