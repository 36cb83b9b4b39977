import { StyleSheet } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { SPACING } from '../../theme';
import { AppText, Icon, Touchable } from '../shared';

interface PanelTitleProps {
  title: string;
  position?: string;
  /** Otherwise only a screen reader gets `position`. */
  showsPosition: boolean;
  isDone: boolean;
  isExpanded: boolean;
  onPress: () => void;
}

export function PanelTitle({
  title,
  position,
  showsPosition,
  isDone,
  isExpanded,
  onPress,
}: PanelTitleProps) {
  const label = [position && `Step ${position}`, title, isDone && 'done']
    .filter(Boolean)
    .join(', ');
  const hasIcon = !useIsNarrowWindow() || isDone;
  return (
    <Touchable
      label={label}
      aria-expanded={isExpanded}
      aria-live="polite"
      onPress={() => onPress()}
      style={styles.row}
    >
      {hasIcon && (
        <Icon
          name={isDone ? 'check-circle' : 'school-outline'}
          color={isDone ? 'success' : 'accent'}
        />
      )}
      <AppText variant="bodyStrong" numberOfLines={isExpanded ? 2 : 1} style={styles.title}>
        {title}
      </AppText>
      {showsPosition && position !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {position}
        </AppText>
      )}
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1, paddingVertical: SPACING.xs },
});
