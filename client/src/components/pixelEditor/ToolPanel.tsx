import { View } from 'react-native';
import { useStore } from 'zustand';

import type { ToolStore } from '../../editing/pixels/toolStore';
import { useBottomInset } from '../../hooks/useKeyboardHeight';
import { BORDER_WIDTH, createThemedStyles, MAX_CONTENT_WIDTH, SPACING } from '../../theme';
import { Banner, Divider } from '../shared';
import { OptionRow } from './OptionRow';
import { PaletteRow } from './PaletteRow';
import { ToolRow } from './ToolRow';

interface ToolPanelProps {
  toolStore: ToolStore;
}

export function ToolPanel({ toolStore }: ToolPanelProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), SPACING.sm);
  const tools = useStore(toolStore);

  return (
    <View style={[styles.panel, { paddingBottom }]}>
      <View style={[styles.section, styles.optionSection]}>
        {tools.shapeStart ? (
          <Banner
            tone="info"
            icon="gesture-tap"
            message="Now tap where it ends."
            action={{ label: 'Cancel', onPress: () => tools.setShapeStart(undefined) }}
          />
        ) : (
          <OptionRow options={tools} onChange={tools.setOptions} />
        )}
      </View>
      <Divider />
      <View style={styles.section}>
        <PaletteRow palette={tools.palette} color={tools.color} onChange={tools.chooseColor} />
        <ToolRow toolName={tools.toolName} onChange={tools.chooseTool} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    borderTopWidth: BORDER_WIDTH,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  section: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.xs,
    // Seven 44-point targets fit across a 320-point screen.
    paddingHorizontal: 6,
    paddingVertical: SPACING.xs,
  },
  // Taller than either content, so that the canvas does not move between two taps.
  optionSection: { minHeight: 56, justifyContent: 'center' },
}));
