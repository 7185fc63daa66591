import {
  type FetchQueryOptions,
  keepPreviousData,
  type QueryClient,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { StorageError } from '@/features/core/StorageError';
import { type PageText, type ScriptPage, scriptPageId, scriptPagesOf } from '@/model/pageText';
import { saving } from '@/model/records';

import { useProject } from './ProjectContext';
import type { Workspace } from './workspace';
import { useWorkspace } from './WorkspaceContext';

function pageQuery(
  { stored }: Workspace,
  projectId: string,
  page: number,
): UseQueryOptions<ScriptPage> {
  return {
    queryKey: [projectId, 'page', page],
    async queryFn() {
      const found = await stored.get('pages', scriptPageId(projectId, page));
      if (!found) throw new StorageError('failed');
      return found;
    },
  };
}

/** A page's size and text. The page before stays until it has loaded, and its neighbours load too. */
export function useStoredPage(page: number): UseQueryResult<ScriptPage> {
  const workspace = useWorkspace();
  const client = useQueryClient();
  const [projectId, pageCount] = useProject(
    ({ project }) => [project.id, project.pageCount] as const,
  );
  const query = useQuery({
    ...pageQuery(workspace, projectId, page),
    placeholderData: keepPreviousData,
  });
  useEffect(() => {
    for (const neighbour of [page + 1, page - 1]) {
      if (neighbour >= 1 && neighbour <= pageCount)
        void client.prefetchQuery(pageQuery(workspace, projectId, neighbour));
    }
  }, [client, workspace, projectId, page, pageCount]);
  return query;
}

export function allPagesQuery(
  { stored }: Workspace,
  projectId: string,
): FetchQueryOptions<PageText[]> {
  return {
    queryKey: [projectId, 'pages'],
    queryFn: async () => (await stored.list('pages', projectId)).sort((a, b) => a.page - b.page),
  };
}

/** Stores pages in which detection now tells script from margin numbers differently. */
export function replacePages(
  workspace: Workspace,
  client: QueryClient,
  projectId: string,
  changed: readonly PageText[],
): void {
  const pages = scriptPagesOf(projectId, changed);
  workspace.saves.add({ pages: saving(pages) }, projectId);
  for (const page of pages)
    client.setQueryData(pageQuery(workspace, projectId, page.page).queryKey, page);
}
