import { createDefaultTrigger } from '../eventOptions';

it('preselects the first alarm that the object does not use', () => {
  const events = [
    { kind: 'alarm', param: '0' },
    { kind: 'alarm', param: '2' },
  ];

  expect(createDefaultTrigger('alarm', events)).toEqual({ kind: 'alarm', param: '1' });
});
