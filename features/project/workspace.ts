import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Repository } from '@/features/core/db/Repository';
import type { Services } from '@/features/core/services';
import type { Project } from '@/model/project';
import { type Changes, parseRecord, saving } from '@/model/records';
import { DEFAULT_SETTINGS, type Settings } from '@/model/settings';

import { applyEdit, CONTENT_KINDS, NO_CONTENTS } from './contents';
import { clearProjectFiles, sweepLeftovers } from './leftovers';
import { createProjectStore, type ProjectStore } from './projectStore';
import { createSaveQueue, type SaveQueue } from './saveQueue';
import { recallView, rememberView } from './viewMemory';

export interface Catalog {
  projects: readonly Project[];
  settings: Settings;
}

/** All of the user's data while the app runs. It outlives screens, and so do unsaved edits. */
export interface Workspace {
  catalog: StoreApi<Catalog>;
  saves: SaveQueue;
  stored: Pick<Repository, 'list' | 'get'>;
  openProject(project: Project): Promise<ProjectStore>;
  /** Stores a project with all of its records, or nothing. */
  addProject(project: Project, records: Changes): Promise<void>;
  removeProject(project: Project): Promise<void>;
  changeSettings(changed: Partial<Settings>): void;
}

export async function openWorkspace(services: Services): Promise<Workspace> {
  const { crash, preferences } = services;
  const repository = await services.openRepository();
  const settings = (await repository.get('settings', DEFAULT_SETTINGS.id)) ?? DEFAULT_SETTINGS;
  crash.setEnabled(settings.crashReports);
  const projects = await repository.list('projects');
  await sweepLeftovers(services, projects);

  const catalog = createStore<Catalog>(() => ({ projects, settings }));
  const saves = createSaveQueue(repository, crash);
  const opened = new Map<string, Promise<ProjectStore>>();
  const othersThan = ({ id }: Project): Project[] =>
    catalog.getState().projects.filter((other) => other.id !== id);
  const list = (project: Project): void =>
    catalog.setState({ projects: [...othersThan(project), project] });

  async function load(project: Project): Promise<ProjectStore> {
    const lists = CONTENT_KINDS.map(async (kind) => [
      kind,
      saving(await repository.list(kind, project.id)),
    ]);
    const contents = applyEdit(NO_CONTENTS, Object.fromEntries(await Promise.all(lists)));
    return createProjectStore(project, contents, await recallView(preferences, project.id), {
      save(changes, edited) {
        saves.add(changes, project.id);
        list(edited);
      },
      rememberView: (view) =>
        void rememberView(preferences, project.id, view).catch(crash.captureError),
    });
  }

  return {
    catalog,
    saves,
    stored: repository,
    openProject(project) {
      const store = opened.get(project.id) ?? load(project);
      opened.set(project.id, store);
      store.catch(() => opened.delete(project.id));
      return store;
    },
    async addProject(project, records) {
      await repository.save({ ...records, projects: saving([project]) });
      list(project);
    },
    async removeProject(project) {
      // It leaves the Library first, so that it can't be opened and edited while it is being deleted.
      catalog.setState({ projects: othersThan(project) });
      await saves.removeProject(project.id).catch((error: unknown) => {
        list(project);
        throw error;
      });
      opened.delete(project.id);
      await clearProjectFiles(services, project);
    },
    changeSettings(changed) {
      const next = parseRecord('settings', { ...catalog.getState().settings, ...changed });
      catalog.setState({ settings: next });
      crash.setEnabled(next.crashReports);
      saves.add({ settings: saving([next]) });
    },
  };
}
