import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './TextField';
import { type Commit, useDraft } from './useDraft';

export interface DraftFieldProps extends Omit<TextFieldProps, 'error' | 'onBlur'> {
  value: string;
  onCommit: Commit;
  savesWhileTyping?: boolean;
  /** The edit has ended, and its text was accepted. */
  onDone?(): void;
}

/** A field that edits a stored value in place, with no Save button. */
export function DraftField({
  value,
  onCommit,
  savesWhileTyping = false,
  onDone,
  onChangeText,
  ...field
}: DraftFieldProps): ReactElement {
  const draft = useDraft(value, onCommit, savesWhileTyping, onDone);
  return (
    <TextField
      {...field}
      value={draft.value}
      error={draft.error}
      onChangeText={(text) => {
        draft.onChangeText(text);
        onChangeText?.(text);
      }}
      onBlur={draft.finish}
    />
  );
}
