import { FIRST_GAME_ILLUSTRATION } from '@spritefold/content/starter';
import { Image } from 'expo-image';
import { View } from 'react-native';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { createThemedStyles, getFloatingShadow, getTint, SPACING } from '../../theme';
import { AppText, Card, Icon } from '../shared';

/** A game scene that an action card overlaps. */
export function FirstGameIllustration() {
  const styles = useStyles();
  // A cropped scene keeps the buttons below it in view.
  const aspectRatio = useIsShortWindow() ? 2.15 : 1.5;
  return (
    <View aria-hidden style={styles.illustration}>
      <Card style={styles.photo}>
        <Image
          source={FIRST_GAME_ILLUSTRATION}
          alt=""
          contentPosition="bottom"
          style={{ aspectRatio }}
        />
      </Card>
      <Card style={styles.action}>
        <View style={styles.actionIcon}>
          <Icon name="arrow-right-bold" size={20} color="onAccent" />
        </View>
        <AppText allowFontScaling={false}>Move</AppText>
        <AppText
          allowFontScaling={false}
          variant="codeSmall"
          color="moveActions"
          style={styles.value}
        >
          right
        </AppText>
        <AppText allowFontScaling={false}>at speed</AppText>
        <AppText
          allowFontScaling={false}
          variant="codeSmall"
          color="moveActions"
          style={styles.value}
        >
          4
        </AppText>
        <Icon name="drag-vertical" color="inputBorder" />
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  illustration: { marginBottom: SPACING.xl },
  photo: {
    marginHorizontal: SPACING.md,
    padding: SPACING.sm,
    boxShadow: getFloatingShadow(colors.shadow),
    transform: [{ rotate: '-3deg' }],
  },
  action: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -SPACING.xl,
    marginRight: -SPACING.sm,
    paddingRight: SPACING.xs,
    boxShadow: getFloatingShadow(colors.shadow),
    transform: [{ rotate: '2deg' }],
  },
  actionIcon: {
    width: 32,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: SPACING.xs,
    backgroundColor: colors.moveActions,
  },
  value: {
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: 4,
    backgroundColor: getTint(colors.moveActions),
  },
}));
