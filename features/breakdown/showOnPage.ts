import { router } from 'expo-router';

import { commitDrafts } from '@/components/inputs/useDraft';
import type { ProjectStore } from '@/features/project/projectStore';
import { projectRoute } from '@/features/project/routes';
import type { Annotation } from '@/model/annotation';

export function showOnPage(store: ProjectStore, mark: Annotation): void {
  commitDrafts();
  store.selectMark(mark);
  router.dismissTo(projectRoute(mark.projectId, 'script'));
}
