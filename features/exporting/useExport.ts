import { useMutation } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useLocales } from 'expo-localization';
import { useState } from 'react';

import { commitDrafts } from '@/components/inputs/useDraft';
import { notify } from '@/components/overlays/notices';
import type { Column } from '@/features/breakdown/rules/columns';
import { flatRows, groupRows } from '@/features/breakdown/rules/grouping';
import { useBreakdown } from '@/features/breakdown/useBreakdown';
import { useServices } from '@/features/core/ServicesContext';
import { asStorageError } from '@/features/core/StorageError';
import { useProjectStore } from '@/features/project/ProjectContext';
import { useNumberStyle } from '@/features/project/WorkspaceContext';
import type { Project } from '@/model/project';
import type { ReportMeta } from '@/model/reportMeta';

import { categoryZip } from './rules/categoryZip';
import { csvOf } from './rules/csv';
import { reportHtml } from './rules/reportHtml';
import { paperFor } from './rules/reportStyle';
import { safeName } from './rules/safeName';

export const FORMATS = ['CSV', 'CSV per category', 'PDF report'] as const;
export const SCOPES = ['Current view', 'All rows'] as const;

const USUAL_REPORT_COLUMNS = [
  'scene',
  'page',
  'category',
  'text',
  'character',
  'note',
  'qty',
  'unitCost',
  'days',
  'lineTotal',
];

/** What stands in for the report's fields while they are empty. */
export function reportDefaults({ title }: Project): Pick<ReportMeta, 'productionTitle' | 'date'> {
  return { productionTitle: title, date: dayjs().format('D MMMM YYYY') };
}

interface ExportModel {
  format: (typeof FORMATS)[number];
  setFormat(format: ExportModel['format']): void;
  scope: (typeof SCOPES)[number];
  setScope(scope: ExportModel['scope']): void;
  rowCount: number;
  hasMarks: boolean;
  filterPhrases: string[];
  allColumns: Column[];
  /** The columns of the chosen format. */
  columns: Column[];
  share(): void;
  isSharing: boolean;
}

export function useExport(): ExportModel {
  const { sharing, crash } = useServices();
  const store = useProjectStore();
  const numberStyle = useNumberStyle();
  const paper = paperFor(useLocales()[0].regionCode);
  const view = useBreakdown();
  const [format, setFormat] = useState<ExportModel['format']>('CSV');
  const [scope, setScope] = useState<ExportModel['scope']>('Current view');

  const isView = scope === 'Current view';
  const rows = isView ? flatRows(view.groups) : view.allRows;
  const filterPhrases = isView ? view.filterPhrases : [];
  const among = (ids: readonly string[]): Column[] =>
    view.allColumns.filter(({ id }) => ids.includes(id));
  const chosen = among(view.state.project.reportMeta.columns);
  const reportColumns = chosen.length > 0 ? chosen : among(USUAL_REPORT_COLUMNS);
  const csvColumns = isView
    ? among([...view.columns.map(({ id }) => id), 'note'])
    : view.allColumns;

  async function makeAndShare(): Promise<void> {
    commitDrafts();
    const { project } = store.getState();
    const defaults = reportDefaults(project);
    const { productionTitle, date, groupBy } = project.reportMeta;
    const meta = {
      ...project.reportMeta,
      productionTitle: productionTitle || defaults.productionTitle,
      date: date || defaults.date,
    };
    const name = safeName(meta.productionTitle, 'Script');
    if (format === 'CSV')
      return sharing.shareFile(`${name} - Breakdown`, 'csv', csvOf(csvColumns, rows));
    if (format === 'CSV per category')
      return sharing.shareFile(
        `${name} - Categories`,
        'zip',
        await categoryZip(name, csvColumns, rows),
      );
    const groups = groupRows(rows, groupBy, isView ? view.state.view.sort : undefined);
    const html = reportHtml({
      meta,
      filterPhrases,
      columns: reportColumns,
      groups,
      numberStyle,
      paper,
    });
    return sharing.shareReport(`${name} - Report`, html, paper);
  }

  function onError(error: Error): void {
    const { failure, message } = asStorageError(error);
    notify(`The file could not be shared. ${failure === 'full' ? message : 'Try again.'}`);
    if (failure !== 'full') crash.captureError(error);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: makeAndShare,
    networkMode: 'always',
    onError,
  });
  return {
    format,
    setFormat,
    scope,
    setScope,
    filterPhrases,
    rowCount: rows.length,
    hasMarks: view.allRows.length > 0,
    allColumns: view.allColumns,
    columns: format === 'PDF report' ? reportColumns : csvColumns,
    share: () => mutate(),
    isSharing: isPending,
  };
}
