import { PROJECT_TEMPLATES } from '@spritefold/content/templates';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { openTestProject } from '../../../../test/openTestProject';
import { renderScreen } from '../../../../test/renderScreen';
import { openDeviceFile } from '../../../services/packages/deviceFiles';
import { NewProjectDialog } from '../NewProjectDialog';

// An export and an import of a whole template decode all its media.
jest.setTimeout(60_000);

async function createProjectWith(optionLabel) {
  const context = await openTestProject();
  const onCreated = jest.fn();
  await renderScreen(
    <NewProjectDialog isOpen onCreated={onCreated} onClose={jest.fn()} />,
    context,
  );
  await fireEventAsync.press(screen.getByLabelText(optionLabel));
  await fireEventAsync.press(screen.getByLabelText('Create'));
  await waitFor(() => expect(onCreated).toHaveBeenCalled());
  await screen.unmountAsync();
  return {
    ...context,
    ...(await context.services.projectLibrary.loadProject(...onCreated.mock.lastCall)),
  };
}

it('creates a blank project in the chosen orientation', async () => {
  const { project } = await createProjectWith('Portrait');

  expect(project).toMatchObject({ settings: { orientation: 'portrait' }, objects: [] });
});

describe.each(PROJECT_TEMPLATES)('a project from the $label template', (template) => {
  it('has its rooms under the entered name', async () => {
    const { project } = await createProjectWith(template.label);

    expect(project).toMatchObject({ name: 'My game', rooms: template.project.rooms });
  });

  it('exports to a package that imports again', async () => {
    const { platform, services, project, files } = await createProjectWith(template.label);
    const { gameExporter, packageImporter, projectRepository } = services;
    const plan = await gameExporter.createPlan(project, files);
    const { path } = await gameExporter.buildFile(plan, 'package');

    const copyId = await packageImporter.importPackage(
      await openDeviceFile(platform.fileSystem, path),
    );

    expect(await projectRepository.loadProject(copyId)).toEqual(project);
  });
});
