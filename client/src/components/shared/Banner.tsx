import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import {
  type ColorName,
  CORNER_RADIUS,
  getTint,
  MIN_TARGET_SIZE,
  SPACING,
  useColors,
} from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';

type BannerTone = 'info' | 'success' | 'warning' | 'error';

const TONE_APPEARANCES: Record<BannerTone, { color: ColorName; icon: IconName }> = {
  info: { color: 'moveActions', icon: 'lightbulb-on-outline' },
  success: { color: 'success', icon: 'check-circle-outline' },
  warning: { color: 'warning', icon: 'alert-outline' },
  error: { color: 'error', icon: 'alert-circle-outline' },
};

interface BannerProps {
  tone: BannerTone;
  /** Emphasized words before `message`, on the same line. */
  title?: string;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ tone, title, message, icon, action, style }: BannerProps) {
  const colors = useColors();
  const { color, icon: toneIcon } = TONE_APPEARANCES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: getTint(colors[color]) }, style]}
    >
      <Icon name={icon ?? toneIcon} color={color} />
      <AppText variant="caption" color={color} style={styles.message}>
        {title !== undefined && (
          <AppText variant="captionStrong" color={color}>
            {`${title} `}
          </AppText>
        )}
        {message}
      </AppText>
      {action && <TextButton text={action.label} color={color} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: CORNER_RADIUS,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
});
