import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Chip, ChipGroup } from '@/components/Chip';
import { ChoiceChips, optionsOf } from '@/components/inputs/Choice';
import { TextField } from '@/components/inputs/TextField';
import { Card, FormCard, Section } from '@/components/layout/Card';
import { ListRow } from '@/components/ListRow';
import { confirmLoss } from '@/components/overlays/questions';
import { notifyWithUndo } from '@/features/project/HistoryButtons';
import { useProject, useProjectStore } from '@/features/project/ProjectContext';
import { CUSTOM_FIELD_TYPE_LABELS, CUSTOM_FIELD_TYPES, type CustomField } from '@/model/category';
import { COLUMN_NAMES } from '@/model/columnNames';
import { toggled } from '@/utils/collections';
import { countOf } from '@/utils/text';

import { parseName } from './categoryEdits';
import { deleteCustomField, marksHolding, saveCustomField } from './customFieldEdits';
import { EditorSheet } from './EditorSheet';

export function CustomFieldSheet({
  field,
  onClose,
}: {
  field: CustomField;
  onClose(): void;
}): ReactElement {
  const store = useProjectStore();
  const fields = useProject((state) => state.customFields);
  const [draft, setDraft] = useState(field);
  const [newChoice, setNewChoice] = useState('');
  const [errors, setErrors] = useState<{ name?: string; choice?: string }>({});
  const others = fields.filter(({ id }) => id !== field.id);
  const isNew = others.length === fields.length;

  async function mayDelete(choice?: string): Promise<boolean> {
    const uses = marksHolding(store.getState(), field, choice).length;
    return (
      uses === 0 ||
      confirmLoss(
        `Delete “${choice ?? field.name}”?`,
        `Its value will be cleared from ${countOf(uses, 'mark')}.`,
      )
    );
  }

  /** Returns the choices with the typed one added, or nothing if it was rejected. */
  function addChoice(): string[] | undefined {
    const choice = parseName(newChoice, draft.choices);
    setErrors(choice.ok ? {} : { choice: newChoice.trim() ? choice.reason : 'Enter a choice.' });
    if (!choice.ok) return undefined;
    const choices = [...draft.choices, choice.value];
    setDraft({ ...draft, choices });
    setNewChoice('');
    return choices;
  }

  async function removeChoice(choice: string): Promise<void> {
    if (await mayDelete(choice)) setDraft({ ...draft, choices: toggled(draft.choices, choice) });
  }

  function save(): void {
    // Two columns with one name could not be told apart in a CSV.
    const name = parseName(draft.name, [
      ...Object.values(COLUMN_NAMES),
      ...others.map((other) => other.name),
    ]);
    if (!name.ok) return setErrors({ name: name.reason });
    const needsChoice = newChoice.trim() || draft.choices.length === 0;
    const choices = draft.type !== 'choice' ? [] : needsChoice ? addChoice() : draft.choices;
    if (!choices) return;
    store.change(
      isNew ? 'add field' : 'edit field',
      saveCustomField(store.getState(), { ...draft, name: name.value, choices }),
    );
    onClose();
  }

  async function remove(): Promise<void> {
    if (!(await mayDelete())) return;
    store.change('delete field', deleteCustomField(store.getState(), field));
    notifyWithUndo(store, `Deleted “${field.name}”`);
    onClose();
  }

  return (
    <EditorSheet
      title={isNew ? 'New field' : 'Edit field'}
      hasChanges={draft !== field || newChoice !== ''}
      onSave={save}
      onClose={onClose}
    >
      <FormCard>
        <TextField
          label="Name"
          value={draft.name}
          error={errors.name}
          onChangeText={(name) => setDraft({ ...draft, name })}
        />
        {isNew && (
          <ChoiceChips
            label="Type"
            options={optionsOf(CUSTOM_FIELD_TYPES, CUSTOM_FIELD_TYPE_LABELS)}
            value={draft.type}
            onChange={(type) => setDraft({ ...draft, type })}
          />
        )}
      </FormCard>
      {draft.type === 'choice' && (
        <Section title="Choices">
          <FormCard>
            <ChipGroup>
              {draft.choices.map((choice) => (
                <Chip
                  key={choice}
                  icon="close"
                  label={choice}
                  spokenLabel={`Delete choice ${choice}`}
                  onPress={() => removeChoice(choice)}
                />
              ))}
            </ChipGroup>
            <TextField
              label="New choice"
              value={newChoice}
              error={errors.choice}
              onChangeText={setNewChoice}
              onSubmitEditing={addChoice}
            />
            <Button kind="soft" label="Add choice" onPress={addChoice} />
          </FormCard>
        </Section>
      )}
      {!isNew && (
        <Card>
          <ListRow icon="delete" tone="danger" title="Delete field" onPress={remove} />
        </Card>
      )}
    </EditorSheet>
  );
}
