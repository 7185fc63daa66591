import { type ReactElement, useState } from 'react';

import { ChoiceChips } from '@/components/inputs/Choice';
import { TextField } from '@/components/inputs/TextField';
import { Card, FormCard } from '@/components/layout/Card';
import { ListRow } from '@/components/ListRow';
import { ask } from '@/components/overlays/questions';
import { Text } from '@/components/Text';
import { notifyWithUndo } from '@/features/project/HistoryButtons';
import { useProject, useProjectStore } from '@/features/project/ProjectContext';
import { type Category, CATEGORY_COLORS } from '@/model/category';
import { saving } from '@/model/records';
import { countOf } from '@/utils/text';

import { deleteCategory, marksIn, parseName } from './categoryEdits';
import { categoryOptions } from './categoryOptions';
import { EditorSheet } from './EditorSheet';

const COLOR_OPTIONS = Object.entries(CATEGORY_COLORS).map(([label, color]) => ({
  label,
  color,
  value: color,
}));

export function CategorySheet({
  category,
  onClose,
}: {
  category: Category;
  onClose(): void;
}): ReactElement {
  const store = useProjectStore();
  const categories = useProject((state) => state.categories);
  const [draft, setDraft] = useState(category);
  const [error, setError] = useState<string>();
  const others = categories.filter(({ id }) => id !== category.id);
  const isNew = others.length === categories.length;

  function save(): void {
    const name = parseName(
      draft.name,
      others.map((other) => other.name),
    );
    if (!name.ok) return setError(name.reason);
    const saved = { ...draft, name: name.value, department: draft.department.trim() };
    store.change(isNew ? 'add category' : 'edit category', { categories: saving([saved]) });
    onClose();
  }

  async function remove(): Promise<void> {
    const uses = marksIn(store.getState(), category).length;
    const replacementId =
      uses === 0
        ? others[0].id
        : await ask({
            title: 'Choose a replacement category',
            message: `“${category.name}” is used by ${countOf(uses, 'mark')}, which will move to the category that you choose.`,
            options: categoryOptions(others),
          });
    if (!replacementId) return;
    store.change('delete category', deleteCategory(store.getState(), category, replacementId));
    notifyWithUndo(store, `Deleted “${category.name}”`);
    onClose();
  }

  return (
    <EditorSheet
      title={isNew ? 'New category' : 'Edit category'}
      hasChanges={draft !== category}
      onSave={save}
      onClose={onClose}
    >
      <FormCard>
        <TextField
          label="Name"
          value={draft.name}
          error={error}
          onChangeText={(name) => setDraft({ ...draft, name })}
        />
        <TextField
          label="Department"
          value={draft.department}
          onChangeText={(department) => setDraft({ ...draft, department })}
        />
        <ChoiceChips
          label="Colour"
          options={COLOR_OPTIONS}
          value={draft.color}
          onChange={(color) => setDraft({ ...draft, color })}
        />
      </FormCard>
      {others.length === 0 && (
        <Text variant="caption">
          A project keeps at least one category, so this one can’t be deleted.
        </Text>
      )}
      {!isNew && others.length > 0 && (
        <Card>
          <ListRow icon="delete" tone="danger" title="Delete category" onPress={remove} />
        </Card>
      )}
    </EditorSheet>
  );
}
