import { memo, type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useProject } from '@/features/project/ProjectContext';
import { clamp } from '@/model/geometry';
import { pageName } from '@/model/project';
import { sceneTitle } from '@/model/scene';
import { sceneOpening } from '@/model/sceneAssignment';
import { FLOATING_SHADOW } from '@/theme/tokens';
import { useStableCallback } from '@/utils/useStableCallback';

interface Props {
  page: number;
  onTurn(page: number): void;
}

const THUMB = 14;

function ScrubPreview({ page }: { page: number }): ReactElement {
  const [name, scene] = useProject(
    ({ project, scenes }) => [pageName(project, page), sceneOpening(scenes, page)] as const,
  );
  return (
    <View pointerEvents="none" className="absolute inset-x-0 bottom-14 items-center">
      <View
        className="max-w-full items-center rounded-card bg-surface px-4 py-2"
        style={{ boxShadow: FLOATING_SHADOW }}
      >
        <Text variant="strong">{name}</Text>
        {scene && (
          <Text variant="script" numberOfLines={1}>
            {sceneTitle(scene)}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Buttons that turn the page, around a scrubber that names the page and scene under the finger. */
export const Pager = memo(function Pager({ page, onTurn }: Props): ReactElement {
  const pageCount = useProject(({ project }) => project.pageCount);
  const [width, setWidth] = useState(0);
  const [scrubbed, setScrubbed] = useState<number>();
  const turn = useStableCallback((to: number) => onTurn(clamp(to, 1, pageCount)));
  const scrub = useMemo(() => {
    const pageAt = (x: number): number =>
      1 + Math.round(clamp((x - THUMB / 2) / (width - THUMB), 0, 1) * (pageCount - 1));
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(1)
      .shouldCancelWhenOutside(false)
      .onBegin(({ x }) => setScrubbed(pageAt(x)))
      .onUpdate(({ x }) => setScrubbed(pageAt(x)))
      .onTouchesUp(({ changedTouches }) => turn(pageAt(changedTouches[0].x)))
      .onFinalize(() => setScrubbed(undefined));
  }, [width, pageCount, turn]);

  const shown = scrubbed ?? page;
  const travelled = ((width - THUMB) * (shown - 1)) / Math.max(1, pageCount - 1);
  const position = `Page ${shown} of ${pageCount}`;
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="left"
        label="Previous page"
        disabled={page <= 1}
        onPress={() => turn(page - 1)}
      />
      <GestureDetector gesture={scrub} touchAction="none">
        <View
          accessible
          role="slider"
          aria-label="Page"
          aria-valuemin={1}
          aria-valuemax={pageCount}
          aria-valuenow={page}
          aria-valuetext={position}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            turn(page + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          className="h-touch flex-1 justify-center"
        >
          <Text variant="caption" maxFontSizeMultiplier={1.3} className="text-center">
            {position}
          </Text>
          <View className="justify-center" style={{ height: THUMB }}>
            <View className="h-1 rounded-full bg-line" />
            <View
              className="absolute rounded-full bg-accent"
              style={{ left: Math.max(0, travelled), width: THUMB, height: THUMB }}
            />
          </View>
        </View>
      </GestureDetector>
      <IconButton
        icon="right"
        label="Next page"
        disabled={page >= pageCount}
        onPress={() => turn(page + 1)}
      />
      {scrubbed !== undefined && <ScrubPreview page={scrubbed} />}
    </View>
  );
});
