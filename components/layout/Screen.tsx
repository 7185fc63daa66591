import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { READING_WIDTH, SPACING } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Text } from '../Text';
import { FloatingBar } from './FloatingBar';
import { HEADER_HEIGHT, HeaderBar, type HeaderProps } from './HeaderBar';

/** Room at the end of the content, so that its last row can scroll clear of the floating bar. */
export const BAR_CLEARANCE = 96;

interface Props extends HeaderProps {
  /** The contents of the floating bar. */
  bar?: ReactNode;
  /** Sheets, which lie over everything else. */
  overlay?: ReactNode;
  children: ReactNode;
}

/** Round buttons float over content that fades beneath them. Pad the content with `useContentPadding`. */
export function Screen({ bar, overlay, children, ...header }: Props): ReactElement {
  const { ground } = usePalette();
  return (
    <View className="flex-1 overflow-hidden bg-ground">
      <View
        className="flex-1"
        accessibilityElementsHidden={Boolean(overlay)}
        importantForAccessibility={overlay ? 'no-hide-descendants' : 'auto'}
      >
        {/* On iOS each list makes room for the keyboard itself, which also scrolls to the field. */}
        <KeyboardAvoidingView
          behavior="padding"
          enabled={!overlay && Platform.OS === 'android'}
          style={{ flex: 1 }}
        >
          {children}
        </KeyboardAvoidingView>
        <View pointerEvents="box-none" className="absolute inset-x-0 top-0 pb-2">
          <LinearGradient
            pointerEvents="none"
            colors={[ground, `${ground}E6`, `${ground}00`]}
            locations={[0, 0.7, 1]}
            style={StyleSheet.absoluteFill}
          />
          <HeaderBar {...header} />
        </View>
        {bar && (
          <View pointerEvents="box-none" className="absolute inset-x-0 bottom-0">
            <FloatingBar>
              <View className="flex-row items-center gap-1">{bar}</View>
            </FloatingBar>
          </View>
        )}
      </View>
      {overlay}
    </View>
  );
}

export function useContentPadding(): ViewStyle {
  const { top, bottom, left } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return {
    paddingTop: top + HEADER_HEIGHT + 4,
    paddingBottom: bottom + BAR_CLEARANCE,
    paddingHorizontal: Math.max(left + SPACING.gutter, (width - READING_WIDTH) / 2),
  };
}

interface TitleProps {
  title: string;
  summary?: string;
}

export function ScreenTitle({ title, summary }: TitleProps): ReactElement {
  return (
    <View className="pb-4">
      <Text variant="hero" role="heading">
        {title}
      </Text>
      {!!summary && <Text tone="quiet">{summary}</Text>}
    </View>
  );
}

/** A screen of sections under a large title. */
export function FormScreen({
  title,
  summary,
  children,
  ...screen
}: Props & TitleProps): ReactElement {
  const padding = useContentPadding();
  return (
    <Screen {...screen}>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[padding, { flexGrow: 1 }]}
      >
        <ScreenTitle title={title} summary={summary} />
        <View className="grow gap-6">{children}</View>
      </ScrollView>
    </Screen>
  );
}
