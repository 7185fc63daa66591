import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { requiredContext } from '@/utils/requiredContext';

import type { ProjectState, ProjectStore } from './projectStore';

export const [ProjectContext, useProjectStore] = requiredContext<ProjectStore>('Project');

/** Part of the open project. A list or object that holds the same things causes no render. */
export function useProject<T>(select: (state: ProjectState) => T): T {
  return useStore(useProjectStore(), useShallow(select));
}
