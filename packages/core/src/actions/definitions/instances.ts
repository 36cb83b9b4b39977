import { defineAction } from './defineAction';

export const INSTANCE_ACTIONS = [
  defineAction({
    type: 'destroyInstance',
    label: 'Destroy',
    icon: 'trash-can-outline',
    description: 'Remove an instance from the room.',
    keywords: ['self', 'other', 'delete', 'kill', 'collect'],
    supportsAppliesTo: true,
    summary: 'Destroy {target}',
    generateCode: ({ formatCall }) => `${formatCall('instance_destroy')};`,
  }),
];
