import { applyGeneratedEdit, editArbitrary, projectArbitrary } from '@spritefold/core/test';
import fc from 'fast-check';

import { openTestProject } from '../../../test/openTestProject';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 50 };
const TIMEOUT_MS = 120_000;

/** Edits, mixed with the store's own commands. Steps between two saves share a write. */
const stepsArbitrary = fc.array(
  fc.oneof(
    { arbitrary: editArbitrary, weight: 3 },
    { arbitrary: fc.constantFrom('undoEdit', 'redoEdit', 'saveProject'), weight: 1 },
  ),
  { maxLength: 80, size: 'max' },
);

async function runSteps(project, steps) {
  const context = await openTestProject(project);
  const state = context.getState();
  for (const step of steps) {
    if (typeof step === 'string') await state[step]();
    else state.applyEdit((currentProject) => applyGeneratedEdit(currentProject, step));
  }
  await state.saveProject();
  return context;
}

describe('after any sequence of edits', () => {
  it(
    'the database equals memory',
    async () => {
      const property = fc.asyncProperty(
        projectArbitrary,
        stepsArbitrary,
        async (project, steps) => {
          const { getProject, loadStoredProject } = await runSteps(project, steps);

          expect(await loadStoredProject()).toEqual(getProject());
        },
      );

      await fc.assert(property, PROPERTY_OPTIONS);
    },
    TIMEOUT_MS,
  );

  it(
    'Undo returns memory and the database to the start',
    async () => {
      const property = fc.asyncProperty(
        projectArbitrary,
        stepsArbitrary,
        async (project, steps) => {
          const { getState, getProject, loadStoredProject } = await runSteps(project, steps);

          steps.forEach(() => getState().undoEdit());
          await getState().saveProject();

          expect(getProject()).toEqual(project);
          expect(await loadStoredProject()).toEqual(project);
        },
      );

      await fc.assert(property, PROPERTY_OPTIONS);
    },
    TIMEOUT_MS,
  );
});
