import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { createThemedStyles, SCREEN_PADDING, SPACING } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface SheetHeaderProps {
  title: string;
  /** Hidden while the keyboard is open. */
  subtitle?: string;
  /** A picture or icon before the title. */
  leading?: ReactNode;
  /** Replaces the Close button, in a sheet whose footer closes it. */
  trailing?: ReactNode;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, leading, trailing, onClose }: SheetHeaderProps) {
  const styles = useStyles();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  return (
    <>
      <View style={styles.handle} />
      <View style={styles.header}>
        {leading}
        <View style={styles.titles}>
          <AppText variant="title" role="heading" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle !== undefined && !isKeyboardOpen && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing ?? (
          <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: SPACING.sm,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SCREEN_PADDING,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  titles: { flex: 1 },
}));
