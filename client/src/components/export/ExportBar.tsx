import { StyleSheet, View } from 'react-native';

import { useSingleTap } from '../../hooks/useSingleTap';
import { MissingMediaError } from '../../services/packages/GameExporter';
import { describeError } from '../../stores/feedbackStore';
import { formatFileSize, formatPercentage } from '../../text/formatting';
import { MIN_TARGET_SIZE, SPACING } from '../../theme';
import { AppText, Banner, BottomBar, Button, DoubleTapGuard, ProgressBar } from '../shared';
import type { ExportControls } from './useExportJob';

function describeExportError(error: unknown): string {
  return error instanceof MissingMediaError
    ? `A file of “${error.resourceName}” is missing. Replace or delete it, then try again.`
    : describeError(error);
}

function JobControls({ job, fraction, startJob, cancelJob, shareFile }: ExportControls) {
  const handleSharePress = useSingleTap(() => job.state === 'ready' && shareFile(job.file));
  switch (job.state) {
    case 'building':
      return (
        <>
          <View style={styles.progress}>
            <AppText variant="captionStrong" color="textSecondary">
              {`Building your game… ${formatPercentage(fraction)}`}
            </AppText>
            <ProgressBar label="Building your game" fraction={fraction} />
          </View>
          <Button label="Cancel" variant="secondary" onPress={cancelJob} />
        </>
      );
    case 'ready':
      return (
        <>
          <Banner
            tone="success"
            title={job.file.name}
            message={`is ready · ${formatFileSize(job.file.sizeBytes)}`}
          />
          <Button label="Share" icon="export-variant" onPress={handleSharePress} />
        </>
      );
    case 'cancelled':
      return (
        <>
          <Banner tone="info" icon="information-outline" message="Export cancelled." />
          <Button label="Start again" icon="refresh" onPress={startJob} />
        </>
      );
    case 'failed':
      return (
        <>
          <Banner
            tone="error"
            title="Export didn’t finish."
            message={describeExportError(job.error)}
          />
          <Button label="Retry" icon="refresh" onPress={startJob} />
        </>
      );
  }
}

export function ExportBar(controls: ExportControls) {
  return (
    <BottomBar>
      <DoubleTapGuard contentKey={controls.job.state} style={styles.column}>
        {/* A press that began on Cancel must not end on Share. */}
        <JobControls key={controls.job.state} {...controls} />
      </DoubleTapGuard>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: SPACING.md },
  progress: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', gap: SPACING.sm },
});
