import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, SPACING } from '../../theme';
import { AppText } from './AppText';
import { HeaderTitle } from './HeaderTitle';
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
      <HeaderTitle title={title} hasMenuIcon={onTitlePress !== undefined} />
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
});
