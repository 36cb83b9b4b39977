import type { ComponentType } from 'react';

import { Learn } from '../learn';
import { News } from '../news';
import { Projects } from '../projects';
import type { IconName } from '../shared';

export interface HomeTab {
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  Content: ComponentType;
}

export const HOME_TABS: readonly HomeTab[] = [
  {
    label: 'Projects',
    icon: 'controller-classic-outline',
    selectedIcon: 'controller-classic',
    Content: Projects,
  },
  { label: 'Learn', icon: 'school-outline', selectedIcon: 'school', Content: Learn },
  {
    label: 'News',
    icon: 'newspaper-variant-outline',
    selectedIcon: 'newspaper-variant',
    Content: News,
  },
];
