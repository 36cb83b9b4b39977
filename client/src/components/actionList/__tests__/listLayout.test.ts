import { buildAction } from '@spritefold/core/test';

import { findNearestSlot } from '../../actionDrag/dropSlots';
import { createDropSlots, getRowOffsets } from '../listLayout';
import { ROW_HEIGHT } from '../listMetrics';
import { buildOutline } from '../outline';

function buildLoop(children) {
  return buildAction('repeatActions', {}, { children });
}

describe('getRowOffsets', () => {
  const rows = [{ key: 'a' }, { key: 'b' }];

  it('uses the default height for a row that has not been measured', () => {
    expect(getRowOffsets(rows, new Map([['a', 80]]))).toEqual([0, 80, 80 + ROW_HEIGHT]);
  });

  it('gives the collapsed row no height', () => {
    expect(getRowOffsets(rows, new Map(), 'a')).toEqual([0, 0, ROW_HEIGHT]);
  });
});

describe('createDropSlots', () => {
  it('lets a card that moves down reach every slot in order, also where blocks end together', () => {
    const statement = buildAction('stopMotion');
    const { rows, gaps } = buildOutline([buildLoop([buildLoop([statement])]), buildLoop([])]);
    const slots = createDropSlots(gaps, getRowOffsets(rows, new Map()));

    const cardTops = Array.from({ length: (rows.length + 1) * ROW_HEIGHT }, (_, y) => y);
    const reachedSlots = new Set(cardTops.map((y) => findNearestSlot(slots, y)));

    expect([...reachedSlots].map(({ depth }) => depth)).toEqual([0, 1, 2, 2, 1, 0, 1, 0]);
  });
});
