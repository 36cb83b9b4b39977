import type { Tutorial } from '@spritefold/core';

import { StepCard } from './StepCard';
import { TutorialPanel } from './TutorialPanel';
import { useTutorialProgress } from './useTutorialProgress';

interface TutorialStepsProps {
  tutorial: Tutorial;
}

export function TutorialSteps({ tutorial: { steps, conclusion } }: TutorialStepsProps) {
  const [{ stepIndex, hasPlayed, isCollapsed, isFinished }, updateProgress] = useTutorialProgress();
  if (isFinished) return null;

  const goToStep = (index: number) =>
    updateProgress({ stepIndex: index, hasPlayed: false, isCollapsed: false });
  const controls = {
    isCollapsed,
    onToggle: () => updateProgress({ isCollapsed: !isCollapsed }),
    onPrevious: stepIndex > 0 ? () => goToStep(stepIndex - 1) : undefined,
  };

  const step = steps.at(stepIndex);
  if (!step) {
    return (
      <TutorialPanel
        {...controls}
        title="Tutorial complete"
        text={conclusion}
        isDone
        mainAction={{ label: 'Finish', onPress: () => updateProgress({ isFinished: true }) }}
      />
    );
  }
  return (
    <StepCard
      {...controls}
      step={step}
      position={`${stepIndex + 1} of ${steps.length}`}
      hasPlayed={hasPlayed}
      onNext={() => goToStep(stepIndex + 1)}
    />
  );
}
