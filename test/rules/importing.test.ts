import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { webViewConnector } from '@/features/core/pdf/device/webViewBridge';
import { PdfError } from '@/features/core/pdf/PdfError';
import { createTextEngine } from '@/features/core/pdf/textEngine';
import { STALL_MS } from '@/features/core/pdf/conversation';
import { describeFailure } from '@/features/importing/importFailure';
import { importPdf } from '@/features/importing/importPdf';
import { newProject } from '@/features/importing/newProject';
import { openWorkspace } from '@/features/project/workspace';

import { readPdf } from '../support/readPdf';
import { memoryRepository } from '../support/memoryRepository';
import { detect, HARBOR, importHooks, openedProject, pagesOf } from '../support/scripts';
import { memoryFiles, testServices } from '../support/services';

const FILE = { name: 'night_ferry.PDF', uri: 'ferry' };

async function emptyApp() {
  const repository = memoryRepository();
  const services = testServices(repository, pagesOf(HARBOR));
  const workspace = await openWorkspace(services);
  return {
    repository,
    services,
    run: (file, hooks) => importPdf(file, services, workspace, importHooks(hooks)),
    leftovers: async () => [
      ...(await services.files.list()),
      ...(await repository.list('pages')),
      ...workspace.catalog.getState().projects,
    ],
  };
}

test('an import makes a project with its scenes and the ten categories', async () => {
  const { run, repository } = await emptyApp();
  const { project } = await run(FILE);
  expect(project).toMatchObject({
    title: 'night ferry',
    fileName: 'night_ferry.PDF',
    sceneCount: 4,
    pdfPath: `scripts/${project.id}.pdf`,
  });
  expect((await repository.list('categories')).map(({ name }) => name).join()).toBe(
    'Cast,Wardrobe,Makeup/Hair,Props,Set Dressing,Location,VFX,Camera,Grip/Electric,Stunts',
  );
});

test('a full device, and a cancel at the last moment, leave nothing behind', async () => {
  const { run, repository, leftovers } = await emptyApp();
  const cancel = new AbortController();
  expect(
    await run(FILE, { signal: cancel.signal, onProgress: () => cancel.abort() }),
  ).toBeUndefined();
  repository.isFull = true;
  await expect(run(FILE)).rejects.toMatchObject({ failure: 'full' });
  expect(await leftovers()).toEqual([]);
});

test('a file over 150 MB is refused before it is copied', async () => {
  const { run, services } = await emptyApp();
  services.files.copyIn = jest.fn();
  const failure = await run({ ...FILE, size: 151 * 2 ** 20 }).catch(describeFailure);
  expect(failure.message).toBe('It is 151 MB, and the limit is 150 MB.');
  expect(services.files.copyIn).not.toHaveBeenCalled();
});

test('the next start sweeps orphaned files, preferences and exports', async () => {
  const { services, project, store } = await openedProject();
  store.setView({ page: 1 });
  await services.files.copyIn('half', 'scripts/orphan.pdf');
  await services.preferences.setItem('view:orphan', '{}');
  await services.sharing.shareReport('Old', '');
  await openWorkspace(services);
  expect([
    await services.files.list(),
    await services.preferences.getAllKeys(),
    services.sharing.shared,
  ]).toEqual([[project.pdfPath], [`view:${project.id}`], []]);
});

describe('the reader in a WebView', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function opening() {
    const mounted = [];
    const engine = createTextEngine(
      memoryFiles(),
      webViewConnector((page) => {
        mounted.push(page);
        return () => mounted.pop();
      }),
      2,
    );
    return { mounted, outcome: engine.open('any').catch(describeFailure) };
  }

  test('is unmounted when it stalls, and Retry is offered', async () => {
    const { mounted, outcome } = opening();
    await jest.advanceTimersByTimeAsync(STALL_MS);
    expect(await outcome).toMatchObject({
      message: 'The text reader stopped responding.',
      canRetry: true,
    });
    expect(mounted).toEqual([]);
  });

  test('fails at once when the system reloads it', async () => {
    const { mounted, outcome } = opening();
    expect(await mounted[0].exchange(null)).toEqual({ kind: 'open' });
    void mounted[0].exchange(null);
    expect(await outcome).toMatchObject({ canRetry: true });
  });
});

test('a mutated or truncated PDF is either refused or gives records that can be stored', async () => {
  const files = ['kitchen', 'watermark', 'rotated', 'cropped'].map((name) =>
    readFileSync(`test/fixtures/cases/${name}.pdf`),
  );
  const changes = fc.array(fc.tuple(fc.noBias(fc.nat()), fc.nat(255)), {
    minLength: 1,
    maxLength: 40,
  });
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...files),
      changes,
      fc.constantFrom(1, 1, 0.9, 0.5),
      async (file, mutations, share) => {
        const bytes = Uint8Array.from(file.subarray(0, file.length * share));
        for (const [at, value] of mutations) bytes[at % bytes.length] = value;
        const pages = await readPdf(bytes).catch((error) => {
          if (!(error instanceof PdfError)) throw error;
        });
        outcomes.add(Boolean(pages));
        if (pages)
          await memoryRepository().save(
            newProject({ id: 'p', fileName: 'a.pdf' }, detect(pages), []).records,
          );
      },
    ),
  );
  expect(outcomes.size).toBe(2);
});
