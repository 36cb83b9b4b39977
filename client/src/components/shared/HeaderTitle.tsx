import { clampNumber } from '@spritefold/engine';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, TEXT_STYLES } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const MENU_ICON_SIZE = 18;
/** The average width of a character of the heading font, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;
const LINE_HEIGHT_RATIO = 1.35;
/** Allows a line break. */
const ZERO_WIDTH_SPACE = '\u200B';

interface HeaderTitleProps {
  title: string;
  hasMenuIcon: boolean;
}

/** Shrinks to fit one line, down to the size of a caption, and then wraps to a second line. */
export function HeaderTitle({ title, hasMenuIcon }: HeaderTitleProps) {
  const [rowWidth, setRowWidth] = useState(Infinity);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  // Given two lines, `adjustsFontSizeToFit` would split a name instead of shrinking it.
  const textWidth = hasMenuIcon ? rowWidth - MENU_ICON_SIZE : rowWidth;
  const fittingSize = Math.floor(textWidth / (title.length * CHARACTER_WIDTH_RATIO * fontScale));
  const fontSize = clampNumber(
    fittingSize,
    TEXT_STYLES.caption.fontSize,
    TEXT_STYLES.heading.fontSize,
  );
  const isWrapped = fittingSize < fontSize;

  return (
    <View style={styles.row} onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}>
      <AppText
        variant="heading"
        role="heading"
        numberOfLines={2}
        style={[styles.title, { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) }]}
      >
        {isWrapped ? title.replaceAll('_', `_${ZERO_WIDTH_SPACE}`) : title}
      </AppText>
      {hasMenuIcon && <Icon name="menu-down" size={MENU_ICON_SIZE} color="textSecondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
});
