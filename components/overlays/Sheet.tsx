import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW, RADII } from '@/theme/tokens';
import { useStableCallback } from '@/utils/useStableCallback';

import { IconButton } from '../IconButton';
import { InSheetContext } from '../inputs/TextField';
import { Text } from '../Text';
import { useDismissKeys } from '../useKeyPress';
import { useFieldInView } from './useFieldInView';

interface Props {
  title: string;
  subtitle?: string;
  /** Buttons beside the title. */
  actions?: ReactNode;
  /** Stays in view beneath the scrolling sections. */
  footer?: ReactNode;
  /** Most of the screen, unless given. */
  height?: number;
  /** Leaves the screen above it undimmed and in use. */
  sharesScreen?: boolean;
  /** For a sheet that must ask before it closes. */
  staysOnSwipe?: boolean;
  onClose(): void;
  children: ReactNode;
}

const SLIDE = { duration: 200 };
/** Leaves sideways drags to the rows of chips. */
const VERTICAL_ONLY: [number, number] = [-10, 10];
const RAISED = { borderRadius: RADII.pill, boxShadow: FLOATING_SHADOW };

/** A bottom sheet cut into sections. It is open for as long as it is mounted. */
export function Sheet({
  title,
  subtitle,
  actions,
  footer,
  height,
  sharesScreen,
  staysOnSwipe,
  onClose,
  children,
}: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const tallest = Math.max(1, useSafeAreaFrame().height - top - 48);
  const snapPoints = useMemo(() => [Math.min(height ?? tallest, tallest)], [height, tallest]);
  const close = useStableCallback(onClose);
  const { scrollerRef, contentRef, showField } = useFieldInView();
  useDismissKeys(onClose);
  // A sheet would rise behind a keyboard that is already up.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View pointerEvents="box-none" className="absolute inset-0 items-center">
      {!sharesScreen && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-black/50"
        />
      )}
      <View pointerEvents="box-none" className="w-full max-w-[700px] flex-1">
        <BottomSheet
          snapPoints={snapPoints}
          topInset={top}
          enableDynamicSizing={false}
          enableOverDrag={false}
          activeOffsetY={VERTICAL_ONLY}
          enablePanDownToClose={!staysOnSwipe}
          keyboardBlurBehavior="restore"
          animationConfigs={SLIDE}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={null}
          backgroundComponent={null}
          style={RAISED}
          onClose={close}
        >
          <View
            role="dialog"
            aria-label={title}
            aria-modal={!sharesScreen}
            className="flex-1 overflow-hidden rounded-t-pill border border-b-0 border-line bg-ground"
            style={{ paddingBottom: bottom }}
          >
            <View className="mt-1.5 h-1 w-9 self-center rounded-full bg-line" />
            <View className="flex-row items-center pb-1 pl-5 pr-2">
              <View className="flex-1">
                <Text variant="row" role="heading" numberOfLines={1}>
                  {title}
                </Text>
                {!!subtitle && (
                  <Text variant="caption" numberOfLines={1}>
                    {subtitle}
                  </Text>
                )}
              </View>
              {actions}
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            <InSheetContext value>
              <BottomSheetScrollView
                ref={scrollerRef}
                keyboardShouldPersistTaps="handled"
                onLayout={showField}
              >
                <View
                  ref={contentRef}
                  collapsable={false}
                  className="gap-4 px-gutter pb-gutter pt-1"
                >
                  {children}
                </View>
              </BottomSheetScrollView>
            </InSheetContext>
            {footer && (
              <View className="flex-row items-center gap-2 border-t border-line px-gutter py-2.5">
                {footer}
              </View>
            )}
          </View>
        </BottomSheet>
      </View>
    </View>
  );
}
