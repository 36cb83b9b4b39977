import { getProjectJsonSize, updateResource } from '@spritefold/core';
import { buildProject, buildRoom, buildSound } from '@spritefold/core/test';

import { decodePng } from '../../../test/mediaFiles';
import { openTestProject } from '../../../test/openTestProject';

async function refreshList({ projectListStore }) {
  await projectListStore.getState().refreshList();
  return projectListStore.getState();
}

describe('refreshList', () => {
  it('measures a project as its media plus its JSON', async () => {
    const project = buildProject({ sounds: [buildSound({ id: 'jump' })] });
    const { services } = await openTestProject(project, { 'media/jump.wav': Buffer.alloc(5000) });

    const { summaries } = await refreshList(services);

    expect(summaries[0].sizeBytes).toBe(5000 + getProjectJsonSize(project));
  });

  it('draws a thumbnail of a room', async () => {
    const project = buildProject({ rooms: [buildRoom({ backgroundColor: '#FF0000' })] });
    const { services, files } = await openTestProject(project);

    const { summaries } = await refreshList(services);

    const thumbnail = decodePng(await files.readBytes(summaries[0].thumbnailUri));
    expect(thumbnail.getPixel(5, 5)).toEqual([255, 0, 0, 255]);
  });

  it('keeps only the latest thumbnail file', async () => {
    const { platform, services, files, getState } = await openTestProject();
    await refreshList(services);
    getState().applyEdit((project) => updateResource(project, 'rooms', 'room1', { width: 320 }));
    await getState().saveProject();

    const { summaries } = await refreshList(services);

    expect(platform.fileSystem.listFilePaths()).toEqual([files.getPath(summaries[0].thumbnailUri)]);
  });

  it('writes nothing when no project has changed', async () => {
    const { platform, services } = await openTestProject();
    await refreshList(services);
    const { writeCount } = platform.faults;

    await refreshList(services);

    expect(platform.faults.writeCount).toBe(writeCount);
  });

  it('marks only the project that cannot be read', async () => {
    const { platform, services, projectId } = await openTestProject();
    platform.database.connection.run(`UPDATE resources SET json = '{'`);
    await services.projectLibrary.addProject(buildProject({ name: 'Readable' }));

    const { unreadableIds } = await refreshList(services);

    expect([...unreadableIds]).toEqual([projectId]);
  });

  it('lists projects when the disk is full', async () => {
    const { platform, services } = await openTestProject();
    platform.faults.failAllWrites();

    const state = await refreshList(services);

    expect(state).toMatchObject({ status: 'loaded', summaries: [{ name: 'Test game' }] });
  });
});
