import type { ReactElement } from 'react';

import { Text } from '../Text';

/** For the eye only: the control beneath it carries the same label for a screen reader. */
export function FieldLabel({ label }: { label: string }): ReactElement {
  return (
    <Text variant="label" aria-hidden numberOfLines={1}>
      {label}
    </Text>
  );
}
