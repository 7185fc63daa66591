import type { ReactElement } from 'react';

import { Chip, ChipStrip } from '@/components/Chip';
import { optionsOf } from '@/components/inputs/Choice';
import { ask } from '@/components/overlays/questions';
import { Text } from '@/components/Text';
import { useProjectStore } from '@/features/project/ProjectContext';
import { GROUPINGS } from '@/model/reportMeta';

import { GROUPING_LABELS } from './rules/grouping';
import type { Breakdown } from './useBreakdown';

interface Props extends Breakdown {
  /** By character has its own order and columns, and takes only the filters. */
  isTable: boolean;
  onOpen(sheet: 'filter' | 'columns'): void;
}

export function ViewControls({
  state,
  allColumns,
  filterPhrases,
  isTable,
  onOpen,
}: Props): ReactElement {
  const store = useProjectStore();
  const { sort, groupBy } = state.view;
  const sorted = allColumns.find(({ id }) => id === sort?.columnId);

  async function chooseGrouping(): Promise<void> {
    const chosen = await ask({
      title: 'Group by',
      options: optionsOf(GROUPINGS, GROUPING_LABELS),
      selected: groupBy,
    });
    if (chosen) store.setView({ groupBy: chosen });
  }

  async function chooseSort(): Promise<void> {
    const options = [
      { value: '', label: 'Script order' },
      ...allColumns.map(({ id, name }) => ({ value: id, label: name })),
    ];
    const columnId = await ask({
      title: 'Sort by',
      message: 'Choose the same column again to reverse it.',
      options,
      selected: sorted?.id ?? '',
    });
    if (columnId === undefined) return;
    store.setView({
      sort: columnId
        ? { columnId, descending: columnId === sort?.columnId && !sort.descending }
        : undefined,
    });
  }

  return (
    <>
      <ChipStrip inset>
        <Chip
          icon="filter"
          label="Filter"
          selected={filterPhrases.length > 0}
          onPress={() => onOpen('filter')}
        />
        {isTable && (
          <>
            <Chip
              label={groupBy === 'none' ? 'Group' : `Group: ${GROUPING_LABELS[groupBy]}`}
              selected={groupBy !== 'none'}
              onPress={chooseGrouping}
            />
            <Chip
              icon={sorted && (sort?.descending ? 'descending' : 'ascending')}
              label={sorted ? `Sort: ${sorted.name}` : 'Sort'}
              selected={Boolean(sorted)}
              onPress={chooseSort}
            />
            <Chip label="Columns" onPress={() => onOpen('columns')} />
          </>
        )}
      </ChipStrip>
      {filterPhrases.length > 0 && (
        <Text variant="caption" numberOfLines={2} className="px-5 pt-0.5">
          {filterPhrases.join(' · ')}
        </Text>
      )}
    </>
  );
}
