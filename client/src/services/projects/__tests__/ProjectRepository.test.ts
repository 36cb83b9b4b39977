import { buildInstance, buildObject, buildProject, buildRoom } from '@spritefold/core/test';

import { openTestProject } from '../../../../test/openTestProject';

const INSTANCE_CHANGES = [
  ['moving one', (instances) => instances.with(2, { ...instances[2], x: 99 })],
  ['removing the first', (instances) => instances.slice(1)],
  ['inserting one in the middle', (instances) => instances.toSpliced(2, 0, buildInstance())],
  ['appending one', (instances) => [...instances, buildInstance()]],
];

async function saveInstanceChange(instanceCount, changeInstances) {
  const instances = Array.from({ length: instanceCount }, (_, x) => buildInstance({ x }));
  const context = await openTestProject(
    buildProject({ objects: [buildObject()], rooms: [buildRoom({ instances })] }),
  );
  context.getState().applyEdit(({ rooms: [room], ...project }) => ({
    ...project,
    rooms: [{ ...room, instances: changeInstances(room.instances) }],
  }));
  await context.getState().saveProject();
  return context;
}

describe('room instances', () => {
  it.each([...INSTANCE_CHANGES, ['reversing all', (instances) => instances.toReversed()]])(
    'load in placement order after %s',
    async (_name, changeInstances) => {
      const { getProject, loadStoredProject } = await saveInstanceChange(5, changeInstances);

      expect(await loadStoredProject()).toEqual(getProject());
    },
  );

  it.each(INSTANCE_CHANGES)(
    'take at most 4 statements for %s of 10,000',
    async (_name, changeInstances) => {
      const { platform } = await saveInstanceChange(10_000, changeInstances);

      expect(platform.database.committedBatches.at(-1).length).toBeLessThanOrEqual(4);
    },
  );
});

describe('loadProject', () => {
  it('rejects a project with a missing instance row', async () => {
    const { platform, loadStoredProject } = await saveInstanceChange(5, (instances) => instances);
    platform.database.connection.run('DELETE FROM room_instances WHERE previous_id IS NULL');

    await expect(loadStoredProject()).rejects.toThrow('no room_instances row');
  });

  it('rejects a project of an unknown format version', async () => {
    const { platform, loadStoredProject } = await openTestProject();
    platform.database.connection.run('UPDATE projects SET format_version = 99');

    await expect(loadStoredProject()).rejects.toThrow('format_version 99');
  });
});
