import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { MarkShape } from '@/features/annotations/MarkShape';
import { SelectionControls } from '@/features/annotations/SelectionControls';
import { useProject } from '@/features/project/ProjectContext';
import type { Annotation } from '@/model/annotation';
import type { PageText } from '@/model/pageText';
import { PAGE_COLORS } from '@/theme/tokens';
import { indexById } from '@/utils/collections';

import type { Sketch } from './marking';

interface Props {
  marks: readonly Annotation[];
  selected?: Annotation;
  page: PageText;
  sketch: Sketch;
}

type ColorOf = (mark: Annotation) => string;

/** Follows the draft only while that is of this mark, so a gesture renders no other. */
function LiveMark({
  mark,
  color,
  sketch,
}: {
  mark: Annotation;
  color: string;
  sketch: Sketch;
}): ReactElement {
  const shown = useStore(sketch, ({ draft }) => (draft?.id === mark.id ? draft : mark));
  return <MarkShape mark={shown} color={color} />;
}

function DraftAndControls({
  marks,
  selected,
  page,
  sketch,
  colorOf,
}: Props & { colorOf: ColorOf }): ReactElement {
  const draft = useStore(sketch, (state) => state.draft);
  return (
    <>
      {draft && !indexById(marks).has(draft.id) && (
        <MarkShape isDraft mark={draft} color={colorOf(draft)} />
      )}
      {selected && (
        <SelectionControls mark={draft?.id === selected.id ? draft : selected} page={page} />
      )}
    </>
  );
}

export function MarkLayer(props: Props): ReactElement {
  const categories = useProject((state) => state.categories);
  const colorOf: ColorOf = ({ categoryId }) =>
    indexById(categories).get(categoryId)?.color ?? PAGE_COLORS.selection;
  return (
    <>
      {props.marks.map((mark) => (
        <LiveMark key={mark.id} mark={mark} color={colorOf(mark)} sketch={props.sketch} />
      ))}
      <DraftAndControls {...props} colorOf={colorOf} />
    </>
  );
}
