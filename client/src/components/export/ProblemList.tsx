import type { CodeLocation, ResourceType } from '@spritefold/core';
import type { CompileProblem } from '@spritefold/engine';
import { StyleSheet, View } from 'react-native';

import { useEditorNavigation } from '../../navigation/useEditorNavigation';
import { formatCount } from '../../text/formatting';
import { SPACING } from '../../theme';
import { ResourceRow } from '../resources';
import { Banner, PagedRowGroup } from '../shared';

/** Few enough that the formats below stay in view. */
const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;

function getHolder(location: CodeLocation): { type: ResourceType; id: string } {
  switch (location.kind) {
    case 'script':
      return { type: 'scripts', id: location.scriptId };
    case 'roomStartCode':
      return { type: 'rooms', id: location.roomId };
    case 'action':
      return { type: 'objects', id: location.objectId };
  }
}

function describePosition({ location, eventLabel, actionLabel, line }: CompileProblem): string {
  switch (location.kind) {
    case 'script':
      return `Line ${line}`;
    case 'roomStartCode':
      return `Start code, line ${line}`;
    case 'action':
      return `${eventLabel} › ${actionLabel}, line ${line}`;
  }
}

function ProblemRow({ problem }: { problem: CompileProblem }) {
  const { openLocation } = useEditorNavigation();
  const { type, id } = getHolder(problem.location);
  const name = problem.objectName ?? problem.roomName ?? problem.scriptName ?? '';
  return (
    <ResourceRow
      type={type}
      resource={{ id, name }}
      description={`${describePosition(problem)}\n${problem.message}`}
      onPress={() => openLocation(problem.location, problem.line)}
    />
  );
}

interface ProblemListProps {
  problems: readonly CompileProblem[];
}

export function ProblemList({ problems }: ProblemListProps) {
  return (
    <View style={styles.list}>
      <Banner
        tone="warning"
        title={`${formatCount(problems.length, 'problem')} would stop your game.`}
        message="You can still export a backup."
      />
      <PagedRowGroup
        items={problems}
        initialCount={INITIAL_ROW_COUNT}
        pageSize={PAGE_SIZE}
        renderRow={(problem) => <ProblemRow problem={problem} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
