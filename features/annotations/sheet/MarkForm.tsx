import type { ReactElement } from 'react';

import { ChoiceChips, ChoiceField } from '@/components/inputs/Choice';
import { FormCard, Section } from '@/components/layout/Card';
import { useProject, useProjectStore } from '@/features/project/ProjectContext';
import type { Annotation } from '@/model/annotation';

import { markChoice } from '../markChoices';
import { MarkField } from '../MarkField';
import { CostSection } from './CostSection';
import { NameField } from './NameField';

/** Every field of a mark. */
export function MarkForm({ mark }: { mark: Annotation }): ReactElement {
  const store = useProjectStore();
  const [customFields] = useProject((state) => [state.customFields, state.categories] as const);
  return (
    <>
      <Section title="Element">
        <FormCard>
          <ChoiceField hideLabel {...markChoice(store, mark, 'category')} />
          <MarkField
            markId={mark.id}
            field="text"
            label="Element text"
            multiline
            isScript
            savesWhileTyping
          />
          <MarkField markId={mark.id} field="note" label="Note" multiline savesWhileTyping />
          <NameField mark={mark} field="character" label="Character" />
        </FormCard>
      </Section>
      <CostSection mark={mark} />
      <Section title="Details">
        <FormCard>
          <ChoiceChips {...markChoice(store, mark, 'vfxType')} />
          <MarkField
            markId={mark.id}
            field="complexity"
            label="Complexity"
            placeholder="1 to 5"
            keyboardType="number-pad"
          />
          <NameField mark={mark} field="vendor" label="Vendor" />
          {customFields.map((field) =>
            field.type === 'choice' ? (
              <ChoiceField key={field.id} {...markChoice(store, mark, field)} />
            ) : (
              <MarkField
                key={field.id}
                markId={mark.id}
                field={field}
                label={field.name}
                savesWhileTyping={field.type === 'text'}
              />
            ),
          )}
        </FormCard>
      </Section>
    </>
  );
}
