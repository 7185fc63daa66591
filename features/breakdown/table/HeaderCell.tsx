import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useProject, useProjectStore } from '@/features/project/ProjectContext';

import type { Column } from '../rules/columns';

/** A tap sorts by the column, a second reverses that, and a third goes back to script order. */
export function HeaderCell({
  column: { id, name, width, kind },
}: {
  column: Column;
}): ReactElement {
  const store = useProjectStore();
  const sort = useProject(({ view }) => (view.sort?.columnId === id ? view.sort : undefined));
  const direction = sort && (sort.descending ? 'descending' : 'ascending');
  return (
    <Pressable
      role="button"
      aria-label={direction ? `Sort by ${name}, now ${direction}` : `Sort by ${name}`}
      onPress={() =>
        store.setView({
          sort: sort?.descending ? undefined : { columnId: id, descending: Boolean(sort) },
        })
      }
      className={`min-h-touch flex-row items-center gap-0.5 px-2.5 active:opacity-50 ${kind ? 'justify-end' : ''}`}
      style={{ width }}
    >
      <Text variant="label" tone={sort ? 'accent' : 'quiet'} numberOfLines={2} className="shrink">
        {name}
      </Text>
      {direction && <Icon name={direction} size={14} color="accent" />}
    </Pressable>
  );
}
