import {
  type Action,
  getActionSummaryText,
  summarizeAction,
  type SummarySegment,
} from '@spritefold/core';

import { useProject, useProjectGetter } from '../../stores/useProject';

/** Subscribes to the sentence's text alone, so that an edit renders only the rows that it changes. */
export function useActionSummary(action: Action): { text: string; segments: SummarySegment[] } {
  const text = useProject((project) => getActionSummaryText(project, action));
  const getProject = useProjectGetter();
  return { text, segments: summarizeAction(getProject(), action) };
}
