import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { optionsOf, Tabs } from '@/components/inputs/Choice';
import { commitDrafts } from '@/components/inputs/useDraft';
import { HEADER_HEIGHT } from '@/components/layout/HeaderBar';
import { BAR_CLEARANCE, Screen } from '@/components/layout/Screen';
import { Sheet } from '@/components/overlays/Sheet';
import { StatusView } from '@/components/StatusView';
import { Text } from '@/components/Text';
import { HistoryButtons } from '@/features/project/HistoryButtons';
import { useProjectStore } from '@/features/project/ProjectContext';
import { goBack, projectRoute } from '@/features/project/routes';
import { useNumberStyle } from '@/features/project/WorkspaceContext';
import { formatMoney } from '@/model/numberText';
import { NO_FILTERS } from '@/model/viewState';
import { countOf } from '@/utils/text';

import { CharacterList } from './CharacterList';
import { ColumnChoices } from './ColumnChoices';
import { FilterSheet } from './FilterSheet';
import { totalOf } from './rules/rows';
import { Table } from './table/Table';
import { type Breakdown, useBreakdown } from './useBreakdown';
import { ViewControls } from './ViewControls';

const VIEWS = optionsOf(['Table', 'By character']);

function GrandTotal({ rows, allRows }: Breakdown): ReactElement {
  const total = useMemo(() => totalOf(rows), [rows]);
  const part = rows.length < allRows.length ? `${rows.length} of ` : '';
  return (
    <View testID="grand-total" className="flex-1 items-end pr-3">
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        Total of {part}
        {countOf(allRows.length, 'row')}
      </Text>
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.2}>
        {formatMoney(total, useNumberStyle())}
      </Text>
    </View>
  );
}

function ColumnsSheet({
  allColumns,
  columns,
  onClose,
}: Breakdown & { onClose(): void }): ReactElement {
  const store = useProjectStore();
  const hideAllBut = (shown: string[]): void =>
    store.setView({
      hiddenColumns: allColumns.map(({ id }) => id).filter((id) => !shown.includes(id)),
    });
  return (
    <Sheet title="Columns" height={440} onClose={onClose}>
      <ColumnChoices
        label="Shown in the Table"
        all={allColumns}
        chosen={columns}
        onChange={hideAllBut}
      />
    </Sheet>
  );
}

const SHEETS = { filter: FilterSheet, columns: ColumnsSheet };

export function BreakdownScreen(): ReactElement {
  const store = useProjectStore();
  const breakdown = useBreakdown();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [view, setView] = useState('Table');
  const [sheet, setSheet] = useState<keyof typeof SHEETS>();
  const OpenSheet = sheet && SHEETS[sheet];
  const projectId = breakdown.state.project.id;
  const toScript = (): void => goBack(projectRoute(projectId, 'script'));

  function toExport(): void {
    commitDrafts();
    router.navigate(projectRoute(projectId, 'export'));
  }

  function content(): ReactElement {
    if (view !== 'Table') return <CharacterList {...breakdown} />;
    if (breakdown.rows.length > 0)
      return (
        <Table
          groups={breakdown.groups}
          columns={breakdown.columns}
          footroom={bottom + BAR_CLEARANCE}
        />
      );
    if (breakdown.allRows.length === 0) {
      return (
        <StatusView
          icon="table"
          title="No marks yet"
          message="Each mark that you make on the script becomes a row here."
          actions={[{ label: 'Go to the script', onPress: toScript }]}
        />
      );
    }
    const clear = { label: 'Clear filters', onPress: () => store.setView({ filters: NO_FILTERS }) };
    return (
      <StatusView
        icon="filter"
        title="No rows match"
        message="Nothing passes all of the filters."
        actions={[clear]}
      />
    );
  }

  return (
    <Screen
      onBack={toScript}
      middle={<Tabs label="View" options={VIEWS} value={view} onChange={setView} />}
      actions={<IconButton floating icon="share" label="Export" onPress={toExport} />}
      bar={
        <>
          <HistoryButtons />
          <GrandTotal {...breakdown} />
        </>
      }
      overlay={OpenSheet && <OpenSheet {...breakdown} onClose={() => setSheet(undefined)} />}
    >
      <View
        className="flex-1"
        style={{ paddingTop: top + HEADER_HEIGHT + 4, paddingLeft: left, paddingRight: right }}
      >
        <View className="pb-2">
          <ViewControls {...breakdown} isTable={view === 'Table'} onOpen={setSheet} />
        </View>
        {content()}
      </View>
    </Screen>
  );
}
