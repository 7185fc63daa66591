import { useQueryClient } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { notify } from '@/components/overlays/notices';
import { ask, confirmLoss } from '@/components/overlays/questions';
import { openingRoute } from '@/features/project/routes';
import { useWorkspace } from '@/features/project/WorkspaceContext';
import { checked } from '@/model/parsed';
import { type Project, projectSchema } from '@/model/project';
import { useStoreWhile } from '@/utils/useStoreWhile';

import { lastEditedFirst } from './libraryState';

export interface ProjectActions {
  open(project: Project): void;
  rename(project: Project): Promise<void>;
  remove(project: Project): Promise<void>;
}

export function useLibrary(): ProjectActions & { projects: Project[] } {
  const workspace = useWorkspace();
  const queries = useQueryClient();
  const { projects } = useStoreWhile(workspace.catalog, useIsFocused());

  return {
    projects: useMemo(() => lastEditedFirst(projects), [projects]),

    open: (project) => router.navigate(openingRoute(project)),

    async rename(project) {
      const title = await ask({
        title: 'Rename project',
        label: 'Title',
        initial: project.title,
        parse: (text) => checked(projectSchema.shape.title, text),
      });
      if (!title) return;
      await workspace.openProject(project).then(
        (store) => store.setDetails({ title }),
        (error: Error) => notify(`Not renamed. ${error.message}`),
      );
    },

    async remove(project) {
      const message =
        'Its copy of the script, its scenes and all its marks will be removed. This cannot be undone.';
      if (!(await confirmLoss(`Delete “${project.title}”?`, message))) return;
      await workspace.removeProject(project).then(
        () => queries.removeQueries({ queryKey: [project.id] }),
        (error: Error) => notify(`Not deleted. ${error.message}`),
      );
    },
  };
}
