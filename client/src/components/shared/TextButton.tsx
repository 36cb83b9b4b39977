import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  text: string;
  /** What a screen reader announces, when `text` alone is ambiguous. */
  label?: string;
  color?: ColorName;
  onPress: () => void;
}

export function TextButton({ text, label = text, color = 'accent', onPress }: TextButtonProps) {
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.button}>
      <AppText variant="captionStrong" color={color}>
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
