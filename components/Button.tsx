import type { ReactElement } from 'react';
import { Button as PaperButton } from 'react-native-paper';

import { type ColorName, RADII, SPACING } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Icon, type IconName } from './Icon';

const KINDS = {
  primary: { ground: 'accent', ink: 'on-accent' },
  soft: { ground: 'accent-soft', ink: 'accent' },
  danger: { ground: 'danger', ink: 'on-accent' },
  plain: { ground: undefined, ink: 'accent' },
} satisfies Record<string, { ground?: ColorName; ink: ColorName }>;

export interface Action {
  label: string;
  icon?: IconName;
  disabled?: boolean;
  onPress(): unknown;
}

export type ButtonKind = keyof typeof KINDS;

interface Props extends Action {
  kind?: ButtonKind;
  /** Takes the rest of its row. */
  grow?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  kind = 'primary',
  grow,
  disabled,
  isBusy,
  onPress,
}: Props): ReactElement {
  const palette = usePalette();
  const { ground, ink } = KINDS[kind];
  return (
    <PaperButton
      mode={ground ? 'contained' : 'text'}
      buttonColor={ground && palette[ground]}
      textColor={palette[ink]}
      icon={icon && (() => <Icon name={icon} size={20} color={disabled ? 'quiet' : ink} />)}
      disabled={disabled}
      loading={isBusy}
      onPress={() => isBusy || onPress()}
      maxFontSizeMultiplier={1.4}
      style={{ borderRadius: RADII.pill, flexGrow: grow ? 1 : 0, flexShrink: 1 }}
      contentStyle={{ minHeight: SPACING.touch }}
      labelStyle={{ fontSize: 15, fontWeight: '600' }}
    >
      {label}
    </PaperButton>
  );
}
