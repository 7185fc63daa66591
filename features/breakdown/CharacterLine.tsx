import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { ColorDot } from '@/components/ColorDot';
import { CardSlice } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { useProjectStore } from '@/features/project/ProjectContext';
import { projectRoute } from '@/features/project/routes';
import { useNumberStyle } from '@/features/project/WorkspaceContext';
import { elementName } from '@/model/annotation';
import { formatMoney } from '@/model/numberText';
import { type Scene, sceneTitle } from '@/model/scene';
import { countOf } from '@/utils/text';

import type { CharacterScenes } from './rules/byCharacter';
import { type Row, totalOf } from './rules/rows';
import { showOnPage } from './showOnPage';

type Slice =
  | { kind: 'scene'; title: string }
  | { kind: 'mark'; row: Row }
  | ({ kind: 'untagged' } & CharacterScenes['untagged'][number]);

type Line = { key: string } & (
  | { kind: 'character'; character: CharacterScenes }
  | { kind: 'divide' }
  | (Slice & { isFirst: boolean; isLast: boolean })
);

/** A character's part of the list, flattened so that only what is on screen is drawn. */
export function linesOf(character: CharacterScenes): Line[] {
  const card = (name: string, slices: Slice[]): Line[] =>
    slices.map((slice, index) => ({
      ...slice,
      key: `${character.name} ${name} ${index}`,
      isFirst: index === 0,
      isLast: index === slices.length - 1,
    }));
  const tagged = character.tagged.flatMap(({ title, rows }): Slice[] => [
    { kind: 'scene', title },
    ...rows.map((row): Slice => ({ kind: 'mark', row })),
  ]);
  const untagged = card(
    'untagged',
    character.untagged.map((appearance) => ({ kind: 'untagged', ...appearance })),
  );
  const divide: Line[] =
    untagged.length > 0 ? [{ kind: 'divide', key: `${character.name} divide` }] : [];
  return [
    { kind: 'character', key: character.name, character },
    ...card('tagged', tagged),
    ...divide,
    ...untagged,
  ];
}

function CharacterTitle({ name, tagged, untagged }: CharacterScenes): ReactElement {
  const total = formatMoney(totalOf(tagged.flatMap(({ rows }) => rows)), useNumberStyle());
  const counts = [
    tagged.length > 0 &&
      `${countOf(tagged.filter(({ isBlank }) => !isBlank).length, 'scene')} · ${total}`,
    untagged.length > 0 && `${untagged.length} untagged`,
  ];
  return (
    <View testID="character" className="px-1 pb-2 pt-6">
      <Text variant="title" role="heading">
        {name}
      </Text>
      <Text variant="caption">{counts.filter(Boolean).join(' · ')}</Text>
    </View>
  );
}

function MarkSummary({ row: { mark, category, total } }: { row: Row }): ReactElement {
  const store = useProjectStore();
  return (
    <Pressable
      role="link"
      onPress={() => showOnPage(store, mark)}
      className="min-h-touch flex-row items-center gap-3 px-gutter py-2 active:opacity-50"
    >
      {category && <ColorDot color={category.color} />}
      <View className="flex-1">
        <Text numberOfLines={2}>{elementName(mark)}</Text>
        <Text variant="caption" numberOfLines={2}>
          {[category?.name, mark.text && mark.note].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Text variant="caption">{formatMoney(total, useNumberStyle())}</Text>
    </Pressable>
  );
}

function UntaggedScene({ scene, presence }: { scene: Scene; presence: string }): ReactElement {
  const store = useProjectStore();
  function showScene(): void {
    store.selectMark();
    store.setView({ page: scene.startPage });
    router.dismissTo(projectRoute(scene.projectId, 'script'));
  }
  return (
    <Pressable
      role="link"
      testID="untagged-scene"
      onPress={showScene}
      className="px-gutter py-2 active:opacity-50"
    >
      <Text variant="script">{sceneTitle(scene)}</Text>
      <Text variant="caption">
        {presence} · Page {scene.startPage}
      </Text>
    </Pressable>
  );
}

export function CharacterLine({ line }: { line: Line }): ReactElement {
  if (line.kind === 'character') return <CharacterTitle {...line.character} />;
  if (line.kind === 'divide')
    return (
      <Text variant="label" className="px-1 pb-1.5 pt-2">
        Untagged appearances
      </Text>
    );
  return (
    <CardSlice isFirst={line.isFirst} isLast={line.isLast}>
      {line.kind === 'scene' && (
        <Text testID="character-scene" variant="slug" className="px-gutter py-2.5">
          {line.title}
        </Text>
      )}
      {line.kind === 'mark' && <MarkSummary row={line.row} />}
      {line.kind === 'untagged' && <UntaggedScene scene={line.scene} presence={line.presence} />}
    </CardSlice>
  );
}
