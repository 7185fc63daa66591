import { type ReactElement, useRef } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Text } from '@/components/Text';
import type { Scene, ScriptPosition } from '@/model/scene';

import { isSameLine } from './rules/sceneList';
import type { ScriptLine } from './rules/scriptLines';
import { ScriptLineText } from './ScriptExcerpt';

interface Props {
  lines: ScriptLine[];
  /** The scenes that start on this page. */
  scenes: readonly Scene[];
  /** The line to scroll to. */
  first?: ScriptPosition;
  footroom: number;
  canPick(line: ScriptPosition): boolean;
  onPick(line: ScriptPosition): void;
}

/** A page's lines, each large enough to tap. */
export function LineList({ lines, scenes, first, footroom, canPick, onPick }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scroller}
      className="w-full max-w-reading self-center px-gutter"
      contentContainerStyle={{ paddingBottom: footroom }}
    >
      <View className="overflow-hidden rounded-card bg-surface">
        {lines.map((line) => {
          const scene = scenes.find((candidate) => isSameLine(candidate, line));
          const isFree = !scene && canPick(line);
          const isFirst = first && isSameLine(first, line);
          return (
            <Pressable
              key={line.startY}
              role="button"
              disabled={!isFree}
              onPress={() => onPick(line)}
              onLayout={
                isFirst
                  ? ({ nativeEvent }) =>
                      scroller.current?.scrollTo({ y: nativeEvent.layout.y, animated: false })
                  : undefined
              }
              className={`min-h-touch justify-center border-line px-3 py-1 active:bg-well ${line.isSetApart ? 'border-t' : ''} ${scene ? 'bg-accent-soft' : isFree ? '' : 'opacity-40'}`}
            >
              {scene && (
                <Text variant="label" tone="accent">
                  Scene {scene.number}
                </Text>
              )}
              <ScriptLineText line={line} isHeading={Boolean(scene)} />
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}
