import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ChoiceField } from '@/components/inputs/Choice';
import { FloatingBar } from '@/components/layout/FloatingBar';
import { notify } from '@/components/overlays/notices';
import { categoryOptions } from '@/features/categories/categoryOptions';
import { HistoryButtons, type ShowStep } from '@/features/project/HistoryButtons';
import { useProject, useProjectStore } from '@/features/project/ProjectContext';
import { projectRoute } from '@/features/project/routes';
import { TOOL_LABELS, TOOLS } from '@/model/settings';

import { useTools } from './useTools';

const EDIT_CATEGORIES = {
  value: 'edit',
  label: 'Edit categories',
  icon: 'edit',
  isAction: true,
} as const;

/** Two rows on a phone, and one where there is room. */
export const Toolbar = memo(function Toolbar({ showStep }: { showStep: ShowStep }): ReactElement {
  const store = useProjectStore();
  const categories = useProject((state) => state.categories);
  const { tool, categoryId, penOnly, chooseTool } = useTools();

  function chooseCategory(id: string): void {
    if (id === EDIT_CATEGORIES.value)
      router.navigate(projectRoute(store.getState().project.id, 'categories'));
    else store.setView({ categoryId: id });
  }

  function switchPenOnly(): void {
    store.setView({ penOnly: !penOnly });
    notify(
      penOnly
        ? 'Pen only is off. One finger marks.'
        : 'Pen only is on. A pen marks, and fingers move the page.',
    );
  }

  return (
    <FloatingBar maxWidth={660}>
      <View role="toolbar" aria-label="Marking" className="flex-row flex-wrap gap-x-2 gap-y-0.5">
        <View className="shrink grow basis-[308px] flex-row items-center">
          <View className="mr-1 flex-1">
            <ChoiceField
              hideLabel
              label="Current category"
              options={[...categoryOptions(categories), EDIT_CATEGORIES]}
              value={categoryId}
              onChange={chooseCategory}
            />
          </View>
          <IconButton
            icon="penOnly"
            label="Pen only"
            role="switch"
            checked={penOnly}
            onPress={switchPenOnly}
          />
          <HistoryButtons showStep={showStep} />
        </View>
        <View className="grow basis-[308px] flex-row justify-between">
          {TOOLS.map((name) => (
            <IconButton
              key={name}
              icon={name}
              label={TOOL_LABELS[name]}
              checked={name === tool}
              onPress={() => chooseTool(name)}
            />
          ))}
        </View>
      </View>
    </FloatingBar>
  );
});
