import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo, type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { CardSlice } from '@/components/layout/Card';
import { HEADER_HEIGHT } from '@/components/layout/HeaderBar';
import { StatusView } from '@/components/StatusView';
import { Text } from '@/components/Text';
import { useDismissKeys } from '@/components/useKeyPress';
import { useProject } from '@/features/project/ProjectContext';
import { projectRoute } from '@/features/project/routes';
import { pageName } from '@/model/project';
import { headingOf, type Scene } from '@/model/scene';
import { groupBy } from '@/utils/collections';
import { countOf } from '@/utils/text';

interface Props {
  current?: Scene;
  onJump(scene: Scene): void;
  onClose?(): void;
}

interface EntryProps extends Pick<Props, 'onJump'> {
  scene: Scene;
  markCount: number;
  isCurrent: boolean;
  isLast: boolean;
}

const Entry = memo(function Entry({
  scene,
  markCount,
  isCurrent,
  isLast,
  onJump,
}: EntryProps): ReactElement {
  const page = useProject(({ project }) => pageName(project, scene.startPage));
  return (
    <CardSlice isFirst={scene.order === 0} isLast={isLast}>
      <Pressable
        role="button"
        testID="panel-scene"
        onPress={() => onJump(scene)}
        className={`flex-row gap-2 px-3 py-2.5 active:opacity-50 ${isCurrent ? 'bg-accent-soft' : ''}`}
      >
        <Text variant="strong" tone="accent" className="min-w-8 max-w-20">
          {scene.number}
        </Text>
        <View className="flex-1">
          <Text variant="slug" tone={scene.omitted ? 'quiet' : 'ink'} numberOfLines={2}>
            {headingOf(scene)}
          </Text>
          <Text variant="caption">
            {page} · {countOf(markCount, 'mark')}
          </Text>
        </View>
      </Pressable>
    </CardSlice>
  );
});

/** The scenes with their mark counts. It follows the current scene. */
export const ScenePanel = memo(function ScenePanel({
  current,
  onJump,
  onClose,
}: Props): ReactElement {
  const [projectId, scenes, annotations] = useProject(
    (state) => [state.project.id, state.scenes, state.annotations] as const,
  );
  const marksByScene = useMemo(() => groupBy(annotations, ({ sceneId }) => sceneId), [annotations]);
  const { top, bottom, left } = useSafeAreaInsets();
  const list = useRef<FlashListRef<Scene>>(null);
  const [isLoaded, setLoaded] = useState(false);
  const index = current?.order;
  useEffect(() => {
    const inView = isLoaded ? list.current?.computeVisibleIndices() : undefined;
    if (index === undefined || !inView || (index > inView.startIndex && index < inView.endIndex))
      return;
    void list.current?.scrollToIndex({ index: Math.max(0, index - 1) });
  }, [index, isLoaded]);

  function toReview(): void {
    onClose?.();
    router.navigate(projectRoute(projectId, 'review'));
  }

  return (
    <View
      role="navigation"
      aria-label="Scenes"
      className="flex-1 bg-ground"
      style={{ paddingTop: top, paddingLeft: left }}
    >
      <View className="flex-row items-center pl-gutter pr-2" style={{ height: HEADER_HEIGHT }}>
        <Text variant="title" role="heading" className="flex-1">
          Scenes
        </Text>
        <Button kind="plain" label="Review scenes" onPress={toReview} />
        {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
      </View>
      <FlashList
        ref={list}
        data={scenes}
        keyExtractor={({ id }) => id}
        onLoad={() => setLoaded(true)}
        contentContainerStyle={{ paddingHorizontal: 12, paddingBottom: bottom + 12 }}
        ListEmptyComponent={
          <StatusView
            icon="scenes"
            title="No scenes yet"
            message="Add them in Review scenes. Until then, marks are Unassigned."
          />
        }
        renderItem={({ item }) => (
          <Entry
            scene={item}
            markCount={marksByScene.get(item.id)?.length ?? 0}
            isCurrent={item === current}
            isLast={item === scenes.at(-1)}
            onJump={onJump}
          />
        )}
      />
    </View>
  );
});

/** On a phone the panel lies over the page until a scene is chosen. */
export function SceneDrawer({
  current,
  onJump,
  onClose,
}: Props & { onClose(): void }): ReactElement {
  useDismissKeys(onClose);
  function jump(scene: Scene): void {
    onClose();
    onJump(scene);
  }
  return (
    <View role="dialog" aria-modal aria-label="Scenes" className="absolute inset-0 flex-row">
      <View className="w-[86%] max-w-[360px]">
        <ScenePanel current={current} onJump={jump} onClose={onClose} />
      </View>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="flex-1 bg-black/50" />
    </View>
  );
}
