import { useNavigationState } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { useAppServices } from '../../services/AppServicesContext';
import type { TutorialProgress } from '../../services/tutorials/TutorialProgressRepository';
import { showToast } from '../../stores/feedbackStore';
import { getTutorialProgress } from '../../stores/tutorialStore';
import { useProjectId } from '../../stores/useProject';

type UpdateProgress = (changes: Partial<TutorialProgress>) => void;

/** Returns the open project's progress, and sets `hasPlayed` when the Play screen opens. */
export function useTutorialProgress(): [TutorialProgress, UpdateProgress] {
  const { tutorialStore } = useAppServices();
  const projectId = useProjectId();
  const progress = useStore(tutorialStore, (state) => getTutorialProgress(state, projectId));

  const updateProgress = useCallback<UpdateProgress>(
    (changes) => {
      tutorialStore
        .getState()
        .updateProgress(projectId, changes)
        .catch(() => showToast('Your place in the tutorial couldn’t be saved.'));
    },
    [tutorialStore, projectId],
  );

  const isPlaying = useNavigationState(({ routes, index }) => routes[index].name === 'Play');
  useEffect(() => {
    if (isPlaying) updateProgress({ hasPlayed: true });
  }, [isPlaying, updateProgress]);

  return [progress, updateProgress];
}
