import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Chip, ChipGroup } from '../Chip';
import { ColorDot } from '../ColorDot';
import { Icon } from '../Icon';
import { ask, type Option } from '../overlays/questions';
import { Text } from '../Text';
import { FieldLabel } from './FieldLabel';

interface Props<T> {
  label: string;
  options: Option<T>[];
  value: T;
  onChange(value: T): void;
}

/** One of a few options, all in view. */
export function ChoiceChips<T>({ label, options, value, onChange }: Props<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <FieldLabel label={label} />
      <ChipGroup>
        {options.map(({ value: option, ...chip }) => (
          <Chip
            key={chip.label}
            {...chip}
            role="radio"
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

/** One of many options, chosen from a list. */
export function ChoiceField<T>({
  label,
  options,
  value,
  onChange,
  hideLabel,
}: Props<T> & { hideLabel?: boolean }): ReactElement {
  const current = options.find((option) => option.value === value);
  async function choose(): Promise<void> {
    const chosen = await ask({ title: label, options, selected: value });
    if (chosen !== undefined) onChange(chosen);
  }
  return (
    <View className="gap-1">
      {!hideLabel && <FieldLabel label={label} />}
      <Pressable
        role="button"
        aria-label={`${label}: ${current?.label ?? 'None'}`}
        onPress={choose}
        className={`min-h-touch flex-row items-center gap-2 bg-well pl-3 pr-2 active:opacity-60 ${hideLabel ? 'rounded-pill' : 'rounded-field'}`}
      >
        {current?.color && <ColorDot color={current.color} />}
        <Text numberOfLines={1} className="flex-1">
          {current?.label}
        </Text>
        <Icon name="down" size={18} color="quiet" />
      </Pressable>
    </View>
  );
}

/** Switches between views of the same thing. */
export function Tabs<T>({ label, options, value, onChange }: Props<T>): ReactElement {
  return (
    <View
      role="tablist"
      aria-label={label}
      className="w-full max-w-[320px] flex-row self-center rounded-pill bg-well"
    >
      {options.map((option) => (
        <Pressable
          key={option.label}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          className="h-touch grow p-1 active:opacity-60"
        >
          <View
            className={`flex-1 items-center justify-center rounded-pill px-3 ${option.value === value ? 'bg-surface' : ''}`}
          >
            <Text
              variant="strong"
              tone={option.value === value ? 'ink' : 'quiet'}
              numberOfLines={1}
            >
              {option.label}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}

/** Options whose values are their own labels, or that take their labels from a table. */
export function optionsOf<T extends string>(
  values: readonly T[],
  labels?: Record<T, string>,
): Option<T>[] {
  return values.map((value) => ({ value, label: labels?.[value] ?? value }));
}
