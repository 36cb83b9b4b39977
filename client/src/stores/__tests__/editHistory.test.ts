import { buildProject } from '@spritefold/core/test';

import { createHistory, MAX_UNDO_STEP_COUNT, recordEdit, redoStep, undoStep } from '../editHistory';

const [first, second, third] = ['first', 'second', 'third'].map((name) => buildProject({ name }));

describe('edit history', () => {
  it('returns to the previous project on undo', () => {
    const history = recordEdit(createHistory(first), second);

    expect(undoStep(history).project).toBe(first);
  });

  it('returns to the undone project on redo', () => {
    const history = undoStep(recordEdit(createHistory(first), second));

    expect(redoStep(history).project).toBe(second);
  });

  it('clears the redo stack on a new edit', () => {
    const history = undoStep(recordEdit(createHistory(first), second));

    expect(recordEdit(history, third).redoStack).toEqual([]);
  });

  it('records no step for an edit that changes nothing', () => {
    expect(recordEdit(createHistory(first), first).undoStack).toEqual([]);
  });

  it('merges consecutive edits that have the same merge key', () => {
    const history = recordEdit(recordEdit(createHistory(first), second, 'title'), third, 'title');

    expect(history.undoStack).toEqual([first]);
  });

  it('does not merge an edit into a step that was undone', () => {
    const history = undoStep(recordEdit(createHistory(first), second, 'title'));

    expect(recordEdit(history, third, 'title').undoStack).toEqual([first]);
  });

  it('drops the oldest step past MAX_UNDO_STEP_COUNT', () => {
    let history = recordEdit(createHistory(first), second);
    for (let index = 0; index < MAX_UNDO_STEP_COUNT; index++) {
      history = recordEdit(history, buildProject());
    }

    expect(history.undoStack[0]).toBe(second);
  });
});
