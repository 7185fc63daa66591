import type { ReactElement } from 'react';

import { ChoiceChips, optionsOf } from '@/components/inputs/Choice';
import { DraftField } from '@/components/inputs/DraftField';
import { SwitchRow } from '@/components/inputs/SwitchRow';
import { Card, FormCard, Section } from '@/components/layout/Card';
import { ColumnChoices } from '@/features/breakdown/ColumnChoices';
import type { Column } from '@/features/breakdown/rules/columns';
import { GROUPING_LABELS } from '@/features/breakdown/rules/grouping';
import { useProject, useProjectStore } from '@/features/project/ProjectContext';
import { GROUPINGS, type ReportMeta } from '@/model/reportMeta';

import { reportDefaults } from './useExport';

const FIELDS = [
  ['productionTitle', 'Production title'],
  ['draft', 'Draft'],
  ['date', 'Date'],
  ['preparedBy', 'Prepared by'],
  ['department', 'Department'],
  ['notes', 'Notes'],
] as const;

/** The report's header and layout, which are remembered with the project. */
export function ReportOptions({
  allColumns,
  columns,
}: {
  allColumns: Column[];
  columns: Column[];
}): ReactElement {
  const store = useProjectStore();
  const project = useProject((state) => state.project);
  const meta = project.reportMeta;
  const placeholders: Partial<Record<keyof ReportMeta, string>> = reportDefaults(project);
  const set = (part: Partial<ReportMeta>): void =>
    store.setDetails({ reportMeta: { ...store.getState().project.reportMeta, ...part } });
  return (
    <>
      <Section title="Report header">
        <FormCard>
          {FIELDS.map(([name, label]) => (
            <DraftField
              key={name}
              label={label}
              value={meta[name]}
              placeholder={placeholders[name]}
              multiline={name === 'notes'}
              savesWhileTyping
              onCommit={(text) => set({ [name]: text.trim() })}
            />
          ))}
        </FormCard>
      </Section>
      <Section title="Layout">
        <Card>
          <FormCard>
            <ChoiceChips
              label="Group by"
              options={optionsOf(GROUPINGS, GROUPING_LABELS)}
              value={meta.groupBy}
              onChange={(groupBy) => set({ groupBy })}
            />
          </FormCard>
          <SwitchRow
            label="Subtotals"
            value={meta.subtotals}
            onChange={(subtotals) => set({ subtotals })}
          />
        </Card>
      </Section>
      <ColumnChoices
        label="Columns"
        all={allColumns}
        chosen={columns}
        onChange={(ids) => set({ columns: ids })}
      />
    </>
  );
}
