import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { ask } from '@/components/overlays/questions';
import type { PickedFile } from '@/features/core/files/FileStore';
import { useServices } from '@/features/core/ServicesContext';
import { allPagesQuery } from '@/features/project/pageQueries';
import { goToLibrary, openingRoute } from '@/features/project/routes';
import { useWorkspace } from '@/features/project/WorkspaceContext';
import type { Project } from '@/model/project';

import { describeFailure, type ImportFailure } from './importFailure';
import { importPdf } from './importPdf';
import { type Progress } from './readPages';
import { useChosenFile } from './useImportLauncher';

interface Status {
  progress?: Progress;
  failure?: ImportFailure;
}

function askAboutRepeat({ title }: Project): Promise<'open' | 'copy' | undefined> {
  return ask<'open' | 'copy'>({
    title: 'Already imported',
    message: `This file is already in your Library as “${title}”.`,
    answers: [
      { value: 'copy', label: 'Import a copy', kind: 'soft' },
      { value: 'open', label: 'Open existing project' },
    ],
  });
}

/** Imports the file for as long as the screen is open. Leaving the screen cancels. */
export function useImport(file: PickedFile): Status & { retry(): void } {
  const services = useServices();
  const workspace = useWorkspace();
  const queries = useQueryClient();
  const [status, setStatus] = useState<Status & { of: PickedFile }>();

  const run = useEffectEvent((signal: AbortSignal) =>
    importPdf(file, services, workspace, {
      signal,
      onProgress: (progress) => setStatus({ of: file, progress }),
      onRepeat: askAboutRepeat,
    }).then(
      (imported) => {
        if (signal.aborted) return;
        if (!imported) return goToLibrary();
        queries.setQueryData(
          allPagesQuery(workspace, imported.project.id).queryKey,
          imported.pages,
        );
        router.replace(openingRoute(imported.project));
      },
      (error: unknown) => {
        const failure = describeFailure(error);
        if (failure.canRetry) services.crash.captureError(error);
        setStatus({ of: file, failure });
      },
    ),
  );

  useEffect(() => {
    const cancel = new AbortController();
    void run(cancel.signal);
    return () => cancel.abort();
  }, [file]);

  // The picker's copy is needed for as long as Retry is on offer.
  useEffect(
    () => () => void services.files.clearPickerCopies().catch(services.crash.captureError),
    [services],
  );

  return {
    ...(status?.of === file && status),
    retry: () => useChosenFile.setState({ file: { ...file } }),
  };
}
