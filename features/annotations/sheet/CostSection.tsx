import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { FormCard, Section } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { useNumberStyle } from '@/features/project/WorkspaceContext';
import type { Annotation } from '@/model/annotation';
import { lineTotal } from '@/model/money';
import { formatMoney } from '@/model/numberText';
import type { Parsed } from '@/model/parsed';
import { withTypedField } from '@/model/typedFields';

import { MarkField } from '../MarkField';

const FACTORS = [
  { field: 'qty', label: 'Quantity', flex: 2 },
  { field: 'unitCost', label: 'Unit cost', flex: 3 },
  { field: 'days', label: 'Days', flex: 2 },
] as const;

/** The three factors, and a line total that follows the typing before it is committed. */
export function CostSection({ mark }: { mark: Annotation }): ReactElement {
  const style = useNumberStyle();
  const [typing, setTyping] = useState<{ over: Annotation; edited: Parsed<Annotation> }>();
  const costed = typing?.over === mark && typing.edited.ok ? typing.edited.value : mark;
  return (
    <Section title="Cost">
      <FormCard>
        <View className="flex-row gap-2">
          {FACTORS.map(({ field, label, flex }) => (
            <View key={field} style={{ flex }}>
              <MarkField
                markId={mark.id}
                field={field}
                label={label}
                onChangeText={(text) =>
                  setTyping({ over: mark, edited: withTypedField(mark, field, text, style) })
                }
              />
            </View>
          ))}
        </View>
        <View className="flex-row flex-wrap items-center justify-between">
          <Text variant="strong" tone="quiet">
            Line total
          </Text>
          <Text testID="line-total" variant="title" className="shrink">
            {formatMoney(lineTotal(costed), style)}
          </Text>
        </View>
      </FormCard>
    </Section>
  );
}
