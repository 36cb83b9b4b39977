import { getActionDefinition, getActionSummaryText } from '@spritefold/core';

import { useProject } from '../../stores/useProject';
import { createThemedStyles, SPACING } from '../../theme';
import { getIconName } from '../actionAppearance';
import { AppText, Card } from '../shared';
import { ActionSentence } from './ActionSentence';
import { CardContent } from './CardContent';
import type { OutlineRow } from './outline';

interface ReadOnlyRowProps {
  row: OutlineRow;
}

/** A dimmed row that takes no touches. */
export function ReadOnlyRow({ row }: ReadOnlyRowProps) {
  const styles = useStyles();
  const label = useProject((project) =>
    row.kind === 'action' ? getActionSummaryText(project, row.action) : 'Otherwise',
  );
  if (row.kind === 'placeholder') return <AppText color="textSecondary">No actions</AppText>;

  const isAction = row.kind === 'action';
  const icon = isAction ? getIconName(getActionDefinition(row.action.type)) : 'call-split';
  return (
    <Card accessible aria-label={label} style={styles.card}>
      <CardContent icon={icon} color="inputBorder">
        {isAction ? (
          <ActionSentence action={row.action} color="textSecondary" textColor="textSecondary" />
        ) : (
          <AppText color="textSecondary">{label}</AppText>
        )}
      </CardContent>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingRight: SPACING.md, backgroundColor: colors.background },
}));
