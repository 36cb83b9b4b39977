import { deleteResource, renameProject, updateSettings, ValidationError } from '@spritefold/core';
import {
  buildInstance,
  buildObject,
  buildProject,
  buildRoom,
  buildSprite,
} from '@spritefold/core/test';

import { openTestProject } from '../../../test/openTestProject';
import { UnsavedProjectError } from '../projectStore';

function buildLevel() {
  return buildProject({
    sprites: [buildSprite({ id: 'fox' }), buildSprite({ id: 'brick' })],
    objects: [buildObject({ id: 'hero', spriteId: 'fox' }), buildObject({ id: 'wall' })],
    rooms: [
      buildRoom({
        instances: ['hero', 'wall', 'hero'].map((objectId) => buildInstance({ objectId })),
      }),
    ],
  });
}

async function openWithFailedRename() {
  const context = await openTestProject();
  context.platform.faults.failAllWrites();
  context.getState().applyEdit((project) => renameProject(project, 'Renamed'));
  await context.getState().saveProject();
  return context;
}

describe('saving', () => {
  it('stores an edit without being asked to save', async () => {
    const { getState, loadStoredProject } = await openTestProject();

    getState().applyEdit((project) => renameProject(project, 'Renamed'));
    await new Promise(setImmediate);

    expect((await loadStoredProject()).name).toBe('Renamed');
  });

  it('puts edits that arrive together into one write', async () => {
    const { platform, getState } = await openTestProject();
    platform.database.committedBatches = [];

    for (const fps of [20, 30, 40])
      getState().applyEdit((project) => updateSettings(project, { fps }));
    await getState().saveProject();

    expect(platform.database.committedBatches).toHaveLength(1);
  });

  it('leaves the project unchanged when an edit throws', async () => {
    const { getState, getProject } = await openTestProject();
    const original = getProject();

    expect(() => getState().applyEdit((project) => renameProject(project, ''))).toThrow(
      ValidationError,
    );
    expect(getProject()).toBe(original);
  });

  it('reopens in the old state after a save that is interrupted at any statement', async () => {
    const original = buildLevel();
    let successCount = 0;
    for (; ; successCount++) {
      const { platform, getState, loadStoredProject } = await openTestProject(original);
      platform.faults.failAllWrites(successCount);
      getState().applyEdit((project) => deleteResource(project, 'hero'));
      await getState().saveProject();
      if (!getState().hasSaveFailed) break;

      platform.faults.restoreWrites();
      expect(await loadStoredProject()).toEqual(original);
    }

    expect(successCount).toBeGreaterThan(4);
  });
});

describe('after a failed write', () => {
  it('keeps hasSaveFailed set while retries fail', async () => {
    const { getState } = await openWithFailedRename();

    await getState().saveProject();

    expect(getState().hasSaveFailed).toBe(true);
  });

  it('clears hasSaveFailed when a retry succeeds', async () => {
    const { platform, getState } = await openWithFailedRename();

    platform.faults.restoreWrites();
    await getState().saveProject();

    expect(getState().hasSaveFailed).toBe(false);
  });

  it('includes the failed changes in the next write', async () => {
    const { platform, getState, loadStoredProject } = await openWithFailedRename();

    platform.faults.restoreWrites();
    getState().applyEdit((project) => updateSettings(project, { fps: 30 }));
    await getState().saveProject();

    expect(await loadStoredProject()).toMatchObject({ name: 'Renamed', settings: { fps: 30 } });
  });

  it('keeps the unsaved changes when the same project is opened again', async () => {
    const { projectId, getState, getProject } = await openWithFailedRename();

    await getState().openProject(projectId);

    expect(getProject().name).toBe('Renamed');
  });

  it('refuses to open another project', async () => {
    const { getState } = await openWithFailedRename();

    await expect(getState().openProject('other')).rejects.toThrow(UnsavedProjectError);
  });
});

describe('undoing the deletion of a used sprite', () => {
  async function deleteAndUndo(original) {
    const context = await openTestProject(original);
    context.getState().applyEdit((project) => deleteResource(project, 'fox'));
    await context.getState().saveProject();
    context.getState().undoEdit();
    await context.getState().saveProject();
    return context;
  }

  it('restores its list position and references in the database', async () => {
    const original = buildLevel();

    const { loadStoredProject } = await deleteAndUndo(original);

    expect(await loadStoredProject()).toEqual(original);
  });

  it('finds its files still there', async () => {
    const { platform, files } = await deleteAndUndo(buildLevel());

    expect(await platform.fileSystem.hasEntry(files.getPath('media/fox.png'))).toBe(true);
  });
});

describe('openProject', () => {
  it('removes the media files that nothing references', async () => {
    const { platform, projectId, files, getState } = await openTestProject(buildLevel());
    getState().applyEdit((project) => deleteResource(project, 'fox'));

    await getState().openProject(projectId);

    expect(platform.fileSystem.listFilePaths()).toEqual([files.getPath('media/brick.png')]);
  });

  it('removes no file when the project cannot be read', async () => {
    const { platform, projectId, getState } = await openTestProject(buildLevel());
    platform.database.connection.run(`UPDATE resources SET json = '{' WHERE id = 'fox'`);

    await expect(getState().openProject(projectId)).rejects.toThrow();

    expect(platform.fileSystem.listFilePaths()).toHaveLength(2);
  });
});
