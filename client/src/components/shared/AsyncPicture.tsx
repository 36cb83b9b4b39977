import { Image, type ImageContentFit, type ImageContentPosition } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { AsyncValue } from '../../hooks/useAsyncValue';
import { Icon } from './Icon';

interface AsyncPictureProps {
  url: AsyncValue<string>;
  fit: ImageContentFit;
  position?: ImageContentPosition;
}

/** Fills its parent with a decorative image whose URL may still be loading. */
export function AsyncPicture({ url, fit, position }: AsyncPictureProps) {
  return (
    <View aria-busy={url.status === 'loading'} style={styles.container}>
      {url.status === 'loaded' && (
        <Image
          source={url.value}
          alt=""
          contentFit={fit}
          contentPosition={position}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {url.status === 'failed' && <Icon name="image-broken-variant" color="textSecondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
