import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card, Section } from '@/components/layout/Card';
import { FormScreen } from '@/components/layout/Screen';
import { ListRow } from '@/components/ListRow';
import { StatusView } from '@/components/StatusView';
import { useProject } from '@/features/project/ProjectContext';
import { goBack, projectRoute } from '@/features/project/routes';
import { countOf } from '@/utils/text';

import { ReportOptions } from './ReportOptions';
import { FORMATS, SCOPES, useExport } from './useExport';

const DESCRIPTIONS = {
  CSV: 'One file for a spreadsheet or another tracker',
  'CSV per category': 'A zip with one file for each category',
  'PDF report': 'Pages to hand to a producer',
  'Current view': 'As the Table is filtered and sorted',
  'All rows': 'Everything, in script order',
};

interface ChoicesProps<T> {
  title: string;
  footnote?: string;
  choices: readonly T[];
  value: T;
  onChange(value: T): void;
}

function Choices<T extends keyof typeof DESCRIPTIONS>({
  title,
  footnote,
  choices,
  value,
  onChange,
}: ChoicesProps<T>): ReactElement {
  return (
    <Section title={title} footnote={footnote}>
      <View role="radiogroup" aria-label={title}>
        <Card>
          {choices.map((choice) => (
            <ListRow
              key={choice}
              role="radio"
              title={choice}
              details={[DESCRIPTIONS[choice]]}
              checked={choice === value}
              onPress={() => onChange(choice)}
            />
          ))}
        </Card>
      </View>
    </Section>
  );
}

export function ExportScreen(): ReactElement {
  const projectId = useProject(({ project }) => project.id);
  const {
    format,
    setFormat,
    scope,
    setScope,
    rowCount,
    hasMarks,
    filterPhrases,
    allColumns,
    columns,
    share,
    isSharing,
  } = useExport();
  const toTable = (): void => goBack(projectRoute(projectId, 'table'));
  const isReport = format === 'PDF report';

  if (!hasMarks) {
    const toScript = {
      label: 'Go to the script',
      onPress: () => router.dismissTo(projectRoute(projectId, 'script')),
    };
    return (
      <FormScreen title="Export" onBack={toTable}>
        <StatusView
          icon="share"
          title="Nothing to export yet"
          message="Mark something on the script first."
          actions={[toScript]}
        />
      </FormScreen>
    );
  }
  return (
    <FormScreen
      title="Export"
      summary={[
        countOf(rowCount, 'row'),
        ...(filterPhrases.length > 0 ? filterPhrases : ['No filters']),
      ].join(' · ')}
      onBack={toTable}
      bar={
        <Button
          grow
          icon="share"
          label={`Share ${format}`}
          disabled={rowCount === 0}
          isBusy={isSharing}
          onPress={share}
        />
      }
    >
      <Choices
        title="Format"
        footnote={
          isReport
            ? undefined
            : `${countOf(columns.length, 'column')}. The Note column is always included.`
        }
        choices={FORMATS}
        value={format}
        onChange={setFormat}
      />
      <Choices
        title="Rows"
        footnote={
          rowCount === 0
            ? 'No rows pass the filters. Choose All rows, or change the filters in the Table.'
            : undefined
        }
        choices={SCOPES}
        value={scope}
        onChange={setScope}
      />
      {isReport && <ReportOptions allColumns={allColumns} columns={columns} />}
    </FormScreen>
  );
}
