import { useKeyPress } from '@/components/useKeyPress';
import { deleteMarks } from '@/features/annotations/markActions';
import { controlsOf } from '@/features/annotations/rules/handles';
import { markBeside } from '@/features/annotations/rules/markSearch';
import { useProjectStore } from '@/features/project/ProjectContext';
import type { Point } from '@/model/geometry';
import { saving } from '@/model/records';

import type { ScriptView } from './useScriptView';

const ARROWS: Record<string, Point | undefined> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

/** Arrows nudge a selected shape, step on from a selected text mark, and otherwise turn the page. */
export function useScriptKeys({ selected, pageQuery, select, turnBy }: ScriptView): void {
  const store = useProjectStore();

  function followArrow({ x, y }: Point, distance: number): void {
    const step = x + y > 0 ? 1 : -1;
    if (!selected || !pageQuery.data) return turnBy(step);
    const moved = controlsOf(selected, pageQuery.data, 1).frame?.draggedBy({
      x: x * distance,
      y: y * distance,
    });
    if (moved) store.change('move mark', { annotations: saving([moved]) }, `nudge ${moved.id}`);
    else select(markBeside(store.getState().annotations, selected, step) ?? selected);
  }

  useKeyPress((event, isTyping) => {
    const { key } = event;
    const arrow = ARROWS[key];
    if (isTyping || event.altKey || event.metaKey || event.ctrlKey) return;
    if (arrow) followArrow(arrow, event.shiftKey ? 10 : 1);
    else if (key === 'PageDown' || key === 'PageUp') turnBy(key === 'PageDown' ? 1 : -1);
    else if (selected && (key === 'Delete' || key === 'Backspace'))
      deleteMarks(store, [selected.id]);
    else return;
    event.preventDefault();
  });
}
