import type { CatalogItem } from '@spritefold/core';
import { Image } from 'expo-image';
import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { getCoverUrl } from '../../services/content/contentUrls';
import { createThemedStyles } from '../../theme';
import { Icon } from '../shared';

interface CoverProps {
  item: CatalogItem;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

/** Shows an icon until the picture has loaded, and when it cannot be loaded. */
export function Cover({ item, style }: CoverProps) {
  const styles = useStyles();
  const uri = getCoverUrl(usePlatform().contentUrl, item.id);
  // The disk cache never revalidates, so the key changes when the item is revised.
  const cacheKey = `${uri}#${item.sizeBytes}`;
  // A successful refresh replaces `item`, which loads a failed picture again.
  const [failedItem, setFailedItem] = useState<CatalogItem>();
  return (
    <View style={[styles.cover, style]}>
      <Icon name="controller-classic-outline" size={32} color="textSecondary" />
      {item !== failedItem && (
        <Image
          source={{ uri, cacheKey }}
          alt=""
          onError={() => setFailedItem(item)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
}));
