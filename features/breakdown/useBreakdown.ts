import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';

import { useProjectStore } from '@/features/project/ProjectContext';
import type { ProjectState } from '@/features/project/projectStore';
import { useStoreWhile } from '@/utils/useStoreWhile';

import { type Column, columnsOf } from './rules/columns';
import { describeFilters, filterRows } from './rules/filtering';
import { type Group, groupRows } from './rules/grouping';
import { type Row, rowsOf } from './rules/rows';
import { sortRows } from './rules/sorting';

/** The Table's current view, which exports share. */
export interface Breakdown {
  state: ProjectState;
  allColumns: Column[];
  columns: Column[];
  /** In script order. */
  allRows: Row[];
  /** Those that pass the filters, in script order. */
  rows: Row[];
  /** The same rows, sorted and grouped. With no grouping there is one group. */
  groups: Group[];
  filterPhrases: string[];
}

export function useBreakdown(): Breakdown {
  const state = useStoreWhile(useProjectStore(), useIsFocused());
  const { annotations, scenes, categories, customFields } = state;
  const { filters, sort, groupBy, hiddenColumns } = state.view;
  const [pageLabels] = useState(state.project.pageLabels);
  const lists = useMemo(() => ({ scenes, categories }), [scenes, categories]);

  const allColumns = useMemo(() => columnsOf(customFields), [customFields]);
  const columns = useMemo(
    () => allColumns.filter(({ id }) => !hiddenColumns.includes(id)),
    [allColumns, hiddenColumns],
  );
  const allRows = useMemo(
    () => rowsOf({ ...lists, annotations }, pageLabels),
    [lists, annotations, pageLabels],
  );
  const rows = useMemo(() => filterRows(allRows, filters, lists), [allRows, filters, lists]);
  const groups = useMemo(() => {
    const column = allColumns.find(({ id }) => id === sort?.columnId);
    return groupRows(
      column && sort ? sortRows(rows, column, sort.descending) : rows,
      groupBy,
      sort,
    );
  }, [rows, allColumns, sort, groupBy]);
  return {
    state,
    allColumns,
    columns,
    allRows,
    rows,
    groups,
    filterPhrases: describeFilters(filters, lists),
  };
}
