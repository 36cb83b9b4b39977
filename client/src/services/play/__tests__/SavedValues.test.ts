import { setImmediate as settleWrites } from 'node:timers/promises';

import { openTestProject } from '../../../../test/openTestProject';
import { SavedValues } from '../SavedValues';

async function createSavedValues() {
  const { database } = (await openTestProject()).services;
  const onWriteError = jest.fn();
  const loadValues = async (projectId = 'first') => {
    await settleWrites();
    return SavedValues.load(database, projectId, onWriteError);
  };
  return { database, onWriteError, loadValues, values: await loadValues() };
}

describe('SavedValues', () => {
  it('keeps numbers and strings for the next run', async () => {
    const { values, loadValues } = await createSavedValues();

    values.set('best', 120);
    values.set('name', '120');

    expect(Object.fromEntries((await loadValues()).listEntries())).toEqual({
      best: 120,
      name: '120',
    });
  });

  it('keeps the values of each project apart', async () => {
    const { values, loadValues } = await createSavedValues();

    values.set('best', 120);

    expect((await loadValues('second')).size).toBe(0);
  });

  it('puts the changes that arrive during a write into one batch', async () => {
    const { database, values, loadValues } = await createSavedValues();
    const executeBatch = jest.spyOn(database, 'executeBatch');

    for (let score = 1; score <= 100; score++) values.set('best', score);

    expect((await loadValues()).get('best')).toBe(100);
    expect(executeBatch).toHaveBeenCalledTimes(2);
  });

  it('reports consecutive failed writes once', async () => {
    const { database, values, onWriteError } = await createSavedValues();
    jest.spyOn(database, 'executeBatch').mockRejectedValue(new Error('disk is full'));

    for (const score of [1, 2, 3]) {
      values.set('best', score);
      await settleWrites();
    }

    expect(onWriteError).toHaveBeenCalledTimes(1);
  });

  it('writes the value of a failed write on the next attempt', async () => {
    const { database, values, loadValues } = await createSavedValues();
    jest.spyOn(database, 'executeBatch').mockRejectedValueOnce(new Error('disk is full'));
    values.set('best', 120);
    await settleWrites();

    await values.writeChanges();

    expect((await loadValues()).get('best')).toBe(120);
  });

  it('removes cleared values from the database', async () => {
    const { values, loadValues } = await createSavedValues();
    values.set('best', 120);

    values.clear();

    expect((await loadValues()).size).toBe(0);
  });
});
