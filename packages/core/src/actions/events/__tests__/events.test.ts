import { buildAction, buildObject, buildProject } from '../../../../test';
import { EVENT_KINDS, getEventPhase } from '../../../model';
import { describeEvent } from '../describeEvent';
import { EVENT_DEFINITIONS, EVENT_SECTIONS } from '../eventDefinitions';
import { createInitialActions, findEventHint } from '../eventHints';

describe('the event catalogue', () => {
  it('lists each kind in one section', () => {
    const listedKinds = EVENT_SECTIONS.flatMap((section) => section.kinds);

    expect(listedKinds.sort()).toEqual([...EVENT_KINDS].sort());
  });

  it.each(EVENT_KINDS)('offers the default phase of %s first', (kind) => {
    expect(EVENT_DEFINITIONS[kind].phases?.[0].value).toBe(getEventPhase({ kind }));
  });
});

describe('describeEvent', () => {
  const project = buildProject({ objects: [buildObject({ id: 'object-1', name: 'slime' })] });

  it.each([
    ['Create', { kind: 'create' }],
    ['Collision with slime', { kind: 'collision', param: 'object-1' }],
    ['Collision with slime ends', { kind: 'collision', param: 'object-1', phase: 'exit' }],
    ['Key Left held', { kind: 'key', param: 'left' }],
    ['Alarm 3', { kind: 'alarm', param: '3' }],
    ['Tap released', { kind: 'tap', phase: 'released' }],
    ['Swipe', { kind: 'swipe', param: 'any' }],
    ['Room edge top', { kind: 'roomEdge', param: 'top' }],
  ])('labels an event "%s"', (expectedLabel, trigger) => {
    expect(describeEvent(project, trigger).label).toBe(expectedLabel);
  });
});

describe('findEventHint', () => {
  it.each([
    ['movePlatformer', 'create', 'step'],
    ['drawSprite', 'step', 'draw'],
    ['drawScore', 'create', 'drawHud'],
    ['drawBlock', 'drawHud', 'draw'],
  ])('suggests moving %s from %s to %s', (type, eventKind, expectedKind) => {
    const hint = findEventHint(buildAction(type), eventKind);

    expect(hint.suggestedTrigger).toEqual({ kind: expectedKind });
  });

  it.each([
    ['drawText', 'drawHud'],
    ['setMotion', 'alarm'],
  ])('has no hint for %s in %s', (type, eventKind) => {
    expect(findEventHint(buildAction(type), eventKind)).toBeUndefined();
  });
});

describe('createInitialActions', () => {
  it('starts a Draw event with Draw self', () => {
    expect(createInitialActions('draw')).toMatchObject([{ type: 'drawSelf' }]);
  });
});
