import fc from 'fast-check';
import { freeze } from 'immer';

import {
  applyGeneratedEdit,
  buildProject,
  editSequenceArbitrary,
  projectArbitrary,
} from '../../../test';
import { RESOURCE_TYPES } from '../../model';
import { assertValidProject, getProjectJsonSize } from '../../validation';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 100 };

const listResourceIds = (project) =>
  RESOURCE_TYPES.flatMap((type) => project[type]).map(({ id }) => id);

/** Calls `checkEdit(before, after)` for each edit of many sequences. Inputs are deeply frozen. */
function checkEveryEdit(checkEdit) {
  const startArbitrary = fc.oneof(fc.constant(buildProject()), projectArbitrary);
  const property = fc.property(startArbitrary, editSequenceArbitrary, (start, edits) => {
    let project = start;
    for (const edit of edits) {
      const result = applyGeneratedEdit(freeze(project, true), edit);
      checkEdit(project, result);
      project = result;
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

describe('any sequence of edits', () => {
  it('leaves a valid project', () => {
    checkEveryEdit((_, after) => expect(() => assertValidProject(after)).not.toThrow());
  });

  it('leaves no trace of the id of a deleted resource', () => {
    checkEveryEdit((before, after) => {
      const remainingIds = listResourceIds(after);
      const deletedIds = listResourceIds(before).filter((id) => !remainingIds.includes(id));

      for (const id of deletedIds) expect(JSON.stringify(after)).not.toContain(`"${id}"`);
    });
  });

  it('returns a new project only when something changed', () => {
    checkEveryEdit((before, after) => {
      expect(after === before).toBe(JSON.stringify(after) === JSON.stringify(before));
    });
  });

  it('keeps the cached JSON size exact', () => {
    checkEveryEdit((_, after) => {
      expect(getProjectJsonSize(after)).toBe(Buffer.byteLength(JSON.stringify(after)));
    });
  });
});
