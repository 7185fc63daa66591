import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ChoiceField, optionsOf } from '@/components/inputs/Choice';
import { ManyChoices } from '@/components/inputs/ManyChoices';
import { FormCard, Section } from '@/components/layout/Card';
import type { Option } from '@/components/overlays/questions';
import { Sheet } from '@/components/overlays/Sheet';
import { categoryOptions } from '@/features/categories/categoryOptions';
import { useProjectStore } from '@/features/project/ProjectContext';
import { charactersIn, VFX_TYPE_LABELS, VFX_TYPES } from '@/model/annotation';
import { sceneTitle, speakersIn } from '@/model/scene';
import { type Filters, NO_FILTERS } from '@/model/viewState';
import { indexById } from '@/utils/collections';
import { countOf, nameKey } from '@/utils/text';
import { compareNames } from '@/utils/compareNames';

import type { Breakdown } from './useBreakdown';

/** Names that have rows come first. A chosen name stays on offer even when nothing has it any more. */
function nameOptions(withRows: string[], ...others: string[][]): Option<string>[] {
  const keysOf = (names: string[]): string[] => [...new Set(names)].map(nameKey).sort(compareNames);
  return optionsOf([...new Set([...keysOf(withRows), ...keysOf(others.flat())])].filter(Boolean));
}

export function FilterSheet({
  state,
  allRows,
  rows,
  filterPhrases,
  onClose,
}: Breakdown & { onClose(): void }): ReactElement {
  const store = useProjectStore();
  const { scenes, categories, annotations } = state;
  const { filters } = state.view;
  const set = (part: Partial<Filters>): void => store.setView({ filters: { ...filters, ...part } });
  const sceneOptions = scenes.map((scene) => ({ value: scene.id, label: sceneTitle(scene) }));
  const rangeEnd = (
    end: 'fromSceneId' | 'toSceneId',
    label: string,
    open: string,
  ): ReactElement => (
    <ChoiceField
      label={label}
      options={[{ value: '', label: open }, ...sceneOptions]}
      value={indexById(scenes).get(filters[end] ?? '')?.id ?? ''}
      onChange={(id) => set({ [end]: id || undefined })}
    />
  );

  return (
    <Sheet
      title="Filter"
      onClose={onClose}
      actions={
        filterPhrases.length > 0 && (
          <Button
            kind="plain"
            label="Clear all"
            onPress={() => store.setView({ filters: NO_FILTERS })}
          />
        )
      }
      footer={<Button grow label={`Show ${countOf(rows.length, 'row')}`} onPress={onClose} />}
    >
      <ManyChoices
        label="Category"
        options={categoryOptions(categories)}
        values={filters.categoryIds}
        onChange={(categoryIds) => set({ categoryIds })}
      />
      <ManyChoices
        label="Character"
        options={nameOptions(charactersIn(annotations), speakersIn(scenes), filters.characters)}
        values={filters.characters}
        onChange={(characters) => set({ characters })}
      />
      <ManyChoices
        label="Location"
        options={nameOptions(
          allRows.map(({ scene }) => scene?.location ?? ''),
          scenes.map(({ location }) => location),
          filters.locations,
        )}
        values={filters.locations}
        onChange={(locations) => set({ locations })}
      />
      <Section title="Scene range">
        <FormCard>
          {rangeEnd('fromSceneId', 'From scene', 'First scene')}
          {rangeEnd('toSceneId', 'To scene', 'Last scene')}
        </FormCard>
      </Section>
      <ManyChoices
        label="VFX type"
        options={optionsOf(VFX_TYPES, VFX_TYPE_LABELS)}
        values={filters.vfxTypes}
        onChange={(vfxTypes) => set({ vfxTypes })}
      />
    </Sheet>
  );
}
