import { useProject, useProjectStore } from '@/features/project/ProjectContext';
import type { Annotation } from '@/model/annotation';

import { storedMark } from './markActions';

/** Part of a mark, so that an edit renders only the field that it changed. */
export function useMark<T>(id: string, select: (mark: Annotation) => T): T | undefined {
  const store = useProjectStore();
  return useProject(() => {
    const mark = storedMark(store, id);
    return mark && select(mark);
  });
}
