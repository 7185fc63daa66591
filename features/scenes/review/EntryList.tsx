import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { SearchField } from '@/components/inputs/TextField';
import { CardSlice } from '@/components/layout/Card';
import { ScreenTitle, useContentPadding } from '@/components/layout/Screen';
import { Notice } from '@/components/Notice';
import { StatusView } from '@/components/StatusView';
import { useProject } from '@/features/project/ProjectContext';

import { EntryRow } from './EntryRow';
import { type Entry, needsCheck, searchEntries, summaryOf } from './rules/entries';
import { readingMessage } from './rules/readingMessage';
import { useReviewActions } from './useReview';

export const OPEN_KEYWORDS = {
  label: 'Heading keywords',
  icon: 'settings',
  onPress: () => router.navigate('/settings'),
} as const;

function ReadingNotice(): ReactNode {
  const reading = useProject(({ reviews }) => reviews[0]?.reading);
  const { detect } = useReviewActions();
  const message = reading && readingMessage(reading);
  const ways =
    reading?.outcome === 'noHeadings'
      ? [OPEN_KEYWORDS, { label: 'Detect again', onPress: detect }]
      : [];
  return message && <Notice text={message} actions={ways} />;
}

function NothingListed({
  isFiltered,
  search,
}: {
  isFiltered: boolean;
  search: string;
}): ReactElement {
  const { pick } = useReviewActions();
  if (!isFiltered)
    return (
      <StatusView
        icon="scenes"
        title="No scenes yet"
        message="Add them now, or confirm and add them later. Marks stay Unassigned until then."
        actions={[{ label: 'Add the first scene', onPress: () => pick({ purpose: 'add' }) }]}
      />
    );
  if (search.trim())
    return (
      <StatusView
        icon="search"
        title="No scenes match"
        message="Search by number, heading, location or speaker."
      />
    );
  return (
    <StatusView
      icon="check"
      title="Nothing left to check"
      message="Confirm to start marking the script."
    />
  );
}

const keyOf = (entry: Entry): string =>
  'scene' in entry ? entry.scene.id : `${entry.suggestion.startPage} ${entry.suggestion.startY}`;

export function EntryList({ entries }: { entries: Entry[] }): ReactElement {
  const padding = useContentPadding();
  const [search, setSearch] = useState('');
  const [onlyToCheck, setOnlyToCheck] = useState(false);
  const sought = useDeferredValue(search);
  const shown = useMemo(
    () => searchEntries(onlyToCheck ? entries.filter(needsCheck) : entries, sought),
    [entries, onlyToCheck, sought],
  );
  const hasEntries = entries.length > 0;
  return (
    <FlashList
      data={shown}
      keyExtractor={keyOf}
      contentContainerStyle={padding}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View className="pb-3">
          <ScreenTitle title="Scene Review" summary={summaryOf(entries)} />
          <View className="gap-3">
            <ReadingNotice />
            {hasEntries && (
              <View className="flex-row gap-2">
                <View className="flex-1">
                  <SearchField label="Search scenes" value={search} onChangeText={setSearch} />
                </View>
                <Chip
                  role="checkbox"
                  icon="warning"
                  label="To check"
                  selected={onlyToCheck}
                  onPress={() => setOnlyToCheck(!onlyToCheck)}
                />
              </View>
            )}
          </View>
        </View>
      }
      ListEmptyComponent={<NothingListed isFiltered={hasEntries} search={sought} />}
      renderItem={({ item, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === shown.length - 1}>
          <EntryRow entry={item} />
        </CardSlice>
      )}
    />
  );
}
