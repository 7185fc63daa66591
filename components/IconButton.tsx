import type { ReactElement } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

import { FLOATING_SHADOW } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';

export interface IconButtonProps extends Pick<PressableProps, 'onPress' | 'role'> {
  icon: IconName;
  label: string;
  disabled?: boolean;
  /** For a tool or a switch: whether it is on. */
  checked?: boolean;
  /** A header button, which floats over the content. */
  floating?: boolean;
}

/** React Native has no pressed state, and a browser allows no selected one on a button. */
const PRESSED_STATE = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

export function IconButton({
  icon,
  label,
  disabled,
  checked,
  floating,
  role = 'button',
  onPress,
}: IconButtonProps): ReactElement {
  const ground = checked ? 'bg-accent' : floating ? 'bg-surface' : '';
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...{ [role === 'button' ? PRESSED_STATE : 'aria-checked']: checked }}
      disabled={disabled}
      onPress={onPress}
      className={`size-touch items-center justify-center rounded-full active:opacity-50 ${ground} ${disabled ? 'opacity-30' : ''}`}
      style={floating && { boxShadow: FLOATING_SHADOW }}
    >
      <Icon name={icon} color={checked ? 'on-accent' : 'ink'} />
    </Pressable>
  );
}
