import dayjs, { type Dayjs } from 'dayjs';

import type { Project } from '@/model/project';
import { countOf } from '@/utils/text';

export function lastEditedFirst(projects: readonly Project[]): Project[] {
  return [...projects].sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
}

function editedWhen(edited: Dayjs, now: Dayjs): string {
  if (edited.isSame(now, 'day')) return `today, ${edited.format('HH:mm')}`;
  if (edited.isSame(now.subtract(1, 'day'), 'day')) return 'yesterday';
  return edited.format('D MMM YYYY');
}

/** The lines beneath a project's title. */
export function projectDetails(project: Project, now: Dayjs = dayjs()): string[] {
  const size = `${countOf(project.pageCount, 'page')} · ${countOf(project.sceneCount, 'scene')}`;
  return [project.fileName, `${size} · Edited ${editedWhen(dayjs(project.updatedAt), now)}`];
}
