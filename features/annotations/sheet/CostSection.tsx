import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { FormCard, Section } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { useNumberStyle } from '@/features/project/WorkspaceContext';
import { lineTotal } from '@/model/money';
import { formatMoney } from '@/model/numberText';
import { type TypedField, withTypedField } from '@/model/typedFields';

import { MarkField } from '../MarkField';
import { useMark } from '../useMark';

const FACTORS = [
  { field: 'qty', label: 'Quantity', flex: 2 },
  { field: 'unitCost', label: 'Unit cost', flex: 3 },
  { field: 'days', label: 'Days', flex: 2 },
] as const;

/** The three factors, and a line total that follows the typing before it is committed. */
export function CostSection({ markId }: { markId: string }): ReactElement {
  const style = useNumberStyle();
  const [typing, setTyping] = useState<{ field: TypedField; text: string }>();
  const total = useMark(markId, (mark) => {
    const edited = typing && withTypedField(mark, typing.field, typing.text, style);
    return formatMoney(lineTotal(edited?.ok ? edited.value : mark), style);
  });
  const inputs = useMemo(
    () =>
      FACTORS.map(({ field, label, flex }) => (
        <View key={field} style={{ flex }}>
          <MarkField
            markId={markId}
            field={field}
            label={label}
            onChangeText={(text) => setTyping({ field, text })}
            onDone={() => setTyping(undefined)}
          />
        </View>
      )),
    [markId],
  );
  return (
    <Section title="Cost">
      <FormCard>
        <View className="flex-row gap-2">{inputs}</View>
        <View className="flex-row flex-wrap items-center justify-between">
          <Text variant="strong" tone="quiet">
            Line total
          </Text>
          <Text testID="line-total" variant="title" className="shrink">
            {total}
          </Text>
        </View>
      </FormCard>
    </Section>
  );
}
