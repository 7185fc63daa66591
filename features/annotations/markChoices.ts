import { optionsOf } from '@/components/inputs/Choice';
import type { Option } from '@/components/overlays/questions';
import { categoryOptions } from '@/features/categories/categoryOptions';
import type { ProjectStore } from '@/features/project/projectStore';
import { type Annotation, VFX_TYPE_LABELS, VFX_TYPES } from '@/model/annotation';
import { type ChosenField, withCustomValue } from '@/model/typedFields';

import { editMarks, recategorise } from './markActions';

interface MarkChoice {
  label: string;
  options: Option<string>[];
  value: string;
  onChange(value: string): void;
}

const NONE = { value: '', label: 'None' };

/** The options of a field and what choosing one does, for the sheet and the Table alike. */
export function markChoice(store: ProjectStore, mark: Annotation, field: ChosenField): MarkChoice {
  const ids = [mark.id];
  if (field === 'category') {
    const options = categoryOptions(store.getState().categories);
    return {
      label: 'Category',
      options,
      value: mark.categoryId,
      onChange: (id) => recategorise(store, ids, id),
    };
  }
  if (field === 'vfxType') {
    return {
      label: 'VFX type',
      options: [NONE, ...optionsOf(VFX_TYPES, VFX_TYPE_LABELS)],
      value: mark.vfxType ?? '',
      onChange: (value) =>
        editMarks(store, 'edit VFX type', ids, (latest) => ({
          ...latest,
          vfxType: VFX_TYPES.find((type) => type === value) ?? null,
        })),
    };
  }
  return {
    label: field.name,
    options: [NONE, ...optionsOf(field.choices)],
    value: String(mark.custom[field.id] ?? ''),
    onChange: (value) =>
      editMarks(store, `edit ${field.name}`, ids, (latest) =>
        withCustomValue(latest, field, value),
      ),
  };
}
