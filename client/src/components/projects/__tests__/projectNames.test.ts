import { MAX_NAME_LENGTH } from '@spritefold/core';

import { getCopyName } from '../projectNames';

describe('getCopyName', () => {
  it('numbers a second copy', () => {
    expect(getCopyName('Maze', [{ name: 'Maze' }, { name: 'Maze copy' }])).toBe('Maze copy 2');
  });

  it('shortens a name that would exceed MAX_NAME_LENGTH', () => {
    expect(getCopyName('a'.repeat(MAX_NAME_LENGTH), [])).toHaveLength(MAX_NAME_LENGTH);
  });
});
