import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { PixelSession } from '../../editing/pixels/PixelSession';
import { describeError } from '../../stores/feedbackStore';
import { useResource } from '../../stores/useProject';
import { formatSize } from '../../text/formatting';
import { SCREEN_PADDING, SPACING } from '../../theme';
import { HistoryButtons, PlayButton } from '../resources';
import { Banner, Header } from '../shared';

interface DrawingHeaderProps {
  session: PixelSession;
}

export function DrawingHeader({ session }: DrawingHeaderProps) {
  const { spriteDocument } = session;
  const sprite = useResource('sprites', spriteDocument.spriteId);
  const frameIndex = useStore(session.store, (state) => state.frameIndex);
  const saveError = useStore(spriteDocument.store, (state) => state.saveError);
  const frameSize = spriteDocument.getFrameSize(frameIndex);

  return (
    <>
      <Header
        title={sprite?.name ?? 'New sprite'}
        subtitle={`Frame ${frameIndex + 1} · ${formatSize(frameSize)}`}
      >
        <HistoryButtons runCommand={(command) => session.runHistoryCommand(command)} />
        <PlayButton runCommand={(command) => spriteDocument.saveStrokes(command)} />
      </Header>
      {saveError !== undefined && (
        <Banner
          tone="error"
          icon="content-save-alert-outline"
          title="Drawing not saved."
          message={describeError(saveError)}
          action={{ label: 'Retry', onPress: () => spriteDocument.saveStrokes() }}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_PADDING, marginBottom: SPACING.sm },
});
