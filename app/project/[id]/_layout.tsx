import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProjectGate } from '@/features/project/ProjectGate';
import { ScreenStack } from '@/features/shell/ScreenStack';

export default function ProjectLayout(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ProjectGate projectId={id}>
      <ScreenStack />
    </ProjectGate>
  );
}
