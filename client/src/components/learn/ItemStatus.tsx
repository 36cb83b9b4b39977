import type { CatalogItem } from '@spritefold/core';
import { StyleSheet, View } from 'react-native';

import type { Download } from '../../stores/downloadStore';
import { formatFileSize, formatPercentage } from '../../text/formatting';
import { SPACING } from '../../theme';
import { AppText, Badge, ProgressBar } from '../shared';
import { DOWNLOAD_ERROR_MESSAGES, LEVEL_BADGES } from './catalogLabels';

interface ItemStatusProps {
  item: CatalogItem;
  download: Download | undefined;
}

/** The line below an item's title: its level and size, or the state of its download. */
export function ItemStatus({ item, download }: ItemStatusProps) {
  if (download?.status === 'running') {
    return (
      <View style={styles.line}>
        <View style={styles.progressBar}>
          <ProgressBar label={`Downloading ${item.title}`} fraction={download.fraction} />
        </View>
        <AppText variant="caption" color="textSecondary" style={styles.percentage}>
          {formatPercentage(download.fraction)}
        </AppText>
      </View>
    );
  }
  if (download?.status === 'failed') {
    return (
      <AppText variant="caption" color="error" role="alert" aria-live="polite">
        {DOWNLOAD_ERROR_MESSAGES[download.errorCode]}
      </AppText>
    );
  }
  const size = formatFileSize(item.sizeBytes);
  return (
    <View style={styles.line}>
      <Badge {...LEVEL_BADGES[item.level]} />
      <AppText variant="caption" color="textSecondary">
        {item.kind === 'tutorial' ? `Tutorial · ${size}` : size}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  progressBar: { flex: 1 },
  percentage: { minWidth: 36 },
});
