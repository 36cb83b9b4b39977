import { buildObject, buildProject } from '../../../test';
import { listInheritedEvents, listObjectVariables, listParentCandidates } from '../inheritance';

const buildEvents = (...kinds) => kinds.map((kind) => ({ kind, actions: [] }));

const actor = buildObject({
  id: 'actor',
  events: buildEvents('create', 'step', 'draw'),
  variables: [
    { name: 'hp', initialValue: 1 },
    { name: 'mood', initialValue: 'calm' },
  ],
});
const enemy = buildObject({
  id: 'enemy',
  parentId: 'actor',
  events: buildEvents('step'),
  variables: [{ name: 'hp', initialValue: 3 }],
});
const boss = buildObject({ id: 'boss', parentId: 'enemy', events: buildEvents('draw') });
const wall = buildObject({ id: 'wall' });
const project = buildProject({ objects: [actor, enemy, boss, wall] });

it('inherits each undefined event from the nearest ancestor', () => {
  const events = listInheritedEvents(project, boss);

  expect(events.map(({ item, owner }) => [item.kind, owner.id])).toEqual([
    ['step', 'enemy'],
    ['create', 'actor'],
  ]);
});

it('takes the initial value of each variable from the nearest declaration', () => {
  expect(listObjectVariables(project, boss)).toEqual([
    { name: 'hp', initialValue: 3 },
    { name: 'mood', initialValue: 'calm' },
  ]);
});

it('offers neither the object nor its descendants as its parent', () => {
  expect(listParentCandidates(project, actor)).toEqual([wall]);
});
