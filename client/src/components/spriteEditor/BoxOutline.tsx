import type { Rectangle } from '@spritefold/core';
import { View } from 'react-native';

import { BORDER_WIDTH, createThemedStyles, getTint } from '../../theme';
import { convertToStage, type StageLayout } from '../imageStage';

interface BoxOutlineProps {
  box: Rectangle;
  layout: StageLayout;
  isEditable?: boolean;
}

export function BoxOutline({ box, layout, isEditable }: BoxOutlineProps) {
  const styles = useStyles();
  const { x, y, width, height } = convertToStage(layout, box);
  return (
    <View
      style={[styles.box, isEditable && styles.editableBox, { left: x, top: y, width, height }]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    position: 'absolute',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.moveActions,
    pointerEvents: 'none',
  },
  editableBox: { borderWidth: 2, backgroundColor: getTint(colors.moveActions) },
}));
