import { StyleSheet, View } from 'react-native';

import type { PixelToolName } from '../../editing/pixels/tools';
import type { IconName } from '../shared';
import { ToolButton } from './ToolButton';

const TOOLS: { name: PixelToolName; caption: string; icon: IconName }[] = [
  { name: 'pencil', caption: 'Pencil', icon: 'pencil' },
  { name: 'eraser', caption: 'Eraser', icon: 'eraser' },
  { name: 'fill', caption: 'Fill', icon: 'format-color-fill' },
  { name: 'line', caption: 'Line', icon: 'vector-line' },
  { name: 'rectangle', caption: 'Box', icon: 'rectangle-outline' },
  { name: 'ellipse', caption: 'Oval', icon: 'ellipse-outline' },
  { name: 'picker', caption: 'Picker', icon: 'eyedropper' },
];

interface ToolRowProps {
  toolName: PixelToolName;
  onChange: (toolName: PixelToolName) => void;
}

export function ToolRow({ toolName, onChange }: ToolRowProps) {
  return (
    <View role="radiogroup" aria-label="Tool" style={styles.row}>
      {TOOLS.map(({ name, caption, icon }) => (
        <ToolButton
          key={name}
          role="radio"
          caption={caption}
          icon={icon}
          isChecked={name === toolName}
          onPress={() => onChange(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
