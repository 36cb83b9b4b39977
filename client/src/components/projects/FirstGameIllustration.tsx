import { FIRST_GAME_ILLUSTRATION } from '@spritefold/content/starter';
import { Image } from 'expo-image';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, getFloatingShadow, getTint, SPACING } from '../../theme';
import { AppText, Card, Icon } from '../shared';

/** In a shorter window the scene is cropped, so that the buttons below it stay in view. */
const MIN_HEIGHT_FOR_WHOLE_SCENE = 720;

/** A game scene with an action card lying on it. */
export function FirstGameIllustration() {
  const styles = useStyles();
  const aspectRatio = useWindowDimensions().height < MIN_HEIGHT_FOR_WHOLE_SCENE ? 2.4 : 1.5;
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
