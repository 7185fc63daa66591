import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  /** What a screen reader says, where the label alone would not be enough. */
  spokenLabel?: string;
  icon?: IconName;
  color?: string;
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  onPress(): void;
}

/** Looks 36 points tall and takes touches over 44, which Paper's chip cannot do. */
export function Chip({
  label,
  spokenLabel,
  icon,
  color,
  role = 'button',
  selected = false,
  onPress,
}: Props): ReactElement {
  const tone = selected ? 'accent' : 'ink';
  return (
    <Pressable
      role={role}
      aria-label={spokenLabel ?? label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      className="min-h-touch min-w-touch max-w-full justify-center active:opacity-60"
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-pill border px-3 ${selected ? 'border-accent bg-accent-soft' : 'border-line bg-surface'}`}
      >
        {icon && <Icon name={icon} size={18} color={tone} />}
        {color && <ColorDot color={color} />}
        <Text tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}

/** Chips on one line that scrolls sideways. */
export function ChipStrip({
  children,
  inset,
}: {
  children: ReactNode;
  inset?: boolean;
}): ReactElement {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
      >
        <View className={`flex-row gap-2 ${inset ? 'px-gutter' : ''}`}>{children}</View>
      </ScrollView>
    </View>
  );
}
