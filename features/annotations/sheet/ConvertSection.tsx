import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Card, Section } from '@/components/layout/Card';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useProjectStore } from '@/features/project/ProjectContext';
import type { Annotation } from '@/model/annotation';
import type { PageText } from '@/model/pageText';
import { ANNOTATION_TYPE_LABELS, ANNOTATION_TYPES } from '@/model/shape';

import { convertMarks, fitToText } from '../markActions';
import { fittedToText } from '../rules/marks';
import { wordsOfPage } from '../rules/words';

export function ConvertSection({ mark, page }: { mark: Annotation; page: PageText }): ReactElement {
  const store = useProjectStore();
  return (
    <Section title="Convert to">
      <Card>
        <View className="flex-row px-1">
          {ANNOTATION_TYPES.filter((type) => type !== mark.type).map((type) => (
            <Pressable
              key={type}
              role="button"
              aria-label={`Convert to ${ANNOTATION_TYPE_LABELS[type]}`}
              onPress={() => convertMarks(store, [mark.id], type, page)}
              className="min-w-touch grow items-center gap-0.5 py-2 active:opacity-50"
            >
              <Icon name={type} color="accent" />
              <Text variant="tiny" numberOfLines={1} maxFontSizeMultiplier={1}>
                {ANNOTATION_TYPE_LABELS[type]}
              </Text>
            </Pressable>
          ))}
        </View>
        {fittedToText(mark, wordsOfPage(page)) && (
          <ListRow
            icon="fit"
            tone="accent"
            title="Fit to text"
            onPress={() => fitToText(store, mark.id, page)}
          />
        )}
      </Card>
    </Section>
  );
}
