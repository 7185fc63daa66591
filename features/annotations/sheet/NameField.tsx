import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Chip, ChipStrip } from '@/components/Chip';
import { useProjectStore } from '@/features/project/ProjectContext';
import type { ProjectState } from '@/features/project/projectStore';
import { charactersIn } from '@/model/annotation';
import { speakersIn } from '@/model/scene';
import { indexById } from '@/utils/collections';

import { editMarks } from '../markActions';
import { MarkField } from '../MarkField';
import { completeCharacter, completeName } from '../rules/markSearch';
import { useMark } from '../useMark';

interface Props {
  markId: string;
  field: 'character' | 'vendor';
  label: string;
}

/** Vendors are earlier entries. Characters start with the scene's speakers. */
function knownNames(
  { annotations, scenes }: ProjectState,
  { markId, field }: Omit<Props, 'label'>,
  sceneId: string,
): string[] {
  const others = annotations.filter((other) => other[field] && other.id !== markId);
  if (field === 'vendor') return [...new Set(others.map(({ vendor }) => vendor))];
  const inScene = indexById(scenes).get(sceneId)?.speakers ?? [];
  return [...new Set([...inScene, ...charactersIn(others), ...speakersIn(scenes)])];
}

/** A field for a name, above the names that it may be. */
export function NameField({ markId, field, label }: Props): ReactElement {
  const store = useProjectStore();
  const [stored, sceneId] = useMark(markId, (mark) => [mark[field], mark.sceneId ?? '']) ?? [
    '',
    '',
  ];
  const known = useMemo(
    () => knownNames(store.getState(), { markId, field }, sceneId),
    [store, markId, field, sceneId],
  );
  const [typed, setTyped] = useState<string>();
  const completions = (field === 'character' ? completeCharacter : completeName)(
    typed ?? stored,
    known,
  );
  return (
    <View>
      <MarkField
        markId={markId}
        field={field}
        label={label}
        savesWhileTyping
        autoCorrect={false}
        autoCapitalize={field === 'character' ? 'characters' : 'words'}
        onChangeText={setTyped}
        onDone={() => setTyped(undefined)}
      />
      {completions.length > 0 && (
        <ChipStrip>
          {completions.map(({ name, text }) => (
            <Chip
              key={name}
              label={name}
              onPress={() =>
                editMarks(store, `edit ${label}`, [markId], (latest) => ({
                  ...latest,
                  [field]: text,
                }))
              }
            />
          ))}
        </ChipStrip>
      )}
    </View>
  );
}
