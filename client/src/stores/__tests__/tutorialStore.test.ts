import { buildProject } from '@spritefold/core/test';

import { openTestProject } from '../../../test/openTestProject';
import { createAppServices } from '../../services/createAppServices';
import { getTutorialProgress } from '../tutorialStore';

const tutorial = {
  steps: [{ title: 'Play', text: 'Tap Play.', check: { kind: 'gamePlayed' } }],
  conclusion: 'Well done.',
};

it('stores the steps with the project', async () => {
  const { loadStoredProject } = await openTestProject(buildProject({ tutorial }));

  expect((await loadStoredProject()).tutorial).toEqual(tutorial);
});

it('keeps progress across a restart', async () => {
  const { platform, services, projectId } = await openTestProject(buildProject({ tutorial }));
  await services.tutorialStore.getState().updateProgress(projectId, { stepIndex: 1 });

  const { tutorialStore } = await createAppServices(platform);

  expect(getTutorialProgress(tutorialStore.getState(), projectId).stepIndex).toBe(1);
});

it('removes progress with its project', async () => {
  const { platform, services, projectId } = await openTestProject(buildProject({ tutorial }));
  await services.tutorialStore.getState().updateProgress(projectId, { stepIndex: 1 });

  await services.projectLibrary.deleteProject(projectId);

  expect(await platform.database.queryRows('SELECT * FROM tutorial_progress')).toEqual([]);
});
