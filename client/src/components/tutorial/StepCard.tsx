import { isTutorialCheckMet, type TutorialStep } from '@spritefold/core';

import { useProject } from '../../stores/useProject';
import { type PanelControls, TutorialPanel } from './TutorialPanel';
import { useShowStep } from './useShowStep';

interface StepCardProps extends PanelControls {
  step: TutorialStep;
  position: string;
  hasPlayed: boolean;
  onNext: () => void;
}

/** A step that is done waits for Next, so that its text stays while the learner adjusts the result. */
export function StepCard({
  step: { title, text, check },
  hasPlayed,
  onNext,
  ...panelProps
}: StepCardProps) {
  const project = useProject((openProject) => openProject);
  const isDone = isTutorialCheckMet(check, { project, hasPlayed });
  const showStep = useShowStep(project, check);
  const showAction = showStep && {
    label: check.kind === 'gamePlayed' ? 'Play now' : 'Take me there',
    onPress: showStep,
  };

  return (
    <TutorialPanel
      {...panelProps}
      title={title}
      text={text}
      code={'code' in check ? check.code : undefined}
      isDone={isDone}
      mainAction={isDone ? { label: 'Next', onPress: onNext } : showAction}
      onSkip={isDone ? undefined : onNext}
    />
  );
}
