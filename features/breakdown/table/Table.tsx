import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { ColorDot } from '@/components/ColorDot';
import { Text } from '@/components/Text';
import { useNumberStyle } from '@/features/project/WorkspaceContext';
import { formatMoney } from '@/model/numberText';
import { sumBy } from '@/utils/collections';
import { countOf } from '@/utils/text';

import type { Column } from '../rules/columns';
import type { Group } from '../rules/grouping';
import { type Row, totalOf } from '../rules/rows';
import { Cell } from './Cell';
import { HeaderCell } from './HeaderCell';
import { Pinned, SideScrollContext } from './Pinned';
import { useColumnWindow } from './useColumnWindow';

const RULED = { borderBottomWidth: StyleSheet.hairlineWidth };

function Line({
  columns: [first, ...rest],
  cellOf,
}: {
  columns: Column[];
  cellOf(column: Column): ReactElement;
}): ReactElement {
  return (
    <View className="flex-row border-line bg-surface" style={RULED}>
      {first && (
        <Pinned width={first.width} ground="surface">
          {cellOf(first)}
        </Pinned>
      )}
      {rest.map(cellOf)}
    </View>
  );
}

interface MarkLineProps {
  row: Row;
  columns: Column[];
  inView: Column[];
}

/** Most cells are off the side of a phone. They follow a moment after those in view, which makes sorting quick. */
const MarkLine = memo(function MarkLine({ row, columns, inView }: MarkLineProps): ReactElement {
  const numberStyle = useNumberStyle();
  const lateRow = useDeferredValue<Row | null>(row, null);
  function cellOf(column: Column): ReactElement {
    const shown = inView.includes(column) ? row : lateRow;
    if (!shown) return <View key={column.id} style={{ width: column.width }} />;
    return <Cell key={column.id} row={shown} column={column} numberStyle={numberStyle} />;
  }
  return (
    <View testID="table-row">
      <Line columns={columns} cellOf={cellOf} />
    </View>
  );
});

function GroupLine({
  group: { title, color, rows },
  width,
}: {
  group: Group;
  width: number;
}): ReactElement {
  const numberStyle = useNumberStyle();
  return (
    <View testID="table-group" className="flex-row bg-well">
      <Pinned width={width} ground="well">
        <View className="flex-1 flex-row items-center gap-2 px-2.5 py-2">
          {color && <ColorDot color={color} />}
          <Text variant="strong" role="heading" numberOfLines={2} className="flex-1">
            {title}
          </Text>
          <Text variant="caption">{countOf(rows.length, 'row')}</Text>
          <Text variant="strong">{formatMoney(totalOf(rows), numberStyle)}</Text>
        </View>
      </Pinned>
    </View>
  );
}

interface Props {
  groups: Group[];
  columns: Column[];
  /** Room after the last row, for the floating bar. */
  footroom: number;
}

/** Scrolls both ways under its header. */
export function Table({ groups, columns, footroom }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const { shown, inView, sideScroll, scrollerRef, onScroll } = useColumnWindow(columns, width);
  const items = useMemo(
    () =>
      groups.flatMap((group): (Group | Row)[] =>
        group.title ? [group, ...group.rows] : group.rows,
      ),
    [groups],
  );

  return (
    <View
      className="flex-1 overflow-hidden rounded-t-card bg-surface"
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {width > 0 && (
        <SideScrollContext value={sideScroll}>
          <Animated.ScrollView
            ref={scrollerRef}
            horizontal
            bounces={false}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={1}
            onScroll={onScroll}
          >
            <View
              style={{
                width: Math.max(
                  width,
                  sumBy(shown, (column) => column.width),
                ),
              }}
            >
              <Line
                columns={shown}
                cellOf={(column) => <HeaderCell key={column.id} column={column} />}
              />
              <FlashList
                drawDistance={100}
                automaticallyAdjustKeyboardInsets
                data={items}
                keyExtractor={(item, index) =>
                  'mark' in item ? `${index} ${item.mark.id}` : item.key
                }
                getItemType={(item) => ('mark' in item ? 'mark' : 'group')}
                keyboardShouldPersistTaps="handled"
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={{ paddingBottom: footroom }}
                renderItem={({ item }) =>
                  'mark' in item ? (
                    <MarkLine row={item} columns={shown} inView={inView} />
                  ) : (
                    <GroupLine group={item} width={width} />
                  )
                }
              />
            </View>
          </Animated.ScrollView>
        </SideScrollContext>
      )}
    </View>
  );
}
