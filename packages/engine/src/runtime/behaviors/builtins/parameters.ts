export const SPEED = { name: 'speed', type: 'number' } as const;

export const AXES = [
  { name: 'horizontal', type: 'boolean' },
  { name: 'vertical', type: 'boolean' },
] as const;
