import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';

import { useWorkspace } from './WorkspaceContext';

/** Stays above every screen for as long as any edit is not on disk. */
export function SaveBanner(): ReactNode {
  const { saves } = useWorkspace();
  const failure = useStore(saves.status, (status) => status.failure);
  const { top } = useSafeAreaInsets();
  if (!failure) return null;
  return (
    <View
      role="alert"
      className="flex-row items-center gap-3 bg-danger-soft px-gutter pb-2"
      style={{ paddingTop: top + 8 }}
    >
      <View className="flex-1">
        <Text variant="strong" tone="danger">
          Changes not saved
        </Text>
        <Text variant="caption" tone="ink">
          {failure.message} Keep Slugmark open until then.
        </Text>
      </View>
      <Button label="Retry" kind="danger" onPress={() => void saves.flush()} />
    </View>
  );
}
