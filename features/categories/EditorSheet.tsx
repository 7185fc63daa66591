import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { confirmLoss } from '@/components/overlays/questions';

interface Props {
  title: string;
  hasChanges: boolean;
  onSave(): void;
  onClose(): void;
  children: ReactNode;
}

/** A form with a Save button, which asks before it drops what was typed. */
export function EditorSheet({ title, hasChanges, onSave, onClose, children }: Props): ReactElement {
  async function close(): Promise<void> {
    if (
      !hasChanges ||
      (await confirmLoss('Discard your changes?', 'They have not been saved.', 'Discard'))
    )
      onClose();
  }
  return (
    <Sheet
      title={title}
      height={640}
      staysOnSwipe={hasChanges}
      onClose={close}
      footer={<Button grow label="Save" onPress={onSave} />}
    >
      {children}
    </Sheet>
  );
}
