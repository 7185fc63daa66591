import type { Services } from '@/features/core/services';
import type { Project } from '@/model/project';

import { forgetView, projectsWithViews } from './viewMemory';

/** What can't be deleted now is tried again at the next start. */
async function attempt(
  { crash, files, sharing }: Services,
  deletions: Promise<unknown>[],
): Promise<void> {
  const all = [...deletions, files.clearPickerCopies(), sharing.clearExports()];
  await Promise.all(all.map((deletion) => deletion.catch(crash.captureError)));
}

/** Deletes all that a project keeps outside the database. */
export function clearProjectFiles(services: Services, project: Project): Promise<void> {
  return attempt(services, [
    services.files.remove(project.pdfPath),
    forgetView(services.preferences, project.id),
  ]);
}

/** Deletes what an interrupted import or deletion left behind. It must finish before any import. */
export function sweepLeftovers(services: Services, projects: readonly Project[]): Promise<void> {
  const { files, preferences } = services;
  const owned = new Set(projects.flatMap(({ id, pdfPath }) => [id, pdfPath]));
  const dropOrphans = async (
    names: Promise<string[]>,
    drop: (name: string) => Promise<void>,
  ): Promise<unknown> =>
    Promise.all((await names).filter((name) => !owned.has(name)).map((name) => drop(name)));
  return attempt(services, [
    dropOrphans(files.list(), files.remove),
    dropOrphans(projectsWithViews(preferences), (id) => forgetView(preferences, id)),
  ]);
}
