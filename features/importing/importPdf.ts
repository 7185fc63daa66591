import {
  type FileStore,
  forEachChunk,
  type PickedFile,
  SCRIPTS_FOLDER,
} from '@/features/core/files/FileStore';
import type { Services } from '@/features/core/services';
import { throwAsStorageError } from '@/features/core/StorageError';
import type { Workspace } from '@/features/project/workspace';
import { detectScenes } from '@/features/scenes/detection/detectScenes';
import { studyScript } from '@/features/scenes/detection/script';
import type { PageText } from '@/model/pageText';
import type { Project } from '@/model/project';
import { newId } from '@/utils/newId';

import { checkSize } from './limits';
import { newProject } from './newProject';
import { type Progress, readPages } from './readPages';

export interface ImportHooks {
  signal: AbortSignal;
  onProgress(progress: Progress): void;
  /** The file is already a project. Resolves to nothing to cancel. */
  onRepeat(existing: Project): Promise<'open' | 'copy' | undefined>;
}

export interface Imported {
  project: Project;
  /** Absent when the user chose an existing project. */
  pages?: PageText[];
}

/** SHA-256 over the SHA-256 of each chunk, because expo-crypto takes its input all at once. */
async function hashOf({ files, sha256 }: Services, path: string): Promise<string> {
  const digests: number[] = [];
  await forEachChunk(files, path, async (chunk) => digests.push(...(await sha256(chunk))));
  const hash = await sha256(Uint8Array.from(digests));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Mends a project whose copy of the PDF is missing or damaged. */
async function replaceCopy(files: FileStore, file: PickedFile, path: string): Promise<void> {
  await files.remove(path);
  await files.copyIn(file.uri, path).catch(throwAsStorageError);
}

/** Makes a project of a picked file. If it fails, or resolves to nothing, it leaves nothing behind. */
export async function importPdf(
  file: PickedFile,
  services: Services,
  workspace: Workspace,
  hooks: ImportHooks,
): Promise<Imported | undefined> {
  const { files, pdf, crash } = services;
  const { signal } = hooks;
  const id = newId();
  const pdfPath = `${SCRIPTS_FOLDER}/${id}.pdf`;
  let isKept = false;
  signal.addEventListener('abort', pdf.close);
  try {
    // Some sources report 0 when they don't know the size.
    if (file.size) checkSize(file.size);
    await files.copyIn(file.uri, pdfPath).catch(throwAsStorageError);
    checkSize((await files.size(pdfPath)) ?? 0);

    const pdfHash = await hashOf(services, pdfPath);
    const { projects, settings } = workspace.catalog.getState();
    const existing = projects.findLast((project) => project.pdfHash === pdfHash);
    const choice = existing && !signal.aborted ? await hooks.onRepeat(existing) : 'copy';
    if (existing && choice === 'open') {
      const hasCopy = (await hashOf(services, existing.pdfPath)) === pdfHash;
      if (!hasCopy) await replaceCopy(files, file, existing.pdfPath);
      return { project: existing };
    }
    if (!choice || signal.aborted) return undefined;

    const pages = await readPages(pdf, pdfPath, hooks.onProgress);
    const detection = detectScenes(studyScript(pages, settings.headingKeywords));
    const { project, records } = newProject(
      { id, fileName: file.name, pdfPath, pdfHash },
      detection,
      projects,
    );
    await workspace.addProject(project, records);
    isKept = true;
    if (!signal.aborted) return { project, pages: detection.pages };
    await workspace.removeProject(project);
    return undefined;
  } catch (error) {
    if (signal.aborted) return undefined;
    throw error;
  } finally {
    signal.removeEventListener('abort', pdf.close);
    // After a cancel, the engine may already be starting up for another file.
    if (!signal.aborted) pdf.close();
    if (!isKept) await files.remove(pdfPath).catch(crash.captureError);
  }
}
