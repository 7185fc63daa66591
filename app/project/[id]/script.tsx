import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ScriptScreen } from '@/features/script/ScriptScreen';

export default function ScriptRoute(): ReactElement {
  const { mark } = useLocalSearchParams<{ mark?: string }>();
  return <ScriptScreen markToShow={mark} />;
}
