import type { ReactElement } from 'react';
import { View } from 'react-native';

/** A category's colour. It always stands beside the category's name. */
export function ColorDot({ color }: { color: string }): ReactElement {
  return <View className="size-3 rounded-full" style={{ backgroundColor: color }} />;
}
