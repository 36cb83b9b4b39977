import type { CatalogItem } from '@spritefold/core';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useAppServices } from '../../services/AppServicesContext';
import { showToast } from '../../stores/feedbackStore';
import { SPACING } from '../../theme';
import { useOpenProject } from '../projects/useOpenProject';
import { AppText, DoubleTapGuard } from '../shared';
import { Cover } from './Cover';
import { DownloadButton } from './DownloadButton';
import { ItemStatus } from './ItemStatus';

/** Fits a long word. Below this width, the button wraps to a line of its own. */
const MIN_TITLE_WIDTH = 100;

interface CatalogRowProps {
  item: CatalogItem;
  /** The row is below its large cover, so it has no thumbnail. */
  isFeatured?: boolean;
}

export function CatalogRow({ item, isFeatured = false }: CatalogRowProps) {
  const { catalogStore, downloadStore } = useAppServices();
  const projectId = useStore(catalogStore, (state) => state.projectIdsByItemId.get(item.id));
  const download = useStore(downloadStore, (state) => state.downloadsByItemId.get(item.id));
  const { editProject } = useOpenProject();
  const { fontScale } = useWindowDimensions();
  const thumbnailStyle = useIsNarrowWindow() ? styles.smallThumbnail : styles.thumbnail;

  async function downloadItem(): Promise<void> {
    const isImported = await downloadStore.getState().downloadItem(item);
    if (isImported) showToast(`“${item.title}” is in your projects.`);
  }

  return (
    <DoubleTapGuard contentKey={download?.status ?? projectId ?? 'available'} style={styles.row}>
      {!isFeatured && <Cover item={item} style={thumbnailStyle} />}
      <View style={[styles.labels, { minWidth: MIN_TITLE_WIDTH * fontScale }]}>
        <AppText variant="heading" numberOfLines={3}>
          {item.title}
        </AppText>
        <ItemStatus item={item} download={download} />
      </View>
      <DownloadButton
        title={item.title}
        download={download}
        isFeatured={isFeatured}
        onDownload={downloadItem}
        onCancel={() => downloadStore.getState().cancelDownload(item.id)}
        onOpen={projectId === undefined ? undefined : () => editProject(projectId)}
      />
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  thumbnail: { width: 72, height: 64, borderRadius: 4 },
  smallThumbnail: { width: 48, height: 48, borderRadius: 4 },
  labels: { flex: 1, gap: SPACING.xs },
});
