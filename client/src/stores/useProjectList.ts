import { useStore } from 'zustand';

import { useAppServices } from '../services/AppServicesContext';
import type { ProjectListState } from './projectListStore';

export function useProjectList<Selection>(
  selector: (state: ProjectListState) => Selection,
): Selection {
  return useStore(useAppServices().projectListStore, selector);
}
