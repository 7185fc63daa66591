import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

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

const RULED = { borderBottomWidth: StyleSheet.hairlineWidth };
/** The most of the screen's width that the pinned column may take. */
const PINNED_SHARE = 0.4;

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

const MarkLine = memo(function MarkLine({
  row,
  columns,
}: {
  row: Row;
  columns: Column[];
}): ReactElement {
  const numberStyle = useNumberStyle();
  return (
    <View testID="table-row">
      <Line
        columns={columns}
        cellOf={(column) => (
          <Cell key={column.id} row={row} column={column} numberStyle={numberStyle} />
        )}
      />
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

/** Scrolls both ways under its header. Element comes first and stays in view, since it names the row. */
export function Table({ groups, columns, footroom }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const scrolled = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => scrolled.set(contentOffset.x));
  const items = useMemo(
    () =>
      groups.flatMap((group): (Group | Row)[] =>
        group.title ? [group, ...group.rows] : group.rows,
      ),
    [groups],
  );
  const shown = useMemo(
    () =>
      [...columns]
        .sort((a, b) => Number(b.id === 'text') - Number(a.id === 'text'))
        .map((column, index) =>
          index === 0
            ? { ...column, width: Math.min(column.width, Math.round(width * PINNED_SHARE)) }
            : column,
        ),
    [columns, width],
  );

  return (
    <View
      className="flex-1 overflow-hidden rounded-t-card bg-surface"
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {width > 0 && (
        <SideScrollContext value={scrolled}>
          <Animated.ScrollView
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
                    <MarkLine row={item} columns={shown} />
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
