import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { HeaderBar } from '@/components/layout/HeaderBar';
import { Text } from '@/components/Text';
import { useProject } from '@/features/project/ProjectContext';
import { goToLibrary, projectRoute } from '@/features/project/routes';
import { headingOf, type Scene } from '@/model/scene';

interface Props {
  scene?: Scene;
  /** Absent where the scene panel is always open. */
  onShowScenes?(): void;
}

export const ScriptHeader = memo(function ScriptHeader({
  scene,
  onShowScenes,
}: Props): ReactElement {
  const [id, title] = useProject(({ project }) => [project.id, project.title]);
  return (
    <HeaderBar
      onBack={goToLibrary}
      middle={
        <View accessible role="heading" testID="current-scene">
          <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {scene ? `Scene ${scene.number}` : title}
          </Text>
          {scene && (
            <Text variant="script" tone="quiet" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {headingOf(scene)}
            </Text>
          )}
        </View>
      }
      actions={
        <>
          {onShowScenes && (
            <IconButton floating icon="scenes" label="Scenes" onPress={onShowScenes} />
          )}
          <IconButton
            floating
            icon="table"
            label="Table"
            onPress={() => router.navigate(projectRoute(id, 'table'))}
          />
        </>
      }
    />
  );
});
