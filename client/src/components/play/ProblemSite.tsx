import { StyleSheet, View } from 'react-native';

import type { PlayProblem } from '../../services/play/loadPlaySession';
import { SPACING } from '../../theme';
import { AppText } from '../shared';

function listSiteFields(problem: PlayProblem): { label: string; value: string }[] {
  const { objectName, roomName, eventLabel, actionNumber, actionLabel, scriptName, line } = problem;
  const fields = [
    { label: 'Object', value: objectName },
    { label: 'Event', value: eventLabel },
    { label: 'Action', value: actionLabel && `${actionNumber} · ${actionLabel}` },
    { label: 'Room start code', value: roomName },
    { label: 'Script', value: scriptName },
  ].flatMap(({ label, value }) => (value ? { label, value } : []));

  // `line` refers to the innermost code, which is the last field.
  const innermostField = fields.at(-1);
  if (innermostField && line !== undefined) innermostField.value += `, line ${line}`;
  return fields;
}

/** Names the object, event and action, or the other code, where a problem is. */
export function ProblemSite({ problem }: { problem: PlayProblem }) {
  const fields = listSiteFields(problem);
  if (fields.length === 0) return null;
  return (
    <View style={styles.fields}>
      {fields.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.field}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="bodyStrong">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xxl, rowGap: SPACING.sm },
  field: { maxWidth: '100%' },
});
