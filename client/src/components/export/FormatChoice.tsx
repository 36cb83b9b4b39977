import { StyleSheet, View } from 'react-native';

import {
  describeMissingSinglePage,
  type ExportFormat,
  type ExportPlan,
  MAX_INLINE_MEDIA_BYTES,
} from '../../services/packages/exportPlan';
import { formatFileSize } from '../../text/formatting';
import { SPACING } from '../../theme';
import { Banner } from '../shared';
import { FormatOption } from './FormatOption';

interface FormatChoiceProps {
  plan: ExportPlan | undefined;
  format: ExportFormat;
  onChange: (format: ExportFormat) => void;
}

export function FormatChoice({ plan, format, onChange }: FormatChoiceProps) {
  const packageDescription =
    plan && !plan.packagePage
      ? 'A backup that opens again in Spritefold. It won’t play until the problems are fixed.'
      : 'Plays on itch.io or your own site, and opens again in Spritefold.';
  return (
    <>
      <View role="radiogroup" aria-label="Kind of file" style={styles.options}>
        <FormatOption
          icon="package-variant-closed"
          title="Game package"
          description={packageDescription}
          isSelected={format === 'package'}
          onSelect={() => onChange('package')}
        />
        <FormatOption
          icon="web"
          title="Single web page"
          description="One file that plays in a browser, even offline."
          unavailableReason={plan && !plan.singlePage ? describeMissingSinglePage(plan) : undefined}
          isSelected={format === 'singlePage'}
          onSelect={() => onChange('singlePage')}
        />
      </View>
      {plan?.needsWebHost && (
        <Banner
          tone="warning"
          title="Upload this game to a website to play it."
          message={`With over ${formatFileSize(MAX_INLINE_MEDIA_BYTES)} of pictures and sound effects, it won’t start from a double-click.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.md },
});
