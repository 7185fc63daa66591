import { dequal } from 'dequal/lite';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useProject } from '@/features/project/ProjectContext';
import { pageName } from '@/model/project';
import { headingOf, type Scene, type Suggestion } from '@/model/scene';

import { formatEighths } from '../detection/measure';
import { DoubtNotice } from './DoubtNotice';
import type { Entry, SceneEntry } from './rules/entries';
import { describePlace } from './rules/fieldEdits';
import { useReviewActions } from './useReview';

/** "Page 45 (script 44A) · 1 4/8 pages". */
export function useSceneExtent({ startPage, omitted, eighths }: Scene): string {
  const start = useProject(({ project }) => pageName(project, startPage));
  return `${start} · ${omitted ? 'Omitted' : `${formatEighths(eighths)} ${eighths > 8 ? 'pages' : 'page'}`}`;
}

function SceneRow({ scene, doubts }: SceneEntry): ReactElement {
  const { open } = useReviewActions();
  const extent = useSceneExtent(scene);
  const place = describePlace(scene);
  const isSupplied = !scene.numberPrinted && !scene.editedFields.includes('number');
  return (
    <View testID="scene">
      <Pressable
        role="button"
        onPress={() => open(scene)}
        className="flex-row gap-2 py-3 pl-gutter pr-2 active:opacity-50"
      >
        <View className="min-w-12 max-w-20">
          <Text variant="strong" tone={scene.omitted ? 'quiet' : 'accent'}>
            {scene.number}
          </Text>
          {isSupplied && (
            <Text variant="tiny" tone="quiet">
              supplied
            </Text>
          )}
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="slug" tone={scene.omitted ? 'quiet' : 'ink'}>
            {headingOf(scene)}
          </Text>
          {!!place && <Text variant="caption">{place}</Text>}
          <Text variant="caption">{extent}</Text>
        </View>
        <Icon name="right" color="quiet" size={20} />
      </Pressable>
      {doubts.map((doubt) => (
        <View key={doubt.kind} className="px-3 pb-3">
          <DoubtNotice scene={scene} doubt={doubt} />
        </View>
      ))}
    </View>
  );
}

function SuggestionRow({ suggestion }: { suggestion: Suggestion }): ReactElement {
  const { add, dismiss } = useReviewActions();
  const actions = [
    { label: 'Add as scene', onPress: () => add(suggestion) },
    { label: 'Dismiss', onPress: () => dismiss(suggestion) },
  ];
  return (
    <View testID="suggestion" className="p-3">
      <Notice
        isOffer
        text={`This line on page ${suggestion.startPage} may be a missed heading.`}
        actions={actions}
      >
        <Text variant="slug">{suggestion.text}</Text>
      </Notice>
    </View>
  );
}

export const EntryRow = memo(function EntryRow({ entry }: { entry: Entry }): ReactElement {
  return 'scene' in entry ? <SceneRow {...entry} /> : <SuggestionRow {...entry} />;
}, dequal);
