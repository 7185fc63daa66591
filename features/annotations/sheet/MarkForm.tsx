import { memo, type ReactElement, type ReactNode, useDeferredValue } from 'react';

import { ChoiceChips, ChoiceField } from '@/components/inputs/Choice';
import { FormCard, Section } from '@/components/layout/Card';
import { useProject, useProjectStore } from '@/features/project/ProjectContext';
import type { ChosenField } from '@/model/typedFields';

import { storedMark } from '../markActions';
import { markChoice } from '../markChoices';
import { MarkField } from '../MarkField';
import { useMark } from '../useMark';
import { CostSection } from './CostSection';
import { NameField } from './NameField';

interface Props {
  markId: string;
}

function MarkChoice({ markId, field }: Props & { field: ChosenField }): ReactNode {
  const store = useProjectStore();
  const [value] =
    useMark(
      markId,
      (mark) => [markChoice(store, mark, field).value, store.getState().categories] as const,
    ) ?? [];
  const mark = storedMark(store, markId);
  if (!mark || value === undefined) return null;
  const choice = { ...markChoice(store, mark, field), value };
  return field === 'vfxType' ? (
    <ChoiceChips {...choice} />
  ) : (
    <ChoiceField hideLabel={field === 'category'} {...choice} />
  );
}

function DetailsSection({ markId }: Props): ReactElement {
  const customFields = useProject((state) => state.customFields);
  return (
    <Section title="Details">
      <FormCard>
        <NameField markId={markId} field="character" label="Character" />
        <MarkChoice markId={markId} field="vfxType" />
        <MarkField
          markId={markId}
          field="complexity"
          label="Complexity"
          placeholder="1 to 5"
          keyboardType="number-pad"
        />
        <NameField markId={markId} field="vendor" label="Vendor" />
        {customFields.map((field) =>
          field.type === 'choice' ? (
            <MarkChoice key={field.id} markId={markId} field={field} />
          ) : (
            <MarkField
              key={field.id}
              markId={markId}
              field={field}
              label={field.name}
              savesWhileTyping={field.type === 'text'}
            />
          ),
        )}
      </FormCard>
    </Section>
  );
}

/** Every field of a mark. Those below the fold come a moment later, so that the sheet opens at once. */
export const MarkForm = memo(function MarkForm({ markId }: Props): ReactElement {
  const hasOpened = useDeferredValue(true, false);
  return (
    <>
      <Section title="Element">
        <FormCard>
          <MarkChoice markId={markId} field="category" />
          <MarkField
            markId={markId}
            field="text"
            label="Element text"
            multiline
            isScript
            savesWhileTyping
          />
          <MarkField markId={markId} field="note" label="Note" multiline savesWhileTyping />
        </FormCard>
      </Section>
      {hasOpened && <CostSection markId={markId} />}
      {hasOpened && <DetailsSection markId={markId} />}
    </>
  );
});
