import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { SwitchRow } from '@/components/inputs/SwitchRow';
import { Card } from '@/components/layout/Card';
import { useContentPadding } from '@/components/layout/Screen';
import { StatusView } from '@/components/StatusView';
import { useProjectStore } from '@/features/project/ProjectContext';
import { useScriptQuery } from '@/features/scenes/review/scriptQuery';
import { charactersIn } from '@/model/annotation';
import { speakersIn } from '@/model/scene';

import { CharacterLine, linesOf } from './CharacterLine';
import { findAppearances } from './rules/appearances';
import { byCharacter } from './rules/byCharacter';
import type { Breakdown } from './useBreakdown';

/** Each character with their scenes, and the rows in each. */
export function CharacterList({ state, rows }: Breakdown): ReactElement {
  const store = useProjectStore();
  const padding = useContentPadding();
  const { scenes, annotations } = state;
  const { filters, includeUntagged } = state.view;
  const {
    data: script,
    error,
    isLoading,
    refetch,
  } = useQuery({ ...useScriptQuery(), enabled: includeUntagged });
  const appearances = useMemo(
    () =>
      includeUntagged && script
        ? findAppearances(script, scenes, [...charactersIn(annotations), ...speakersIn(scenes)])
        : undefined,
    [includeUntagged, script, scenes, annotations],
  );
  const lines = useMemo(
    () => byCharacter(rows, filters, scenes, appearances).flatMap(linesOf),
    [rows, filters, scenes, appearances],
  );

  const hint = includeUntagged
    ? 'Fill in Character on a mark, or change the filters.'
    : 'Fill in Character on a mark, or turn on the switch above to see where everyone speaks or is named.';
  return (
    <FlashList
      data={lines}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      contentContainerStyle={{ ...padding, paddingTop: 4 }}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View>
          <Card>
            <SwitchRow
              label="Include untagged appearances"
              value={includeUntagged}
              onChange={(value) => store.setView({ includeUntagged: value })}
            />
          </Card>
          {includeUntagged && error && (
            <StatusView
              isError
              title="The script can't be read"
              message={error.message}
              actions={[{ label: 'Retry', onPress: refetch }]}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        isLoading ? (
          <StatusView isLoading title="Reading the script" />
        ) : (
          <StatusView icon="people" title="No characters to show" message={hint} />
        )
      }
      renderItem={({ item }) => <CharacterLine line={item} />}
    />
  );
}
