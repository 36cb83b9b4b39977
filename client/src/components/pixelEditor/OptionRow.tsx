import { View } from 'react-native';

import type { ToolOptions } from '../../editing/pixels/toolStore';
import { BORDER_WIDTH, createThemedStyles, MIN_TARGET_SIZE, SPACING } from '../../theme';
import { ToolButton } from './ToolButton';

const BRUSHES = [
  { brushSize: 1, iconSize: 4 },
  { brushSize: 2, iconSize: 7 },
  { brushSize: 4, iconSize: 11 },
  { brushSize: 8, iconSize: 16 },
];

const SWITCHES = [
  {
    option: 'isMirroredX',
    caption: 'Mirror',
    label: 'Mirror left and right',
    icon: 'flip-horizontal',
  },
  {
    option: 'isMirroredY',
    caption: 'Reflect',
    label: 'Reflect top and bottom',
    icon: 'flip-vertical',
  },
  { option: 'hasOnionSkin', caption: 'Onion', label: 'Onion skin', icon: 'layers-outline' },
] as const;

interface OptionRowProps {
  options: ToolOptions;
  onChange: (options: Partial<ToolOptions>) => void;
}

export function OptionRow({ options, onChange }: OptionRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View role="radiogroup" aria-label="Brush size" style={[styles.row, styles.brushes]}>
        {BRUSHES.map(({ brushSize, iconSize }) => {
          const isChecked = brushSize === options.brushSize;
          return (
            <ToolButton
              key={brushSize}
              role="radio"
              caption={`${brushSize} px`}
              label={`${brushSize} px brush`}
              isChecked={isChecked}
              onPress={() => onChange({ brushSize })}
            >
              <View style={styles.tipArea}>
                <View
                  style={[
                    styles.tip,
                    isChecked && styles.checkedTip,
                    { width: iconSize, height: iconSize },
                  ]}
                />
              </View>
            </ToolButton>
          );
        })}
      </View>
      <View style={styles.separator} />
      {SWITCHES.map(({ option, ...buttonProps }) => (
        <ToolButton
          key={option}
          role="switch"
          {...buttonProps}
          isChecked={options[option]}
          onPress={() => onChange({ [option]: !options[option] })}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  // Yoga distributes only the width beyond each item's minimum, so the group needs one too.
  brushes: { flex: BRUSHES.length, minWidth: BRUSHES.length * MIN_TARGET_SIZE },
  separator: {
    width: BORDER_WIDTH,
    marginRight: -BORDER_WIDTH,
    marginVertical: SPACING.sm,
    backgroundColor: colors.border,
  },
  tipArea: { height: 22, justifyContent: 'center' },
  tip: { backgroundColor: colors.textSecondary },
  checkedTip: { backgroundColor: colors.accent },
}));
