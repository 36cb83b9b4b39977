import { updateSettings } from '@spritefold/core';

import { useApplyEdit, useProject } from '../../stores/useProject';
import { Banner } from '../shared';
import { findHiddenValue } from './scoreboardVisibility';

interface ScoreboardHintProps {
  actionType: string;
}

/** Offers to show the score or the lives, when an action changes them and nothing draws them. */
export function ScoreboardHint({ actionType }: ScoreboardHintProps) {
  const applyEdit = useApplyEdit();
  const value = useProject((project) => findHiddenValue(project, actionType));
  if (!value) return null;

  const { variableName, settingName } = value;
  return (
    <Banner
      tone="info"
      message={`Players can’t see the ${variableName} yet.`}
      action={{
        label: `Show the ${variableName}`,
        onPress: () => applyEdit((project) => updateSettings(project, { [settingName]: true })),
      }}
    />
  );
}
