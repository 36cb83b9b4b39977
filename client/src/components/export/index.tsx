import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ExportFormat, MAX_INLINE_MEDIA_BYTES } from '../../services/packages/exportPlan';
import { formatFileSize } from '../../text/formatting';
import { SPACING } from '../../theme';
import { AppText, Banner, FormScrollView, Icon } from '../shared';
import { ExportBar } from './ExportBar';
import { FormatChoice } from './FormatChoice';
import { GameCover } from './GameCover';
import { ProblemList } from './ProblemList';
import { useExportJob } from './useExportJob';

export function GameExport() {
  const [preferredFormat, setPreferredFormat] = useState<ExportFormat>('package');
  const { plan, format, ...controls } = useExportJob(preferredFormat);

  return (
    <>
      <FormScrollView>
        {plan?.needsWebHost && (
          <Banner
            tone="warning"
            title="Upload this game to a website to play it."
            message={`With over ${formatFileSize(MAX_INLINE_MEDIA_BYTES)} of pictures and sound effects, it won’t start from a double-click.`}
          />
        )}
        {plan?.problems.length ? <ProblemList problems={plan.problems} /> : <GameCover />}
        <FormatChoice plan={plan} format={format} onChange={setPreferredFormat} />
        <View style={styles.note}>
          <Icon name="hand-heart-outline" color="textSecondary" />
          <AppText variant="caption" color="textSecondary" style={styles.noteText}>
            Your game is yours to give away or sell. We add no logo and no licence.
          </AppText>
        </View>
      </FormScrollView>
      <ExportBar {...controls} />
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  noteText: { flex: 1 },
});
