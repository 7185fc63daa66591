import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme/tokens';

import { IconButton } from '../IconButton';

export const HEADER_HEIGHT = 60;

export interface HeaderProps {
  onBack?(): void;
  /** Between the back button and the actions. */
  middle?: ReactNode;
  actions?: ReactNode;
}

export function HeaderBar({ onBack, middle, actions }: HeaderProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      pointerEvents="box-none"
      className="flex-row items-center gap-2"
      style={{
        height: top + HEADER_HEIGHT,
        paddingTop: top,
        paddingLeft: left + SPACING.gutter,
        paddingRight: right + SPACING.gutter,
      }}
    >
      {onBack && <IconButton floating icon="left" label="Back" onPress={() => onBack()} />}
      <View pointerEvents="box-none" className="flex-1">
        {middle}
      </View>
      {actions}
    </View>
  );
}
