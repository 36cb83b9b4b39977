import { buildObject, buildProject } from '@spritefold/core/test';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { FeedbackProvider } from '../src/components/shared';
import { ObjectEditorScreen } from '../src/screens/ObjectEditorScreen';
import { openTestProject } from './openTestProject';
import { renderScreen } from './renderScreen';

/** Longer than a sheet's transition and than a double tap. */
const PRESS_INTERVAL_MS = 500;

/**
 * Switches to fake timers, and renders the editor of an object "hero" whose Step event has
 * `actions`. Returns a function that reads that object.
 */
export async function renderObjectEditor(
  actions = [],
  { heroFields, objects = [], ...projectFields } = {},
) {
  const hero = buildObject({ id: 'hero', events: [{ kind: 'step', actions }], ...heroFields });
  const app = await openTestProject(
    buildProject({ ...projectFields, objects: [hero, ...objects] }),
  );
  jest.useFakeTimers();
  const editor = <ObjectEditorScreen route={{ params: { objectId: 'hero' } }} />;
  await renderScreen(<FeedbackProvider>{editor}</FeedbackProvider>, app);
  return () => app.getProject().objects[0];
}

/** Presses each control in turn, and advances the timers past the transition that it starts. */
export async function pressControls(...labels) {
  for (const label of labels) {
    await fireEventAsync.press(screen.getByLabelText(label));
    await act(async () => jest.advanceTimersByTime(PRESS_INTERVAL_MS));
  }
}
