import { memo, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { DraftField, type DraftFieldProps } from '@/components/inputs/DraftField';
import { useProjectStore } from '@/features/project/ProjectContext';
import { useNumberStyle } from '@/features/project/WorkspaceContext';
import { saving } from '@/model/records';
import { fieldText, isNumberField, type TypedField, withTypedField } from '@/model/typedFields';

import { storedMark } from './markActions';
import { useMark } from './useMark';

export interface MarkFieldProps extends Omit<DraftFieldProps, 'value' | 'onCommit'> {
  markId: string;
  field: TypedField;
}

/** A custom number may be negative, and the decimal pad has no minus. */
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** One typed field of a mark, with the same validation and undo in the sheet and in the Table. */
export const MarkField = memo(function MarkField({
  markId,
  field,
  ...input
}: MarkFieldProps): ReactElement {
  const store = useProjectStore();
  const style = useNumberStyle();
  const value = useMark(markId, (mark) => fieldText(mark, field, style)) ?? '';

  function commit(text: string, editId: string): string | undefined {
    const mark = storedMark(store, markId);
    const edited = mark && withTypedField(mark, field, text, style);
    if (!edited?.ok) return edited?.reason;
    store.change(`edit ${input.label}`, { annotations: saving([edited.value]) }, editId);
    return undefined;
  }

  const keypad = typeof field === 'string' ? 'decimal-pad' : SIGNED_KEYPAD;
  const numeric =
    isNumberField(field) &&
    ({ keyboardType: keypad, selectTextOnFocus: true, returnKeyType: 'done' } as const);
  return <DraftField {...numeric} {...input} value={value} onCommit={commit} />;
});
