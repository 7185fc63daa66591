import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { type MenuAction, MoreMenu } from '@/components/MoreMenu';
import { SwipeRow } from '@/components/SwipeRow';
import type { Project } from '@/model/project';

import { projectDetails } from './libraryState';
import type { ProjectActions } from './useLibrary';

export function ProjectRow({
  project,
  open,
  rename,
  remove,
}: ProjectActions & { project: Project }): ReactElement {
  const actions: MenuAction[] = [
    { label: 'Rename', icon: 'edit', onPress: () => rename(project) },
    { label: 'Delete', icon: 'delete', isDestructive: true, onPress: () => remove(project) },
  ];
  return (
    <SwipeRow itemId={project.id} actions={actions}>
      {(isSwiped) => (
        <ListRow
          title={project.title}
          details={projectDetails(project)}
          onPress={() => isSwiped || open(project)}
          controls={<MoreMenu label={`Actions for ${project.title}`} actions={actions} />}
        />
      )}
    </SwipeRow>
  );
}
