import { BlurView } from 'expo-blur';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW } from '@/theme/tokens';

/** The pill at the bottom of a screen that holds its main actions. */
export function FloatingBar({
  maxWidth = 420,
  children,
}: {
  maxWidth?: number;
  children: ReactNode;
}): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      pointerEvents="box-none"
      className="items-center px-3"
      style={{ paddingBottom: Math.max(bottom, 12) }}
    >
      <View className="w-full rounded-pill p-1.5" style={{ maxWidth, boxShadow: FLOATING_SHADOW }}>
        <View
          pointerEvents="none"
          className="absolute inset-0 overflow-hidden rounded-pill border-line"
          style={{ borderWidth: StyleSheet.hairlineWidth }}
        >
          <BlurView intensity={40} style={StyleSheet.absoluteFill} />
          <View className="flex-1 bg-surface opacity-90" />
        </View>
        {children}
      </View>
    </View>
  );
}
