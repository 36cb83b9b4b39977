import { StyleSheet, View } from 'react-native';

import {
  describeMissingSinglePage,
  type ExportFormat,
  type ExportPlan,
} from '../../services/packages/exportPlan';
import { SPACING } from '../../theme';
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
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.md },
});
