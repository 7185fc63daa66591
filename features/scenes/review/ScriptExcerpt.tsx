import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useStoredPage } from '@/features/project/pageQueries';
import type { Scene } from '@/model/scene';

import { isSameLine } from './rules/sceneList';
import { excerptAround, type ScriptLine, scriptLinesOf } from './rules/scriptLines';

/** One line in Courier, indented as on the page. */
export function ScriptLineText({
  line,
  isHeading,
}: {
  line: ScriptLine;
  isHeading: boolean;
}): ReactElement {
  return (
    <Text
      variant={isHeading ? 'slug' : 'script'}
      style={{ marginLeft: `${Math.min(50, line.indent * 100)}%` }}
    >
      {line.text}
    </Text>
  );
}

/** A scene's first line among the lines around it. */
export function ScriptExcerpt({ scene }: { scene: Scene }): ReactNode {
  const { data: page } = useStoredPage(scene.startPage);
  const lines = page?.page === scene.startPage ? scriptLinesOf(page) : [];
  if (lines.length === 0) return null;

  return (
    <View testID="script-excerpt" className="rounded-card bg-surface p-2">
      {excerptAround(lines, scene).map((line, index) => {
        const isHeading = isSameLine(line, scene);
        return (
          <View
            key={line.startY}
            className={`rounded-md px-1.5 ${isHeading ? 'bg-accent-soft py-0.5' : ''} ${index > 0 && line.isSetApart ? 'mt-1.5' : ''}`}
          >
            <ScriptLineText line={line} isHeading={isHeading} />
          </View>
        );
      })}
    </View>
  );
}
