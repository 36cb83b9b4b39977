import { Image } from 'expo-image';
import { View } from 'react-native';

import type { StarterImage } from '../../services/images/starterImages';
import { formatCount } from '../../text/formatting';
import { CORNER_RADIUS, createThemedStyles, getTint, SPACING } from '../../theme';
import { AppText, Icon, Touchable } from '../shared';

interface StarterTileProps {
  starter: StarterImage;
  width: number;
  onPress: () => void;
}

export function StarterTile({ starter, width, onPress }: StarterTileProps) {
  const styles = useStyles();
  const isSprite = 'frames' in starter;
  const isAnimated = isSprite && starter.frames.length > 1;
  const height = isSprite ? width : (width * starter.height) / starter.width;

  return (
    <Touchable
      label={`Add ${starter.label}`}
      accessibilityHint={isAnimated ? formatCount(starter.frames.length, 'frame') : undefined}
      onPress={() => onPress()}
      style={{ width }}
    >
      <View style={[styles.picture, isSprite && styles.spritePicture, { height }]}>
        <Image
          source={starter.preview}
          alt=""
          contentFit={isSprite ? 'contain' : 'cover'}
          style={styles.image}
        />
        {isAnimated && (
          <View style={styles.animationMark}>
            <Icon name="play-circle" size={14} color="textSecondary" />
          </View>
        )}
      </View>
      <AppText variant="caption" numberOfLines={3} style={styles.label}>
        {starter.label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picture: {
    overflow: 'hidden',
    borderRadius: CORNER_RADIUS,
    backgroundColor: getTint(colors.textSecondary),
  },
  spritePicture: { padding: SPACING.md },
  image: { flex: 1 },
  animationMark: { position: 'absolute', top: 3, right: 3 },
  label: { marginTop: SPACING.xs, textAlign: 'center' },
}));
