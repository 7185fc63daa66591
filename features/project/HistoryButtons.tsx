import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { commitDrafts } from '@/components/inputs/useDraft';
import { notify } from '@/components/overlays/notices';
import { useKeyPress } from '@/components/useKeyPress';

import { useProject, useProjectStore } from './ProjectContext';
import type { ProjectStore, Step } from './projectStore';

/** Returns true when it has shown the step's effect, which then needs no notice. */
export type ShowStep = (step: Step, wayBack: Step) => boolean;

function retrace(store: ProjectStore, direction: 'undo' | 'redo', show?: ShowStep): void {
  commitDrafts();
  const step = store[direction]();
  const wayBack = store.getState()[direction === 'undo' ? 'redoSteps' : 'undoSteps'].at(-1);
  if (step && wayBack && !show?.(step, wayBack))
    notify(`${direction === 'undo' ? 'Undone' : 'Redone'}: ${step.label}`);
}

/** Tells of the edit just made, with an Undo that acts only while that edit is still the latest. */
export function notifyWithUndo(store: ProjectStore, text: string): void {
  const latest = (): Step | undefined => store.getState().undoSteps.at(-1);
  const step = latest();
  const withdraw = notify(text, {
    label: 'Restore',
    onPress: () => latest() === step && store.undo(),
  });
  const stopWatching = store.subscribe(() => {
    if (latest() === step) return;
    stopWatching();
    withdraw();
  });
}

/** Undo and Redo, with their usual keys. */
export function HistoryButtons({ showStep }: { showStep?: ShowStep }): ReactElement {
  const store = useProjectStore();
  const [canUndo, canRedo] = useProject(({ undoSteps, redoSteps }) => [
    undoSteps.length > 0,
    redoSteps.length > 0,
  ]);
  useKeyPress((event, isTyping) => {
    const key = event.key.toLowerCase();
    if (isTyping || !(event.ctrlKey || event.metaKey) || (key !== 'z' && key !== 'y')) return;
    event.preventDefault();
    retrace(store, key === 'y' || event.shiftKey ? 'redo' : 'undo', showStep);
  });
  return (
    <>
      <IconButton
        icon="undo"
        label="Undo"
        disabled={!canUndo}
        onPress={() => retrace(store, 'undo', showStep)}
      />
      <IconButton
        icon="redo"
        label="Redo"
        disabled={!canRedo}
        onPress={() => retrace(store, 'redo', showStep)}
      />
    </>
  );
}
