export const ENABLE = { name: 'enable', type: 'boolean' } as const;
