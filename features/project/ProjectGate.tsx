import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { StatusView } from '@/components/StatusView';
import { indexById } from '@/utils/collections';

import { ProjectContext } from './ProjectContext';
import { goToLibrary } from './routes';
import { useWorkspace } from './WorkspaceContext';

const TO_LIBRARY = { label: 'Back to Library', onPress: goToLibrary };

/** Opens a project for the screens inside it. */
export function ProjectGate({
  projectId,
  children,
}: {
  projectId: string;
  children: ReactNode;
}): ReactElement {
  const { catalog, openProject } = useWorkspace();
  const {
    data: store,
    error,
    refetch,
  } = useQuery({
    queryKey: [projectId, 'store'],
    queryFn() {
      const project = indexById(catalog.getState().projects).get(projectId);
      return project ? openProject(project) : null;
    },
  });

  if (store) return <ProjectContext value={store}>{children}</ProjectContext>;
  if (store === null) {
    return (
      <StatusView icon="script" title="This project is no longer here" actions={[TO_LIBRARY]} />
    );
  }
  if (!error) return <StatusView title="Opening the project" isLoading />;
  const actions = [{ label: 'Retry', onPress: () => void refetch() }, TO_LIBRARY];
  return (
    <StatusView
      isError
      title="This project can't be opened"
      message={error.message}
      actions={actions}
    />
  );
}
