import { type ReactElement, use } from 'react';
import { Text, View } from 'react-native';

import type { Scene } from '@/model/scene';
import { HALF_A_LINE } from '@/model/sceneAssignment';
import { PAGE_COLORS } from '@/theme/tokens';

import { PageScaleContext } from './ZoomablePage';

/** A rule across the page where a scene starts, with its number on a tab in the margin. */
export function SceneFlag({ scene }: { scene: Scene }): ReactElement {
  const { scale, steady } = use(PageScaleContext);
  const { paper, selection } = PAGE_COLORS;
  return (
    <View
      pointerEvents="none"
      testID="scene-flag"
      className="absolute inset-x-0 items-start"
      style={{
        top: (scene.startY - HALF_A_LINE) * scale,
        borderTopWidth: steady,
        borderColor: `${selection}66`,
      }}
    >
      <View
        style={{
          backgroundColor: selection,
          paddingHorizontal: 4 * steady,
          borderBottomRightRadius: 6 * steady,
        }}
      >
        <Text
          allowFontScaling={false}
          style={{ color: paper, fontSize: 11 * steady, fontWeight: '700' }}
        >
          {scene.number}
        </Text>
      </View>
    </View>
  );
}
