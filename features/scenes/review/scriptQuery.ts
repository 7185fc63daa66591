import { type FetchQueryOptions, useQueryClient } from '@tanstack/react-query';

import { allPagesQuery } from '@/features/project/pageQueries';
import { useProject } from '@/features/project/ProjectContext';
import { useSettings, useWorkspace } from '@/features/project/WorkspaceContext';

import { type Script, studyScript } from '../detection/script';

/** The whole script, read with the current keywords. It is costly, so fetch it only when needed. */
export function useScriptQuery(): FetchQueryOptions<Script> {
  const client = useQueryClient();
  const workspace = useWorkspace();
  const projectId = useProject(({ project }) => project.id);
  const { headingKeywords } = useSettings();
  return {
    queryKey: [projectId, 'script', headingKeywords],
    queryFn: async () =>
      studyScript(await client.fetchQuery(allPagesQuery(workspace, projectId)), headingKeywords),
    gcTime: 300_000,
  };
}
