import { newMark } from '@/features/annotations/rules/marks';
import { openSqlRepository } from '@/features/core/db/sqlRepository';
import { importPdf } from '@/features/importing/importPdf';
import { CONTENT_KINDS } from '@/features/project/contents';
import { openWorkspace } from '@/features/project/workspace';
import { detectScenes } from '@/features/scenes/detection/detectScenes';
import { studyScript } from '@/features/scenes/detection/script';
import { saving } from '@/model/records';
import { DEFAULT_SETTINGS } from '@/model/settings';
import { LETTER_WIDTH, typeset } from '@/tools/typeset';

import { testServices } from './services';
import { sqliteConnection } from './sqlite';

export const KEYWORDS = DEFAULT_SETTINGS.headingKeywords;

export const HARBOR = `
FADE IN:

#1 INT. KITCHEN - NIGHT

MAYA, in a wet red coat, fills the kettle and sets it on the stove, then stands at the window to watch the yard.

@MAYA
Did you hear that?

#2 EXT. YARD - NIGHT

Tom crosses with a torch. He will not find Maya's mother.

THE WELL - LATER

@TOM (O.S.)
Stay inside, Maya.

#A3 INT. MAYA'S BARN - DAWN

A copper dragon uncoils in the rafters.

#3 INT. KITCHEN - DAY

Maya's coat steams on a chair.`;

/** A line of 12-point Courier. */
export const line = (text, x, y, more) => ({
  text,
  x,
  y,
  width: text.length * LETTER_WIDTH,
  height: 12,
  ...more,
});

export function pageOf(lines, page = 1, more) {
  const sorted = [...lines].sort((a, b) => a.y - b.y || a.x - b.x);
  return { page, width: 612, height: 792, turns: 0, hasPicture: false, lines: sorted, ...more };
}

export const pagesOf = (source) =>
  typeset(source).map((runs, index) =>
    pageOf(
      runs.map(({ text, x, y }) => line(text, x, y)),
      index + 1,
    ),
  );

export const study = (pages, keywords = KEYWORDS) =>
  studyScript(typeof pages === 'string' ? pagesOf(pages) : pages, keywords);
export const detect = (...script) => detectScenes(study(...script));

export const importHooks = (more) => ({
  signal: new AbortController().signal,
  onProgress() {},
  onRepeat: async () => 'copy',
  ...more,
});

/** Imports a script, into real SQLite unless a repository is given, and opens it. */
export async function openedProject(source = HARBOR, given) {
  const repository = given ?? (await openSqlRepository(await sqliteConnection()));
  const services = testServices(repository, pagesOf(source));
  const workspace = await openWorkspace(services);
  const { project } = await importPdf(await services.pickPdf(), services, workspace, importHooks());
  const store = await workspace.openProject(project);
  const byKind = async (list) =>
    Object.fromEntries(
      await Promise.all(CONTENT_KINDS.map(async (kind) => [kind, saving(await list(kind))])),
    );
  return {
    repository,
    services,
    workspace,
    project,
    store,
    inMemory: () => byKind((kind) => store.getState()[kind]),
    onDisk: () =>
      workspace.saves.flush().then(() => byKind((kind) => repository.list(kind, project.id))),
    /** Adds a highlight at a height on page 1, and returns it as stored. */
    mark(y, details) {
      const place = {
        projectId: project.id,
        categoryId: store.getState().categories[0].id,
        page: 1,
        type: 'highlight',
      };
      const added = {
        ...newMark(place, { rects: [{ x: 108, y, w: 50, h: 12 }], inkPaths: null }),
        ...details,
      };
      store.change('add', { annotations: saving([added]) });
      return store.getState().annotations.at(-1);
    },
  };
}

export const looseMark = (type, shape, details) => ({
  ...newMark({ projectId: 'p', categoryId: 'c', page: 1, type }, shape),
  ...details,
});
