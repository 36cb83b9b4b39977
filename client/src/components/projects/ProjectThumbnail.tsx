import type { ProjectSummary } from '@spritefold/core';
import { useCallback } from 'react';
import { View } from 'react-native';

import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useAppServices } from '../../services/AppServicesContext';
import { createThemedStyles } from '../../theme';
import { ROOM_CROP_POSITION } from '../resources/roomCropPosition';
import { AsyncPicture, Icon } from '../shared';

interface ProjectThumbnailProps {
  summary: ProjectSummary;
  isUnreadable: boolean;
}

export function ProjectThumbnail({ summary, isUnreadable }: ProjectThumbnailProps) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {summary.thumbnailUri && !isUnreadable ? (
        <StoredPicture projectId={summary.id} fileUri={summary.thumbnailUri} />
      ) : (
        <Icon
          name={isUnreadable ? 'file-alert-outline' : 'controller-classic-outline'}
          size={40}
          color="inputBorder"
        />
      )}
    </View>
  );
}

function StoredPicture({ projectId, fileUri }: { projectId: string; fileUri: string }) {
  const { projectLibrary } = useAppServices();
  const loadUrl = useCallback(
    () => projectLibrary.getFiles(projectId).getUrl(fileUri),
    [projectLibrary, projectId, fileUri],
  );
  return <AsyncPicture url={useAsyncValue(loadUrl)} fit="cover" position={ROOM_CROP_POSITION} />;
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: 1.86,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceVariant,
  },
}));
