import { View } from 'react-native';
import { useStore } from 'zustand';

import type { RoomSession } from '../../editing/room/RoomSession';
import type { RoomToolName } from '../../editing/room/tools';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useBottomInset } from '../../hooks/useKeyboardHeight';
import { useProject } from '../../stores/useProject';
import { BORDER_WIDTH, createThemedStyles, SCREEN_PADDING, SPACING } from '../../theme';
import { useAddResource } from '../resources';
import { AppText, Button, SegmentedControl, type SegmentOption } from '../shared';
import { ObjectTray } from './ObjectTray';
import { ToolHint } from './ToolHint';

const TOOL_OPTIONS: SegmentOption<RoomToolName>[] = [
  { value: 'place', label: 'Place', icon: 'cursor-move' },
  { value: 'paint', label: 'Paint', icon: 'brush' },
  { value: 'select', label: 'Select', icon: 'select' },
  { value: 'erase', label: 'Erase', icon: 'eraser' },
];

const TEXT_ONLY_TOOL_OPTIONS = TOOL_OPTIONS.map(({ value, label }) => ({ value, label }));

interface ToolPanelProps {
  session: RoomSession;
}

export function ToolPanel({ session }: ToolPanelProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), SPACING.md);
  const toolOptions = useIsNarrowWindow() ? TEXT_ONLY_TOOL_OPTIONS : TOOL_OPTIONS;
  const objects = useProject((project) => project.objects);
  const toolName = useStore(session.store, (state) => state.toolName);
  const objectId = useStore(session.store, (state) => state.objectId);
  const { adderElement, startAdding } = useAddResource((id) => session.chooseObject(id));

  return (
    <View style={[styles.panel, { paddingBottom }]}>
      {objects.length === 0 ? (
        <View style={styles.controls}>
          <AppText color="textSecondary">
            A room is made of objects. Make one, then tap the room to place it.
          </AppText>
          <Button label="Add object" icon="plus" onPress={() => startAdding('objects')} />
        </View>
      ) : (
        <>
          <View style={styles.controls}>
            <SegmentedControl
              label="Tool"
              options={toolOptions}
              value={toolName}
              onChange={(name) => session.chooseTool(name)}
            />
            {objectId !== undefined && <ToolHint toolName={toolName} objectId={objectId} />}
          </View>
          <ObjectTray
            objects={objects}
            selectedId={objectId}
            onSelect={(id) => session.chooseObject(id)}
            onAdd={() => startAdding('objects')}
          />
        </>
      )}
      {adderElement}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: BORDER_WIDTH,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  controls: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING },
}));
