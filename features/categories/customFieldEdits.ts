import type { Contents, Edit } from '@/features/project/contents';
import type { Annotation } from '@/model/annotation';
import type { CustomField } from '@/model/category';
import { deleting, saving } from '@/model/records';
import { withCustomValue } from '@/model/typedFields';

/** The marks that hold a value in the field, or that one choice. */
export function marksHolding(
  { annotations }: Contents,
  field: CustomField,
  choice?: string,
): Annotation[] {
  return annotations.filter(
    ({ custom }) => field.id in custom && (choice === undefined || custom[field.id] === choice),
  );
}

function clearing(marks: readonly Annotation[], field: CustomField): Edit['annotations'] {
  return saving(marks.map((mark) => withCustomValue(mark, field, '')));
}

/** Saves the field, and clears the values whose choice it no longer has. */
export function saveCustomField(contents: Contents, field: CustomField): Edit {
  const holders = field.type === 'choice' ? marksHolding(contents, field) : [];
  const orphans = holders.filter(({ custom }) => !field.choices.includes(String(custom[field.id])));
  return { customFields: saving([field]), annotations: clearing(orphans, field) };
}

export function deleteCustomField(contents: Contents, field: CustomField): Edit {
  return {
    customFields: deleting([field]),
    annotations: clearing(marksHolding(contents, field), field),
  };
}
