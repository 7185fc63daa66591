import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { toggled } from '@/utils/collections';
import { nameKey } from '@/utils/text';

import { Chip, ChipGroup } from '../Chip';
import { Section } from '../layout/Card';
import type { Option } from '../overlays/questions';
import { SearchField } from './TextField';

interface Props<T> {
  label: string;
  options: Option<T>[];
  values: readonly T[];
  /** More options than this get a search field, and only so many show at once. */
  limit?: number;
  onChange(values: T[]): void;
}

/** Any number of the options. */
export function ManyChoices<T>({
  label,
  options,
  values,
  limit = 14,
  onChange,
}: Props<T>): ReactNode {
  const [search, setSearch] = useState('');
  if (options.length === 0) return null;
  const sought = nameKey(search);
  const matches = sought
    ? options.filter((option) => nameKey(option.label).includes(sought))
    : options;
  const shown = matches.filter(({ value }, index) => index < limit || values.includes(value));
  const unseen = matches.length - shown.length;
  return (
    <Section
      title={label}
      footnote={
        matches.length === 0
          ? 'Nothing matches.'
          : unseen > 0
            ? `Search to find ${unseen} more.`
            : undefined
      }
    >
      {options.length > limit && (
        <SearchField
          label={`Find a ${label.toLowerCase()}`}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <View role="group" aria-label={label}>
        <ChipGroup>
          {shown.map(({ value, ...chip }) => (
            <Chip
              key={chip.label}
              {...chip}
              role="checkbox"
              selected={values.includes(value)}
              onPress={() => onChange(toggled(values, value))}
            />
          ))}
        </ChipGroup>
      </View>
    </Section>
  );
}
