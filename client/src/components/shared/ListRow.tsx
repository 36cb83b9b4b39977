import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName, TextVariant } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { rowStyles } from './rowStyles';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleVariant?: TextVariant;
  color?: ColorName;
  description?: string;
  /** The current setting, shown at the trailing edge. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron; null shows nothing. */
  trailing?: ReactNode;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ListRow({
  title,
  titleVariant = 'bodyStrong',
  color = 'textPrimary',
  description,
  value,
  icon,
  leading,
  trailing = <Icon name="chevron-right" color="textSecondary" />,
  isDisabled,
  onPress,
}: ListRowProps) {
  return (
    <Touchable
      label={value === undefined ? title : `${title}: ${value}`}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={rowStyles.row}
    >
      {leading}
      {icon && <Icon name={icon} color={color} />}
      <View style={rowStyles.labels}>
        <AppText variant={titleVariant} color={color} numberOfLines={2}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 0, maxWidth: '45%' },
});
