import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Makes the title a button that opens a menu. */
  onTitlePress?: () => void;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

/** The header of a stacked screen, with its Back button. */
export function Header({ title, subtitle, onTitlePress, children }: HeaderProps) {
  const navigation = useNavigation();
  const titleContent = (
    <>
      <View style={styles.titleLine}>
        <AppText
          variant="heading"
          role="heading"
          numberOfLines={subtitle === undefined ? 2 : 1}
          style={styles.title}
        >
          {title}
        </AppText>
        {onTitlePress && <Icon name="menu-down" size={18} color="textSecondary" />}
      </View>
      {subtitle !== undefined && (
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {subtitle}
        </AppText>
      )}
    </>
  );

  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label="Back" onPress={navigation.goBack} />
      {onTitlePress ? (
        <Touchable label={`Options for ${title}`} onPress={onTitlePress} style={styles.titleArea}>
          {titleContent}
        </Touchable>
      ) : (
        <View style={styles.titleArea}>{titleContent}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingLeft: 6,
    paddingRight: SCREEN_PADDING,
  },
  titleArea: { flex: 1, justifyContent: 'center', paddingRight: SPACING.xs },
  titleLine: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
});
