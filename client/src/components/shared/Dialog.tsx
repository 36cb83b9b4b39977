import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useBottomInset } from '../../hooks/useKeyboardHeight';
import {
  type ColorName,
  CORNER_RADIUS,
  createThemedStyles,
  getFloatingShadow,
  SCREEN_PADDING,
  SPACING,
} from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { FormScrollView } from './FormScrollView';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { ModalLayer } from './ModalLayer';

const DIALOG_PADDING = 20;

export interface DialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** In reading order: the confirming button comes last. */
  buttons: readonly ButtonProps[];
  /** Runs on Back and on a tap outside the dialog. */
  onClose: () => void;
  children?: ReactNode;
}

export function Dialog({
  isOpen,
  title,
  message,
  icon,
  iconColor = 'accent',
  buttons,
  onClose,
  children,
}: DialogProps) {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + SPACING.sm;
  const progress = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SPACING.lg }],
  }));

  return (
    <ModalLayer isOpen={isOpen} progress={progress} onClose={onClose}>
      <View style={[styles.container, { paddingBottom }]}>
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.dialog, fadeStyle]}
        >
          <FormScrollView contentStyle={styles.content}>
            {icon && <IconCircle icon={icon} color={iconColor} />}
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
            {children}
          </FormScrollView>
          <View style={styles.buttons}>
            {buttons.map((button) => (
              <Button key={button.label} {...button} style={styles.button} />
            ))}
          </View>
        </Animated.View>
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SCREEN_PADDING,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    paddingVertical: DIALOG_PADDING,
    borderRadius: CORNER_RADIUS + 4,
    backgroundColor: colors.surface,
    boxShadow: getFloatingShadow(colors.shadow),
  },
  content: { gap: SPACING.md, paddingHorizontal: DIALOG_PADDING, paddingBottom: 0 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: DIALOG_PADDING,
    paddingTop: SPACING.lg,
  },
  // When it wraps a row, Yoga takes this percentage of the dialog's width, padding included.
  button: { flexGrow: 1, minWidth: '40%', paddingHorizontal: SPACING.sm },
}));
