import { BORDER_WIDTH, type ColorName, createThemedStyles } from '../../theme';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

export const BUTTON_CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  destructive: 'onAccent',
  plain: 'textPrimary',
};

export const useButtonVariantStyles = createThemedStyles((colors) => ({
  primary: { backgroundColor: colors.accent },
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
  },
  destructive: { backgroundColor: colors.error },
  plain: {},
}));
